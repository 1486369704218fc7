const MEBIBYTE = 1024 * 1024;

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTE_LENGTH = 10_000;
export const MAX_SAMPLE_COUNT = 10;
export const MAX_SHAPE_POINT_COUNT = 1_000;
export const MAX_PROJECT_PART_COUNT = 10_000;
export const MAX_PDF_PAGE_COUNT = 200;
export const MAX_FILE_BYTES = 50 * MEBIBYTE;
export const MAX_PUSH_CHANGE_COUNT = 1_000;
export const MAX_PUSH_BYTES = 10 * MEBIBYTE;
export const LOW_STORAGE_BYTES = 200 * MEBIBYTE;
export const ARCHIVE_RETENTION_DAYS = 30;
