import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).nullish(),
  }),
});

/** A failed request. The app words it for its user from `code`. */
export class ApiError extends Error {
  override name = 'ApiError';

  /**
   * @param code The server's error code, or one of the device's: `unreachable`, `timeout`,
   *   `cancelled`, `session_expired` and `unexpected_response`.
   * @param status The HTTP status, or null when no response arrived.
   * @param fields The names of the request fields that the server refused.
   */
  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly fields: string[] = [],
  ) {
    // The server's message can quote user input, which must not reach crash reports.
    super(`Request failed with code ${code} and status ${status}`);
  }

  get isOffline(): boolean {
    return this.code === 'unreachable' || this.code === 'timeout';
  }
}

export function createResponseError(status: number, body: unknown): ApiError {
  const error = errorBodySchema.safeParse(body).data?.error;
  if (!error) return new ApiError('unexpected_response', status);
  return new ApiError(error.code, status, Object.keys(error.fields ?? {}));
}

/** Converts an axios error, and returns any other error unchanged. */
export function convertRequestError(error: unknown): unknown {
  if (!isAxiosError(error)) return error;
  if (error.response) return createResponseError(error.response.status, error.response.data);
  if (error.code === 'ERR_CANCELED') return new ApiError('cancelled');
  return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
}

export function hasStatus(error: unknown, status: number): boolean {
  return (error instanceof ApiError || isAxiosError(error)) && error.status === status;
}
