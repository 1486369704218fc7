import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { toast } from 'sonner-native';

import { resendInvitation, revokeInvitation, type Invitation } from '@/api/people';
import type { IconName } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { ActionSheet } from '@/components/shared/overlay/ActionSheet';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import { formatDate, preventLineBreaks } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { useSyncStatus } from '@/store/useSyncStatus';
import { colors, type Tone } from '@/theme/theme';

import type { InvitationsState } from '../hooks/useInvitations';
import { useRequestAction } from '../hooks/useRequestAction';
import { ListCard } from './ListCard';

const STATUS_APPEARANCE: Record<Invitation['status'], { icon: IconName; tone: Tone }> = {
  queued: { icon: 'clock', tone: 'neutral' },
  sent: { icon: 'mail', tone: 'accent' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  expired: { icon: 'alert-triangle', tone: 'warning' },
};

export function InvitationList({
  invitations,
  isKnown,
  isLoading,
  hasFailed,
  reload,
}: InvitationsState) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { api } = useAccount();
  const isTablet = useIsTablet();
  const confirm = useConfirm();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [selectedInvitation, setSelectedInvitation] = useState<Invitation>();

  const resend = useRequestAction('people.resendInvitation', async ({ id, email }: Invitation) => {
    await resendInvitation(api.http, id).finally(reload);
    toast.success(t('people.invitations.resent', { email }));
  });

  const revoke = useRequestAction('people.revokeInvitation', async ({ id, email }: Invitation) => {
    const isConfirmed = await confirm({
      title: t('people.invitations.revokeTitle'),
      message: t('people.invitations.revokeMessage', { email }),
      confirmLabel: t('people.invitations.revoke'),
      isDestructive: true,
    });
    if (isConfirmed) await revokeInvitation(api.http, id).finally(reload);
  });

  function describeInvitation({ role, status, expiresAt }: Invitation): string {
    const date = preventLineBreaks(formatDate(language, expiresAt));
    return `${t(`role.${role}`)} · ${t(`people.invitations.status.${status}`, { date })}`;
  }

  const hasEmptyRow = isTablet && isKnown && !hasFailed && invitations.length === 0;

  if (isLoading) return <ActivityIndicator color={colors.accent} aria-label={t('state.loading')} />;
  return (
    <>
      {hasFailed && (
        <Notice
          title={t('people.invitations.loadFailed')}
          action={{ label: t('action.retry'), onPress: reload }}
        />
      )}
      {(invitations.length > 0 || hasEmptyRow) && (
        <>
          <SectionHeader title={t('people.invitations.title')} detail={`${invitations.length}`} />
          <ListCard>
            {hasEmptyRow && (
              <ListRow
                icon="mail"
                tone="neutral"
                title={t('people.invitations.emptyTitle')}
                subtitle={t('people.invitations.emptyMessage')}
              />
            )}
            {invitations.map((invitation) => (
              <ListRow
                key={invitation.id}
                title={invitation.email}
                subtitle={describeInvitation(invitation)}
                {...STATUS_APPEARANCE[invitation.status]}
                onPress={isOnline ? () => setSelectedInvitation(invitation) : undefined}
              />
            ))}
          </ListCard>
        </>
      )}
      {selectedInvitation && (
        <ActionSheet
          title={t('people.invitations.sheetTitle')}
          subtitle={`${selectedInvitation.email}\n${describeInvitation(selectedInvitation)}`}
          onClose={() => setSelectedInvitation(undefined)}
          actions={[
            {
              label: t('people.invitations.resend'),
              description: t('people.invitations.resendDescription'),
              icon: 'send',
              onPress: () => void resend.run(selectedInvitation),
            },
            {
              label: t('people.invitations.revoke'),
              icon: 'x-circle',
              isDestructive: true,
              onPress: () => void revoke.run(selectedInvitation),
            },
          ]}
        />
      )}
    </>
  );
}
