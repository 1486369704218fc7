import { parseEnvironment } from './environment';

function parseApiUrl(apiUrl: string | undefined, isRelease: boolean): string {
  return parseEnvironment({ apiUrl, isCrashlyticsLinked: false }, { isRelease }).apiUrl;
}

test('a release refuses an HTTP address', () => {
  expect(() => parseApiUrl('http://api.example.com', true)).toThrow('must be an HTTPS URL');
});

test('a development build accepts an HTTP address', () => {
  expect(parseApiUrl('http://192.168.1.20:8000', false)).toBe('http://192.168.1.20:8000');
});

test('a missing address names the setting', () => {
  expect(() => parseApiUrl(undefined, false)).toThrow('SEKIMAP_API_URL');
});

test('a trailing slash is removed', () => {
  expect(parseApiUrl('https://example.com/api/', true)).toBe('https://example.com/api');
});
