import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));

const OPTIONS = { html: '<p>Map</p>', pageWidth: 1191, pageHeight: 842, path: 'exports/map.pdf' };

beforeEach(() => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: printedFile.uri, numberOfPages: 1 });
});

test('printToPdf stores the printed file at the path', async () => {
  await printer.printToPdf(OPTIONS);

  expect(await new File(Paths.document, 'exports/map.pdf').text()).toBe('%PDF');
});

test('printToPdf ignores the font size of the device', async () => {
  await printer.printToPdf(OPTIONS);

  expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ textZoom: 100 }));
});
