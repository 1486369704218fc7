/** The `localStorage` key of an API address that replaces the one given at build time. */
export const API_URL_STORAGE_KEY = 'sekimap.preview.apiUrl';
