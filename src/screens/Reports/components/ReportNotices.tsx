import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/shared/Notice';
import { countJudgements } from '@/domain/results';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import {
  MAX_REPORT_PHOTO_COUNT,
  type ProjectRecords,
  type ReportModel,
} from '@/reports/reportModel';
import { countRemoteImages } from '@/repositories/reportData';
import { useSyncStatus } from '@/store/useSyncStatus';

import { formatOpenParts } from './OpenPartsNotice';

/** Says what the report will lack, before it is created. */
export function ReportNotices({ records, model }: { records: ProjectRecords; model: ReportModel }) {
  const { t } = useTranslation();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { drawingCount, photoCount } = useLiveQuery(
    ['file'],
    (database) => countRemoteImages(database, model),
    [model],
  );
  const isRequest = model.kind === 'analysisRequest';
  const openParts = formatOpenParts(t, {
    unsurveyedCount: countJudgements(model.parts).unsurveyed,
    unplottedCount: model.unplottedCount,
  });
  const unconfirmedCount = model.parts.filter((part) => part.version === 0).length;
  const withoutIdCount = records.parts.filter(
    (part) => part.judgement === 'pendingAnalysis' && part.sampleId === null,
  ).length;

  function formatRemoteImages(): string {
    const first = t('reports.options.drawingCount', { count: drawingCount });
    const second = t('reports.options.photoCount', { count: photoCount });
    if (drawingCount === 0) return second;
    return photoCount === 0 ? first : t('reports.options.imageList', { first, second });
  }

  return (
    <>
      {model.photos.length > MAX_REPORT_PHOTO_COUNT && (
        <Notice
          tone="danger"
          icon="image"
          title={t('reports.options.tooManyPhotosTitle')}
          message={t('reports.options.tooManyPhotosMessage', { limit: MAX_REPORT_PHOTO_COUNT })}
        />
      )}
      {model.parts.length === 0 && (
        <Notice
          tone="accent"
          icon="info"
          title={t(isRequest ? 'reports.options.noSamplesTitle' : 'reports.options.noPartsTitle')}
          message={t(
            isRequest ? 'reports.options.noSamplesMessage' : 'reports.options.noPartsMessage',
          )}
        />
      )}
      {openParts && <Notice title={openParts} />}
      {isRequest && withoutIdCount > 0 && (
        <Notice
          title={t('reports.options.withoutSampleIdTitle', { count: withoutIdCount })}
          message={t('reports.options.withoutSampleIdMessage')}
        />
      )}
      {!isOnline && drawingCount + photoCount > 0 && (
        <Notice
          icon="cloud-off"
          title={t('reports.options.missingTitle')}
          message={t('reports.options.missingMessage', { images: formatRemoteImages() })}
        />
      )}
      {unconfirmedCount > 0 && (
        <Notice
          icon="hash"
          title={t('reports.options.unconfirmedTitle', { count: unconfirmedCount })}
          message={t('reports.options.unconfirmedMessage')}
        />
      )}
    </>
  );
}
