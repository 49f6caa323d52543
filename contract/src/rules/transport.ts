/** The limit on a JSON body or a socket event. It fits the longest valid message. */
export const MAX_PAYLOAD_BYTES = 256 * 1024;

export const MAX_INPUT_DEPTH = 8;
export const MAX_INPUT_VALUE_COUNT = 1000;

/** Checked before validation, whose cost grows with the number of invalid values. */
export function isWithinStructureLimits(input: unknown): boolean {
  let valueCount = 0;

  function isValueWithinLimits(value: unknown, depth: number): boolean {
    valueCount += 1;
    if (valueCount > MAX_INPUT_VALUE_COUNT || depth > MAX_INPUT_DEPTH) {
      return false;
    }
    const children =
      typeof value === 'object' && value !== null ? Object.values(value) : [];
    return children.every(child => isValueWithinLimits(child, depth + 1));
  }

  return isValueWithinLimits(input, 1);
}
