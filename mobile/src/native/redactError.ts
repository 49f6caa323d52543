const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

/** Returns an error with only the type and stack frames of `error`. A message can hold members' content. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown`);
  }
  const stackFrames = (error.stack ?? '')
    .replace(`: ${error.message}`, '')
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...stackFrames].join('\n');
  return redactedError;
}
