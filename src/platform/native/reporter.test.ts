import { getCrashlytics, recordError, type Crashlytics } from '@react-native-firebase/crashlytics';

import { createReporter } from './reporter';

jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setUserId: jest.fn(),
}));

function reportError(error: unknown): Error | undefined {
  createReporter(true).recordError(error, 'sync.push');
  return jest.mocked(recordError).mock.lastCall?.[1];
}

const crashlyticsHandler = jest.fn();
const originalHandler = ErrorUtils.getGlobalHandler();

/** Like the library, the mock installs its global handler in `getCrashlytics`. */
function mockCrashlytics(isCrashlyticsCollectionEnabled: boolean): void {
  jest.mocked(getCrashlytics).mockImplementation(() => {
    ErrorUtils.setGlobalHandler(crashlyticsHandler);
    return { isCrashlyticsCollectionEnabled } as Crashlytics;
  });
}

function raiseFatalError(error: unknown): void {
  createReporter(true);
  ErrorUtils.getGlobalHandler()(error, true);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockCrashlytics(true);
});

afterEach(() => ErrorUtils.setGlobalHandler(originalHandler));

test('a build without Crashlytics never calls Firebase', () => {
  createReporter(false).recordError(new Error('failure'), 'sync.push');

  expect(getCrashlytics).not.toHaveBeenCalled();
});

test('a report names the operation and the error type', () => {
  expect(reportError(new TypeError('failure'))?.message).toBe('sync.push: TypeError');
});

test('a report keeps the stack frames of the error', () => {
  function failInNamedFunction(): Error {
    return new Error('failure');
  }

  expect(reportError(failInNamedFunction())?.stack).toContain('failInNamedFunction');
});

test('a report omits the text of the message', () => {
  expect(reportError(new Error('params: note\n  at 2-4 Kaigan'))?.stack).not.toContain('Kaigan');
});

test.each([
  [new TypeError('params: 2-4 Kaigan'), 'uncaught: TypeError'],
  ['2-4 Kaigan', 'uncaught: string'],
])('the uncaught value %p reaches Crashlytics as a fatal %p', (error, message) => {
  raiseFatalError(error);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error(message), true);
});

test('an uncaught error keeps its message in a build that collects nothing', () => {
  mockCrashlytics(false);

  raiseFatalError(new Error('failure'));

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('failure'), true);
});
