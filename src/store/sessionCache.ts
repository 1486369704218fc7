import type { Session } from '@/api/auth';
import type { Services } from '@/platform/services';

export const SESSION_KEY = 'session';

interface SessionCache {
  load(): Promise<Session | null>;
  save(session: Session): Promise<void>;
  clear(): Promise<void>;
}

/** A failing secure store costs the user a new sign-in and nothing else, so no method rejects. */
export function createSessionCache({
  secureStore,
  reporter,
}: Pick<Services, 'secureStore' | 'reporter'>): SessionCache {
  const handleError = (error: unknown): void => reporter.recordError(error, 'session.cache');
  return {
    async load() {
      try {
        return JSON.parse((await secureStore.get(SESSION_KEY)) ?? 'null') as Session | null;
      } catch (error) {
        handleError(error);
        return null;
      }
    },
    save: (session) => secureStore.set(SESSION_KEY, JSON.stringify(session)).catch(handleError),
    clear: () => secureStore.remove(SESSION_KEY).catch(handleError),
  };
}
