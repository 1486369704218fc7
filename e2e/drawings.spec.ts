import { readFile, writeFile } from 'node:fs/promises';

import { createCanvas } from '@napi-rs/canvas';
import { PDFDocument, PDFName, PDFString } from 'pdf-lib';

import { MAX_FILE_BYTES } from '@/domain/limits';

import type { ApiSession } from '../dev/server/ApiSession';
import { FLOOR_PLANS_PATH, getFixturePath } from '../test/fixturePaths';
import { seedProject } from '../test/seedProject';
import type { Device } from './support/Device';
import { decodeImage, importDrawings, pickDrawings } from './support/media';
import { expect, test } from './support/test';

const PROJECT_NAME = 'Drawing Test Building';

async function readUploadedDrawings(device: Device, api: ApiSession) {
  await expect(device.getButton('Online, 0 pending')).toBeVisible({ timeout: 60_000 });
  const drawings = (await api.listRecords('drawing')).sort(
    (first, second) => first.pageIndex - second.pageIndex,
  );
  return Promise.all(
    drawings.map(async (drawing) => ({
      ...drawing,
      raster: await decodeImage(await api.downloadFile(drawing.rasterFileKey)),
    })),
  );
}

/** Builds a page whose title uses a font that is not embedded, as Japanese CAD programs write it. */
async function createJapanesePdf(title: string): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([420, 297]);
  const descendant = {
    Type: 'Font',
    Subtype: 'CIDFontType2',
    BaseFont: 'MS-Gothic',
    CIDSystemInfo: {
      Registry: PDFString.of('Adobe'),
      Ordering: PDFString.of('Japan1'),
      Supplement: 2,
    },
    FontDescriptor: { Type: 'FontDescriptor', FontName: 'MS-Gothic', Flags: 4 },
  };
  const font = {
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: 'MS-Gothic',
    Encoding: 'UniJIS-UCS2-H',
    DescendantFonts: [descendant],
  };
  page.node.setFontDictionary(PDFName.of('F1'), pdf.context.register(pdf.context.obj(font)));
  const codes = Buffer.from(title, 'utf16le').swap16().toString('hex');
  page.node.addContentStream(
    pdf.context.register(pdf.context.stream(`BT /F1 24 Tf 40 140 Td <${codes}> Tj ET`)),
  );
  return pdf.save();
}

test.beforeEach(async ({ device, company }) => {
  await seedProject(company.admin.api, {
    project: { name: PROJECT_NAME },
    parts: [{ floor: 'B1F' }],
  });
  await device.signIn(company.admin);
  await device.openProject(PROJECT_NAME, 'Drawings');
});

test('each page of a PDF becomes a named drawing, offline too', async ({ device, company, t }) => {
  const { api } = company.admin;
  await device.goOffline();

  await importDrawings(device, t, [FLOOR_PLANS_PATH], 3);
  await expect(device.getText('Available offline')).toHaveCount(3);
  await device.goOnline();

  const drawings = await readUploadedDrawings(device, api);
  expect(drawings.map(({ name, floor, widthPx }) => [name, floor, widthPx])).toEqual([
    ['1F floor plan', '1F', 4096],
    ['2F floor plan', '2F', 4096],
    ['3F floor plan', '3F', 4096],
  ]);
  expect(await api.downloadFile(drawings[2]!.fileKey)).toEqual(await readFile(FLOOR_PLANS_PATH));
});

test('rotated, cropped and oversized pages keep the red dot at (0.25, 0.75)', async ({
  device,
  company,
  t,
}) => {
  await importDrawings(device, t, [getFixturePath('mixed-pages.pdf')], 4);

  const drawings = await readUploadedDrawings(device, company.admin.api);
  expect(drawings).toHaveLength(4);
  for (const { raster, widthPx, heightPx } of drawings) {
    const [red, green] = raster.getPixel(widthPx * 0.25, heightPx * 0.75);
    expect([raster.width, raster.height]).toEqual([widthPx, heightPx]);
    expect(red - green).toBeGreaterThan(150);
  }
});

test('a Japanese title in a font that is not embedded names the drawing', async ({ device, t }) => {
  const bytes = await createJapanesePdf('地下１階 平面図');

  await pickDrawings(device, t, [{ name: '図面.pdf', mime: 'application/pdf', bytes }]);

  await expect(device.page.getByRole('checkbox', { name: '地下1階平面図 B1F' })).toBeVisible();
});

test('an image with EXIF orientation 6 is imported upright', async ({ device, company, t }) => {
  await importDrawings(device, t, [getFixturePath('exif-orientation-6.jpg')], 1);

  const [drawing] = await readUploadedDrawings(device, company.admin.api);
  const [red, , blue] = drawing!.raster.getPixel(600, 20);
  expect(drawing).toMatchObject({ widthPx: 1200, heightPx: 1600 });
  expect(blue - red).toBeGreaterThan(80);
});

test('the transparent background of a PNG becomes white', async ({ device, company, t }) => {
  const bytes = await createCanvas(900, 600).encode('png');

  await importDrawings(device, t, [{ name: '2F.png', mime: 'image/png', bytes }], 1);

  const [drawing] = await readUploadedDrawings(device, company.admin.api);
  expect(drawing!.raster.getPixel(450, 300)).toEqual([255, 255, 255]);
});

for (const [fileName, reason] of [
  ['password-protected.pdf', 'passwordProtected'],
  ['truncated.pdf', 'damaged'],
] as const) {
  test(`${fileName} is refused as ${reason}`, async ({ device, t }) => {
    await pickDrawings(device, t, [getFixturePath(fileName)]);

    await expect(device.getText(t(`drawings.import.error.${reason}`))).toBeVisible();
    await device.getButton('Back').click();
    await expect(device.getText('No drawings yet')).toBeVisible();
  });
}

test('a file of one byte over 50 MiB is refused', async ({ device, t }, testInfo) => {
  const path = testInfo.outputPath('scan.pdf');
  await writeFile(path, Buffer.alloc(MAX_FILE_BYTES + 1));

  await pickDrawings(device, t, [path]);

  await expect(device.getText(t('drawings.import.error.tooLarge'))).toBeVisible();
});
