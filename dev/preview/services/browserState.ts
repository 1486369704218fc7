import type { KeyValueStore, NetworkMonitor, Reporter } from '@/platform/services';

export const localKeyValueStore: KeyValueStore = {
  get: async (key) => localStorage.getItem(key),
  set: async (key, value) => localStorage.setItem(key, value),
  remove: async (key) => localStorage.removeItem(key),
};

export const networkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

export const consoleReporter: Reporter = {
  setUserId: () => {},
  recordError: (error, operation) => console.error(operation, error),
};
