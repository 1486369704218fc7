import { randomUUID } from 'expo-crypto';

import { imageService } from '@/platform/native/imageService';
import { pickers } from '@/platform/native/pickers';
import { PdfRasterizer } from '@/platform/pdf/PdfRasterizer';
import type { Services } from '@/platform/services';
import { createLiveUpdates } from '@/sync/liveUpdates';

import { DatePicker } from './components/DatePicker';
import { PdfViewer } from './components/PdfViewer';
import { consoleReporter, localKeyValueStore, networkMonitor } from './services/browserState';
import { openDatabase } from './services/database';
import { createFileTransport } from './services/fileTransport';
import { IndexedDbFileStore } from './services/IndexedDbFileStore';
import { createPrinter } from './services/printer';
import { createSharing } from './services/sharing';
import { API_URL_STORAGE_KEY } from './storageKeys';

const DEFAULT_API_URL = process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:8000';

export function createPreviewServices(): Services {
  const apiUrl = localStorage.getItem(API_URL_STORAGE_KEY) ?? DEFAULT_API_URL;
  const files = new IndexedDbFileStore();
  return {
    apiUrl,
    openDatabase,
    secureStore: localKeyValueStore,
    files,
    fileTransport: createFileTransport(files),
    network: networkMonitor,
    liveUpdates: createLiveUpdates(apiUrl),
    pickers,
    sharing: createSharing(files),
    printer: createPrinter(files),
    images: imageService,
    clock: { now: () => new Date() },
    reporter: consoleReporter,
    createId: randomUUID,
    openSettings: async () => alert("Allow the camera in the browser's site settings."),
    DatePicker,
    PdfViewer,
    PdfRasterizer,
  };
}
