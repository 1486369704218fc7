import { create, type AxiosInstance } from 'axios';

import type { Services } from '@/platform/services';

import { convertRequestError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 30_000;

export type HttpServices = Pick<Services, 'apiUrl' | 'httpAdapter'>;

/** Returns an axios instance without credentials, whose requests reject with `ApiError`. */
export function createHttpClient({ apiUrl, httpAdapter }: HttpServices): AxiosInstance {
  const http = create({
    baseURL: apiUrl,
    ...(httpAdapter && { adapter: httpAdapter }),
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
  http.interceptors.response.use(undefined, (error: unknown) => {
    throw convertRequestError(error);
  });
  return http;
}

export function createBearerHeaders(token: string): { Authorization: string } {
  return { Authorization: `Bearer ${token}` };
}
