import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/shared/Button';
import { FormTextField } from '@/components/shared/form/FormField';
import { Sheet } from '@/components/shared/overlay/Sheet';
import type { Part } from '@/domain/entities';
import { requiredName } from '@/domain/fieldSchemas';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { renameParts } from '@/repositories/parts';

import { filterUsedNames, listGroupNames } from '../groupNames';
import type { GroupRow } from '../planRows';

interface RenameGroupSheetProps {
  row: GroupRow;
  planParts: Part[];
  onClose(): void;
}

export function RenameGroupSheet({ row, planParts, onClose }: RenameGroupSheetProps) {
  const { t } = useTranslation();
  const { context } = useAccount();
  const otherNames = listGroupNames(planParts, row.kind, row.floor).filter(
    (name) => name !== row.name,
  );
  const schema = z.object({
    name: requiredName.refine(
      (name) => filterUsedNames([name], otherNames).length === 0,
      'plan.error.nameTaken',
    ),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: row.name },
  });
  const submit = useAction('plan.rename', () =>
    handleSubmit(({ name }) => {
      renameParts(context, row.parts, { [row.kind]: name });
      onClose();
    })(),
  );
  return (
    <Sheet
      title={t(`plan.${row.kind}.rename`)}
      onClose={onClose}
      footer={<Button label={t('action.save')} onPress={submit.run} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t(`partField.${row.kind}`)}
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
    </Sheet>
  );
}
