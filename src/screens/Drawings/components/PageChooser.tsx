import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/shared/Button';
import { CardSegment } from '@/components/shared/CardSegment';
import { FooterBar } from '@/components/shared/FooterBar';
import { IconButton } from '@/components/shared/IconButton';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { ProgressSheet } from '@/components/shared/overlay/ProgressSheet';
import { SectionHeader } from '@/components/shared/SectionHeader';
import { VirtualList } from '@/components/shared/VirtualList';
import { useIsTablet } from '@/hooks/useIsTablet';
import { layout } from '@/theme/layout';
import { spacing } from '@/theme/theme';

import { useDrawingImport } from '../hooks/useDrawingImport';
import type { StagedPages } from '../hooks/useStagedPages';
import type { ImportPage } from '../import/stageFiles';
import { DrawingLabelSheet } from './DrawingLabelSheet';
import { PagePicture } from './PagePicture';
import { RefusedFiles } from './RefusedFiles';

/** Offers the pages of the picked files, each with a proposed name and floor. */
export function PageChooser({ projectId, staged }: { projectId: string; staged: StagedPages }) {
  const { pages, refusedFiles } = staged;
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const drawingImport = useDrawingImport(projectId, staged);
  const { previews, selectedPages, progress, failedPage, getLabel } = drawingImport;
  const [editedPage, setEditedPage] = useState<ImportPage>();

  function renderPage(page: ImportPage, index: number) {
    const { name, floor } = getLabel(page);
    const source =
      page.file.pageCount > 1
        ? t('drawings.import.page', { pageNumber: page.pageIndex + 1 })
        : page.file.name;
    return (
      <CardSegment isFirst={index === 0} isLast={index === pages.length - 1}>
        <ListRow
          role="checkbox"
          title={name}
          subtitle={`${floor || t('drawings.noFloor')} · ${source}`}
          isSelected={selectedPages.includes(page)}
          onPress={() => drawingImport.togglePage(page)}
          leading={
            <PagePicture
              preview={previews[page.key]}
              style={isTablet ? styles.largePicture : styles.picture}
            />
          }
          actions={
            <IconButton
              variant="plain"
              icon="edit-2"
              label={t('drawings.import.edit', { name })}
              onPress={() => setEditedPage(page)}
            />
          }
        />
      </CardSegment>
    );
  }

  const header = (
    <View style={styles.header}>
      <RefusedFiles files={refusedFiles} />
      <SectionHeader
        title={t('drawings.import.selectedCount', {
          selectedCount: selectedPages.length,
          pageCount: pages.length,
        })}
      >
        {pages.length > 1 && (
          <Button
            isCompact
            variant="link"
            label={t(
              selectedPages.length === pages.length
                ? 'drawings.import.selectNone'
                : 'drawings.import.selectAll',
            )}
            onPress={drawingImport.toggleAll}
          />
        )}
      </SectionHeader>
    </View>
  );

  return (
    <>
      <View style={layout.column}>
        {failedPage && (
          <Notice
            tone="danger"
            title={getLabel(failedPage).name}
            message={t('drawings.import.pageFailed')}
          />
        )}
        <VirtualList
          data={pages}
          extraData={drawingImport}
          keyExtractor={(page) => page.key}
          ListHeaderComponent={header}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => renderPage(item, index)}
        />
      </View>
      <FooterBar>
        <Button
          label={t('drawings.import.submit', { count: selectedPages.length })}
          disabled={selectedPages.length === 0}
          isLoading={drawingImport.submit.isRunning}
          onPress={drawingImport.submit.run}
          style={layout.fill}
        />
      </FooterBar>
      {editedPage && (
        <DrawingLabelSheet
          label={getLabel(editedPage)}
          floors={drawingImport.floors}
          preview={<PagePicture preview={previews[editedPage.key]} style={styles.sheetPicture} />}
          onSave={(changes) => drawingImport.editLabel(editedPage, changes)}
          onClose={() => setEditedPage(undefined)}
        />
      )}
      {progress && (
        <ProgressSheet
          title={t('drawings.import.progressTitle')}
          message={t('drawings.import.progress', {
            pageNumber: progress.index + 1,
            pageCount: selectedPages.length,
            name: getLabel(progress.page).name,
          })}
          fraction={(progress.index + 0.5) / selectedPages.length}
          onCancel={drawingImport.cancel}
        />
      )}
      {drawingImport.captureHost}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm },
  list: { paddingBottom: spacing.lg },
  picture: { width: 88, height: 66 },
  largePicture: { width: 192, height: 136 },
  sheetPicture: { height: 220 },
});
