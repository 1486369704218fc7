import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useRequestErrorKey } from '@/components/account/useRequestErrorKey';
import { useAction } from '@/hooks/useAction';

/** `useAction` for a request to the server, whose refusal is shown in the user's words. */
export function useRequestAction<Arguments extends unknown[]>(
  operation: string,
  send: (...args: Arguments) => Promise<void>,
) {
  const { t } = useTranslation();
  const getErrorKey = useRequestErrorKey(operation);
  return useAction(operation, (...args: Arguments) =>
    send(...args).catch((error: unknown) => toast.error(t(getErrorKey(error)))),
  );
}
