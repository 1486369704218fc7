import type { AxiosRequestConfig } from 'axios';
import type { ComponentType } from 'react';

import type { Database } from '@/db/database';

import type { FileStore, FileTransport } from './files';
import type {
  DatePickerProps,
  ImageService,
  PdfRasterizerProps,
  PdfViewerProps,
  Pickers,
  Printer,
  Sharing,
} from './media';

export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export interface LiveUpdates {
  /** Calls `onChange` when the server has new data. Returns the disconnect function. */
  connect(options: { getAccessToken(): Promise<string>; onChange(): void }): () => void;
}

export interface Reporter {
  setUserId(userId: string | null): void;
  /** `operation` is a constant such as `sync.push`, never text that a user entered. */
  recordError(error: unknown, operation: string): void;
}

export interface Clock {
  now(): Date;
}

export interface DatabaseConnection {
  database: Database;
  close(): Promise<void>;
}

/** Every device capability that the app uses. The entry point builds it and passes it to `App`. */
export interface Services {
  apiUrl: string;
  /** The axios adapter. Undefined selects the default of the runtime. */
  httpAdapter?: AxiosRequestConfig['adapter'];
  /** Opens or creates the SQLite database `name`. The caller migrates it. */
  openDatabase(name: string): Promise<DatabaseConnection>;
  secureStore: KeyValueStore;
  files: FileStore;
  fileTransport: FileTransport;
  network: NetworkMonitor;
  liveUpdates: LiveUpdates;
  pickers: Pickers;
  sharing: Sharing;
  printer: Printer;
  images: ImageService;
  clock: Clock;
  reporter: Reporter;
  createId(): string;
  openSettings(): Promise<void>;
  DatePicker: ComponentType<DatePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
  PdfRasterizer: ComponentType<PdfRasterizerProps>;
}
