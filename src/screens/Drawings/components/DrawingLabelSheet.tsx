import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { FormTextField } from '@/components/shared/form/FormField';
import { SuggestionChips } from '@/components/shared/form/SuggestionChips';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { drawingLabelSchema, type DrawingLabel } from '@/domain/drawingLabel';
import { useAction } from '@/hooks/useAction';
import { useDiscardQuestion } from '@/hooks/useLeaveGuard';

interface DrawingLabelSheetProps {
  label: DrawingLabel;
  floors: string[];
  /** A picture of the drawing. */
  preview?: ReactNode;
  /** Receives the fields that the user changed. */
  onSave(changes: Partial<DrawingLabel>): void;
  onClose(): void;
}

export function DrawingLabelSheet({
  label,
  floors,
  preview,
  onSave,
  onClose,
}: DrawingLabelSheetProps) {
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(drawingLabelSchema),
    defaultValues: { name: label.name, floor: label.floor },
  });
  const { isDirty, dirtyFields } = formState;

  const save = useAction(
    'drawing.rename',
    handleSubmit(({ name, floor }) => {
      if (isDirty)
        onSave({ ...(dirtyFields.name && { name }), ...(dirtyFields.floor && { floor }) });
      onClose();
    }),
  );

  async function closeSheet(): Promise<void> {
    if (!isDirty || (await askToDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('drawings.editTitle')}
      onClose={closeSheet}
      footer={<Button label={t('action.save')} onPress={save.run} />}
    >
      {preview}
      <FormTextField control={control} name="name" label={t('drawings.name')} />
      <FormTextField
        control={control}
        name="floor"
        label={t('partField.floor')}
        hint={t('drawings.floorHint')}
        autoCapitalize="characters"
        isOptional
      >
        <SuggestionChips
          suggestions={floors}
          onSelect={(floor) => setValue('floor', floor, { shouldDirty: true })}
        />
      </FormTextField>
    </Sheet>
  );
}
