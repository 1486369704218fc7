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
    const isConfirmed = await confirm({
      title: isCurrentUser
        ? t('people.users.demoteSelfTitle')
        : t(`people.users.changeRoleTitle.${role}`, { name }),
      message: t(
        isCurrentUser ? 'people.users.demoteSelfMessage' : `people.roleDescription.${role}`,
      ),
      confirmLabel: t('people.users.changeRole'),
      isDestructive: isCurrentUser,
    });
    if (!isConfirmed) return;
    storeUser(context, await changeRole(api.http, user.id, role));
    toast.success(t('form.saved'));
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

  function getRoleLockReason(): string | undefined {
    if (isLastAdmin) return t('auth.error.lastAdmin');
    return roleChange.isRunning ? t('people.users.changingRole') : undefined;
  }

  return (
    <Sheet
      title={name}
      subtitle={user.email ?? undefined}
      onClose={onClose}
      footer={
        // Removing oneself would strand the unsent work on this device.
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
        <Text>{user.qualificationNo ?? t('form.notEntered')}</Text>
      </FieldFrame>
      {user.role !== 'partner' && (
        <RoleField
          value={user.role}
          disabledReason={getRoleLockReason()}
          onChange={roleChange.run}
        />
      )}
    </Sheet>
  );
}
