import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/shared/Badge';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { CardSegment } from '@/components/shared/CardSegment';
import { SwitchField } from '@/components/shared/form/SwitchField';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { VirtualList } from '@/components/shared/VirtualList';
import type { Project } from '@/domain/entities';
import { getPlannedPartKey, isWithinPartLimit, type PlannedPart } from '@/domain/plan';
import { usePartOutlines } from '@/hooks/usePartOutlines';
import { formatPartRoom, formatPartTitle } from '@/i18n/partLabels';
import type { ImportedRow, RowProblem } from '@/planFiles/parsePlanRow';
import { formatRowPosition, formatRowProblem } from '@/planFiles/planMessages';
import type { ParsedPlan } from '@/planFiles/readPlanFile';
import { ProjectFooterBar } from '@/screens/Projects/components/ProjectFooterBar';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/theme';

import { PlannedActionBadge } from './PlannedActionBadge';

interface ImportPreviewProps {
  project: Project;
  plan: ParsedPlan;
  isImporting: boolean;
  onImport(plannedParts: PlannedPart[]): void;
  onChooseFile(): void;
}

/** Lists the problems of a plan file, followed by the parts that it would add. */
export function ImportPreview({
  project,
  plan: { rows, problems },
  isImporting,
  onImport,
  onChooseFile,
}: ImportPreviewProps) {
  const { t } = useTranslation();
  const [includesDuplicates, setIncludesDuplicates] = useState(false);
  const planParts = usePartOutlines(project.id);
  const duplicateRows = useMemo(() => {
    const plannedKeys = new Set(planParts.map(getPlannedPartKey));
    return new Set(rows.filter((row) => plannedKeys.has(getPlannedPartKey(row.part))));
  }, [planParts, rows]);

  const addedParts = rows
    .filter((row) => includesDuplicates || !duplicateRows.has(row))
    .map((row) => row.part);
  const isWithinLimit = isWithinPartLimit(planParts.length, addedParts.length);
  const canImport = problems.length === 0 && isWithinLimit && addedParts.length > 0;
  const items = [...problems, ...rows];

  function renderItem(item: RowProblem | ImportedRow) {
    const position = formatRowPosition(t, item);
    if (!('part' in item))
      return (
        <ListRow
          icon="x-circle"
          tone="danger"
          title={position}
          subtitle={formatRowProblem(t, item)}
        />
      );
    return (
      <ListRow
        title={formatPartTitle(t, item.part)}
        subtitle={`${position} · ${formatPartRoom(item.part)}`}
        trailing={
          duplicateRows.has(item) ? (
            <Badge tone="warning" label={t('plan.import.duplicate')} />
          ) : (
            <PlannedActionBadge part={item.part} />
          )
        }
      />
    );
  }

  const notices = (
    <View style={styles.notices}>
      {problems.length > 0 && (
        <Notice
          tone="danger"
          title={t('plan.import.problemsTitle', { count: problems.length })}
          message={t('plan.import.problemsMessage')}
        />
      )}
      {!isWithinLimit && <Notice tone="danger" title={t('plan.error.partLimit')} />}
      {duplicateRows.size > 0 && (
        <Card style={styles.duplicates}>
          <Notice title={t('plan.import.duplicatesTitle', { count: duplicateRows.size })} />
          <SwitchField
            label={t('plan.import.includeDuplicates')}
            value={includesDuplicates}
            onChange={setIncludesDuplicates}
          />
        </Card>
      )}
    </View>
  );

  return (
    <>
      <View style={layout.column}>
        <VirtualList
          data={items}
          tabIndex={0}
          getItemType={(item) => ('part' in item ? 'part' : 'problem')}
          ListHeaderComponent={notices}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
              {renderItem(item)}
            </CardSegment>
          )}
        />
      </View>
      <ProjectFooterBar project={project}>
        {canImport ? (
          <Button
            label={t('plan.import.submit', { count: addedParts.length })}
            isLoading={isImporting}
            onPress={() => onImport(addedParts)}
            style={layout.fill}
          />
        ) : (
          <Button
            icon="folder"
            label={t('plan.import.chooseAnother')}
            onPress={onChooseFile}
            style={layout.fill}
          />
        )}
      </ProjectFooterBar>
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacing.sm, paddingBottom: spacing.sm },
  duplicates: { gap: spacing.sm },
  list: { paddingBottom: spacing.lg },
});
