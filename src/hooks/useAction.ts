import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useServices } from '@/platform/ServicesContext';

/**
 * Wraps an event handler so that a call is ignored while an earlier one runs, and an unexpected
 * error is shown and reported under `operation`.
 */
export function useAction<Arguments extends unknown[]>(
  operation: string,
  action: (...args: Arguments) => unknown,
): { run(...args: Arguments): Promise<void>; isRunning: boolean } {
  const { t } = useTranslation();
  const { reporter } = useServices();
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function run(...args: Arguments): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action(...args);
    } catch (error) {
      reporter.recordError(error, operation);
      toast.error(t('state.actionFailed'));
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
