import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/shared/SectionHeader';
import type { Project } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import { useAction } from '@/hooks/useAction';
import type { Language } from '@/i18n/i18n';
import { useLanguage } from '@/i18n/LanguageProvider';
import type { ReportModel, SpreadsheetKind } from '@/reports/reportModel';
import { spacing } from '@/theme/theme';

import { useReportGenerator, type GeneratedReport } from '../hooks/useReportGenerator';
import { GeneratedReportSheet } from './GeneratedReportSheet';
import { ReportOptionsSheet } from './ReportOptionsSheet';
import { SpreadsheetChoices } from './SpreadsheetChoices';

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

  return (
    <View style={styles.section}>
      <SectionHeader title={t('reports.createHeading')} />
      <SpreadsheetChoices parts={parts} onSelect={setSelectedKind} />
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
