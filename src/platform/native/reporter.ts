import type { Reporter } from '../services';

export function createReporter(isCrashlyticsLinked: boolean): Reporter {
  if (!isCrashlyticsLinked) return { setUserId: () => {}, recordError: () => {} };
  // Firebase throws at import in a build that does not link its native modules.
  const { createCrashlyticsReporter }: typeof import('./crashlyticsReporter') =
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    require('./crashlyticsReporter');
  return createCrashlyticsReporter();
}
