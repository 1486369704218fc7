export interface JpegImage {
  bytes: Uint8Array;
  width: number;
  height: number;
}

const START_OF_IMAGE = 0xffd8;
/** The baseline, extended and progressive frame headers. */
const START_OF_FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
const FRAME_HEADER_LENGTH = 9;

/** Reads the pixel size from the frame header. Returns undefined when `bytes` is not a JPEG. */
export function parseJpeg(bytes: Uint8Array): JpegImage | undefined {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length < FRAME_HEADER_LENGTH || view.getUint16(0) !== START_OF_IMAGE) return undefined;
  let offset = 2;
  while (offset + FRAME_HEADER_LENGTH <= bytes.length) {
    if (START_OF_FRAME_MARKERS.includes(view.getUint16(offset))) {
      return { bytes, height: view.getUint16(offset + 5), width: view.getUint16(offset + 7) };
    }
    offset += 2 + view.getUint16(offset + 2);
  }
  return undefined;
}
