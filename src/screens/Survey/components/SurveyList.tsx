import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { FilterChips } from '@/components/shared/Chip';
import { NoResults } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { SearchField } from '@/components/shared/SearchField';
import { Text } from '@/components/shared/Text';
import type { Project } from '@/domain/entities';
import { findNextUnsurveyedPart, isSurveyed, type PartSummary } from '@/domain/findings';
import type { SurveyFilter } from '@/domain/partFilters';
import { isProjectReadOnly } from '@/domain/permissions';
import { groupByRoom, type RoomGroup } from '@/domain/rooms';
import { useIsTablet } from '@/hooks/useIsTablet';
import { spacing } from '@/theme/theme';

import { useBulkEdit } from '../hooks/useBulkEdit';
import { useSelection } from '../hooks/useSelection';
import { useSurveyFilter } from '../hooks/useSurveyFilter';
import { PartList } from './PartList';
import { PartRow } from './PartRow';
import { RoomCheckbox } from './RoomCheckbox';
import { SelectionBar } from './SelectionBar';
import { SurveyShortcuts } from './SurveyShortcuts';
import { UndoBar } from './UndoBar';

interface SurveyListProps {
  project: Project;
  parts: PartSummary[];
  /** The part in the tablet's pane. */
  activePartId: string | undefined;
  onOpenPart(partId: string): void;
}

export function SurveyList({ project, parts, activePartId, onOpenPart }: SurveyListProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { query, setQuery, filter, setFilter, filterOptions, visibleParts, clear } =
    useSurveyFilter(parts);
  const selection = useSelection();
  const bulkEdit = useBulkEdit(stopSelecting);
  const [isSelectionStarted, setIsSelectionStarted] = useState(false);
  const partsByRoom = useMemo(
    () => new Map(groupByRoom(parts).map((room) => [room.key, room.parts])),
    [parts],
  );
  const canEdit = !isProjectReadOnly(project);
  const isSelecting = canEdit && isSelectionStarted;
  const nextPart = findNextUnsurveyedPart(parts, activePartId);
  const shortcuts =
    query === '' ? <SurveyShortcuts projectId={project.id} parts={parts} /> : undefined;

  function startSelecting(initialParts: PartSummary[] = []): void {
    setIsSelectionStarted(true);
    selection.toggle(initialParts);
  }

  function stopSelecting(): void {
    setIsSelectionStarted(false);
    selection.clear();
  }

  function renderPart(part: PartSummary) {
    if (isSelecting) {
      return (
        <PartRow
          part={part}
          isChecked={selection.includes(part)}
          onPress={() => selection.toggle([part])}
        />
      );
    }
    return (
      <PartRow
        part={part}
        isHighlighted={part.id === activePartId}
        onPress={() => onOpenPart(part.id)}
        onLongPress={canEdit ? () => startSelecting([part]) : undefined}
      />
    );
  }

  function renderRoomDetail(room: RoomGroup<PartSummary>) {
    if (isSelecting) return <RoomCheckbox room={room} selection={selection} />;
    const roomParts = partsByRoom.get(room.key) ?? room.parts;
    const progress = {
      surveyedCount: roomParts.filter(isSurveyed).length,
      partCount: roomParts.length,
    };
    return <Text variant="label">{t('survey.roomProgress', progress)}</Text>;
  }

  return (
    <View style={styles.list}>
      <View style={styles.toolbar}>
        <SearchField
          placeholder={t('survey.searchPlaceholder')}
          value={query}
          onChange={setQuery}
          style={styles.search}
        />
        {canEdit && (
          <IconButton
            variant={isSelecting ? 'accent' : 'surface'}
            icon="check-square"
            label={t(isSelecting ? 'survey.selection.stop' : 'survey.selection.start')}
            onPress={isSelecting ? stopSelecting : startSelecting}
          />
        )}
      </View>
      <FilterChips<SurveyFilter>
        label={t('survey.filterLabel')}
        options={filterOptions}
        value={filter}
        onChange={setFilter}
      />
      {isTablet && shortcuts}
      <PartList
        parts={visibleParts}
        renderPart={renderPart}
        renderRoomDetail={renderRoomDetail}
        header={isTablet ? undefined : shortcuts}
        emptyState={<NoResults onClear={clear} />}
        activePartId={activePartId}
        scrollResetKey={`${filter}:${query}`}
      />
      <View style={[styles.actions, !isTablet && styles.aboveTabBar]}>
        {canEdit && !isSelecting && <UndoBar bulkEdit={bulkEdit} />}
        {isSelecting && (
          <SelectionBar
            projectId={project.id}
            parts={parts}
            visibleParts={visibleParts}
            selection={selection}
            onSave={bulkEdit.save}
            onStop={stopSelecting}
          />
        )}
        {canEdit && !isSelecting && nextPart && (
          <Button
            variant={isTablet ? 'secondary' : 'primary'}
            label={t('survey.nextUnsurveyed')}
            trailingIcon="arrow-right"
            onPress={() => onOpenPart(nextPart.id)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, gap: spacing.xs },
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  search: { flex: 1 },
  actions: { gap: spacing.sm, paddingTop: spacing.xs },
  aboveTabBar: { paddingBottom: spacing.sm },
});
