import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProjectStatusBadge } from '@/components/shared/Badge';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { Screen } from '@/components/shared/Screen';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import { isAdmin } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { ScreenProps } from '@/navigation/stack';
import { useSyncStatus } from '@/store/useSyncStatus';

import { AdminAction } from './components/AdminAction';
import { InvitationList } from './components/InvitationList';
import { InviteSheet } from './components/InviteSheet';
import { ListCard } from './components/ListCard';
import { PartnerNameSheet } from './components/PartnerNameSheet';
import { PeoplePanes } from './components/PeoplePanes';
import { RoleGuide } from './components/RoleGuide';
import { UserList } from './components/UserList';
import { useInvitations } from './hooks/useInvitations';
import { usePartnerSummaries } from './hooks/usePartnerSummaries';

export function PartnerDetailScreen({ navigation, route }: ScreenProps<'PartnerDetail'>) {
  const { t } = useTranslation();
  const { companyId } = route.params;
  const { user } = useAccount();
  const isTablet = useIsTablet();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const partner = usePartnerSummaries().find(({ company }) => company.id === companyId);
  const invitations = useInvitations(companyId);
  const [openSheet, setOpenSheet] = useState<'invite' | 'rename'>();
  const closeSheet = () => setOpenSheet(undefined);

  if (!partner) return <UnavailableScreen />;
  const { company, users, projects } = partner;

  return (
    <Screen
      title={company.name}
      subtitle={t('people.partners.company')}
      actions={
        isAdmin(user) && (
          <IconButton
            icon="edit-2"
            label={t('people.partners.rename')}
            disabled={!isOnline}
            onPress={() => setOpenSheet('rename')}
          />
        )
      }
    >
      <PeoplePanes
        primary={
          <>
            {users.length === 0 && (
              <>
                <SectionHeader title={t('people.users.title')} detail="0" />
                <ListCard>
                  <ListRow
                    icon="users"
                    tone="neutral"
                    title={t('people.partners.noUsersTitle')}
                    subtitle={t('people.partners.noUsersMessage')}
                  />
                </ListCard>
              </>
            )}
            <UserList title={t('people.users.title')} users={users} />
            <InvitationList {...invitations} />
          </>
        }
        secondary={
          <>
            <SectionHeader title={t('people.partners.projects')} detail={`${projects.length}`} />
            <ListCard>
              {projects.length === 0 && (
                <ListRow
                  icon="folder"
                  tone="neutral"
                  title={t('people.partners.noProjectsTitle')}
                  subtitle={t('people.partners.noProjectsMessage')}
                />
              )}
              {projects.map((project) => (
                <ListRow
                  key={project.id}
                  title={project.name}
                  subtitle={project.siteAddress}
                  trailing={<ProjectStatusBadge status={project.status} />}
                  onPress={() => navigation.navigate('ProjectInfo', { projectId: project.id })}
                />
              ))}
            </ListCard>
            {isTablet && <RoleGuide roles={['partner']} />}
          </>
        }
      />
      <AdminAction
        icon="user-plus"
        label={t('people.partners.invite')}
        onPress={() => setOpenSheet('invite')}
      />
      {openSheet === 'invite' && (
        <InviteSheet companyId={companyId} onInvited={invitations.reload} onClose={closeSheet} />
      )}
      {openSheet === 'rename' && <PartnerNameSheet company={company} onClose={closeSheet} />}
    </Screen>
  );
}
