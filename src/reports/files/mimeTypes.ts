import { CSV_MIME } from './csv';
import { XLSX_MIME } from './xlsx';

const MIME_BY_EXTENSION = new Map([
  ['csv', CSV_MIME],
  ['doc', 'application/msword'],
  ['docx', 'application/vnd.openxmlformats-officedocument.wordprocessingml.document'],
  ['heic', 'image/heic'],
  ['jpeg', 'image/jpeg'],
  ['jpg', 'image/jpeg'],
  ['pdf', 'application/pdf'],
  ['png', 'image/png'],
  ['txt', 'text/plain'],
  ['xls', 'application/vnd.ms-excel'],
  ['xlsx', XLSX_MIME],
  ['zip', 'application/zip'],
]);

/** Android chooses a viewer by MIME type, which a report file's record does not store. */
export function getMimeType(fileName: string): string {
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1).toLowerCase();
  return MIME_BY_EXTENSION.get(extension) ?? 'application/octet-stream';
}
