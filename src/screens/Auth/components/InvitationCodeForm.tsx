import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { previewInvitation, type InvitationPreview } from '@/api/people';
import { CodeField } from '@/components/account/AccountFields';
import { RequestError } from '@/components/account/RequestError';
import { useRequestForm } from '@/components/account/useRequestForm';
import { Button } from '@/components/shared/Button';
import { codeSchema } from '@/domain/accountSchemas';

import { usePublicHttp } from '../hooks/usePublicHttp';

export type VerifiedInvitation = InvitationPreview & { code: string };

interface InvitationCodeFormProps {
  /** The code of an opened link, which is verified at once. */
  linkedCode?: string;
  onVerified(invitation: VerifiedInvitation): void;
}

export function InvitationCodeForm({ linkedCode, onVerified }: InvitationCodeFormProps) {
  const { t } = useTranslation();
  const http = usePublicHttp();
  const { control, submit, isSubmitting, error } = useRequestForm({
    operation: 'auth.previewInvitation',
    schema: codeSchema,
    defaultValues: { code: linkedCode ?? '' },
    send: async ({ code }) => onVerified({ ...(await previewInvitation(http, code)), code }),
  });

  const verifyLinkedCode = useEffectEvent(() => {
    if (linkedCode) submit();
  });
  useEffect(() => verifyLinkedCode(), []);

  return (
    <>
      <CodeField control={control} name="code" enterKeyHint="go" onSubmitEditing={submit} />
      <RequestError message={error} />
      <Button label={t('auth.invitation.continue')} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}
