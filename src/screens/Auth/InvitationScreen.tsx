import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/stack';

import { AuthLayout } from './components/AuthLayout';
import { InvitationCodeForm, type VerifiedInvitation } from './components/InvitationCodeForm';
import { NewAccountForm } from './components/NewAccountForm';
import { SwitchAccountNotice } from './components/SwitchAccountNotice';

export function InvitationScreen({ navigation, route }: ScreenProps<'Invitation'>) {
  const linkedCode = route.params?.code;
  // A link that is opened while the screen is showing starts again from its code.
  return <InvitationSteps key={linkedCode} linkedCode={linkedCode} onClose={navigation.goBack} />;
}

function InvitationSteps({ linkedCode, onClose }: { linkedCode?: string; onClose(): void }) {
  const { t } = useTranslation();
  const [invitation, setInvitation] = useState<VerifiedInvitation>();

  if (!invitation) {
    return (
      <AuthLayout
        title={t('auth.invitation.title')}
        description={t('auth.invitation.description')}
        onBack={onClose}
      >
        <InvitationCodeForm linkedCode={linkedCode} onVerified={setInvitation} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('auth.invitation.accountTitle')} onBack={onClose}>
      <SwitchAccountNotice />
      <NewAccountForm invitation={invitation} />
    </AuthLayout>
  );
}
