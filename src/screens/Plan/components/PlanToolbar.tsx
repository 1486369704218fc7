import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { IconButton } from '@/components/shared/IconButton';
import { ActionSheet } from '@/components/shared/overlay/ActionSheet';
import { Text } from '@/components/shared/Text';
import type { Project } from '@/domain/entities';
import type { PartOutline } from '@/domain/findings';
import { isProjectReadOnly } from '@/domain/permissions';
import { getRoomKey } from '@/domain/rooms';
import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/theme';

import { useExportPlan } from '../hooks/useExportPlan';

interface PlanToolbarProps {
  project: Project;
  parts: PartOutline[];
  isReordering: boolean;
  onReorderingChange(isReordering: boolean): void;
}

export function PlanToolbar({
  project,
  parts,
  isReordering,
  onReorderingChange,
}: PlanToolbarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exportPlan = useExportPlan();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const canEdit = !isProjectReadOnly(project);
  const summary = [
    t('plan.partCount', { count: parts.length }),
    t('plan.roomCount', { count: new Set(parts.map(getRoomKey)).size }),
    t('plan.sampleCount', { count: parts.reduce((sum, part) => sum + part.sampleCount, 0) }),
  ].join(' · ');

  return (
    <View style={styles.toolbar}>
      <Text variant="label" style={layout.fill}>
        {summary}
      </Text>
      {isReordering ? (
        <Button
          isCompact
          icon="check"
          label={t('action.done')}
          onPress={() => onReorderingChange(false)}
        />
      ) : (
        <IconButton
          icon="more-horizontal"
          label={t('plan.menu')}
          onPress={() => setIsMenuOpen(true)}
        />
      )}
      {isMenuOpen && (
        <ActionSheet
          title={t('plan.menu')}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            canEdit && {
              icon: 'move',
              label: t('plan.reorder'),
              onPress: () => onReorderingChange(true),
            },
            canEdit && {
              icon: 'download',
              label: t('plan.import.action'),
              description: t('plan.import.hint'),
              onPress: () => navigation.navigate('PlanImport', { projectId: project.id }),
            },
            {
              icon: 'share',
              label: t('plan.export.action'),
              description: t('plan.export.hint'),
              onPress: () => exportPlan(project, parts),
            },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
});
