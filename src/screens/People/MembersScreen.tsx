import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';
import { ROLES } from '@/domain/entities';
import { isAdmin } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listActiveUsers } from '@/repositories/people';

import { AdminAction } from './components/AdminAction';
import { InvitationList } from './components/InvitationList';
import { InviteSheet } from './components/InviteSheet';
import { PeoplePanes } from './components/PeoplePanes';
import { RoleGuide } from './components/RoleGuide';
import { UserList } from './components/UserList';
import { useCompanyName } from './hooks/useCompanyName';
import { useInvitations } from './hooks/useInvitations';

export function MembersScreen() {
  const { t } = useTranslation();
  const { companyId } = useAccount().user;
  const isTablet = useIsTablet();
  const companyName = useCompanyName(companyId);
  const members = useLiveQuery(['user'], (database) => listActiveUsers(database, companyId), [
    companyId,
  ]);
  const invitations = useInvitations(companyId);
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen title={t('people.members.title')} subtitle={companyName}>
      <PeoplePanes
        primary={
          <>
            <UserList title={t('people.members.admins')} users={members.filter(isAdmin)} />
            <UserList
              title={t('people.members.surveyors')}
              users={members.filter((member) => !isAdmin(member))}
            />
            <InvitationList {...invitations} />
          </>
        }
        secondary={isTablet && <RoleGuide roles={ROLES} />}
      />
      <AdminAction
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
