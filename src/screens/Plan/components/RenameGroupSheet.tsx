import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/shared/Button';
import { FormTextField } from '@/components/shared/form/FormField';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { requiredName } from '@/domain/fieldSchemas';
import type { PartOutline } from '@/domain/findings';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { renameParts } from '@/repositories/parts';

import { filterUsedNames, listGroupNames } from '../groupNames';
import type { PartGroup } from '../planRows';

interface RenameGroupSheetProps {
  group: PartGroup;
  planParts: PartOutline[];
  onClose(): void;
}

export function RenameGroupSheet({ group, planParts, onClose }: RenameGroupSheetProps) {
  const { t } = useTranslation();
  const { context } = useAccount();
  const otherNames = listGroupNames(planParts, group.kind, group.floor).filter(
    (name) => name !== group.name,
  );
  const schema = z.object({
    name: requiredName.refine(
      (name) => filterUsedNames([name], otherNames).length === 0,
      'plan.error.nameTaken',
    ),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: group.name },
  });
  const submit = useAction('plan.rename', () =>
    handleSubmit(({ name }) => {
      renameParts(context, group.parts, { [group.kind]: name });
      onClose();
    })(),
  );
  return (
    <Sheet
      title={t(`plan.${group.kind}.rename`)}
      onClose={onClose}
      footer={<Button label={t('action.save')} onPress={submit.run} />}
    >
      <FormTextField
        control={control}
        name="name"
        label={t(`partField.${group.kind}`)}
        autoFocus
        onSubmitEditing={() => submit.run()}
      />
    </Sheet>
  );
}
