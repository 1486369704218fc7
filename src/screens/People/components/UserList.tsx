import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/shared/Badge';
import { ListRow } from '@/components/shared/ListRow';
import { SectionHeader } from '@/components/shared/SectionHeader';
import type { User } from '@/domain/entities';
import { isAdmin, isCompanyMember } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useSyncStatus } from '@/store/useSyncStatus';

import { Avatar, ROLE_TONES } from './Avatar';
import { ListCard } from './ListCard';
import { UserSheet } from './UserSheet';

/** The active users of one company. An admin who is online can open each to manage it. */
export function UserList({ users }: { users: User[] }) {
  const { t } = useTranslation();
  const { user: currentUser } = useAccount();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const selectedUser = users.find(({ id }) => id === selectedUserId);
  const canManage = isAdmin(currentUser) && isOnline;

  if (users.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('people.users.title')} detail={`${users.length}`} />
      <ListCard>
        {users.map((user) => (
          <ListRow
            key={user.id}
            leading={<Avatar user={user} />}
            title={
              user.id === currentUser.id
                ? t('people.users.you', { name: user.displayName })
                : user.displayName
            }
            subtitle={user.email}
            trailing={
              isCompanyMember(user) ? (
                <Badge label={t(`role.${user.role}`)} tone={ROLE_TONES[user.role]} />
              ) : undefined
            }
            onPress={canManage ? () => setSelectedUserId(user.id) : undefined}
          />
        ))}
      </ListCard>
      {selectedUser && (
        <UserSheet
          user={selectedUser}
          isLastAdmin={isAdmin(selectedUser) && users.filter(isAdmin).length === 1}
          onClose={() => setSelectedUserId(undefined)}
        />
      )}
    </>
  );
}
