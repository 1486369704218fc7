import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import type { PartOutline } from '@/domain/findings';
import { planResultRemoval } from '@/domain/labResults';
import type { SampleGroup } from '@/domain/samples';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { removeLabResult } from '@/repositories/samples';

interface RemoveResultButtonProps {
  group: SampleGroup<PartOutline>;
  onRemoved(): void;
}

/** Withdraws a result that was entered for the wrong sample. */
export function RemoveResultButton({ group, onRemoved }: RemoveResultButtonProps) {
  const { t } = useTranslation();
  const { context } = useAccount();
  const confirm = useConfirm();
  const { sampleId } = group;

  const remove = useAction('samples.remove', async () => {
    const isConfirmed = await confirm({
      title: t('samples.form.removeTitle', { sampleId }),
      message: t('samples.form.removeMessage', { count: planResultRemoval(group).length }),
      confirmLabel: t('samples.form.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeLabResult(context, group);
    toast.success(t('samples.form.removed', { sampleId }));
    onRemoved();
  });

  return (
    <Button
      variant="dangerLink"
      icon="trash-2"
      label={t('samples.form.remove')}
      onPress={remove.run}
    />
  );
}
