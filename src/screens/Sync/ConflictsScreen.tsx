import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { useConfirm } from '@/components/shared/overlay/ConfirmProvider';
import { Screen } from '@/components/shared/Screen';
import { formatRecordKey } from '@/domain/changes';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/navigation/stack';
import {
  CONFLICT_TABLES,
  keepMine,
  keepServer,
  listConflicts,
  type Conflict,
} from '@/repositories/conflicts';
import { runTransaction } from '@/repositories/context';
import { spacing } from '@/theme/theme';

import { ColumnList } from './components/ColumnList';
import { ConflictCard } from './components/ConflictCard';

/** The next card moves under the finger, so the second tap of a double tap must not reach it. */
const DOUBLE_TAP_INTERVAL_MS = 400;

type Resolution = 'Mine' | 'Server';

export function ConflictsScreen({ navigation }: ScreenProps<'Conflicts'>) {
  const { t } = useTranslation();
  const { context } = useAccount();
  const confirm = useConfirm();
  const conflicts = useLiveQuery(CONFLICT_TABLES, () => listConflicts(context));

  async function confirmResolution(selected: Conflict[], resolution: Resolution): Promise<boolean> {
    if (selected.length > 1) {
      return confirm({
        title: t(`sync.conflicts.keepAll${resolution}`),
        message: t(`sync.conflicts.keepAll${resolution}Message`, { count: selected.length }),
        confirmLabel: t(`sync.conflicts.keep${resolution}`),
        isDestructive: true,
      });
    }
    if (resolution === 'Mine' || selected[0]?.server) return true;
    return confirm({
      title: t('sync.conflicts.discardTitle'),
      message: t('sync.conflicts.discardMessage'),
      confirmLabel: t('action.discard'),
      isDestructive: true,
    });
  }

  const resolve = useAction(
    'conflict.resolve',
    async (selected: Conflict[], resolution: Resolution) => {
      if (!(await confirmResolution(selected, resolution))) return;
      const keep = resolution === 'Mine' ? keepMine : keepServer;
      runTransaction(context, () => selected.forEach((conflict) => keep(context, conflict)));
      if (selected.length === conflicts.length) return;
      await new Promise((finish) => setTimeout(finish, DOUBLE_TAP_INTERVAL_MS));
    },
  );

  const header = (
    <>
      {conflicts.length === 0 && (
        <EmptyState
          icon="check"
          tone="success"
          title={t('sync.conflicts.emptyTitle')}
          message={t('sync.conflicts.emptyMessage')}
        >
          <Button label={t('sync.conflicts.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
      {conflicts.length > 1 && (
        <View style={styles.bulkActions}>
          {(['Mine', 'Server'] as const).map((resolution) => (
            <Button
              key={resolution}
              isCompact
              variant="secondary"
              label={t(`sync.conflicts.keepAll${resolution}`)}
              onPress={() => void resolve.run(conflicts, resolution)}
            />
          ))}
        </View>
      )}
    </>
  );

  return (
    <Screen
      title={t('sync.conflicts.title')}
      subtitle={conflicts.length > 0 ? t('sync.conflicts.subtitle') : undefined}
      actions={
        <IconButton
          icon="list"
          label={t('sync.conflicts.details')}
          onPress={() => navigation.navigate('Sync')}
        />
      }
    >
      <ColumnList
        data={conflicts}
        keyExtractor={formatRecordKey}
        header={header}
        renderItem={(conflict) => (
          <ConflictCard
            conflict={conflict}
            onKeepMine={() => void resolve.run([conflict], 'Mine')}
            onKeepServer={() => void resolve.run([conflict], 'Server')}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bulkActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.md,
  },
});
