import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, ProjectStatusBadge } from '@/components/shared/Badge';
import { Card } from '@/components/shared/Card';
import { Icon } from '@/components/shared/Icon';
import { ProgressRing } from '@/components/shared/ProgressRing';
import { Text } from '@/components/shared/Text';
import { Touchable } from '@/components/shared/Touchable';
import { getCompletionPercent } from '@/domain/completion';
import { getDaysUntilRemoval } from '@/domain/project';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useServices } from '@/platform/ServicesContext';
import { getProjectProgress, type ProjectSummary } from '@/repositories/projects';
import { colors, spacing } from '@/theme/theme';

interface SyncCounts {
  pendingCount: number;
  conflictCount: number;
}

interface ProjectCardProps extends SyncCounts {
  project: ProjectSummary;
}

export const ProjectCard = memo(function ProjectCard({
  project,
  pendingCount,
  conflictCount,
}: ProjectCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  // Only visible cards are mounted, so the list never counts the parts of every project.
  const progress = useLiveQuery(['part'], (database) => getProjectProgress(database, project.id), [
    project.id,
  ]);
  return (
    <Touchable
      onPress={() => navigation.navigate('ProjectDetail', { projectId: project.id })}
      style={styles.touchable}
    >
      <Card style={styles.card}>
        <View style={styles.summary}>
          <View style={styles.texts}>
            <Text variant="heading" numberOfLines={2}>
              {project.name}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {project.clientName}
            </Text>
            <View style={styles.address}>
              <Icon name="map-pin" size={13} color={colors.textSecondary} />
              <Text variant="caption" numberOfLines={1} style={styles.fill}>
                {project.siteAddress}
              </Text>
            </View>
          </View>
          <ProgressRing percent={getCompletionPercent(progress)} label={t('projects.completion')} />
        </View>
        <View style={styles.badges}>
          <ProjectStatusBadge status={project.status} />
          {project.status === 'archived' && (
            <Badge
              tone="danger"
              icon="clock"
              label={t('projects.archived.daysLeft', {
                count: getDaysUntilRemoval(project.archivedAt, clock.now()),
              })}
            />
          )}
          <View style={styles.syncBadge}>
            <SyncBadge pendingCount={pendingCount} conflictCount={conflictCount} />
          </View>
        </View>
      </Card>
    </Touchable>
  );
});

function SyncBadge({ pendingCount, conflictCount }: SyncCounts) {
  const { t } = useTranslation();
  if (conflictCount > 0)
    return (
      <Badge
        tone="danger"
        icon="git-merge"
        label={t('syncBar.conflicts', { count: conflictCount })}
      />
    );
  if (pendingCount > 0)
    return (
      <Badge
        tone="warning"
        icon="upload-cloud"
        label={t('syncBar.pending', { count: pendingCount })}
      />
    );
  return <Badge tone="success" icon="check" label={t('projects.synced')} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  touchable: { flexGrow: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  address: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  syncBadge: { marginLeft: 'auto' },
});
