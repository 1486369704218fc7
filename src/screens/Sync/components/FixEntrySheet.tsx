import type { ParseKeys } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { DateField } from '@/components/shared/form/DateField';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { TextField } from '@/components/shared/form/TextField';
import { Sheet } from '@/components/shared/overlay/Sheet';
import type { FieldValues, NotSentEntry } from '@/domain/changes';
import { useDiscardQuestion } from '@/hooks/useLeaveGuard';
import { isOptionalField } from '@/repositories/notSent';
import { spacing } from '@/theme/theme';

import type { Choice } from '../fieldChoices';
import { TEXT_SCHEMAS, type FixableField } from '../fixableFields';
import { formatRecordTitle } from '../recordLabels';

interface FixEntrySheetProps {
  entry: NotSentEntry;
  fields: FixableField[];
  onSubmit(values: FieldValues): void;
  onClose(): void;
}

/** Lets the user correct the fields that the server refused. */
export function FixEntrySheet({ entry, fields, onSubmit, onClose }: FixEntrySheetProps) {
  const { t } = useTranslation();
  const askToDiscard = useDiscardQuestion();
  const [inputs, setInputs] = useState<FieldValues>({});
  const [errors, setErrors] = useState<Record<string, string>>({});

  function submitValues(): void {
    const values = { ...inputs };
    const newErrors: Record<string, string> = {};
    for (const { name, input } of fields) {
      if (input === 'choice' || input === 'date' || !(name in inputs)) continue;
      const { data, error } = TEXT_SCHEMAS[input].safeParse(inputs[name]);
      const isMissing = data === null && !isOptionalField(entry.entity, name);
      if (error) newErrors[name] = t(error.issues[0]?.message as ParseKeys);
      else if (isMissing) newErrors[name] = t('validation.required');
      values[name] = data;
    }
    setErrors(newErrors);
    if (Object.keys(newErrors).length === 0) onSubmit(values);
  }

  async function closeSheet(): Promise<void> {
    if (Object.keys(inputs).length === 0 || (await askToDiscard())) onClose();
  }

  function renderField(field: FixableField) {
    const { name, label } = field;
    const value = name in inputs ? inputs[name] : (entry.payload[name] ?? null);
    const onChange = (input: unknown): void => setInputs({ ...inputs, [name]: input });
    if (field.input === 'choice') {
      return (
        <ChoiceField
          key={name}
          label={label}
          choices={field.choices}
          value={value}
          onChange={onChange}
        />
      );
    }
    if (field.input === 'date') {
      const isOptional = isOptionalField(entry.entity, name);
      return (
        <DateField
          key={name}
          label={label}
          isOptional={isOptional}
          value={value as string | null}
          onChange={onChange}
        />
      );
    }
    return (
      <TextField
        key={name}
        label={label}
        error={errors[name]}
        value={String(value ?? '')}
        multiline={field.input === 'note'}
        inputMode={field.input === 'number' ? 'decimal' : 'text'}
        onChange={onChange}
      />
    );
  }

  return (
    <Sheet
      title={t('sync.notSent.fix')}
      subtitle={formatRecordTitle(t, entry.entity, entry.subject)}
      onClose={() => void closeSheet()}
      footer={<Button icon="send" label={t('sync.notSent.resend')} onPress={submitValues} />}
    >
      {fields.map(renderField)}
    </Sheet>
  );
}

interface ChoiceFieldProps {
  label: string;
  choices: Choice[];
  /** A list allows several choices. */
  value: unknown;
  onChange(value: unknown): void;
}

function ChoiceField({ label, choices, value, onChange }: ChoiceFieldProps) {
  const isMultiple = Array.isArray(value);
  const isSelected = (choice: Choice): boolean => [value].flat().includes(choice.value);

  function selectChoice(pressed: Choice): void {
    const toggled = choices.filter((choice) => isSelected(choice) !== (choice === pressed));
    onChange(isMultiple ? toggled.map((choice) => choice.value) : pressed.value);
  }

  return (
    <FieldFrame label={label}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.choices}>
        {choices.map((choice) => (
          <Chip
            key={choice.value}
            isOnSurface
            role={isMultiple ? 'checkbox' : 'radio'}
            label={choice.label}
            isSelected={isSelected(choice)}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
