import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';

interface BoundField<Value> {
  name: string;
  value: Value;
  error?: string;
  onChange(value: Value): void;
}

interface FormFieldProps<Values extends FieldValues, Name extends FieldPath<Values>, Output> {
  control: Control<Values, unknown, Output>;
  name: Name;
  render(field: BoundField<FieldPathValue<Values, Name>>): ReactNode;
}

/** Binds a field component to a form, and translates its schema's message, which is an i18n key. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>, Output>({
  control,
  name,
  render,
}: FormFieldProps<Values, Name, Output>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const messageKey = fieldState.error?.message as ParseKeys | undefined;
  return render({
    name,
    value: field.value,
    onChange: field.onChange,
    error: messageKey && t(messageKey),
  });
}

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  keyof BoundField<string>
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values, Output>) {
  return (
    <FormField
      control={control}
      name={name}
      render={(field) => <TextField {...props} {...(field as BoundField<string>)} />}
    />
  );
}
