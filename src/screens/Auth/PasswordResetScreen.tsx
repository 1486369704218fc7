import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { confirmPasswordReset } from '@/api/people';
import { CodeField, PasswordField } from '@/components/account/AccountFields';
import { RequestError } from '@/components/account/RequestError';
import { useRequestForm } from '@/components/account/useRequestForm';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { passwordResetSchema } from '@/domain/accountSchemas';
import type { ScreenProps } from '@/navigation/stack';
import { useSession } from '@/store/useSession';

import { AuthLayout } from './components/AuthLayout';
import { SwitchAccountNotice } from './components/SwitchAccountNotice';
import { usePublicHttp } from './hooks/usePublicHttp';

export function PasswordResetScreen(props: ScreenProps<'PasswordReset'>) {
  // A link that is opened while the screen is showing replaces the form.
  return <PasswordResetForm key={props.route.params?.code} {...props} />;
}

function PasswordResetForm({ navigation, route }: ScreenProps<'PasswordReset'>) {
  const { t } = useTranslation();
  const http = usePublicHttp();
  const startSession = useSession((session) => session.startSession);
  const currentUserId = useSession((session) => session.account?.context.user.id);
  const { code = '', email } = route.params ?? {};
  const { control, submit, isSubmitting, error } = useRequestForm({
    operation: 'auth.confirmPasswordReset',
    schema: passwordResetSchema,
    defaultValues: { code, password: '' },
    async send(values) {
      const session = await confirmPasswordReset(http, values);
      await startSession(session);
      // A session of another user replaces the whole navigator.
      if (session.user.id === currentUserId) navigation.goBack();
      toast.success(t('auth.passwordReset.changed'));
    },
  });

  return (
    <AuthLayout title={t('auth.passwordReset.title')} onBack={navigation.goBack}>
      <SwitchAccountNotice />
      {email !== undefined && code === '' && (
        <Notice
          tone="accent"
          icon="mail"
          title={t('auth.passwordReset.sentTitle')}
          message={t('auth.passwordReset.sentMessage', { email })}
        />
      )}
      <CodeField control={control} name="code" />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('auth.field.newPassword')}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <RequestError message={error} />
      <Button label={t('auth.passwordReset.submit')} isLoading={isSubmitting} onPress={submit} />
      <Button
        variant="link"
        label={t('auth.passwordReset.requestCode')}
        onPress={() => navigation.replace('ForgotPassword', { email })}
      />
    </AuthLayout>
  );
}
