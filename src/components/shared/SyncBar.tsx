import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAccount } from '@/hooks/useAccount';
import { useSyncStatus } from '@/store/useSyncStatus';
import { colors, radius, sizes, spacing, tones } from '@/theme/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const HIT_SLOP = { top: spacing.sm, bottom: spacing.sm };

/** Shows the connection and what is waiting. Its left part opens the details. */
export const SyncBar = memo(function SyncBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sync } = useAccount();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isSyncing = useSyncStatus((status) => status.isSyncing);
  const hasFailure = useSyncStatus(
    (status) => status.failure !== null || status.failedUploadCount > 0,
  );
  const pendingCount = useSyncStatus((status) => status.pendingCount);
  const conflictCount = useSyncStatus((status) => status.conflictCount);
  const notSentCount = useSyncStatus((status) => status.notSentCount);

  const problem =
    (conflictCount > 0 && t('syncBar.conflicts', { count: conflictCount })) ||
    (notSentCount > 0 && t('syncBar.notSent', { count: notSentCount })) ||
    (hasFailure && isOnline && t('syncBar.failed'));
  const tone = problem ? tones.danger : isOnline ? null : tones.warning;
  const connection = t(isOnline ? 'syncBar.online' : 'syncBar.offline');
  const pending = t('syncBar.pending', { count: pendingCount });
  const icon =
    conflictCount > 0 ? 'git-merge' : problem ? 'alert-circle' : isOnline ? 'cloud' : 'cloud-off';

  return (
    <View style={[styles.bar, tone && { backgroundColor: tone.tint }]}>
      <Touchable
        aria-label={[connection, pending, problem].filter(Boolean).join(', ')}
        accessibilityHint={t('syncBar.openDetails')}
        hitSlop={HIT_SLOP}
        onPress={() => navigation.navigate(conflictCount > 0 ? 'Conflicts' : 'Sync')}
        style={styles.status}
      >
        <View style={styles.icon}>
          {isSyncing && isOnline ? (
            <ActivityIndicator size="small" color={tone?.color ?? colors.accent} aria-hidden />
          ) : (
            <Icon name={icon} size={16} color={tone?.color ?? colors.success} />
          )}
        </View>
        <View style={styles.texts}>
          <Text variant="label" color={tone?.color ?? colors.text}>
            {connection}
          </Text>
          <Text variant="caption" color={tone?.color}>
            {pending}
          </Text>
          {problem && (
            <Text variant="label" color={colors.danger}>
              {problem}
            </Text>
          )}
        </View>
      </Touchable>
      <Touchable hitSlop={HIT_SLOP} onPress={() => void sync.syncNow()} style={styles.action}>
        <Text variant="label" color={tone?.color ?? colors.accent}>
          {t('syncBar.syncNow')}
        </Text>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.syncBar,
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.surfaceTranslucent,
  },
  status: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingLeft: spacing.md,
  },
  icon: { width: 20, alignItems: 'center' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  action: { justifyContent: 'center', paddingLeft: spacing.sm, paddingRight: spacing.lg },
});
