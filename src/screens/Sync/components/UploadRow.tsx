import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { ListRow } from '@/components/shared/ListRow';
import { ProgressBar } from '@/components/shared/ProgressBar';
import { useAccount } from '@/hooks/useAccount';
import { useAction } from '@/hooks/useAction';
import { useUploadState } from '@/hooks/useUploadState';
import { describeSubject, type RecordUpload } from '@/repositories/pendingWork';
import { spacing } from '@/theme/theme';

import { ENTITY_ICONS, formatRecordContext, formatRecordTitle } from '../recordLabels';

const EXPLAINED_CODES = ['file_missing', 'file_too_large', 'storage_full'] as const;

function formatFailure(t: TFunction, errorCode: string | null): string {
  return t(`sync.uploads.failure.${EXPLAINED_CODES.find((code) => code === errorCode) ?? 'other'}`);
}

export function UploadRow({ upload }: { upload: RecordUpload }) {
  const { t } = useTranslation();
  const { context, fileTransfers } = useAccount();
  const { entity, files } = upload;
  const fileKeys = files.map(({ fileKey }) => fileKey);
  const { progress } = useUploadState(fileKeys);
  const retry = useAction('upload.retry', () => fileTransfers.retryUploads(fileKeys));
  const subject = describeSubject(context.database, upload);
  const title = formatRecordTitle(t, entity, subject);
  const failedFile = files.find(({ state }) => state === 'failed');

  if (failedFile) {
    return (
      <ListRow
        icon="alert-triangle"
        tone="danger"
        title={title}
        subtitle={formatFailure(t, failedFile.errorCode)}
        trailing={
          <Button isCompact variant="tinted" label={t('sync.uploads.retry')} onPress={retry.run} />
        }
      />
    );
  }

  const waitingLabel = t(
    files[0].failureCount > 0 ? 'sync.uploads.retrying' : 'sync.uploads.waiting',
  );
  return (
    <>
      <ListRow
        icon={ENTITY_ICONS[entity]}
        title={title}
        subtitle={formatRecordContext(t, entity, subject)}
        trailing={
          progress === null ? (
            <Badge label={waitingLabel} />
          ) : (
            <Badge tone="accent" label={`${Math.round(progress * 100)}%`} />
          )
        }
      />
      {progress !== null && (
        <View style={styles.progress}>
          <ProgressBar fraction={progress} label={t('sync.uploads.progress', { title })} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
