import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DrawingCanvas } from '@/components/drawing/DrawingCanvas';
import { useMapContent } from '@/components/drawing/mapContent';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { FilterChips } from '@/components/shared/Chip';
import type { Drawing, Point } from '@/domain/entities';
import { isProjectReadOnly } from '@/domain/permissions';
import { findTouchedMarker } from '@/domain/plotting';
import type { Frame } from '@/domain/viewport';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ProjectTabProps } from '@/navigation/ProjectTabs';
import { listDrawings } from '@/repositories/drawings';
import { countUnplottedParts } from '@/repositories/plots';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/theme';

import { DraftNotice } from './components/DraftNotice';
import { MapKey } from './components/MapKey';
import { NoDrawings } from './components/NoDrawings';
import { SharePdfButton } from './components/SharePdfButton';

export function MapTab({ project }: ProjectTabProps) {
  const drawings = useLiveQuery(['drawing'], (database) => listDrawings(database, project.id), [
    project.id,
  ]);
  const [drawingId, setDrawingId] = useState<string>();
  const drawing = drawings.find(({ id }) => id === drawingId) ?? drawings[0];
  if (!drawing)
    return <NoDrawings projectId={project.id} isReadOnly={isProjectReadOnly(project)} />;
  return (
    <LocationMap project={project} drawings={drawings} drawing={drawing} onSelect={setDrawingId} />
  );
}

interface LocationMapProps extends ProjectTabProps {
  drawings: Drawing[];
  drawing: Drawing;
  onSelect(drawingId: string): void;
}

function LocationMap({ project, drawings, drawing, onSelect }: LocationMapProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const { markers, shapes } = useMapContent(drawing);
  const isReadOnly = isProjectReadOnly(project);
  const unplottedCount = useLiveQuery(
    ['part', 'plot'],
    (database) => countUnplottedParts(database, project.id),
    [project.id],
  );

  function openEditor(): void {
    navigation.navigate('MapEditor', { drawingId: drawing.id });
  }

  function openTouchedPart(point: Point, frame: Frame): void {
    const marker = findTouchedMarker(markers, point, frame);
    if (marker) navigation.navigate('PartSurvey', { partId: marker.part.id });
  }

  return (
    <View style={[styles.tab, isTablet && { paddingBottom: bottom + spacing.lg }]}>
      <View style={styles.toolbar}>
        <View style={layout.fill}>
          <FilterChips
            label={t('map.chooseDrawing')}
            options={drawings.map(({ id, name }) => ({ value: id, label: name }))}
            value={drawing.id}
            onChange={onSelect}
          />
        </View>
        <SharePdfButton
          projectName={project.name}
          drawing={drawing}
          markers={markers}
          unplottedCount={unplottedCount}
        />
      </View>
      {!isReadOnly && <DraftNotice drawing={drawing} onOpen={openEditor} />}
      <Card isList style={layout.fill}>
        <DrawingCanvas
          drawing={drawing}
          markers={markers}
          shapes={shapes}
          isCompact={!isTablet}
          onTap={openTouchedPart}
        />
        <MapKey />
      </Card>
      {!isReadOnly && (
        <View style={styles.actions}>
          <Button
            variant={unplottedCount > 0 ? 'primary' : 'secondary'}
            icon="map-pin"
            label={
              unplottedCount > 0
                ? t('map.tab.plotUnplotted', { count: unplottedCount })
                : t('map.tab.plot')
            }
            onPress={() =>
              navigation.navigate('DrawingPlot', { projectId: project.id, drawingId: drawing.id })
            }
            style={!isTablet && layout.rowButton}
          />
          <Button
            variant={unplottedCount > 0 ? 'secondary' : 'primary'}
            icon="edit-3"
            label={t('map.tab.edit')}
            onPress={openEditor}
            style={!isTablet && layout.rowButton}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  toolbar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actions: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingTop: spacing.xs,
  },
});
