import { createCanvas } from '@napi-rs/canvas';
import type { Route } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { ApiSession } from '../dev/server/ApiSession';
import { seedPhoto } from '../dev/server/demo/photos';
import { getFixturePath } from '../test/fixturePaths';
import { seedProject } from '../test/seedProject';
import type { Device } from './support/Device';
import {
  decodeImage,
  getPhotoTile,
  openFirstPart,
  openPart,
  savePhoto,
  takePhoto,
  type DecodedImage,
  type Rgb,
} from './support/media';
import { expect, test } from './support/test';

const BOARD_COLOR: Rgb = [0x14, 0x53, 0x2d];

function isBoardColor(pixel: Rgb): boolean {
  return pixel.every((channel, index) => Math.abs(channel - BOARD_COLOR[index]!) <= 6);
}

function hasBoardAt(image: DecodedImage, corner: 'bottomLeft' | 'topRight'): boolean {
  const inset = Math.max(image.width, image.height) * 0.025;
  const [x, y] =
    corner === 'bottomLeft' ? [inset * 2, image.height - inset] : [image.width - inset * 2, inset];
  return isBoardColor(image.getPixel(x, y));
}

/** Counts the horizontal bands in which white strokes alternate with the board's green. */
function countBoardTextLines(image: DecodedImage): number {
  const minStrokeCount = 8;
  let lineCount = 0;
  let lastTextRow = -Infinity;
  for (let y = 0; y < image.height; y += 1) {
    let strokeCount = 0;
    let isOnBoard = false;
    for (let x = 0; x < image.width; x += 1) {
      const pixel = image.getPixel(x, y);
      if (isBoardColor(pixel)) isOnBoard = true;
      else if (isOnBoard && pixel.every((channel) => channel > 200)) {
        strokeCount += 1;
        isOnBoard = false;
      }
    }
    if (strokeCount < minStrokeCount) continue;
    if (y - lastTextRow > image.height / 100) lineCount += 1;
    lastTextRow = y;
  }
  return lineCount;
}

async function readUploadedPhoto(device: Device, t: TFunction, api: ApiSession) {
  await expect(getPhotoTile(device, t, 'uploaded')).toBeVisible();
  const photo = (await api.listRecords('photo'))[0]!;
  const image = await decodeImage(await api.downloadFile(photo.fileKey));
  const thumbnail = await decodeImage(await api.downloadFile(photo.thumbnailFileKey));
  return { photo, image, thumbnail };
}

test('acceptance 3: the board is burned into the saved photo', async ({
  page,
  device,
  company,
  t,
}) => {
  const { api } = company.admin;
  const { project } = await seedProject(api, { parts: [{}] });
  await openFirstPart(device, t, company.admin, project);

  await device.getButton('Photo').click();
  await device.getButton('Free line').click();
  await device.getButton('Before sampling').click();
  await device.getButton('Take photo').click();
  await savePhoto(device, t);

  const { photo, image, thumbnail } = await readUploadedPhoto(device, t, api);
  expect(photo).toMatchObject({
    boardShown: true,
    boardText: {
      project: project.name,
      part: '1F Office, Ceiling (No.\u00A01)',
      surveyor: 'Test Admin',
      free: 'Before sampling',
    },
  });
  expect(Math.max(image.width, image.height)).toBe(2048);
  expect(Math.max(thumbnail.width, thumbnail.height)).toBe(800);
  expect(hasBoardAt(image, 'bottomLeft')).toBe(true);
  expect(countBoardTextLines(image)).toBe(5);
  await getPhotoTile(device, t, 'uploaded').click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('a dragged board is saved in its new corner', async ({ page, device, company, t }) => {
  const { project } = await seedProject(company.admin.api, { parts: [{}] });
  await openFirstPart(device, t, company.admin, project);
  await device.getButton('Photo').click();

  await device.getButton(t('camera.board.move')).hover();
  await page.mouse.down();
  await page.mouse.move(340, 200, { steps: 8 });
  await page.mouse.up();
  await device.getButton('Take photo').click();
  await savePhoto(device, t);

  const { image } = await readUploadedPhoto(device, t, company.admin.api);
  expect([hasBoardAt(image, 'topRight'), hasBoardAt(image, 'bottomLeft')]).toEqual([true, false]);
});

test('a swipe in the viewer shows the next photo', async ({ page, device, company, t }) => {
  const { api } = company.admin;
  const { project, parts } = await seedProject(api, { parts: [{}] });
  await seedPhoto(api, parts[0]!);
  await seedPhoto(api, parts[0]!);
  await openFirstPart(device, t, company.admin, project);
  await getPhotoTile(device, t, 'uploaded').click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeVisible();

  await page.mouse.move(320, 420);
  await page.mouse.down();
  await page.mouse.move(80, 420, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('img', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('a tap opens a photo whose thumbnail arrives under the finger', async ({
  page,
  device,
  company,
  t,
}) => {
  const { api } = company.admin;
  const { project, parts } = await seedProject(api, { parts: [{}] });
  const { thumbnailFileKey } = await seedPhoto(api, parts[0]!);
  const download = new Promise<Route>((resolve) =>
    page.route(`**/files/${thumbnailFileKey}`, resolve),
  );
  await openFirstPart(device, t, company.admin, project);
  const tile = getPhotoTile(device, t, 'uploaded');

  await tile.hover();
  await page.mouse.down();
  await (await download).continue();
  await expect(tile.locator('img')).toBeVisible();
  await page.mouse.up();

  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('acceptance 7: offline edits and a photo sync after reconnecting', async ({
  page,
  device,
  company,
  t,
}) => {
  const { api } = company.admin;
  const { project } = await seedProject(api, { parts: [{}, {}] });
  await openFirstPart(device, t, company.admin, project);
  await device.goOffline();

  await page.getByLabel('Notes', { exact: true }).fill('First part');
  await device.getButton('Save').click();
  await openPart(device, t, 2);
  await page.getByLabel('Notes', { exact: true }).fill('Second part');
  await device.getButton('Save').click();
  await openPart(device, t, 2);
  await takePhoto(device, t);
  await expect(device.getButton('Offline, 3 pending')).toBeVisible();
  await expect(getPhotoTile(device, t, 'pending')).toBeVisible();

  await device.goOnline();
  await device.getButton('Sync now').click();

  await expect(device.getButton('Online, 0 pending')).toBeVisible();
  const { image } = await readUploadedPhoto(device, t, api);
  expect(Math.max(image.width, image.height)).toBe(2048);
  const notes = (await api.listRecords('part')).map((part) => part.notes);
  expect(notes.sort()).toEqual(['First part', 'Second part']);
});

test.describe('without the camera permission', () => {
  test.use({ permissions: [] });

  test.beforeEach(async ({ device, company, t }) => {
    const { project } = await seedProject(company.admin.api, { parts: [{}] });
    await openFirstPart(device, t, company.admin, project);
    await device.getButton('Photo').click();
  });

  test('acceptance 4: the camera explains and offers the settings and the library', async ({
    device,
    t,
  }) => {
    await expect(device.getText(t('camera.deniedMessage'))).toBeVisible();
    await expect(device.getButton('Open settings')).toBeVisible();
    await expect(device.getButton('Pick from library')).toBeVisible();
  });

  test('a library photo with EXIF orientation 6 is upright under its board', async ({
    device,
    company,
    t,
  }) => {
    await device.pickFiles(
      () => device.getButton('Pick from library').click(),
      [getFixturePath('exif-orientation-6.jpg')],
    );
    await savePhoto(device, t);
    await device.getButton('Close').click();

    const { image } = await readUploadedPhoto(device, t, company.admin.api);
    const [red, , blue] = image.getPixel(image.width / 2, 20);
    expect([image.width, image.height]).toEqual([1536, 2048]);
    expect(blue - red).toBeGreaterThan(80);
    expect(hasBoardAt(image, 'bottomLeft')).toBe(true);
  });

  test('a 12 MP PNG named .jpg is saved without a board as a JPEG of 2,048 px', async ({
    page,
    device,
    company,
    t,
  }) => {
    const bytes = await createCanvas(4000, 3000).encode('png');
    await device.pickFiles(
      () => device.getButton('Pick from library').click(),
      [{ name: 'wall.jpg', mime: 'image/jpeg', bytes }],
    );
    await page.getByRole('switch', { name: 'Board on' }).click();
    await savePhoto(device, t);
    await device.getButton('Close').click();

    const { photo, image } = await readUploadedPhoto(device, t, company.admin.api);
    const savedBytes = await company.admin.api.downloadFile(photo.fileKey);
    expect(savedBytes.toString('hex', 0, 2)).toBe('ffd8');
    expect([image.width, image.height]).toEqual([2048, 1536]);
    expect([photo.boardShown, hasBoardAt(image, 'bottomLeft')]).toEqual([false, false]);
  });
});
