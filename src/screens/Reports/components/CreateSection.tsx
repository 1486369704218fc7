import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/shared/Card';
import type { IconName } from '@/components/shared/Icon';
import { ListRow } from '@/components/shared/ListRow';
import { SectionHeader } from '@/components/shared/SectionHeader';
import type { Project } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import { useAction } from '@/hooks/useAction';
import type { Language } from '@/i18n/i18n';
import { useLanguage } from '@/i18n/LanguageProvider';
import {
  isAwaitingAnalysis,
  SPREADSHEET_KINDS,
  type ReportModel,
  type SpreadsheetKind,
} from '@/reports/reportModel';
import { spacing } from '@/theme/theme';

import { useReportGenerator, type GeneratedReport } from '../hooks/useReportGenerator';
import { GeneratedReportSheet } from './GeneratedReportSheet';
import { ReportOptionsSheet } from './ReportOptionsSheet';

const ICONS: Record<SpreadsheetKind, IconName> = {
  prelim: 'file-text',
  prelimAlt: 'grid',
  analysisRequest: 'droplet',
};

export function CreateSection({ project, parts }: { project: Project; parts: PartOutline[] }) {
  const { t } = useTranslation();
  const { language: appLanguage } = useLanguage();
  const { generateReport, generatorViews } = useReportGenerator();
  const [selectedKind, setSelectedKind] = useState<SpreadsheetKind>();
  const [lastLanguage, setLastLanguage] = useState<Language>();
  const [report, setReport] = useState<GeneratedReport>();

  const create = useAction('report.create', async (model: ReportModel, language: Language) => {
    setSelectedKind(undefined);
    setLastLanguage(language);
    setReport(await generateReport(model, language));
  });

  function describeKind(kind: SpreadsheetKind): string {
    if (kind !== 'analysisRequest') return t(`reports.description.${kind}`);
    const count = new Set(parts.filter(isAwaitingAnalysis).map((part) => part.sampleId)).size;
    return count > 0
      ? t('reports.description.samplesWaiting', { count })
      : t('reports.description.noSamples');
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('reports.createHeading')} />
      <Card isList>
        {SPREADSHEET_KINDS.map((kind, index) => (
          <Fragment key={kind}>
            {index > 0 && <Divider />}
            <ListRow
              icon={ICONS[kind]}
              title={t(`reports.kind.${kind}`)}
              subtitle={describeKind(kind)}
              onPress={() => setSelectedKind(kind)}
            />
          </Fragment>
        ))}
      </Card>
      {selectedKind && (
        <ReportOptionsSheet
          project={project}
          kind={selectedKind}
          initialLanguage={lastLanguage ?? appLanguage}
          isBusy={create.isRunning}
          onCreate={create.run}
          onClose={() => setSelectedKind(undefined)}
        />
      )}
      {generatorViews}
      {report && (
        <GeneratedReportSheet
          project={project}
          report={report}
          onClose={() => setReport(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
});
