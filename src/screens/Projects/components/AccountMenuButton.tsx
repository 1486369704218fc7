import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/shared/IconButton';
import { ActionSheet } from '@/components/shared/overlay/ActionSheet';
import { isAdmin, isCompanyMember } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';

export function AccountMenuButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="user" label={t('projects.menu.title')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={user.displayName}
          subtitle={[t(`role.${user.role}`), user.email].filter(Boolean).join(' · ')}
          onClose={() => setIsOpen(false)}
          actions={[
            isCompanyMember(user) && {
              icon: 'briefcase',
              label: t('projects.menu.clients'),
              description: t('projects.menu.clientsHint'),
              onPress: () => navigation.navigate('ClientList'),
            },
            isCompanyMember(user) && {
              icon: 'truck',
              label: t('projects.menu.partners'),
              description: t('projects.menu.partnersHint'),
              onPress: () => navigation.navigate('Partners'),
            },
            isAdmin(user) && {
              icon: 'users',
              label: t('projects.menu.members'),
              description: t('projects.menu.membersHint'),
              onPress: () => navigation.navigate('Members'),
            },
            {
              icon: 'settings',
              label: t('projects.menu.account'),
              description: t('projects.menu.accountHint'),
              onPress: () => navigation.navigate('Account'),
            },
          ]}
        />
      )}
    </>
  );
}
