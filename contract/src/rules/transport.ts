/** The limit on a JSON body or a socket event. It fits the longest valid message. */
export const MAX_PAYLOAD_BYTES = 256 * 1024;
