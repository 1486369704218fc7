import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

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

beforeEach(() => jest.clearAllMocks());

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
