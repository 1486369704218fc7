import type { ReactNode } from 'react';

import { RequestError } from '@/components/account/RequestError';
import { Button } from '@/components/shared/Button';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { useDiscardQuestion } from '@/hooks/useLeaveGuard';

interface FormSheetProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  /** The result of `useRequestForm`. */
  form: { isDirty: boolean; isSubmitting: boolean; error: string | undefined; submit(): void };
  onClose(): void;
  children: ReactNode;
}

/** A sheet around a request form. It asks before typed input is discarded. */
export function FormSheet({
  title,
  subtitle,
  submitLabel,
  form,
  onClose,
  children,
}: FormSheetProps) {
  const askToDiscard = useDiscardQuestion();

  async function closeSheet(): Promise<void> {
    if (!form.isDirty || (await askToDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      onClose={() => void closeSheet()}
      footer={<Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />}
    >
      {children}
      <RequestError message={form.error} />
    </Sheet>
  );
}
