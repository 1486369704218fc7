import type { Reporter } from '@/platform/services';

export function createNoOpReporter(): jest.Mocked<Reporter> {
  return { setUserId: jest.fn(), recordError: jest.fn() };
}
