import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { acceptInvitation } from '@/api/people';
import {
  DisplayNameField,
  PasswordField,
  QualificationField,
} from '@/components/account/AccountFields';
import { RequestError } from '@/components/account/RequestError';
import { useRequestForm } from '@/components/account/useRequestForm';
import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import { newAccountSchema } from '@/domain/accountSchemas';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSession } from '@/store/useSession';

import { usePublicHttp } from '../hooks/usePublicHttp';
import type { VerifiedInvitation } from './InvitationCodeForm';

export function NewAccountForm({ invitation }: { invitation: VerifiedInvitation }) {
  const { t } = useTranslation();
  const http = usePublicHttp();
  const startSession = useSession((session) => session.startSession);
  const { control, submit, isDirty, isSubmitting, error, reset } = useRequestForm({
    operation: 'auth.acceptInvitation',
    schema: newAccountSchema,
    defaultValues: { displayName: '', qualificationNo: '', password: '' },
    async send(values) {
      await startSession(await acceptInvitation(http, { ...values, code: invitation.code }));
      toast.success(t('auth.invitation.accepted'));
    },
  });
  useLeaveGuard({ isDirty, hasChanges: () => isDirty, discardChanges: reset });

  return (
    <>
      <Notice
        tone="accent"
        icon="briefcase"
        title={`${invitation.companyName} · ${t(`role.${invitation.role}`)}`}
        message={invitation.email}
      />
      <DisplayNameField control={control} name="displayName" />
      <QualificationField control={control} name="qualificationNo" />
      <PasswordField
        isNew
        control={control}
        name="password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <RequestError message={error} />
      <Button label={t('auth.invitation.submit')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
