import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { EmailField, PasswordField } from '@/components/account/AccountFields';
import { RequestError } from '@/components/account/RequestError';
import { useRequestForm } from '@/components/account/useRequestForm';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { signInSchema } from '@/domain/accountSchemas';
import type { ScreenProps } from '@/navigation/stack';
import { useSession } from '@/store/useSession';
import { colors, sizes, spacing } from '@/theme/theme';

import { AuthLayout } from './components/AuthLayout';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const signIn = useSession((session) => session.signIn);
  const expiredAccount = useSession((session) => session.expiredAccount);
  const passwordInput = useRef<TextInput>(null);
  const { control, getValues, submit, isSubmitting, error } = useRequestForm({
    operation: 'auth.signIn',
    schema: signInSchema,
    defaultValues: { email: expiredAccount?.email ?? '', password: '' },
    send: ({ email, password }) => signIn(email, password),
  });

  return (
    <AuthLayout
      title={t('auth.signIn.title')}
      footer={<InvitationLink onPress={() => navigation.navigate('Invitation')} />}
    >
      {expiredAccount && (
        <Notice
          icon="clock"
          title={t('auth.signIn.expiredTitle')}
          message={
            expiredAccount.pendingCount > 0
              ? t('auth.signIn.unsentMessage', { count: expiredAccount.pendingCount })
              : t('auth.signIn.expiredMessage')
          }
        />
      )}
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        control={control}
        name="password"
        inputRef={passwordInput}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <RequestError message={error} />
      <View style={styles.actions}>
        <Button label={t('auth.signIn.submit')} isLoading={isSubmitting} onPress={submit} />
        <Button
          variant="link"
          label={t('auth.signIn.forgotPassword')}
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        />
      </View>
    </AuthLayout>
  );
}

function InvitationLink({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => onPress()} style={styles.invitationLink}>
      <Text variant="caption">
        {t('auth.signIn.newHere')}{' '}
        <Text variant="label" color={colors.accent}>
          {t('auth.signIn.useInvitation')}
        </Text>
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs, marginTop: spacing.sm },
  invitationLink: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
