import { ApiError } from '@/api/ApiError';
import type { Reporter } from '@/platform/services';

/**
 * Reports the type and the stack frames of `error`. Its message is withheld, because database and
 * parser messages quote the values that users entered.
 */
export function reportError(reporter: Reporter, error: unknown, operation: string): void {
  if (error instanceof ApiError) {
    reporter.recordError(error, operation);
    return;
  }
  const report = new Error(`${operation} failed`);
  if (error instanceof Error) {
    report.name = error.name;
    report.stack = error.stack?.replace(error.message, report.message);
  }
  reporter.recordError(report, operation);
}
