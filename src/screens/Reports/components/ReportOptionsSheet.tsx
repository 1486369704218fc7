import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { Chip } from '@/components/shared/Chip';
import { FieldFrame } from '@/components/shared/form/FieldFrame';
import { SegmentedField } from '@/components/shared/form/SegmentedField';
import { SwitchField } from '@/components/shared/form/SwitchField';
import { Sheet } from '@/components/shared/overlay/Sheet';
import type { Project } from '@/domain/entities';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { LANGUAGES, type Language } from '@/i18n/i18n';
import {
  createReportModel,
  listReportFloors,
  MAX_REPORT_PHOTO_COUNT,
  type ReportModel,
  type SpreadsheetKind,
} from '@/reports/reportModel';
import { loadProjectRecords, PROJECT_RECORD_TABLES } from '@/repositories/reportData';
import { spacing } from '@/theme/theme';

import { ReportNotices } from './ReportNotices';

interface ReportOptionsSheetProps {
  project: Project;
  kind: SpreadsheetKind;
  initialLanguage: Language;
  /** True while a cancelled run is still ending. */
  isBusy: boolean;
  onCreate(model: ReportModel, language: Language): void;
  onClose(): void;
}

export function ReportOptionsSheet({
  project,
  kind,
  initialLanguage,
  isBusy,
  onCreate,
  onClose,
}: ReportOptionsSheetProps) {
  const { t } = useTranslation();
  const [language, setLanguage] = useState(initialLanguage);
  const [floor, setFloor] = useState<string | null>(null);
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const records = useLiveQuery(
    PROJECT_RECORD_TABLES,
    (database) => loadProjectRecords(database, project),
    [project],
  );
  const model = useMemo(
    () => createReportModel(records, { kind, floor, includesPhotos }),
    [records, kind, floor, includesPhotos],
  );
  const floors = listReportFloors(records.parts);
  const hasScope = kind !== 'analysisRequest';
  const canCreate = model.parts.length > 0 && model.photos.length <= MAX_REPORT_PHOTO_COUNT;

  return (
    <Sheet
      title={t(`reports.kind.${kind}`)}
      onClose={onClose}
      footer={
        <Button
          icon="file-plus"
          label={t('reports.options.create')}
          disabled={!canCreate}
          isLoading={isBusy}
          onPress={() => onCreate(model, language)}
        />
      }
    >
      <ReportNotices records={records} model={model} />
      <SegmentedField
        label={t('reports.options.language')}
        options={LANGUAGES.map((value) => ({
          value,
          label: t(`reports.options.languageName.${value}`),
        }))}
        value={language}
        onChange={setLanguage}
      />
      {hasScope && floors.length > 1 && (
        <FieldFrame label={t('reports.options.floors')}>
          <View role="radiogroup" aria-label={t('reports.options.floors')} style={styles.floors}>
            {[null, ...floors].map((option, index) => (
              <Chip
                key={index}
                isOnSurface
                role="radio"
                label={option ?? t('reports.options.allFloors')}
                isSelected={option === floor}
                onPress={() => setFloor(option)}
              />
            ))}
          </View>
        </FieldFrame>
      )}
      {hasScope && records.photos.length > 0 && (
        <SwitchField
          label={t('reports.options.includePhotos')}
          hint={t('reports.options.photoCount', { count: model.photos.length })}
          value={includesPhotos}
          onChange={setIncludesPhotos}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  floors: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
