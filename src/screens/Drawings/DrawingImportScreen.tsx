import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/shared/Button';
import { EmptyState, LoadingState } from '@/components/shared/EmptyState';
import { Screen } from '@/components/shared/Screen';
import { ScrollColumn } from '@/components/shared/ScrollColumn';
import type { ScreenProps } from '@/navigation/stack';
import type { PdfRasterizerHandle } from '@/platform/pdfRasterizer';
import { useServices } from '@/platform/ServicesContext';

import { PageChooser } from './components/PageChooser';
import { RefusedFiles } from './components/RefusedFiles';
import { useDrawingPicker } from './hooks/useDrawingPicker';
import { useStagedPages } from './hooks/useStagedPages';

export function DrawingImportScreen({ route, navigation }: ScreenProps<'DrawingImport'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { PdfRasterizer, files } = useServices();
  const rasterizer = useRef<PdfRasterizerHandle>(null);
  const staged = useStagedPages(route.params.files, rasterizer);
  const pickFiles = useDrawingPicker((pickedFiles) =>
    navigation.replace('DrawingImport', { projectId, files: pickedFiles }),
  );
  const hasPages = staged !== undefined && staged.pages.length > 0;
  const subtitle = hasPages ? t('drawings.import.subtitle') : undefined;

  return (
    <Screen title={t('drawings.import.title')} subtitle={subtitle}>
      <PdfRasterizer ref={rasterizer} files={files} />
      {!staged && <LoadingState message={t('drawings.import.reading')} />}
      {hasPages && <PageChooser projectId={projectId} staged={staged} />}
      {staged && !hasPages && (
        <ScrollColumn>
          <RefusedFiles files={staged.refusedFiles} />
          <EmptyState
            icon="file"
            tone="neutral"
            title={t('drawings.import.nothingImported')}
            message={t('drawings.import.requirements')}
          >
            <Button label={t('drawings.import.chooseOther')} onPress={() => pickFiles('files')} />
          </EmptyState>
        </ScrollColumn>
      )}
    </Screen>
  );
}
