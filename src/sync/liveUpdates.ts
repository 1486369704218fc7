import { io } from 'socket.io-client';

import type { LiveUpdates } from '@/platform/services';

export const REFUSAL_RETRY_DELAY_MS = 10_000;

/** Live updates over Socket.IO. Its events carry no data and only prompt a pull. */
export function createLiveUpdates(apiUrl: string): LiveUpdates {
  return {
    connect({ getAccessToken, onChange }) {
      const socket = io(apiUrl, {
        // Long polling would need sticky sessions in front of several server workers.
        transports: ['websocket'],
        forceNew: true,
        auth: (authenticate) => void getAccessToken().then((token) => authenticate({ token })),
      });
      let retryTimer: ReturnType<typeof setTimeout> | undefined;

      /** Socket.IO does not reconnect after a refusal. The pull renews an expired token. */
      function retryIfRefused(): void {
        if (socket.active) return;
        onChange();
        clearTimeout(retryTimer);
        retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
      }

      socket.on('changed', () => onChange());
      // Events are not replayed, so each new connection may have missed one.
      socket.on('connect', onChange);
      socket.on('connect_error', retryIfRefused);
      socket.on('disconnect', retryIfRefused);

      return () => {
        clearTimeout(retryTimer);
        socket.removeAllListeners();
        socket.disconnect();
      };
    },
  };
}
