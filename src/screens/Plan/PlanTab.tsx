import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { isProjectReadOnly } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import { usePaneHandover } from '@/hooks/usePaneHandover';
import { usePartOutlines } from '@/hooks/usePartOutlines';
import type { ProjectTabProps } from '@/navigation/ProjectTabs';
import { getExistingPart } from '@/repositories/findings';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/theme';

import { GroupMenu } from './components/GroupMenu';
import { PartForm, type PartFormHandle } from './components/PartForm';
import { PlanList } from './components/PlanList';
import { PlanToolbar } from './components/PlanToolbar';
import { getPlannedPartDraftKey, type PartTarget } from './partTarget';
import type { GroupRow, PartGroup } from './planRows';

export function PlanTab({ project }: ProjectTabProps) {
  const projectId = project.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { database } = useAccount().context;
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const parts = usePartOutlines(projectId);
  const [isReordering, setIsReordering] = useState(false);
  const [menuGroup, setMenuGroup] = useState<PartGroup | null>(null);
  const [paneTarget, setPaneTarget] = useState<PartTarget>({});
  const pane = useRef<PartFormHandle>(null);
  const isReadOnly = isProjectReadOnly(project);

  const openEditor = (target: PartTarget) =>
    navigation.navigate('PartEditor', { projectId, ...target });
  usePaneHandover(getPlannedPartDraftKey(projectId, paneTarget), () => openEditor(paneTarget));

  async function openPart(target: PartTarget) {
    if (!pane.current) return openEditor(target);
    const isOpen = target.partId !== undefined && target.partId === paneTarget.partId;
    if (!isOpen && (await pane.current.confirmDiscard())) setPaneTarget(target);
  }

  function openGroupMenu({ kind, floor, name, parts: outlines }: GroupRow): void {
    const groupParts = outlines.map(({ id }) => getExistingPart(database, id));
    setMenuGroup({ kind, floor, name, parts: groupParts });
  }

  const addRooms = (floor?: string) => navigation.navigate('AddRooms', { projectId, floor });

  if (parts.length === 0) {
    return (
      <ScrollColumn>
        <EmptyState
          icon="list"
          title={t('plan.emptyTitle')}
          message={t(isReadOnly ? 'plan.readOnlyEmptyMessage' : 'plan.emptyMessage')}
        >
          {!isReadOnly && (
            <>
              <Button icon="plus" label={t('plan.addRoom')} onPress={addRooms} />
              <Button
                variant="secondary"
                icon="download"
                label={t('plan.import.action')}
                onPress={() => navigation.navigate('PlanImport', { projectId })}
              />
              <Button variant="link" label={t('plan.addPart')} onPress={() => openPart({})} />
            </>
          )}
        </EmptyState>
      </ScrollColumn>
    );
  }

  const hasPane = isTablet && !isReadOnly;
  return (
    <View style={[styles.panes, isTablet && { paddingBottom: bottom + spacing.xs }]}>
      <View style={layout.fill}>
        <PlanToolbar
          project={project}
          parts={parts}
          isReordering={isReordering}
          onReorderingChange={setIsReordering}
        />
        <PlanList
          parts={parts}
          mode={isReadOnly ? 'view' : isReordering ? 'reorder' : 'edit'}
          selectedPartId={hasPane ? paneTarget.partId : undefined}
          onPartPress={(part) => openPart({ partId: part.id })}
          onGroupMenu={openGroupMenu}
        />
        {!isReadOnly && (
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={t('plan.addPart')}
              onPress={() => openPart({})}
              style={styles.action}
            />
            <Button
              icon="plus"
              label={t('plan.addRoom')}
              onPress={addRooms}
              style={styles.action}
            />
          </View>
        )}
      </View>
      {hasPane && (
        <View style={styles.pane}>
          <PartForm
            ref={pane}
            presentation="pane"
            project={project}
            target={paneTarget}
            onTargetChange={setPaneTarget}
          />
        </View>
      )}
      {menuGroup && !isReadOnly && (
        <GroupMenu
          projectId={projectId}
          group={menuGroup}
          planParts={parts}
          onAddPart={openPart}
          onAddRooms={addRooms}
          onClose={() => setMenuGroup(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg },
  pane: { flex: 1, paddingBottom: spacing.md },
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  action: { flexGrow: 1, flexShrink: 1 },
});
