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
import { useSession } from '@/store/useSession';

import { usePublicHttp } from '../hooks/usePublicHttp';
import type { VerifiedInvitation } from './InvitationCodeForm';

interface NewAccountFormProps {
  invitation: VerifiedInvitation;
  onAccepted(): void;
}

export function NewAccountForm({ invitation, onAccepted }: NewAccountFormProps) {
  const { t } = useTranslation();
  const http = usePublicHttp();
  const startSession = useSession((session) => session.startSession);
  const { control, submit, isSubmitting, error } = useRequestForm({
    operation: 'auth.acceptInvitation',
    schema: newAccountSchema,
    defaultValues: { displayName: '', qualificationNo: '', password: '' },
    async send(values) {
      const session = await acceptInvitation(http, { ...values, code: invitation.code });
      onAccepted();
      await startSession(session);
      toast.success(t('auth.invitation.accepted'));
    },
  });

  return (
    <>
      <Notice
        tone="accent"
        icon="briefcase"
        title={invitation.companyName}
        message={`${t(`role.${invitation.role}`)} · ${invitation.email}`}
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
