/** The `localStorage` key of an API address that replaces the one given at build time. */
export const API_URL_STORAGE_KEY = 'sekimap.preview.apiUrl';

/** The `localStorage` key of the emulated system text size, as a factor such as `1.3`. */
export const FONT_SCALE_STORAGE_KEY = 'sekimap.preview.fontScale';
