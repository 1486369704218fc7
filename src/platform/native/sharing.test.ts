import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({
  android: { actionViewIntent: jest.fn() },
  ios: { openDocument: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

test('shareFile passes a file URI and the MIME type', async () => {
  await sharing.shareFile('exports/a b.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///mock/document/exports/a%20b.csv', {
    mimeType: 'text/csv',
  });
});

test('openFile shows the document preview on iOS', async () => {
  await sharing.openFile('exports/報告書.csv', 'text/csv');

  expect(BlobUtil.ios.openDocument).toHaveBeenCalledWith('/mock/document/exports/報告書.csv');
});

test('openFile rejects on Android when no app opens the type', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(BlobUtil.android.actionViewIntent).mockRejectedValue(new Error('ENOAPP'));

  await expect(sharing.openFile('exports/a.csv', 'text/csv')).rejects.toThrow('ENOAPP');
});
