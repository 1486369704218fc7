import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Interceptor } from '../../../dev/fake-api/FakeApi';
import { fakeCamera } from '../../../test/fakes/fakeCamera';
import { openProject, press, pressTwice, renderApp, t } from '../../../test/renderApp';
import { seedProject } from '../../../test/seedProject';

jest.mock('expo-camera', () => jest.requireActual('../../../test/fakes/fakeCamera'));

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 390, height: 520 } } };

async function openCamera(projectName: string): Promise<void> {
  await openProject(projectName, 'Survey');
  await press(/^Part 1,/);
  await press('Photo');
  if (!fakeCamera.isGranted) return;
  const viewfinder = await screen.findByTestId('viewfinder');
  await act(async () => fireEvent(viewfinder, 'layout', LAYOUT_EVENT));
}

async function renderCamera({
  isGranted = true,
  intercept,
}: { isGranted?: boolean; intercept?: Interceptor } = {}) {
  const app = await renderApp({
    intercept,
    seed: ({ api }) => seedProject(api, { parts: [{ sampleId: 'S-012' }] }),
  });
  fakeCamera.isGranted = isGranted;
  fakeCamera.takePicture = () => app.services.files.addCacheFile(Buffer.from('picture'));
  await openCamera(app.seeded.project.name);
  return app;
}

async function savePhoto(): Promise<void> {
  await press('Take photo');
  await press('Save');
  await screen.findByRole('button', { name: 'Take photo' });
}

async function readUploadedPhoto({ api }: Awaited<ReturnType<typeof renderCamera>>) {
  await screen.findByRole('button', { name: 'Photo 1, Uploaded' });
  const photo = (await api.listRecords('photo'))[0]!;
  return { ...photo, content: (await api.downloadFile(photo.fileKey)).toString() };
}

test('a photo with the board stores the composed image and the board’s text', async () => {
  const app = await renderCamera();
  await press('Free line');
  await press('Before sampling, S-012');

  await savePhoto();

  expect(await readUploadedPhoto(app)).toMatchObject({
    content: 'captured view',
    boardShown: true,
    boardText: { project: app.seeded.project.name, free: 'Before sampling, S-012' },
  });
});

test('a photo without the board stores the picture itself', async () => {
  const app = await renderCamera();
  await press('Board on', 'switch');

  await savePhoto();

  expect(await readUploadedPhoto(app)).toMatchObject({ content: 'picture', boardShown: false });
});

test('a saved photo leaves no intermediate image in the cache', async () => {
  const { services } = await renderCamera();

  await savePhoto();

  await waitFor(() => expect(services.files.listCacheUris()).toEqual([]));
});

test('a picked photo leaves no copy in the cache', async () => {
  const { services } = await renderCamera({ isGranted: false });
  services.pickers.selectNext({ name: 'a.jpg', mime: 'image/jpeg', bytes: Buffer.from('picture') });

  await press('Pick from library');

  await screen.findByRole('button', { name: 'Save' });
  expect(services.files.listCacheUris()).toEqual([]);
});

test('a picked photo that cannot be decoded leaves no copy in the cache', async () => {
  const { services } = await renderCamera({ isGranted: false });
  services.pickers.selectNext({ name: 'a.jpg', mime: 'image/jpeg', bytes: Buffer.from('text') });
  jest.spyOn(services.images, 'convertToJpeg').mockRejectedValue(new Error('Decoding failed'));

  await press('Pick from library');

  await screen.findByText(t('camera.unreadable'));
  expect(services.files.listCacheUris()).toEqual([]);
});

test('a photo is saved although the cache cannot be cleared', async () => {
  const app = await renderCamera();
  jest.spyOn(app.services.files, 'removeCacheFile').mockRejectedValue(new Error('EPERM'));

  await savePhoto();

  expect(await readUploadedPhoto(app)).toMatchObject({ content: 'captured view' });
});

test('a retake removes the shot', async () => {
  const { services } = await renderCamera();
  await press('Take photo');

  await press('Retake');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
  expect(services.files.listPaths()).toEqual([]);
});

test('a double tap on Save stores one photo', async () => {
  const { api } = await renderCamera();
  await press('Take photo');

  await pressTwice('Save');

  await screen.findByRole('button', { name: 'Photo 1, Uploaded' });
  expect(await api.listRecords('photo')).toHaveLength(1);
});

test('an unsaved shot is restored after the app was ended', async () => {
  const app = await renderCamera();
  await press('Take photo');
  await screen.findByRole('button', { name: 'Retake' });

  await app.restart();
  await openCamera(app.seeded.project.name);

  expect(await screen.findByLabelText(t('camera.preview'))).toBeOnTheScreen();
});

test('an unsaved shot does not outlive a purge of its project', async () => {
  const app = await renderApp({
    role: 'partner',
    seed: ({ api, account }) =>
      seedProject(api, { project: { partnerCompanyIds: [account.user.companyId] }, parts: [{}] }),
  });
  const { id, name } = app.seeded.project;
  fakeCamera.isGranted = true;
  fakeCamera.takePicture = () => app.services.files.addCacheFile(Buffer.from('picture'));
  await openCamera(name);
  await press('Take photo');
  await screen.findByRole('button', { name: 'Retake' });

  await app.api.updateRecord('project', id, { partnerCompanyIds: [] });
  await app.notifyChange();
  await waitFor(() => expect(app.services.files.listPaths()).toEqual([]));
  await app.api.updateRecord('project', id, { partnerCompanyIds: [app.account.user.companyId] });
  await app.restart();
  await openCamera(name);

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a save on a full disk is reported and can be repeated', async () => {
  const app = await renderCamera();
  await press('Take photo');
  await screen.findByRole('button', { name: 'Retake' });
  app.services.files.freeBytes = 0;

  await press('Save');
  await screen.findByText(t('camera.saveFailed'));
  app.services.files.freeBytes = Infinity;
  await press('Save');

  expect(await readUploadedPhoto(app)).toMatchObject({ boardShown: true });
});

test('closing with an unsaved shot asks first', async () => {
  await renderCamera();
  await press('Take photo');
  await screen.findByRole('button', { name: 'Retake' });

  await press('Close');

  expect(await screen.findByText(t('form.discardTitle'))).toBeOnTheScreen();
});

test('without the permission, Open settings opens them', async () => {
  const { services } = await renderCamera({ isGranted: false });

  await press('Open settings');

  expect(services.openSettings).toHaveBeenCalledTimes(1);
});

test('the board of a library photo shows the day on which it was taken', async () => {
  const app = await renderCamera();
  const uri = app.services.files.addCacheFile(Buffer.from('library picture'));
  const takenAt = new Date(2024, 2, 5, 9, 30).toISOString();
  jest
    .spyOn(app.services.pickers, 'pickImages')
    .mockResolvedValue([{ uri, name: 'wall.jpg', mime: 'image/jpeg', takenAt }]);

  await press('Pick from library');
  await press('Save');

  expect(await readUploadedPhoto(app)).toMatchObject({
    takenAt,
    boardText: { date: '2024-03-05' },
  });
});

test('a failed upload can be retried from the part', async () => {
  let isRefusing = true;
  const refusal = {
    status: 413,
    body: { error: { code: 'file_too_large', message: 'Too large' } },
  };
  await renderCamera({
    intercept: (request, respond) =>
      isRefusing && request.path === '/files' ? refusal : respond(),
  });
  await savePhoto();
  await press('Close');
  await screen.findByText(t('camera.uploadFailedNotice'));
  isRefusing = false;

  await press('Try again');

  expect(await screen.findByRole('button', { name: 'Photo 1, Uploaded' })).toBeOnTheScreen();
});

test('a screen reader finds the shot under review', async () => {
  await renderCamera();

  await press('Take photo');

  expect(await screen.findByRole('img', { name: t('camera.preview') })).toBeOnTheScreen();
});

test('a screen reader finds the photo in the viewer', async () => {
  await renderCamera();
  await savePhoto();

  await press(/^Photo 1,/);
  await act(async () => fireEvent(screen.getByTestId('photo-canvas'), 'layout', LAYOUT_EVENT));

  expect(await screen.findByRole('img', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
});

test('deleting a photo in the viewer shows its neighbour', async () => {
  await renderCamera();
  await savePhoto();
  await savePhoto();
  await press(/^Photo 2,/);

  await press('Delete photo');
  await press('Delete');

  await waitFor(() => expect(screen.getByText('Photo 1 of 1')).toBeOnTheScreen());
});
