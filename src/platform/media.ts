import type { RefObject } from 'react';
import type { View } from 'react-native';

import type { CalendarDate, Instant } from '@/domain/entities';

/** `uri` is short-lived. The caller copies the file at once, then calls `removeCacheFile`. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  /** When a library photo was taken, if its EXIF data says so. */
  takenAt?: Instant;
}

/** Each picker resolves to an empty list when the user cancels. */
export interface Pickers {
  pickDocuments(options: { mimeTypes: string[]; allowsMultiple: boolean }): Promise<PickedFile[]>;
  pickImages(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
}

/** The recipient sees the last segment of `path` as the file name. */
export interface Sharing {
  shareFile(path: string, mime: string): Promise<void>;
  /** Opens the device's viewer. Rejects when no installed app opens `mime`. */
  openFile(path: string, mime: string): Promise<void>;
}

export interface Printer {
  /** Writes `html` as a PDF to the `FileStore` path. Page sizes are in points. */
  printToPdf(options: {
    html: string;
    pageWidth: number;
    pageHeight: number;
    path: string;
  }): Promise<void>;
}

export interface ImageFile {
  uri: string;
  width: number;
  height: number;
}

export interface ImageService {
  /** Writes an upright JPEG to the cache, reduced to at most `maxLongEdge` pixels. */
  convertToJpeg(uri: string, options: { maxLongEdge: number; quality: number }): Promise<ImageFile>;
  /** Captures a mounted view as a JPEG of its layout size times the pixel ratio. Returns its URI. */
  captureView(view: RefObject<View | null>, options: { quality: number }): Promise<string>;
}

export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  value: CalendarDate;
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: CalendarDate): void;
  onCancel(): void;
}

export interface PdfViewerProps {
  uri: string;
  pageIndex: number;
  onError(): void;
}

export type { PdfRasterizerProps } from './pdfRasterizer';
