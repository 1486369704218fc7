import { randomUUID } from 'node:crypto';

import type { FileTransport } from '@/platform/files';
import type { Services } from '@/platform/services';

import { FakeClock, FakeLiveUpdates, FakeNetwork, MemoryKeyValueStore } from './deviceState';
import { FakePdfRasterizer } from './FakePdfRasterizer';
import {
  createFakeImageService,
  createFakePrinter,
  FakeDatePicker,
  FakePickers,
  FakeSharing,
} from './media';
import { MemoryFileStore } from './MemoryFileStore';
import { createNoOpReporter } from './noOpReporter';
import { createDatabaseOpener } from './sqlJsDatabases';

export interface FakeServices extends Services {
  secureStore: MemoryKeyValueStore;
  files: MemoryFileStore;
  network: FakeNetwork;
  liveUpdates: FakeLiveUpdates;
  pickers: FakePickers;
  sharing: FakeSharing;
  clock: FakeClock;
  reporter: ReturnType<typeof createNoOpReporter>;
  datePicker: FakeDatePicker;
}

async function rejectRequest(): Promise<never> {
  throw new Error('The fake services have no server');
}

/** Creates the services of one device. They import no React Native and reach no server. */
export function createFakeServices(): FakeServices {
  const files = new MemoryFileStore();
  const datePicker = new FakeDatePicker();
  const fileTransport: FileTransport = { upload: rejectRequest, download: rejectRequest };
  return {
    apiUrl: 'https://api.sekimap.test',
    httpAdapter: rejectRequest,
    openDatabase: createDatabaseOpener(),
    secureStore: new MemoryKeyValueStore(),
    files,
    fileTransport,
    network: new FakeNetwork(),
    liveUpdates: new FakeLiveUpdates(),
    pickers: new FakePickers(files),
    sharing: new FakeSharing(files),
    printer: createFakePrinter(files),
    images: createFakeImageService(files),
    clock: new FakeClock(),
    reporter: createNoOpReporter(),
    createId: randomUUID,
    openSettings: jest.fn(async () => {}),
    datePicker,
    DatePicker: datePicker.Component,
    PdfViewer: () => null,
    PdfRasterizer: FakePdfRasterizer,
  };
}
