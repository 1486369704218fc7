import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { z } from 'zod';

import { Button } from '@/components/shared/Button';
import { FormField, FormTextField } from '@/components/shared/form/FormField';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { requiredName } from '@/domain/fieldSchemas';
import type { PartOutline } from '@/domain/findings';
import { isWithinPartLimit, nameListSchema, proposeNextName, splitNames } from '@/domain/plan';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { addParts } from '@/repositories/parts';

import { filterUsedNames, listGroupNames } from '../groupNames';
import type { PartGroup } from '../planRows';
import { FloorField } from './FloorField';

const copySchema = z.object({ floor: requiredName, names: nameListSchema });

interface CopyGroupSheetProps {
  projectId: string;
  group: PartGroup;
  planParts: PartOutline[];
  onClose(): void;
}

export function CopyGroupSheet({ projectId, group, planParts, onClose }: CopyGroupSheetProps) {
  const { t } = useTranslation();
  const { context } = useAccount();
  const { kind } = group;
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(copySchema),
    defaultValues: {
      floor: group.floor,
      names: proposeNextName(group.name, listGroupNames(planParts, kind, group.floor)),
    },
  });
  const copyCount =
    Math.max(1, splitNames(useWatch({ control, name: 'names' })).length) * group.parts.length;

  function copyGroup({ floor, names }: z.output<typeof copySchema>) {
    if (filterUsedNames(names, listGroupNames(planParts, kind, floor)).length > 0) {
      return setError('names', { message: 'plan.error.nameTaken' });
    }
    if (!isWithinPartLimit(planParts.length, copyCount))
      return setError('names', { message: 'plan.error.partLimit' });
    const copies = names.flatMap((name) =>
      group.parts.map((part) =>
        kind === 'floor' ? { ...part, floor: name } : { ...part, floor, room: name },
      ),
    );
    addParts(context, projectId, copies);
    toast.success(t('plan.partsAdded', { count: copies.length }));
    onClose();
  }
  const submit = useAction('plan.copy', () => handleSubmit(copyGroup)());

  return (
    <Sheet
      title={t(`plan.${kind}.copy`)}
      subtitle={group.name}
      onClose={onClose}
      footer={<Button label={t('plan.addCount', { count: copyCount })} onPress={submit.run} />}
    >
      {kind === 'room' && (
        <FormField
          control={control}
          name="floor"
          render={(field) => <FloorField {...field} planParts={planParts} />}
        />
      )}
      <FormTextField
        control={control}
        name="names"
        label={t(`plan.${kind}.newNames`)}
        hint={t('plan.copyHint')}
        autoFocus
      />
    </Sheet>
  );
}
