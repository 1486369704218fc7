import { AxiosError } from 'axios';

import {
  answerWithError,
  createSyncFixture,
  loseResponse,
} from '../../test/sync/createSyncFixture';
import { createHttpClient } from './httpClient';

test('five requests that get 401 together share one refresh', async () => {
  const { device, fakeApi } = await createSyncFixture();
  fakeApi.sessions.expireTokens('access');

  const responses = await Promise.all(
    [1, 2, 3, 4, 5].map(() => device.runtime.api.http.get('/sync/pull')),
  );

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200, 200, 200]);
  expect(device.countRequests('/auth/refresh')).toBe(1);
});

test('a lost refresh response does not end the session', async () => {
  const { device, fakeApi } = await createSyncFixture();
  fakeApi.sessions.expireTokens('access');
  device.interceptOnce('/auth/refresh', loseResponse);

  expect([await device.sync(), await device.sync()]).toEqual(['offline', 'synced']);
});

test('an error response rejects with the code of the server', async () => {
  const { device } = await createSyncFixture();
  device.intercept('/sync/pull', answerWithError(429, 'rate_limited'));

  await expect(device.runtime.api.http.get('/sync/pull')).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
  });
});

test('an error page of a proxy rejects as an unexpected response', async () => {
  const { device } = await createSyncFixture();
  device.intercept('/sync/pull', () => ({ status: 502, body: '<h1>Bad Gateway</h1>' }));

  await expect(device.runtime.api.http.get('/sync/pull')).rejects.toMatchObject({
    code: 'unexpected_response',
  });
});

test('a request is given 30 s and then rejects as a timeout', async () => {
  const httpAdapter = jest.fn(() =>
    Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)),
  );
  const http = createHttpClient({ apiUrl: 'https://api.sekimap.test', httpAdapter });

  await expect(http.get('/health')).rejects.toMatchObject({ code: 'timeout', isOffline: true });

  expect(httpAdapter).toHaveBeenCalledWith(expect.objectContaining({ timeout: 30_000 }));
});
