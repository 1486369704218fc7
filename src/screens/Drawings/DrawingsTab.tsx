import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/shared/Button';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { Notice } from '@/components/shared/Notice';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { VirtualList } from '@/components/shared/VirtualList';
import type { Drawing } from '@/domain/entities';
import { isProjectReadOnly } from '@/domain/permissions';
import { useAccount } from '@/hooks/useAccount';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ProjectTabProps } from '@/navigation/ProjectTabs';
import { listDrawings, listMissingFileKeys } from '@/repositories/drawings';
import { updateRecord } from '@/repositories/records';
import { useSyncStatus } from '@/store/useSyncStatus';
import { layout } from '@/theme/layout';
import { sizes, spacing } from '@/theme/theme';

import { DrawingActions } from './components/DrawingActions';
import { DrawingCard } from './components/DrawingCard';
import { DrawingLabelSheet } from './components/DrawingLabelSheet';
import { useDrawingDownload } from './hooks/useDrawingDownload';
import { useDrawingPicker } from './hooks/useDrawingPicker';
import { useProjectFloors } from './hooks/useProjectFloors';

const MIN_TILE_WIDTH = 300;
const CELL_PADDING = spacing.md / 2;

export function DrawingsTab({ project }: ProjectTabProps) {
  const projectId = project.id;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { context } = useAccount();
  const isTablet = useIsTablet();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const floors = useProjectFloors(projectId);
  const drawings = useLiveQuery(['drawing'], (database) => listDrawings(database, projectId), [
    projectId,
  ]);
  const missingDrawings = useLiveQuery(
    ['file'],
    (database) => drawings.filter((drawing) => listMissingFileKeys(database, [drawing]).length > 0),
    [drawings],
  );
  const pickFiles = useDrawingPicker((files) =>
    navigation.navigate('DrawingImport', { projectId, files }),
  );
  const { downloadDrawings, progressSheet } = useDrawingDownload(projectId);
  const [menuDrawing, setMenuDrawing] = useState<Drawing>();
  const [renamedDrawing, setRenamedDrawing] = useState<Drawing>();

  const isReadOnly = isProjectReadOnly(project);
  const columnCount = isTablet ? Math.floor((width - sizes.tabRail) / MIN_TILE_WIDTH) : 1;
  const openDrawing = ({ id }: Drawing) => navigation.navigate('DrawingViewer', { drawingId: id });

  const emptyState = (
    <ScrollColumn>
      <EmptyState
        icon="layers"
        title={t('drawings.emptyTitle')}
        message={t(isReadOnly ? 'drawings.emptyReadOnlyMessage' : 'drawings.emptyMessage')}
      >
        {!isReadOnly && (
          <>
            <Button
              icon="file-plus"
              label={t('drawings.importAction')}
              onPress={() => pickFiles('files')}
            />
            <Button
              variant="link"
              label={t('drawings.importFromLibrary')}
              onPress={() => pickFiles('library')}
            />
          </>
        )}
      </EmptyState>
    </ScrollColumn>
  );

  const header = (
    <View style={styles.header}>
      {missingDrawings.length > 0 && (
        <Notice
          tone={isOnline ? 'accent' : 'warning'}
          icon={isOnline ? 'download-cloud' : 'cloud-off'}
          title={t('drawings.missing', { count: missingDrawings.length })}
          message={t(isOnline ? 'drawings.missingOnline' : 'drawings.missingOffline')}
          action={
            isOnline
              ? { label: t('drawings.downloadAll'), onPress: () => downloadDrawings(drawings) }
              : undefined
          }
        />
      )}
      <SectionHeader title={t('drawings.count', { count: drawings.length })} />
    </View>
  );

  return (
    <View style={[layout.fill, isTablet && { paddingBottom: bottom }]}>
      {drawings.length === 0 ? (
        emptyState
      ) : (
        <VirtualList
          key={columnCount}
          data={drawings}
          extraData={missingDrawings}
          numColumns={columnCount}
          keyExtractor={(drawing) => drawing.id}
          ListHeaderComponent={header}
          contentContainerStyle={styles.list}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <DrawingCard
                drawing={item}
                isAvailable={!missingDrawings.includes(item)}
                isTile={isTablet}
                onOpen={() => openDrawing(item)}
                onShowActions={() => setMenuDrawing(item)}
              />
            </View>
          )}
        />
      )}
      {drawings.length > 0 && !isReadOnly && (
        <View style={styles.footer}>
          <IconButton
            icon="image"
            label={t('drawings.importFromLibrary')}
            onPress={() => pickFiles('library')}
            style={styles.libraryButton}
          />
          <Button
            icon="file-plus"
            label={t('drawings.importAction')}
            onPress={() => pickFiles('files')}
            style={!isTablet && layout.fill}
          />
        </View>
      )}
      {menuDrawing && (
        <DrawingActions
          drawing={menuDrawing}
          isReadOnly={isReadOnly}
          onOpen={() => openDrawing(menuDrawing)}
          onDownload={() => downloadDrawings([menuDrawing])}
          onRename={() => setRenamedDrawing(menuDrawing)}
          onClose={() => setMenuDrawing(undefined)}
        />
      )}
      {renamedDrawing && (
        <DrawingLabelSheet
          label={renamedDrawing}
          floors={floors}
          onSave={(changes) => updateRecord(context, 'drawing', renamedDrawing, changes)}
          onClose={() => setRenamedDrawing(undefined)}
        />
      )}
      {progressSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg - CELL_PADDING },
  header: { gap: spacing.xs, paddingHorizontal: CELL_PADDING },
  cell: { flexGrow: 1, paddingHorizontal: CELL_PADDING, paddingBottom: spacing.md },
  footer: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  libraryButton: { width: sizes.control, height: sizes.control },
});
