import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/shared/ListRow';
import { SectionHeader } from '@/components/shared/SectionHeader';
import type { User } from '@/domain/entities';
import { isAdmin } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useSyncStatus } from '@/store/useSyncStatus';

import { Avatar } from './Avatar';
import { ListCard } from './ListCard';
import { UserSheet } from './UserSheet';

/** The active users of one company and role. An admin who is online can open each to manage it. */
export function UserList({ title, users }: { title: string; users: User[] }) {
  const { t } = useTranslation();
  const { user: currentUser } = useAccount();
  const isTablet = useIsTablet();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [selectedUserId, setSelectedUserId] = useState<string>();
  const selectedUser = users.find(({ id }) => id === selectedUserId);
  const canManage = isAdmin(currentUser) && isOnline;

  function describeUser({ email, qualificationNo }: User): string {
    const qualification = qualificationNo && t('people.users.qualification', { qualificationNo });
    return [email, isTablet && qualification].filter(Boolean).join('\n');
  }

  if (users.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={`${users.length}`} />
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
            subtitle={describeUser(user)}
            onPress={canManage ? () => setSelectedUserId(user.id) : undefined}
          />
        ))}
      </ListCard>
      {selectedUser && (
        <UserSheet
          user={selectedUser}
          isLastAdmin={isAdmin(selectedUser) && users.length === 1}
          onClose={() => setSelectedUserId(undefined)}
        />
      )}
    </>
  );
}
