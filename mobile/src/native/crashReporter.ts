import { getApps } from '@react-native-firebase/app';
import {
  getCrashlytics,
  recordError,
  setUserId,
} from '@react-native-firebase/crashlytics';
import type { CrashReporter } from '../device';
import { redactError } from './redactError';

const DISABLED_CRASH_REPORTER: CrashReporter = {
  setUserId: () => {},
  recordError: () => {},
};

/** Wraps the global handler that `getCrashlytics` installs, which uploads each error's message. */
function redactUncaughtErrors(): void {
  const crashlyticsHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(redactError(error), isFatal),
  );
}

export function createCrashReporter(): CrashReporter {
  // A build without its Firebase file has no Firebase app, and `getCrashlytics` would throw.
  if (getApps().length === 0) {
    return DISABLED_CRASH_REPORTER;
  }
  const crashlytics = getCrashlytics();
  if (!crashlytics.isCrashlyticsCollectionEnabled) {
    return DISABLED_CRASH_REPORTER;
  }
  redactUncaughtErrors();

  return {
    setUserId: userId => void setUserId(crashlytics, userId ?? ''),
    recordError: error => recordError(crashlytics, redactError(error)),
  };
}
