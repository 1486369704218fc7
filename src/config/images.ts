/** The sizes, in pixels on the long edge, and the JPEG qualities of stored images. */
export const PHOTO_FORMAT = { maxLongEdge: 2048, quality: 0.85 };
export const RASTER_FORMAT = { maxLongEdge: 4096, quality: 0.85 };
/** Reports embed these copies, so the quality decides how many photos fit in one file. */
export const THUMBNAIL_FORMAT = { maxLongEdge: 800, quality: 0.6 };
