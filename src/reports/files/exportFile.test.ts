import { MemoryFileStore } from '../../../test/fakes/MemoryFileStore';
import { toSafeFileName, writeExportFile } from './exportFile';

test.each([
  ['平面図.pdf', '平面図.pdf'],
  ['1F/2F: 50%.xlsx', '1F_2F_ 50_.xlsx'],
  ['../../notes.txt', '_.._notes.txt'],
  ['..', '_'],
])('toSafeFileName turns %j into %j', (fileName, expected) => {
  expect(toSafeFileName(fileName)).toBe(expected);
});

test('toSafeFileName shortens a long name to 255 bytes and keeps its extension', () => {
  const fileName = toSafeFileName(`${'石'.repeat(200)}.xlsx`);

  expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  expect(fileName).toMatch(/^石+\.xlsx$/);
});

test('writeExportFile replaces the previous export', async () => {
  const files = new MemoryFileStore();
  await writeExportFile(files, 'first.csv', Uint8Array.of(1));

  const path = await writeExportFile(files, 'second.csv', Uint8Array.of(2));

  expect(files.listPaths()).toEqual([path]);
});
