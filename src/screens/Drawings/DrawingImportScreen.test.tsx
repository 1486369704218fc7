import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_FILE_BYTES } from '@/domain/limits';

import { buildFakePdf } from '../../../test/fakes/FakePdfRasterizer';
import type { FileContent } from '../../../test/fakes/media';
import { openProject, press, renderApp, t } from '../../../test/renderApp';
import { seedProject } from '../../../test/seedProject';

const PAGES = [['1階平面図'], ['2階平面図']];
const PDF = buildFakePdf('平面図.pdf', { pages: PAGES });

async function pickFiles(...files: FileContent[]) {
  const app = await renderApp({
    seed: ({ api }) => seedProject(api, { parts: [{ floor: '1F' }, { floor: '2F' }] }),
  });
  await openProject(app.seeded.project.name, 'Drawings');
  app.services.pickers.selectNext(...files);
  await press('Import drawings');
  return app;
}

async function readSyncedLabels(app: Awaited<ReturnType<typeof pickFiles>>): Promise<string[]> {
  await screen.findAllByText('Available offline');
  await press('Sync now');
  await screen.findByRole('button', { name: 'Online, 0 pending' });
  return (await app.api.listRecords('drawing'))
    .map(({ name, floor }) => `${name} on ${floor}`)
    .sort();
}

test('pages are imported with their proposed names and floors', async () => {
  const app = await pickFiles(PDF);

  await press('Import 2 drawings');

  expect(await readSyncedLabels(app)).toEqual(['1階平面図 on 1F', '2階平面図 on 2F']);
});

test('the thumbnail of a PDF page is drawn at 800 px', async () => {
  const app = await pickFiles(buildFakePdf('plan.pdf', { pages: [[]] }));

  await press('Import 1 drawing');

  await readSyncedLabels(app);
  const [drawing] = await app.api.listRecords('drawing');
  expect(String(await app.api.downloadFile(drawing!.thumbnailFileKey))).toBe('page 0 at 800 px');
});

test.each([
  buildFakePdf('plan.pdf', { pages: [[]] }),
  { name: 'plan.jpg', mime: 'image/jpeg', bytes: Buffer.from('picture') },
  { name: 'plan.png', mime: 'image/png', bytes: Buffer.from('picture') },
])('importing $name leaves no file in the cache', async (file) => {
  const { services } = await pickFiles(file);

  await press('Import 1 drawing');

  await screen.findByText('Available offline');
  expect(services.files.listCacheUris()).toEqual([]);
});

test('a deselected page is not imported', async () => {
  const app = await pickFiles(PDF);

  await press(/1階平面図/, 'checkbox');
  await press('Import 1 drawing');

  expect(await readSyncedLabels(app)).toEqual(['2階平面図 on 2F']);
});

test('choosing the floor of a scan names it too', async () => {
  const app = await pickFiles(buildFakePdf('scan_001.pdf', { pages: [[]] }));

  await press('Edit scan_001');
  await press('2F');
  await press('Save');
  await press('Import 1 drawing');

  expect(await readSyncedLabels(app)).toEqual(['2F plan on 2F']);
});

test('leaving with an edited name asks first', async () => {
  await pickFiles(PDF);
  await press('Edit 1階平面図');
  fireEvent.changeText(screen.getByLabelText('Drawing name'), 'Lobby');
  await press('Save');

  await press('Back');

  expect(await screen.findByText(t('form.discardTitle'))).toBeOnTheScreen();
});

test.each([
  ['tooLarge', { ...PDF, bytes: new Uint8Array(MAX_FILE_BYTES + 1) }],
  ['tooManyPages', buildFakePdf('set.pdf', { pages: Array(201).fill([]) })],
  ['passwordProtected', buildFakePdf('locked.pdf', { pages: [], openError: 'passwordProtected' })],
  ['damaged', buildFakePdf('cut.pdf', { pages: [], openError: 'damaged' })],
  ['unsupported', { ...PDF, name: 'plan.dwg', mime: 'application/octet-stream' }],
] as const)(
  'a file refused as %s gets its message and leaves nothing behind',
  async (reason, file) => {
    const { services } = await pickFiles(file);

    expect(await screen.findByText(t(`drawings.import.error.${reason}`))).toBeOnTheScreen();
    expect(services.files.listPaths()).toEqual([]);
  },
);

test('a file of exactly 50 MiB is accepted', async () => {
  const bytes = Buffer.alloc(MAX_FILE_BYTES, ' ');
  bytes.set(PDF.bytes);

  await pickFiles({ ...PDF, bytes });

  expect(await screen.findByRole('button', { name: 'Import 2 drawings' })).toBeOnTheScreen();
});

test('a refused file does not block the others', async () => {
  await pickFiles(buildFakePdf('cut.pdf', { pages: [], openError: 'damaged' }), PDF);

  expect(await screen.findByText('cut.pdf')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 2 drawings' })).toBeEnabled();
});

test('a page that cannot be drawn is named, and no page is imported', async () => {
  const { services } = await pickFiles(
    buildFakePdf('set.pdf', { pages: PAGES, brokenPageIndex: 1 }),
  );

  await press('Import 2 drawings');
  await screen.findByText(t('drawings.import.pageFailed'));
  await press('Back');

  expect(await screen.findByText('No drawings yet')).toBeOnTheScreen();
  await waitFor(() => expect(services.files.listPaths()).toEqual([]));
});

test('a cancelled import adds nothing', async () => {
  const { services } = await pickFiles(PDF);
  await screen.findByText('2階平面図');
  const pageWrite = jest.spyOn(services.files, 'writeBytes');
  let finishPageWrite = (): void => undefined;
  pageWrite.mockImplementationOnce(() => new Promise((resolve) => (finishPageWrite = resolve)));
  await press('Import 2 drawings');
  await waitFor(() => expect(pageWrite).toHaveBeenCalled());

  await press('Cancel');
  finishPageWrite();
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Import 2 drawings' })).toBeEnabled(),
  );
  await press('Back');

  expect(await screen.findByText('No drawings yet')).toBeOnTheScreen();
  await waitFor(() => expect(services.files.listPaths()).toEqual([]));
});
