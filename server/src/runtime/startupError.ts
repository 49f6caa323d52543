/** A configuration problem. Entry points print its message as one line, without a stack trace. */
export class StartupError extends Error {
  override name = 'StartupError';
}

export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
