import { getCrashlytics, recordError, setUserId } from '@react-native-firebase/crashlytics';

import type { Reporter } from '../services';

/** Keeps the type and stack frames. The message can quote SQL parameters or a file name. */
function redactError(error: unknown, operation: string): Error {
  const errorType = error instanceof Error ? error.name : typeof error;
  const redacted = new Error(`${operation}: ${errorType}`);
  if (error instanceof Error && error.stack) {
    const frames = error.stack
      .replace(error.message, '')
      .split('\n')
      .filter((line) => /^\s+at /.test(line));
    redacted.stack = [redacted.message, ...frames].join('\n');
  }
  return redacted;
}

/**
 * Crashlytics' global handler sends an uncaught error's message, and passes the error on to a native
 * crash that it also reports. Call this after `getCrashlytics`, which installs that handler.
 */
function redactUncaughtErrors(): void {
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) =>
    handleError(redactError(error, 'uncaught'), isFatal),
  );
}

/** Also installs the handlers that report crashes. */
export function createCrashlyticsReporter(): Reporter {
  const crashlytics = getCrashlytics();
  // A debug build collects nothing, and its error screen needs the message.
  if (crashlytics.isCrashlyticsCollectionEnabled) redactUncaughtErrors();
  return {
    setUserId: (userId) => void setUserId(crashlytics, userId ?? ''),
    recordError: (error, operation) =>
      recordError(crashlytics, redactError(error, operation), operation),
  };
}
