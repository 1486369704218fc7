import { useTranslation } from 'react-i18next';

import { requestPasswordReset } from '@/api/people';
import { EmailField } from '@/components/account/AccountFields';
import { RequestError } from '@/components/account/RequestError';
import { useRequestForm } from '@/components/account/useRequestForm';
import { Button } from '@/components/shared/Button';
import { emailSchema } from '@/domain/accountSchemas';
import { useLanguage } from '@/i18n/LanguageProvider';
import type { ScreenProps } from '@/navigation/stack';

import { AuthLayout } from './components/AuthLayout';
import { usePublicHttp } from './hooks/usePublicHttp';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const http = usePublicHttp();
  const { control, submit, isSubmitting, error } = useRequestForm({
    operation: 'auth.requestPasswordReset',
    schema: emailSchema,
    defaultValues: { email: route.params?.email ?? '' },
    async send({ email }) {
      await requestPasswordReset(http, { email, language });
      navigation.replace('PasswordReset', { email });
    },
  });

  return (
    <AuthLayout
      title={t('auth.forgotPassword.title')}
      description={t('auth.forgotPassword.description')}
      onBack={navigation.goBack}
    >
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={submit} />
      <RequestError message={error} />
      <Button label={t('auth.forgotPassword.submit')} isLoading={isSubmitting} onPress={submit} />
      <Button
        variant="link"
        label={t('auth.forgotPassword.hasCode')}
        onPress={() => navigation.replace('PasswordReset')}
      />
    </AuthLayout>
  );
}
