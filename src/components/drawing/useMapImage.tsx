import type { ReactNode } from 'react';

import { useViewCapture } from '@/components/capture/useViewCapture';
import { removeCacheFiles } from '@/components/files/removeCacheFiles';
import type { Drawing } from '@/domain/entities';
import { fitDrawing, type Size } from '@/domain/viewport';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/platform/ServicesContext';

import { loadMapContent } from './mapContent';
import { StaticMapLayers } from './StaticMapLayers';

const LONG_EDGE_PX = 2_400;
/** Markers and lines have the proportions that they have on a canvas of this many points. */
const REFERENCE_LONG_EDGE = 1_100;
const JPEG_QUALITY = 0.85;
const TEMPORARY_PATH = 'captures/map.jpg';

export interface MapImage extends Size {
  bytes: Uint8Array;
}

interface MapImageRenderer {
  /** Returns a JPEG of the drawing with its markers and saved shapes. Calls must not overlap. */
  renderMapImage(drawing: Drawing, rasterUri: string): Promise<MapImage>;
  /** The off-screen surface. Render it anywhere outside a sheet. */
  captureHost: ReactNode;
}

export function useMapImage(): MapImageRenderer {
  const { context } = useAccount();
  const services = useServices();
  const { files } = services;
  const { captureElement, captureHost } = useViewCapture();

  async function renderMapImage(drawing: Drawing, rasterUri: string): Promise<MapImage> {
    const content = loadMapContent(context.database, drawing);
    const size = fitDrawing(drawing, { width: LONG_EDGE_PX, height: LONG_EDGE_PX });
    const { uri, width, height } = await captureElement({
      imageUri: rasterUri,
      widthPx: Math.round(size.width),
      heightPx: Math.round(size.height),
      quality: JPEG_QUALITY,
      renderOverlay: (canvas) => (
        <StaticMapLayers
          {...content}
          canvas={canvas}
          frame={{ left: 0, top: 0, ...canvas }}
          symbolScale={Math.max(canvas.width, canvas.height) / REFERENCE_LONG_EDGE}
        />
      ),
    });
    await files.copyFromUri(uri, TEMPORARY_PATH);
    removeCacheFiles(services, [uri]);
    try {
      return { bytes: await files.readBytes(TEMPORARY_PATH), width, height };
    } finally {
      await files.remove(TEMPORARY_PATH);
    }
  }

  return { renderMapImage, captureHost };
}
