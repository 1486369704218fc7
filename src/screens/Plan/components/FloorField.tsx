import { useTranslation } from 'react-i18next';

import { SuggestionChips } from '@/components/shared/form/SuggestionChips';
import { TextField } from '@/components/shared/form/TextField';
import type { PartOutline } from '@/domain/findings';
import { listFloors } from '@/domain/rooms';

const COMMON_FLOORS = ['1F', '2F', '3F', 'B1F', 'RF'];

interface FloorFieldProps {
  planParts: PartOutline[];
  name?: string;
  value: string;
  error?: string;
  onChange(floor: string): void;
}

export function FloorField({ planParts, ...field }: FloorFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      {...field}
      label={t('partField.floor')}
      autoCapitalize="characters"
      autoCorrect={false}
    >
      <SuggestionChips
        suggestions={[...new Set([...listFloors(planParts), ...COMMON_FLOORS])]}
        onSelect={field.onChange}
      />
    </TextField>
  );
}
