import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { changeRole, removeUser, type MemberRole } from '@/api/people';
import { Button } from '@/components/shared/Button';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import { Sheet } from '@/components/shared/overlay/Sheet';
import { Text } from '@/components/shared/Text';
import type { User } from '@/domain/entities';
import { useAccount } from '@/hooks/useAccount';
import { storeUser } from '@/repositories/directory';

import { useRequestAction } from '../hooks/useRequestAction';
import { RoleField } from './RoleField';

interface UserSheetProps {
  user: User;
  isLastAdmin: boolean;
  onClose(): void;
}

export function UserSheet({ user, isLastAdmin, onClose }: UserSheetProps) {
  const { t } = useTranslation();
  const { user: currentUser, api, context } = useAccount();
  const confirm = useConfirm();
  const isCurrentUser = user.id === currentUser.id;
  const name = user.displayName;

  const roleChange = useRequestAction('people.changeRole', async (role: MemberRole) => {
    if (role === user.role) return;
    const isConfirmed =
      !isCurrentUser ||
      (await confirm({
        title: t('people.users.demoteSelfTitle'),
        message: t('people.users.demoteSelfMessage'),
        confirmLabel: t('people.users.demoteSelf'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    storeUser(context, await changeRole(api.http, user.id, role));
    toast.success(t('people.users.roleChanged', { name, role: t(`role.${role}`) }));
  });

  const removal = useRequestAction('people.removeUser', async () => {
    const isConfirmed = await confirm({
      title: t('people.users.removeTitle', { name }),
      message: t('people.users.removeMessage'),
      confirmLabel: t('people.users.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    storeUser(context, await removeUser(api.http, user.id));
    toast.success(t('people.users.removed', { name }));
  });

  return (
    <Sheet
      title={name}
      subtitle={user.email ?? undefined}
      onClose={onClose}
      footer={
        // An admin who leaves is removed by another admin, so no unsent work is stranded by a slip.
        !isCurrentUser && (
          <Button
            variant="dangerLink"
            icon="user-x"
            label={t('people.users.removeFromCompany')}
            isLoading={removal.isRunning}
            onPress={removal.run}
          />
        )
      }
    >
      <FieldFrame label={t('auth.field.qualificationNo')}>
        <Text>{user.qualificationNo ?? t('people.notEntered')}</Text>
      </FieldFrame>
      {user.role !== 'partner' && (
        <RoleField
          value={user.role}
          disabledReason={isLastAdmin ? t('auth.error.lastAdmin') : undefined}
          onChange={roleChange.run}
        />
      )}
    </Sheet>
  );
}
