import type { CalendarDate } from '@/domain/entities';
import type {
  DatePickerProps,
  ImageService,
  PickedFile,
  Pickers,
  Printer,
  Sharing,
} from '@/platform/media';

import type { FileContent } from '../../dev/server/ApiSession';
import type { MemoryFileStore } from './MemoryFileStore';

export class FakePickers implements Pickers {
  private nextFiles: PickedFile[] = [];

  constructor(private readonly files: MemoryFileStore) {}

  /** Sets the result of the next picker. Without it, the user cancels. */
  selectNext(...contents: FileContent[]): void {
    this.nextFiles = contents.map(({ name, mime, bytes }) => ({
      name,
      mime,
      uri: this.files.addCacheFile(bytes),
    }));
  }

  async pickDocuments(): Promise<PickedFile[]> {
    return this.nextFiles.splice(0);
  }

  async pickImages(): Promise<PickedFile[]> {
    return this.nextFiles.splice(0);
  }
}

export class FakeSharing implements Sharing {
  readonly sharedFiles: FileContent[] = [];
  readonly openedFiles: FileContent[] = [];

  constructor(private readonly files: MemoryFileStore) {}

  async shareFile(path: string, mime: string): Promise<void> {
    this.sharedFiles.push(await this.readContent(path, mime));
  }

  async openFile(path: string, mime: string): Promise<void> {
    this.openedFiles.push(await this.readContent(path, mime));
  }

  private async readContent(path: string, mime: string): Promise<FileContent> {
    const name = path.slice(path.lastIndexOf('/') + 1);
    return { name, mime, bytes: await this.files.readBytes(path) };
  }
}

/** Writes the HTML itself in place of a PDF, so that a test can read what was printed. */
export function createFakePrinter(files: MemoryFileStore): Printer {
  return { printToPdf: ({ html, path }) => files.writeBytes(path, Buffer.from(html)) };
}

/** Treats every image as 4:3 landscape and copies its bytes unchanged. */
export function createFakeImageService(files: MemoryFileStore): ImageService {
  return {
    convertToJpeg: async (uri, { maxLongEdge }) => ({
      uri: files.addCacheFile(files.readUri(uri)),
      width: maxLongEdge,
      height: Math.round((maxLongEdge * 3) / 4),
    }),
    captureView: async () => files.addCacheFile(Buffer.from('captured view')),
  };
}

export class FakeDatePicker {
  private openProps: DatePickerProps | null = null;

  readonly Component = (props: DatePickerProps): null => {
    if (props.isOpen) this.openProps = props;
    return null;
  };

  /** Confirms `date` in the picker that is open. Call it inside `act`. */
  confirm(date: CalendarDate): void {
    const props = this.openProps;
    if (!props) throw new Error(`Cannot confirm ${date}: no date picker is open`);
    this.openProps = null;
    props.onConfirm(date);
  }
}
