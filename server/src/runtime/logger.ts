import { pino, type DestinationStream, type Logger } from 'pino';
import { getErrorCode } from './errorCode';

export type { Logger };

/** Omits the message and all other properties: database and SMTP errors quote member data in them. */
function serializeError(error: unknown) {
  if (!(error instanceof Error)) {
    return { name: typeof error };
  }
  const messageLineCount = error.message.split('\n').length;
  return {
    name: error.name,
    code: getErrorCode(error),
    stackFrames: error.stack
      ?.split('\n')
      .slice(messageLineCount)
      .map(line => line.trim()),
  };
}

/** Creates a JSON logger. Log an exception as `logger.error({ error }, 'what failed')`. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
