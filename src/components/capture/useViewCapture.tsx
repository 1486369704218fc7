import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { removeCacheFiles } from '@/components/files/removeCacheFiles';
import type { ImageFile } from '@/platform/media';
import { useServices } from '@/platform/ServicesContext';

import { CaptureSurface, type Composition } from './CaptureSurface';

const DISPLAY_TIMEOUT_MS = 20_000;
/** Layout rounds each edge of the surface to a device pixel. */
const SIZE_TOLERANCE_PX = 2;

interface CaptureOptions extends Composition {
  quality: number;
}

export interface ViewCapture {
  /** Writes the composition as a JPEG to the cache. Calls must not overlap. */
  captureElement(options: CaptureOptions): Promise<ImageFile>;
  /** The off-screen surface. Render it anywhere outside a sheet. */
  captureHost: ReactNode;
}

/** Composes an image and an overlay off screen, at a pixel size that no device setting changes. */
export function useViewCapture(): ViewCapture {
  const services = useServices();
  const { images, createId } = services;
  const surface = useRef<View>(null);
  const [captureHost, setCaptureHost] = useState<ReactNode>(null);

  function displayComposition(composition: Composition): Promise<void> {
    let timer: ReturnType<typeof setTimeout>;
    return new Promise<void>((resolve, reject) => {
      timer = setTimeout(
        () => reject(new Error(`The image was not displayed within ${DISPLAY_TIMEOUT_MS} ms`)),
        DISPLAY_TIMEOUT_MS,
      );
      setCaptureHost(
        <CaptureSurface
          key={createId()}
          ref={surface}
          composition={composition}
          onDisplay={() => resolve()}
          onError={() => reject(new Error('The image of a composition could not be decoded'))}
        />,
      );
    }).finally(() => clearTimeout(timer));
  }

  async function captureElement({ quality, ...composition }: CaptureOptions): Promise<ImageFile> {
    const maxLongEdge = Math.max(composition.widthPx, composition.heightPx);
    try {
      await displayComposition(composition);
      const uri = await images.captureView(surface, { quality: 1 });
      const image = await images.convertToJpeg(uri, { maxLongEdge, quality });
      removeCacheFiles(services, [uri]);
      const longEdge = Math.max(image.width, image.height);
      if (maxLongEdge - longEdge > SIZE_TOLERANCE_PX) {
        throw new Error(`Captured a long edge of ${longEdge} px, expected ${maxLongEdge} px`);
      }
      return image;
    } finally {
      setCaptureHost(null);
    }
  }

  return { captureElement, captureHost };
}
