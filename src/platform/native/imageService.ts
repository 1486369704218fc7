import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';

import type { ImageService } from '../media';

export const imageService: ImageService = {
  async convertToJpeg(uri, { maxLongEdge, quality }) {
    const context = ImageManipulator.manipulate(uri);
    // Decoding applies the EXIF orientation, so the size of this image is the upright size.
    let image = await context.renderAsync();
    const scale = maxLongEdge / Math.max(image.width, image.height);
    const upright = image;
    try {
      if (scale < 1) {
        const width = Math.max(1, Math.round(image.width * scale));
        const height = Math.max(1, Math.round(image.height * scale));
        image = await context.resize({ width, height }).renderAsync();
      }
      const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return { uri: saved.uri, width: saved.width, height: saved.height };
    } finally {
      for (const sharedObject of new Set([image, upright, context])) sharedObject.release();
    }
  },

  async captureView(view, { quality }) {
    // iOS draws an off-screen view only with `useRenderInContext`, and returns a path without scheme.
    const location = await captureRef(view, { format: 'jpg', quality, useRenderInContext: true });
    return location.startsWith('/') ? `file://${location}` : location;
  },
};
