import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/processes';
import { getFixturePath } from '../../test/fixturePaths';
import { seedProject, type ProjectSeed } from '../../test/seedProject';
import { getPhotoTile, openFirstPart, pressShutter, savePhoto } from '../support/media';
import { expect, test } from '../support/test';

const LONG_NAMES: ProjectSeed = {
  project: {
    name: '令和8年度 港区立海岸第二小学校屋内運動場及び特別教室棟ほか解体工事に伴う石綿含有建材事前調査業務委託',
  },
  parts: [
    {
      floor: '地下1階',
      room: '中央監視室兼受変電設備機械室（北側）',
      location: 'aboveCeiling',
      sampleId: 'S-012',
    },
  ],
};

test('camera and photo viewer', async ({ page, device, company, t, capture }) => {
  const { project } = await seedProject(company.admin.api, {
    project: { name: 'Minato Office Building' },
    parts: [{ room: 'Boiler room', materialCategory: 'sprayedCoating', sampleId: 'S-012' }],
  });
  await openFirstPart(device, t, company.admin, project);
  await device.getButton(t('camera.photoTile')).click();
  await device.getButton(t('camera.board.freeLine')).click();
  await capture('camera-free-line');
  await page.getByRole('button', { name: t('camera.board.phrase.beforeSampling') }).click();
  await pressShutter(device, t);
  await expect(device.getButton(t('camera.retake'))).toBeVisible();
  await capture('camera-review');
  await savePhoto(device, t);
  await expect(getPhotoTile(device, t, 'uploaded')).toBeVisible();
  await capture('camera');

  const { width, height } = page.viewportSize()!;
  await page.setViewportSize({ width: height, height: width });
  await capture('camera-rotated');
  await device.goOffline();
  await pressShutter(device, t);
  await expect(device.getButton(t('camera.retake'))).toBeVisible();
  await capture('camera-rotated-review');
  await savePhoto(device, t);
  await page.setViewportSize({ width, height });

  await device.getButton(t('action.close')).click();
  await capture('photo-strip');
  await getPhotoTile(device, t, 'uploaded').click();
  await capture('photo-viewer');
  await device.getButton(t('camera.viewer.delete')).click();
  await capture('photo-delete');
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test('library photo with long names', async ({ device, company, t, capture }, testInfo) => {
    const { api } = company.admin;
    await openFirstPart(device, t, company.admin, (await seedProject(api, LONG_NAMES)).project);
    await device.getButton(t('camera.photoTile')).click();
    await expect(device.getButton(t('camera.openSettings'))).toBeVisible();
    await capture('camera-denied');

    await device.pickFiles(
      () => device.getButton(t('camera.pickFromLibrary')).click(),
      [getFixturePath('exif-orientation-6.jpg')],
    );
    await device.getButton(t('camera.board.textAndDate')).click();
    await capture('camera-library-text');
    await device.getButton(t('camera.board.phrase.overview')).click();
    await capture('camera-library');
    await savePhoto(device, t);
    await device.getButton(t('action.close')).click();

    await expect(getPhotoTile(device, t, 'uploaded')).toBeVisible();
    const [photo] = await api.listRecords('photo');
    const directory = path.join(ROOT_DIRECTORY, 'screenshots', testInfo.project.name);
    await mkdir(directory, { recursive: true });
    await writeFile(
      path.join(directory, 'photo-800px.jpg'),
      await api.downloadFile(photo!.thumbnailFileKey),
    );
  });
});

test('camera that does not start', async ({ page, device, company, t, capture }) => {
  const { project } = await seedProject(company.admin.api, LONG_NAMES);
  await openFirstPart(device, t, company.admin, project);
  await capture('survey-part-long-names');
  await page.evaluate(() => {
    const { mediaDevices } = navigator;
    const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
    mediaDevices.getUserMedia = (constraints) => {
      const isPermissionRequest = constraints?.video === true;
      return isPermissionRequest
        ? getUserMedia(constraints)
        : Promise.reject(new DOMException('', 'NotReadableError'));
    };
  });
  await device.getButton(t('camera.photoTile')).click();
  await expect(device.getText(t('camera.unavailableTitle'))).toBeVisible();
  await capture('camera-unavailable');
});
