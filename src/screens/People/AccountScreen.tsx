import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { SegmentedField } from '@/components/shared/form/SegmentedField';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { Text } from '@/components/shared/Text';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { LANGUAGES } from '@/i18n/i18n';
import { useLanguage } from '@/i18n/LanguageProvider';
import { useSyncStatus } from '@/store/useSyncStatus';
import { spacing } from '@/theme/theme';

import { Avatar, ROLE_TONES } from './components/Avatar';
import { ListCard } from './components/ListCard';
import { PasswordSheet } from './components/PasswordSheet';
import { ProfileSheet } from './components/ProfileSheet';
import { SignOutButton } from './components/SignOutButton';
import { StorageRow } from './components/StorageRow';
import { useCompanyName } from './hooks/useCompanyName';

export function AccountScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const companyName = useCompanyName(user.companyId);
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { preference, setPreference } = useLanguage();
  const languageChange = useAction('account.setLanguage', setPreference);
  const [openSheet, setOpenSheet] = useState<'profile' | 'password'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Screen title={t('people.account.title')} subtitle={companyName}>
      <ScrollColumn>
        <Card style={styles.identity}>
          <Avatar user={user} isLarge />
          <View style={styles.names}>
            <Text variant="title">{user.displayName}</Text>
            <Text variant="caption">{user.email}</Text>
            <View style={styles.badge}>
              <Badge label={t(`role.${user.role}`)} tone={ROLE_TONES[user.role]} />
            </View>
          </View>
        </Card>
        {!isOnline && <Notice icon="lock" title={t('people.account.offline')} />}
        <ListCard>
          <ListRow
            icon="award"
            title={t('people.account.profile')}
            subtitle={user.qualificationNo ?? t('people.account.noQualification')}
            onPress={isOnline ? () => setOpenSheet('profile') : undefined}
          />
          <ListRow
            icon="lock"
            title={t('people.account.password')}
            subtitle={t('people.account.passwordDescription')}
            onPress={isOnline ? () => setOpenSheet('password') : undefined}
          />
          <StorageRow />
        </ListCard>
        <Card>
          <SegmentedField
            label={t('people.account.language')}
            options={[
              { value: null, label: t('people.account.deviceLanguage') },
              ...LANGUAGES.map((value) => ({ value, label: t(`people.languageName.${value}`) })),
            ]}
            value={preference}
            onChange={languageChange.run}
          />
        </Card>
        <SignOutButton />
      </ScrollColumn>
      {openSheet === 'profile' && <ProfileSheet onClose={closeSheet} />}
      {openSheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1 },
  badge: { flexDirection: 'row', marginTop: spacing.sm },
});
