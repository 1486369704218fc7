import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { isAdmin } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listActiveUsers } from '@/repositories/people';

import { AdminFooter } from './components/AdminFooter';
import { InvitationList } from './components/InvitationList';
import { InviteSheet } from './components/InviteSheet';
import { ReadOnlyNotice } from './components/ReadOnlyNotice';
import { UserList } from './components/UserList';
import { useCompanyName } from './hooks/useCompanyName';
import { useInvitations } from './hooks/useInvitations';

export function MembersScreen() {
  const { t } = useTranslation();
  const { companyId } = useAccount().user;
  const companyName = useCompanyName(companyId);
  const members = useLiveQuery(['user'], (database) => listActiveUsers(database, companyId), [
    companyId,
  ]);
  const invitations = useInvitations(companyId);
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen title={t('people.members.title')} subtitle={companyName}>
      <ScrollColumn>
        <ReadOnlyNotice />
        <UserList title={t('people.members.admins')} users={members.filter(isAdmin)} />
        <UserList
          title={t('people.members.surveyors')}
          users={members.filter((member) => !isAdmin(member))}
        />
        <InvitationList {...invitations} />
      </ScrollColumn>
      <AdminFooter
        icon="user-plus"
        label={t('people.members.invite')}
        onPress={() => setIsInviting(true)}
      />
      {isInviting && (
        <InviteSheet
          companyId={companyId}
          onInvited={invitations.reload}
          onClose={() => setIsInviting(false)}
        />
      )}
    </Screen>
  );
}
