import { screen, waitFor } from '@testing-library/react-native';

import { MAX_FILE_BYTES } from '@/domain/limits';

import { openProject, press, renderApp, t, type RenderAppOptions } from '../../../test/renderApp';
import { seedProject } from '../../../test/seedProject';

const FILE = { name: '平面図.pdf', mime: 'application/pdf', bytes: Buffer.from('second') };

/** Opens the Reports tab of a project that has a partner and version 1 of `FILE`. */
async function openExchange(options: RenderAppOptions<unknown> = {}) {
  const app = await renderApp({
    ...options,
    async seed({ api, company, account }) {
      const partner =
        account.user.role === 'partner' ? account : await company.addPartner('Kita Analysis');
      const { project } = await seedProject(api, {
        project: { partnerCompanyIds: [partner.user.companyId] },
        parts: [{}],
      });
      const fileKey = await api.uploadFile(project.id, { ...FILE, bytes: Buffer.from('first') });
      await api.createRecord('reportFile', {
        projectId: project.id,
        kind: 'exchange',
        fileKey,
        fileName: FILE.name,
      });
      return project;
    },
  });
  await openProject(app.seeded.name, t('projectTab.Reports'));
  await screen.findByText(FILE.name);
  return app;
}

test('a partner cannot create reports', async () => {
  await openExchange({ role: 'partner' });

  expect(screen.queryByText('Create a spreadsheet')).toBeNull();
});

test('a second file of one name becomes version 2, and version 1 stays available', async () => {
  const { services } = await openExchange({ role: 'partner' });
  services.pickers.selectNext(FILE);

  await press('Upload');
  await screen.findByText('v2');
  await press(/^Test Admin/);
  await press('Open');

  await waitFor(() => expect(services.sharing.openedFiles).toHaveLength(1));
  const [opened] = services.sharing.openedFiles;
  expect(opened).toMatchObject({ name: FILE.name, mime: FILE.mime });
  expect(Buffer.from(opened!.bytes).toString()).toBe('first');
});

test('an uploaded file leaves no copy in the cache', async () => {
  const { services } = await openExchange({ role: 'partner' });
  services.pickers.selectNext(FILE);

  await press('Upload');

  await screen.findByText('v2');
  expect(services.files.listCacheUris()).toEqual([]);
});

test('a generated report is sent after naming the partners who will see it', async () => {
  const { api } = await openExchange();
  await press(/^Preliminary report/);
  await press('Create spreadsheet');

  await press('Send to exchanged files');
  await screen.findByText(/these partners will see it: Kita Analysis\.$/);
  await press('Send');

  await waitFor(async () =>
    expect(await api.listRecords('reportFile')).toContainEqual(
      expect.objectContaining({ kind: 'prelim', version: 1 }),
    ),
  );
});

test('declining to send keeps no copy of the file', async () => {
  const { services } = await openExchange();
  const listAccountFiles = () =>
    services.files.listPaths().filter((path) => path.startsWith('accounts/'));
  services.pickers.selectNext(FILE);
  await press('Upload');

  await press('Cancel');

  await waitFor(() => expect(listAccountFiles()).toEqual([]));
});

test('a file above 50 MiB is refused', async () => {
  const { services } = await openExchange();
  services.pickers.selectNext({ ...FILE, bytes: new Uint8Array(MAX_FILE_BYTES + 1) });

  await press('Upload');

  expect(await screen.findByText(t('exchange.error.tooLarge'))).toBeOnTheScreen();
});

test('an upload that the server fails is not listed', async () => {
  const { services } = await openExchange({
    role: 'partner',
    intercept: ({ path }, respond) => (path === '/files' ? { status: 503, body: {} } : respond()),
  });
  services.pickers.selectNext(FILE);

  await press('Upload');

  expect(await screen.findByText(t('exchange.error.uploadFailed'))).toBeOnTheScreen();
  expect(screen.getAllByText(FILE.name)).toHaveLength(1);
});

test('a file that no app opens points to sharing', async () => {
  const { services } = await openExchange();
  jest.spyOn(services.sharing, 'openFile').mockRejectedValue(new Error('No activity found'));

  await press(/平面図/);
  await press('Open');

  expect(await screen.findByText(t('exchange.error.noViewer'))).toBeOnTheScreen();
});

describe('offline', () => {
  test.each([
    ['Upload', 'Uploading needs a connection.'],
    [/平面図/, 'Downloading needs a connection.'],
  ])('%s says that it needs a connection', async (buttonName, message) => {
    const app = await openExchange();
    await app.setOnline(false);

    await press(buttonName);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a file that was downloaded before still opens', async () => {
    const app = await openExchange();
    await press(/平面図/);
    await press('Close');
    await app.setOnline(false);

    await press(/平面図/);
    await press('Open');

    await waitFor(() => expect(app.services.sharing.openedFiles).toHaveLength(1));
  });
});
