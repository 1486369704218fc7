import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { Notice } from '@/components/shared/Notice';
import type { Project } from '@/domain/entities';
import { isProjectReadOnly } from '@/domain/permissions';
import { useAction } from '@/hooks/useAction';
import { formatByteSize } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { useServices } from '@/platform/ServicesContext';

import { useExchange } from '../hooks/useExchange';
import type { GeneratedReport } from '../hooks/useReportGenerator';
import { FileSheet } from './FileSheet';

interface GeneratedReportSheetProps {
  project: Project;
  report: GeneratedReport;
  onClose(): void;
}

export function GeneratedReportSheet({ project, report, onClose }: GeneratedReportSheetProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { files } = useServices();
  const exchange = useExchange(project);
  const { path, fileName, kind, byteCount, missingImageCount } = report;

  const send = useAction('report.send', async () => {
    if (!exchange.checkCanUpload()) return;
    if (await exchange.uploadFile({ uri: await files.getUri(path), fileName, kind })) onClose();
  });

  return (
    <>
      <FileSheet
        title={t('reports.result.title')}
        path={path}
        fileName={fileName}
        detail={formatByteSize(language, byteCount)}
        onClose={onClose}
        extraAction={
          !isProjectReadOnly(project) && (
            <Button
              variant="tinted"
              icon="upload-cloud"
              label={t('reports.result.send')}
              onPress={send.run}
            />
          )
        }
      >
        {missingImageCount > 0 && (
          <Notice
            title={t('reports.result.gapTitle', { count: missingImageCount })}
            message={t('reports.result.gapMessage')}
          />
        )}
      </FileSheet>
      {exchange.progressSheet}
    </>
  );
}
