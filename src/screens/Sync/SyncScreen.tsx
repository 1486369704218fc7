import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { CardSegment } from '@/components/shared/CardSegment';
import { Screen } from '@/components/shared/Screen';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { formatRecordKey, type RecordKey } from '@/domain/changes';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { listNotSentEntries } from '@/repositories/notSent';
import { listPendingRecords, listRecordUploads } from '@/repositories/pendingWork';
import { useSyncStatus } from '@/store/useSyncStatus';
import { spacing } from '@/theme/theme';

import { ColumnList } from './components/ColumnList';
import { NotSentCard } from './components/NotSentCard';
import { PendingRow } from './components/PendingRow';
import { SyncSummary } from './components/SyncSummary';
import { UploadRow } from './components/UploadRow';
import { formatTime } from './fieldText';
import { useShareEntries } from './hooks/useShareEntries';
import { useWording } from './hooks/useWording';

interface ListItem {
  key: string;
  type: string;
  render(): ReactNode;
}

/** Returns `items` under a heading, or nothing when there are none. */
function buildSection(title: string, items: ListItem[], action?: ReactNode): ListItem[] {
  if (items.length === 0) return [];
  const render = (): ReactNode => (
    <View style={styles.heading}>
      <SectionHeader title={`${title} · ${items.length}`}>{action}</SectionHeader>
    </View>
  );
  return [{ key: title, type: 'heading', render }, ...items];
}

function buildRows<Row extends RecordKey>(
  type: string,
  rows: Row[],
  renderRow: (row: Row) => ReactNode,
): ListItem[] {
  return rows.map((row, index) => ({
    key: `${type}:${formatRecordKey(row)}`,
    type,
    render: () => (
      <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
        {renderRow(row)}
      </CardSegment>
    ),
  }));
}

export function SyncScreen() {
  const wording = useWording();
  const { t } = wording;
  const { fileTransfers } = useAccount();
  const { shareValues } = useShareEntries();
  const lastSyncedAt = useSyncStatus((status) => status.lastSyncedAt);
  const failedUploadCount = useSyncStatus((status) => status.failedUploadCount);
  const entries = useLiveQuery(['notSent'], listNotSentEntries);
  const uploads = useLiveQuery(['file'], listRecordUploads);
  const pendingRecords = useLiveQuery(['pendingChange'], listPendingRecords);
  const retryAll = useAction('upload.retry', () =>
    fileTransfers.retryUploads(uploads.flatMap(({ files }) => files.map(({ fileKey }) => fileKey))),
  );

  const items = [
    ...buildSection(
      t('sync.notSent.title'),
      entries.map((entry) => ({
        key: `notSent:${entry.sequence}`,
        type: 'notSent',
        // The key resets the card's open sheet when the list recycles it.
        render: () => <NotSentCard key={entry.sequence} entry={entry} />,
      })),
      entries.length > 1 && (
        <Button
          isCompact
          variant="link"
          label={t('sync.notSent.shareAll')}
          onPress={() => void shareValues(entries)}
        />
      ),
    ),
    ...buildSection(
      t('sync.uploads.title'),
      buildRows('upload', uploads, (upload) => <UploadRow upload={upload} />),
      failedUploadCount > 1 && (
        <Button
          isCompact
          variant="link"
          label={t('sync.uploads.retryAll')}
          onPress={retryAll.run}
        />
      ),
    ),
    ...buildSection(
      t('sync.pending.title'),
      buildRows('pending', pendingRecords, (record) => <PendingRow record={record} />),
    ),
  ];

  return (
    <Screen
      title={t('sync.title')}
      subtitle={
        lastSyncedAt
          ? t('sync.lastSynced', { time: formatTime(wording, lastSyncedAt) })
          : t('sync.neverSynced')
      }
    >
      <ColumnList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        header={<SyncSummary />}
        renderItem={(item) => item.render()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
