import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { removeCacheFiles } from '@/components/files/removeCacheFiles';
import { Button } from '@/components/shared/Button';
import { Card, Divider } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { SectionHeader } from '@/components/shared/SectionHeader';
import type { Project } from '@/domain/entities';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { isProjectReadOnly } from '@/domain/permissions';
import { useAction } from '@/hooks/useAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { formatNarrowDateTime } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { useServices } from '@/platform/ServicesContext';
import { toSafeFileName } from '@/reports/files/exportFile';
import { listExchangedFiles, type ExchangedFile } from '@/repositories/reportFiles';
import { useSyncStatus } from '@/store/useSyncStatus';
import { colors, spacing } from '@/theme/theme';

import { useExchange } from '../hooks/useExchange';
import { FileSheet } from './FileSheet';

export function ExchangeSection({ project }: { project: Project }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const services = useServices();
  const { pickers, clock } = services;
  const isOnline = useSyncStatus((status) => status.isOnline);
  const exchange = useExchange(project);
  const [opened, setOpened] = useState<{ file: ExchangedFile; path: string }>();
  const exchangedFiles = useLiveQuery(
    ['reportFile', 'user', 'file'],
    (database) => listExchangedFiles(database, project.id),
    [project.id],
  );
  const isReadOnly = isProjectReadOnly(project);

  const upload = useAction('exchange.upload', async () => {
    if (!exchange.checkCanUpload()) return;
    const [picked] = await pickers.pickDocuments({ mimeTypes: ['*/*'], allowsMultiple: false });
    if (!picked) return;
    // iOS decomposes kana in file names, and versions are counted by exact name.
    const name = picked.name.normalize('NFC');
    const fileName = name.length > MAX_NAME_LENGTH ? toSafeFileName(name) : name;
    await exchange.uploadFile({ uri: picked.uri, fileName, kind: 'exchange' });
    removeCacheFiles(services, [picked.uri]);
  });

  const download = useAction('exchange.download', async (file: ExchangedFile) => {
    const path = await exchange.downloadFile(file);
    if (path) setOpened({ file, path });
  });

  function formatOrigin({
    uploaderName = t('exchange.otherUploader'),
    createdAt,
  }: ExchangedFile): string {
    return `${uploaderName} · ${formatNarrowDateTime(language, createdAt, clock.now())}`;
  }

  function formatVersion({ version }: ExchangedFile): string {
    return version === 0 ? t('exchange.sending') : t('exchange.version', { version });
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('exchange.heading')}>
        {!isReadOnly && (
          <Button
            isCompact
            variant="link"
            icon="upload"
            label={t('exchange.upload')}
            onPress={upload.run}
            style={styles.upload}
          />
        )}
      </SectionHeader>
      {!isOnline && (
        <View style={styles.notice}>
          <Notice icon="cloud-off" title={t('exchange.offlineNotice')} />
        </View>
      )}
      {exchangedFiles.length === 0 ? (
        <Card isList>
          <ListRow
            icon="paperclip"
            tone="neutral"
            title={t('exchange.emptyTitle')}
            subtitle={t(isReadOnly ? 'exchange.emptyArchivedMessage' : 'exchange.emptyMessage')}
          />
        </Card>
      ) : (
        <Card isList>
          {exchangedFiles.map((file, index) => (
            <Fragment key={file.id}>
              {index > 0 && <Divider />}
              <ListRow
                icon="paperclip"
                tone="neutral"
                title={file.fileName}
                subtitle={formatOrigin(file)}
                onPress={() => download.run(file)}
                trailing={
                  <View style={styles.trailing}>
                    <Badge label={formatVersion(file)} />
                    <View
                      role="img"
                      aria-label={t(
                        file.isDownloaded ? 'exchange.downloaded' : 'exchange.notDownloaded',
                      )}
                    >
                      <Icon
                        name={file.isDownloaded ? 'check-circle' : 'download'}
                        color={file.isDownloaded ? colors.success : colors.accent}
                      />
                    </View>
                  </View>
                }
              />
            </Fragment>
          ))}
        </Card>
      )}
      {exchange.progressSheet}
      {opened && (
        <FileSheet
          title={t('exchange.downloaded')}
          path={opened.path}
          fileName={opened.file.fileName}
          detail={`${formatVersion(opened.file)} · ${formatOrigin(opened.file)}`}
          onClose={() => setOpened(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  // Keeps the header as tall as one without a button.
  upload: { marginVertical: -spacing.xs, paddingHorizontal: spacing.xs },
  notice: { marginBottom: spacing.sm },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
