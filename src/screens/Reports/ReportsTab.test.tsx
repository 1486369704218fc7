import { screen, waitFor } from '@testing-library/react-native';

import { LOW_STORAGE_BYTES } from '@/domain/limits';
import { readWorkbook } from '@/reports/files/xlsx';
import { MAX_REPORT_PHOTO_COUNT } from '@/reports/reportModel';

import { seedDrawings } from '../../../dev/server/demo/drawings';
import { buildFields } from '../../../test/factories';
import {
  openProject,
  press,
  renderApp,
  t,
  type RenderAppOptions,
  type SeedContext,
} from '../../../test/renderApp';
import { createJpeg } from '../../../test/reports/createJpeg';
import { getSheet, listRows } from '../../../test/reports/sheetContent';
import { seedProject, type ProjectSeed } from '../../../test/seedProject';

const PROJECT_NAME = 'Minato Office Building';

async function openReportsTab(
  seed: (context: SeedContext) => Promise<unknown>,
  options: RenderAppOptions<unknown> = {},
) {
  const app = await renderApp({ ...options, seed });
  await openProject(PROJECT_NAME, t('projectTab.Reports'));
  return app;
}

function seedParts(...parts: NonNullable<ProjectSeed['parts']>) {
  return ({ api }: SeedContext) => seedProject(api, { parts });
}

/** Seeds one surveyed part with a marker and `photoCount` photos. */
function seedSurvey(photoCount = 1) {
  return async ({ api }: SeedContext) => {
    const { project, parts } = await seedProject(api, { parts: [{ judgement: 'absent' }] });
    const owner = { projectId: project.id, partId: parts[0]!.id };
    const [drawing] = await seedDrawings(api, project.id);
    await api.createRecord('plot', buildFields('plot', { ...owner, drawingId: drawing!.id }));
    const thumbnailFileKey = await api.uploadFile(project.id, {
      name: 'photo.jpg',
      mime: 'image/jpeg',
      bytes: createJpeg(80, 60).bytes,
    });
    await api.createRecords(
      'photo',
      Array.from({ length: photoCount }, () =>
        buildFields('photo', { ...owner, thumbnailFileKey }),
      ),
    );
  };
}

async function createReport(): Promise<void> {
  await press(/^Preliminary report/);
  await press('Create spreadsheet');
}

describe('on a tablet', () => {
  test('the results count the parts of each judgement', async () => {
    await openReportsTab(seedParts({}, { judgement: 'absent' }, { judgement: 'absent' }), {
      isTablet: true,
    });

    expect(await screen.findByRole('listitem', { name: 'Absent' })).toHaveTextContent('Absent2');
  });

  test('a project without parts shows no results', async () => {
    await openReportsTab(seedParts(), { isTablet: true });

    await screen.findByText('Exchanged files');
    expect(screen.queryByText('Results')).toBeNull();
  });

  test("a report's card opens its options", async () => {
    await openReportsTab(seedParts({}), { isTablet: true });

    await press(/^Preliminary report/);

    expect(await screen.findByRole('button', { name: 'Create spreadsheet' })).toBeOnTheScreen();
  });
});

describe('the warning', () => {
  test('counts unsurveyed and unplotted parts', async () => {
    await openReportsTab(seedParts({}, { judgement: 'absent' }));

    expect(await screen.findByText('1 unsurveyed, 2 unplotted parts')).toBeOnTheScreen();
  });

  test('links to the unsurveyed parts', async () => {
    await openReportsTab(seedParts({}, { judgement: 'absent' }));

    await press('Show');
    await press('1 unsurveyed part');

    expect(await screen.findByRole('button', { name: /^Part 1,/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Part 2,/ })).toBeNull();
  });

  test('is absent when every part is surveyed and plotted', async () => {
    await openReportsTab(seedSurvey());

    await screen.findByText('Create a spreadsheet');
    expect(screen.queryByText('You can still create reports.')).toBeNull();
  });
});

test('a report downloads the drawing and the photo that the device lacks', async () => {
  const { services } = await openReportsTab(seedSurvey());

  await createReport();
  await press('Open');

  await waitFor(() => expect(services.sharing.openedFiles).toHaveLength(1));
  const workbook = await readWorkbook(services.sharing.openedFiles[0]!.bytes);
  expect(getSheet(workbook, 'Map 1F floor plan').getImages()).toHaveLength(1);
  expect(getSheet(workbook, 'Photo ledger').getImages()).toHaveLength(1);
});

test('a report is shared in the chosen language', async () => {
  const { services } = await openReportsTab(seedParts({}));

  await press(/^Preliminary report/);
  await press('日本語', 'radio');
  await press('Create spreadsheet');
  await press('Share');

  await waitFor(() =>
    expect(services.sharing.sharedFiles).toMatchObject([
      { name: `事前調査結果報告書_${PROJECT_NAME}.xlsx` },
    ]),
  );
});

describe('offline', () => {
  test('the images that will be missing are named before output', async () => {
    const app = await openReportsTab(seedSurvey());
    await app.setOnline(false);

    await press(/^Preliminary report/);

    expect(
      await screen.findByText(/^1 drawing and 1 photo will be marked as missing/),
    ).toBeOnTheScreen();
  });

  test('a report is still created and marks the gaps', async () => {
    const app = await openReportsTab(seedSurvey());
    await app.setOnline(false);

    await createReport();
    expect(await screen.findByText('2 images are missing')).toBeOnTheScreen();
    await press('Open');

    await waitFor(() => expect(app.services.sharing.openedFiles).toHaveLength(1));
    const workbook = await readWorkbook(app.services.sharing.openedFiles[0]!.bytes);
    expect(listRows(getSheet(workbook, 'Photo ledger')).flat()).toContain(
      t('reports.sheet.missingPhoto'),
    );
  });
});

test('cancelling a report leaves no file', async () => {
  let finishDownload = () => {};
  const download = new Promise<void>((resolve) => (finishDownload = resolve));
  const { services } = await openReportsTab(seedSurvey(), {
    intercept: async ({ path }, respond) => {
      if (path.startsWith('/files/')) await download;
      return respond();
    },
  });
  await createReport();
  await screen.findByText('Drawing location maps: 1 of 1');

  await press('Cancel');
  finishDownload();

  await press(/^Preliminary report/);
  await waitFor(() =>
    expect(screen.getByRole('button', { name: 'Create spreadsheet' })).toBeEnabled(),
  );
  expect(services.files.listPaths().filter((path) => path.endsWith('.xlsx'))).toEqual([]);
});

test('low storage is confirmed before images are downloaded', async () => {
  const { services } = await openReportsTab(seedSurvey());
  services.files.freeBytes = LOW_STORAGE_BYTES - 1;

  await createReport();

  expect(await screen.findByText(t('reports.options.lowStorageMessage'))).toBeOnTheScreen();
});

test('a map that cannot be drawn becomes a gap', async () => {
  const { services } = await openReportsTab(seedSurvey());
  jest.spyOn(services.images, 'captureView').mockRejectedValue(new Error('Out of memory'));

  await createReport();

  expect(await screen.findByText('1 image is missing')).toBeOnTheScreen();
});

test('a report that cannot be written says so', async () => {
  const { services } = await openReportsTab(seedParts({}));
  jest.spyOn(services.files, 'writeBytes').mockRejectedValue(new Error('No space left on device'));

  await createReport();

  expect(await screen.findByText(t('reports.progress.failed'))).toBeOnTheScreen();
});

test('above 1,500 photos a report is offered without photos', async () => {
  await openReportsTab(seedSurvey(MAX_REPORT_PHOTO_COUNT + 1));
  await press(/^Preliminary report/);
  await screen.findByText('Too many photos for one file');
  expect(screen.getByRole('button', { name: 'Create spreadsheet' })).toBeDisabled();

  await press('Include photos', 'switch');

  expect(screen.getByRole('button', { name: 'Create spreadsheet' })).toBeEnabled();
});

test('the analysis request warns of a pending part without a sample ID', async () => {
  await openReportsTab(
    seedParts({ judgement: 'pendingAnalysis', sampleId: 'S-1' }, { judgement: 'pendingAnalysis' }),
  );

  await press(/1 sample waiting/);

  expect(await screen.findByText('1 pending part has no sample ID')).toBeOnTheScreen();
});

test('an archived project still gives reports but exchanges none', async () => {
  const app = await renderApp({ seed: seedParts({}) });
  await openProject(PROJECT_NAME, t('projectTab.Reports'));
  await app.api.deleteRecord('project', app.seeded.project.id);
  await app.notifyChange();
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Upload' })).toBeNull());

  await createReport();

  expect(await screen.findByRole('button', { name: 'Open' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send to exchanged files' })).toBeNull();
});
