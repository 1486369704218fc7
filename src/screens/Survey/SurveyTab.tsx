import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import type { PartSummary } from '@/domain/findings';
import { useIsTablet } from '@/hooks/useIsTablet';
import type { ProjectTabParamList, ProjectTabProps } from '@/navigation/ProjectTabs';
import { spacing } from '@/theme/theme';

import { PartPane } from './components/PartPane';
import { SurveyList } from './components/SurveyList';
import { usePartOpener } from './hooks/usePartOpener';
import { usePartSummaries } from './hooks/usePartSummaries';

export function SurveyTab({ project }: ProjectTabProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<ProjectTabParamList>>();
  const parts = usePartSummaries(project.id);
  if (parts.length > 0) return <SurveyPanes project={project} parts={parts} />;
  return (
    <ScrollColumn>
      <EmptyState
        icon="clipboard"
        title={t('survey.emptyTitle')}
        message={t('survey.emptyMessage')}
      >
        <Button label={t('survey.openPlan')} onPress={() => navigation.navigate('Plan')} />
      </EmptyState>
    </ScrollColumn>
  );
}

function SurveyPanes({ project, parts }: ProjectTabProps & { parts: PartSummary[] }) {
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const { panePartId, paneRef, openPart } = usePartOpener(project.id, parts);
  return (
    <View style={[styles.panes, isTablet && { paddingBottom: bottom + spacing.lg }]}>
      <View style={isTablet ? styles.listBesidePane : styles.fullList}>
        <SurveyList
          project={project}
          parts={parts}
          activePartId={panePartId}
          onOpenPart={openPart}
        />
      </View>
      {isTablet && <PartPane ref={paneRef} partId={panePartId} onOpenPart={openPart} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg },
  fullList: { flex: 1 },
  listBesidePane: { width: '36%', minWidth: 290, maxWidth: 420 },
});
