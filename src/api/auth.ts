import type { AxiosInstance } from 'axios';

import { createBearerHeaders } from './httpClient';
import type { components } from './schema';

export type Tokens = components['schemas']['TokenPair'];
export type Session = components['schemas']['LoginResponse'];

export async function requestSession(
  http: AxiosInstance,
  credentials: { email: string; password: string },
): Promise<Session> {
  return (await http.post<Session>('/auth/login', credentials)).data;
}

export async function renewTokens(http: AxiosInstance, refreshToken: string): Promise<Tokens> {
  const headers = createBearerHeaders(refreshToken);
  return (await http.post<Tokens>('/auth/refresh', undefined, { headers })).data;
}

export async function revokeSession(http: AxiosInstance, refreshToken: string): Promise<void> {
  await http.post('/auth/logout', undefined, { headers: createBearerHeaders(refreshToken) });
}
