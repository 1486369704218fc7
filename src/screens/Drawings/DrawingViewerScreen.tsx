import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { DrawingCanvas } from '@/components/drawing/DrawingCanvas';
import { FilePlaceholder } from '@/components/files/FilePlaceholder';
import { useFileUri } from '@/components/files/useFileUri';
import { Button } from '@/components/shared/Button';
import { FooterBar } from '@/components/shared/FooterBar';
import { Screen } from '@/components/shared/Screen';
import { UnavailableScreen } from '@/components/shared/UnavailableScreen';
import type { Drawing } from '@/domain/entities';
import { isProjectReadOnly } from '@/domain/permissions';
import { useRecord } from '@/hooks/useRecord';
import type { ScreenProps } from '@/navigation/stack';
import { useServices } from '@/platform/ServicesContext';
import { layout } from '@/theme/layout';

import { describeDrawing } from './components/DrawingCard';
import { PDF_MIME } from './import/stageFiles';

/** Shows a drawing as it was imported, without markers or shapes. */
export function DrawingViewerScreen({ route, navigation }: ScreenProps<'DrawingViewer'>) {
  const { t } = useTranslation();
  const drawing = useRecord('drawing', route.params.drawingId);
  const project = useRecord('project', drawing?.projectId);
  const [isOriginalShown, setIsOriginalShown] = useState(false);
  if (!drawing || !project) return <UnavailableScreen />;

  function handlePdfError(): void {
    toast.error(t('drawings.viewer.originalFailed'));
    setIsOriginalShown(false);
  }

  return (
    <Screen title={drawing.name} subtitle={describeDrawing(t, drawing)}>
      {isOriginalShown ? (
        <OriginalPdf drawing={drawing} onError={handlePdfError} />
      ) : (
        <DrawingCanvas drawing={drawing} markers={[]} shapes={[]} onTap={() => undefined} />
      )}
      <FooterBar>
        {drawing.mime === PDF_MIME && (
          <Button
            variant="secondary"
            label={t(isOriginalShown ? 'drawings.viewer.showPage' : 'drawings.viewer.showOriginal')}
            onPress={() => setIsOriginalShown(!isOriginalShown)}
            style={layout.rowButton}
          />
        )}
        <Button
          icon="map-pin"
          label={t('drawings.viewer.plot')}
          disabled={isProjectReadOnly(project)}
          onPress={() =>
            navigation.navigate('DrawingPlot', { projectId: project.id, drawingId: drawing.id })
          }
          style={layout.rowButton}
        />
      </FooterBar>
    </Screen>
  );
}

function OriginalPdf({ drawing, onError }: { drawing: Drawing; onError(): void }) {
  const { PdfViewer } = useServices();
  const original = useFileUri(drawing, { shouldCheckStorage: true });
  if (original.status !== 'ready') return <FilePlaceholder state={original} />;
  return <PdfViewer uri={original.uri} pageIndex={drawing.pageIndex} onError={onError} />;
}
