import { fromByteArray } from 'base64-js';
import { useTranslation } from 'react-i18next';

import { useMapImage } from '@/components/drawing/useMapImage';
import { useDrawingRaster } from '@/components/files/useDrawingRaster';
import { Button } from '@/components/shared/Button';
import type { Drawing } from '@/domain/entities';
import type { Marker } from '@/domain/plotting';
import { useAction } from '@/hooks/useAction';
import { useIsTablet } from '@/hooks/useIsTablet';
import { formatDate } from '@/i18n/format';
import { useLanguage } from '@/i18n/LanguageProvider';
import { useServices } from '@/platform/ServicesContext';
import { prepareExportPath } from '@/reports/files/exportFile';

import { buildMapHtml, MAP_PAGE } from '../mapDocument';

interface SharePdfButtonProps {
  projectName: string;
  drawing: Drawing;
  markers: Marker[];
  unplottedCount: number;
}

export function SharePdfButton({
  projectName,
  drawing,
  markers,
  unplottedCount,
}: SharePdfButtonProps) {
  const { t } = useTranslation();
  const isTablet = useIsTablet();
  const { language } = useLanguage();
  const { files, printer, sharing, clock } = useServices();
  const { renderMapImage, captureHost } = useMapImage();
  const raster = useDrawingRaster(drawing);

  const share = useAction('map.sharePdf', async (rasterUri: string) => {
    const { bytes } = await renderMapImage(drawing, rasterUri);
    const html = buildMapHtml({
      t,
      language,
      projectName,
      drawingName: drawing.name,
      date: formatDate(language, clock.now().toISOString()),
      imageUri: `data:image/jpeg;base64,${fromByteArray(bytes)}`,
      parts: [...new Set(markers.map(({ part }) => part))],
      unplottedCount,
    });
    const path = await prepareExportPath(
      files,
      t('map.pdf.fileName', { project: projectName, drawing: drawing.name }),
    );
    await printer.printToPdf({ html, path, ...MAP_PAGE });
    await sharing.shareFile(path, 'application/pdf');
  });

  return (
    <>
      <Button
        variant="secondary"
        isCompact
        icon="share"
        label={t(isTablet ? 'map.tab.sharePdf' : 'map.tab.sharePdfShort')}
        accessibilityLabel={t('map.tab.sharePdf')}
        isLoading={share.isRunning}
        disabled={raster.status !== 'ready'}
        onPress={() => raster.status === 'ready' && share.run(raster.uri)}
      />
      {captureHost}
    </>
  );
}
