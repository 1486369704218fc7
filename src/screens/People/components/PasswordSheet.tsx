import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { changePassword } from '@/api/people';
import { PasswordField } from '@/components/account/AccountFields';
import { useRequestForm } from '@/components/account/useRequestForm';
import { passwordChangeSchema } from '@/domain/accountSchemas';
import { useAccount } from '@/hooks/useAccount';
import { useSession } from '@/store/useSession';

import { FormSheet } from './FormSheet';

export function PasswordSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { api } = useAccount();
  const startSession = useSession((session) => session.startSession);
  const form = useRequestForm({
    operation: 'account.changePassword',
    schema: passwordChangeSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    async send(passwords) {
      await startSession(await changePassword(api.http, passwords));
      toast.success(t('auth.passwordReset.changed'));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('people.account.password')}
      subtitle={t('people.account.passwordDescription')}
      submitLabel={t('action.save')}
      form={form}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.field.currentPassword')}
      />
      <PasswordField
        isNew
        control={form.control}
        name="newPassword"
        label={t('auth.field.newPassword')}
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
