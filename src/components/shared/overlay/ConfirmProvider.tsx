import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { colors } from '@/theme/theme';

import { Button } from '../Button';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

type ConfirmRequest = ConfirmOptions & { resolve(isConfirmed: boolean): void };

const ConfirmContext = createContext<Confirm | null>(null);
const RequestContext = createContext<ConfirmRequest | null>(null);

/** Wraps the `OverlayHost`, so that a sheet can ask too. `ConfirmOutlet` goes inside the host. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise<boolean>((resolve) => setRequest({ ...options, resolve })).finally(() =>
      setRequest(null),
    );
  }, []);

  return (
    <ConfirmContext value={confirm}>
      <RequestContext value={request}>{children}</RequestContext>
    </ConfirmContext>
  );
}

/** Shows the open question. */
export function ConfirmOutlet() {
  const { t } = useTranslation();
  const request = use(RequestContext);
  if (!request) return null;
  return (
    <Sheet
      title={request.title}
      onClose={() => request.resolve(false)}
      footer={
        <>
          <Button
            variant={request.isDestructive ? 'danger' : 'primary'}
            label={request.confirmLabel}
            onPress={() => request.resolve(true)}
          />
          <Button
            variant="secondary"
            label={request.cancelLabel ?? t('action.cancel')}
            onPress={() => request.resolve(false)}
          />
        </>
      }
    >
      <Text color={colors.textSecondary}>{request.message}</Text>
    </Sheet>
  );
}

/** Returns a function that asks a question and resolves to true when the user confirms. */
export function useConfirm(): Confirm {
  const confirm = use(ConfirmContext);
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider');
  return confirm;
}
