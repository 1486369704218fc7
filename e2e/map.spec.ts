import { PDFDocument } from 'pdf-lib';

import type { Point } from '@/domain/entities';
import { toDrawingPoint } from '@/domain/viewport';

import { FLOOR_PLANS_PATH } from '../dev/server/demo/drawings';
import { getFixturePath } from '../test/fixturePaths';
import { seedMap } from '../test/seedMap';
import { seedProject } from '../test/seedProject';
import { Canvas } from './support/Canvas';
import { importDrawings, type Rgb } from './support/media';
import { expect, test } from './support/test';

const RED_DOT: Point = [0.25, 0.75];
const WHITE: Rgb = [255, 255, 255];
/** #DC2626 at 28% over white. */
const LEVEL_1_FILL: Rgb = [245, 194, 194];
const COLOR_TOLERANCE = 6;

function expectColor(actual: Rgb, expected: Rgb): void {
  const differences = actual.map((channel, index) => Math.abs(channel - expected[index]!));
  expect(Math.max(...differences), `Expected ${expected}, received ${actual}`).toBeLessThan(
    COLOR_TOLERANCE,
  );
}

async function getMarkerPosition(canvas: Canvas, partNumber: number): Promise<Point> {
  const frame = await canvas.getFrame();
  const { x, y, width, height } = (await canvas.getMarker(partNumber).boundingBox())!;
  return toDrawingPoint([x + width / 2, y + height / 2], frame);
}

test('acceptance 5: after one of four parts is plotted, the legend and the warning show 3 unplotted', async ({
  t,
  page,
  device,
  company,
}) => {
  const { project } = await seedProject(company.admin.api, { parts: [{}, {}, {}, {}] });
  await device.signIn(company.admin);
  await device.openProject(project.name, 'Drawings');
  await importDrawings(device, t, [FLOOR_PLANS_PATH], 3);

  await device.openTab('Map');
  await device.getButton('Plot 4 parts').click();
  await expect(page.getByRole('heading', { name: 'Plot part 1' })).toBeVisible();
  await new Canvas(page).tap([0.3, 0.3]);

  await expect(page.getByRole('tab', { name: '3 unplotted' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Part [234],/ })).toHaveCount(3);
  await device.getButton('Back').click();
  await device.openTab('Reports');
  await expect(device.getText('4 unsurveyed, 3 unplotted parts')).toBeVisible();
});

test(
  'acceptance 6: a saved impact area of a level 1 part is red and in the same place after zooming',
  { tag: '@both' },
  async ({ page, device, company }) => {
    const { project } = await seedMap(company.admin.api, {
      parts: [{ judgement: 'present', level: 1 }],
      positions: [[0.5, 0.87]],
    });
    const canvas = new Canvas(page);
    await device.signIn(company.admin);
    await device.openProject(project.name, 'Map');
    await device.getButton('Edit map').click();
    await canvas.drag([
      [0.4, 0.8],
      [0.6, 0.92],
    ]);
    await expect(device.getButton('Part 1 · Ceiling')).toBeVisible();
    await device.getButton('Save').click();

    await device.getButton('Edit map').click();
    const fittedFrame = await canvas.getFrame();
    await canvas.drag([
      [0.3, 0.7],
      [0.3, 0.4],
    ]);
    await canvas.drag(
      [
        [0.4, 0.86],
        [0.15, 0.86],
      ],
      [
        [0.6, 0.86],
        [0.85, 0.86],
      ],
    );

    expect((await canvas.getFrame()).width).toBeGreaterThan(fittedFrame.width * 1.5);
    const insideEachEdge: Point[] = [
      [0.41, 0.89],
      [0.59, 0.89],
      [0.56, 0.81],
      [0.56, 0.91],
    ];
    const outsideEachEdge: Point[] = [
      [0.39, 0.89],
      [0.61, 0.89],
      [0.56, 0.79],
      [0.56, 0.93],
    ];
    for (const point of insideEachEdge) expectColor(await canvas.readColor(point), LEVEL_1_FILL);
    for (const point of outsideEachEdge) expectColor(await canvas.readColor(point), WHITE);
  },
);

test('a marker on the red dot of each mixed page stores (0.25, 0.75) and shows there on a tablet', async ({
  t,
  page,
  device,
  company,
  openDevice,
}) => {
  test.slow();
  const { api } = company.admin;
  const { project } = await seedProject(api, { parts: [{}, {}, {}, {}] });
  const pageNames = [1, 2, 3, 4].map((pageNumber) => `mixed-pages p.${pageNumber}`);
  const canvas = new Canvas(page);
  await device.signIn(company.admin);
  await device.openProject(project.name, 'Drawings');
  await importDrawings(device, t, [getFixturePath('mixed-pages.pdf')], 4);
  await device.openTab('Map');
  await device.getButton('Plot 4 parts').click();

  for (const name of pageNames) {
    await device.getButton(/^Drawing: /).click();
    await page.getByRole('dialog').getByRole('radio', { name }).click();
    await canvas.tap(await canvas.findRedDot());
  }

  const expectedPosition = { x: expect.closeTo(RED_DOT[0], 2), y: expect.closeTo(RED_DOT[1], 2) };
  await expect
    .poll(() => api.listRecords('plot'))
    .toMatchObject(pageNames.map(() => expectedPosition));
  await expect(device.getText('0 pending')).toBeVisible({ timeout: 60_000 });

  const tablet = await openDevice(company.admin, { width: 1180, height: 820 });
  const tabletCanvas = new Canvas(tablet.page);
  await tablet.openProject(project.name, 'Map');
  for (const [index, name] of pageNames.entries()) {
    await tablet.page.getByRole('radio', { name }).click();
    await expect(tabletCanvas.getMarker(index + 1)).toBeVisible();
    const [x, y] = await getMarkerPosition(tabletCanvas, index + 1);
    expect({ x, y }).toEqual(expectedPosition);
  }
});

test('a marker keeps its size and position when a double tap zooms in', async ({
  page,
  device,
  company,
}) => {
  const { project } = await seedMap(company.admin.api, { parts: [{}], positions: [[0.4, 0.4]] });
  const canvas = new Canvas(page);
  await device.signIn(company.admin);
  await device.openProject(project.name, 'Map');
  const fittedFrame = await canvas.getFrame();
  const fittedMarker = await canvas.getMarker(1).boundingBox();

  await canvas.doubleTap([0.5, 0.5]);

  await expect
    .poll(async () => (await canvas.getFrame()).width)
    .toBeCloseTo(fittedFrame.width * 2.5, 0);
  expect((await canvas.getMarker(1).boundingBox())?.width).toBeCloseTo(fittedMarker!.width);
  expect(await getMarkerPosition(canvas, 1)).toEqual([
    expect.closeTo(0.4, 2),
    expect.closeTo(0.4, 2),
  ]);
});

test('a map is shared as one A3 landscape page', async ({ page, device, company }) => {
  const { project } = await seedMap(company.admin.api, { parts: [{}], positions: [[0.4, 0.4]] });
  await device.signIn(company.admin);
  await device.openProject(project.name, 'Map');
  await new Canvas(page).getFrame();

  const { bytes } = await device.captureSharedFile(() => device.getButton('Share as PDF').click());

  const pages = (await PDFDocument.load(bytes)).getPages();
  expect(pages.map((pdfPage) => pdfPage.getSize())).toEqual([{ width: 1191, height: 842 }]);
});
