import { getAdapter, type AxiosInstance } from 'axios';

import { ApiError, hasStatus } from './ApiError';
import { renewTokens, type Tokens } from './auth';
import { createBearerHeaders, createHttpClient, type HttpServices } from './httpClient';

export interface ApiClient {
  /** Sends the access token, renews it on 401, and rejects with `ApiError`. */
  http: AxiosInstance;
  getTokens(): Tokens;
  setTokens(tokens: Tokens): void;
  /** Calls `request`, and once more with a renewed token if it rejects with status 401. */
  withAccessToken<Result>(request: (accessToken: string) => Promise<Result>): Promise<Result>;
}

export interface TokenListeners {
  onTokensRenewed(tokens: Tokens): Promise<void>;
  onSessionExpired(): void;
}

/** Only the server's 401 marks a token as expired, because the device's clock can be wrong. */
export function createApiClient(
  services: HttpServices,
  initialTokens: Tokens,
  listeners: TokenListeners,
): ApiClient {
  const anonymousHttp = createHttpClient(services);
  let tokens = initialTokens;
  let activeRenewal: Promise<void> | null = null;

  async function replaceExpiredTokens(): Promise<void> {
    const expiredTokens = tokens;
    try {
      const renewedTokens = await renewTokens(anonymousHttp, expiredTokens.refreshToken);
      if (tokens !== expiredTokens) return;
      if (!renewedTokens.accessToken) throw new ApiError('unexpected_response', 200);
      tokens = renewedTokens;
      await listeners.onTokensRenewed(tokens);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      // A password change replaced the tokens while this request was in flight.
      if (tokens !== expiredTokens) return;
      listeners.onSessionExpired();
      throw new ApiError('session_expired', 401);
    }
  }

  async function withAccessToken<Result>(
    request: (accessToken: string) => Promise<Result>,
  ): Promise<Result> {
    const usedTokens = tokens;
    try {
      return await request(usedTokens.accessToken);
    } catch (error) {
      if (!hasStatus(error, 401)) throw error;
      if (tokens === usedTokens) {
        activeRenewal ??= replaceExpiredTokens().finally(() => (activeRenewal = null));
        await activeRenewal;
      }
      return request(tokens.accessToken);
    }
  }

  const sendRequest = getAdapter(anonymousHttp.defaults.adapter);
  const http = createHttpClient({
    apiUrl: services.apiUrl,
    httpAdapter: (config) =>
      withAccessToken((accessToken) =>
        sendRequest({
          ...config,
          headers: config.headers.concat(createBearerHeaders(accessToken)),
        }),
      ),
  });

  return {
    http,
    getTokens: () => tokens,
    setTokens(newTokens) {
      tokens = newTokens;
    },
    withAccessToken,
  };
}
