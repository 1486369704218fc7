import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressRing } from '@/components/shared/ProgressRing';
import { Screen } from '@/components/shared/Screen';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import { getCompletionPercent } from '@/domain/completion';
import type { Project } from '@/domain/entities';
import { isProjectReadOnly } from '@/domain/permissions';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useIsWide } from '@/hooks/useIsWide';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useRecord } from '@/hooks/useRecord';
import { ProjectTabs, type ProjectTabParamList } from '@/navigation/ProjectTabs';
import type { ScreenProps } from '@/navigation/stack';
import { getProjectProgress } from '@/repositories/projects';
import { spacing } from '@/theme/theme';

import { ArchivedNotice } from './components/ArchivedNotice';

function getInitialTab(project: Project, partCount: number): keyof ProjectTabParamList {
  if (project.status === 'planning' || partCount === 0) return 'Plan';
  return project.status === 'surveying' ? 'Survey' : 'Reports';
}

export function ProjectDetailScreen({ navigation, route }: ScreenProps<'ProjectDetail'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const isWide = useIsWide();
  const project = useRecord('project', projectId);
  const client = useRecord('client', project?.clientId);
  const progress = useLiveQuery(['part'], (database) => getProjectProgress(database, projectId), [
    projectId,
  ]);
  if (!project) return <UnavailableScreen />;

  const { partCount, surveyedCount, pendingAnalysisCount } = progress;
  const subtitle = [
    isWide && client?.name,
    partCount === 0
      ? t('projects.noParts')
      : t('projects.progress', { surveyedCount, count: partCount }),
    pendingAnalysisCount > 0 && t('projects.awaitingLab', { count: pendingAnalysisCount }),
  ]
    .filter(Boolean)
    .join(isTablet ? ' · ' : '\n');

  return (
    <Screen
      title={project.name}
      subtitle={subtitle}
      onTitlePress={() => navigation.navigate('ProjectInfo', { projectId })}
      actions={
        <ProgressRing percent={getCompletionPercent(progress)} label={t('projects.completion')} />
      }
    >
      {isProjectReadOnly(project) && (
        <View style={styles.notice}>
          <ArchivedNotice project={project} />
        </View>
      )}
      <ProjectTabs project={project} initialTab={getInitialTab(project, partCount)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
