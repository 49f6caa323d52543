export interface CrashReporter {
  /** Pass `null` on sign-out. */
  setUserId(userId: string | null): void;
  /** Reports the type and stack of `error`. The message is dropped, since it can hold members' content. */
  recordError(error: unknown): void;
}
