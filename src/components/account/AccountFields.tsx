import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormTextFieldProps } from '@/components/shared/form/FormField';
import { IconButton } from '@/components/shared/IconButton';

type AccountFieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'label'
> & { label?: string };

export function EmailField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.field.email')}
      placeholder="name@company.example"
      icon="mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>({
  isNew,
  ...props
}: AccountFieldProps<Values, Output> & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('auth.field.password')}
      hint={isNew ? t('auth.field.passwordHint') : undefined}
      icon="lock"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off' : 'eye'}
          label={t(isVisible ? 'auth.field.hidePassword' : 'auth.field.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.field.code')}
      hint={t('auth.field.codeHint')}
      placeholder={t('auth.field.codePlaceholder')}
      icon="key"
      autoComplete="off"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

export function DisplayNameField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.field.displayName')}
      hint={t('auth.field.displayNameHint')}
      icon="user"
      autoComplete="name"
      {...props}
    />
  );
}

export function QualificationField<Values extends FieldValues, Output>(
  props: AccountFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.field.qualificationNo')}
      icon="award"
      isOptional
      autoCorrect={false}
      {...props}
    />
  );
}
