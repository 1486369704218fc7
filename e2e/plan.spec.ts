import { getFixturePath } from '../test/fixturePaths';
import { seedProject } from '../test/seedProject';
import type { Device } from './support/Device';
import { startTapCounter } from './support/tapCounter';
import { expect, test } from './support/test';

async function openEmptyPlan(device: Device, company) {
  const { project } = await seedProject(company.admin.api);
  await device.signIn(company.admin);
  await device.openProject(project.name, 'Plan');
}

async function fillPart(device: Device, location: string, material: string) {
  await device.getButton(location).click();
  await device.getButton(/^Material:/).click();
  await device.page.getByRole('radio', { name: new RegExp(`^${material}`) }).click();
}

async function importFile(device: Device, files) {
  await device.pickFiles(() => device.getButton('Choose file').click(), files);
}

test('acceptance 2: a sampled part is refused until it has a sample', async ({
  device,
  company,
  page,
}) => {
  const sampleError = device.getText('Sampling needs at least 1 sample.');
  await openEmptyPlan(device, company);
  await device.getButton('Add part').click();
  await device.getButton('1F').click();
  await page.getByLabel('Room', { exact: true }).fill('ボイラー室');

  for (const [location, material] of [
    ['Ceiling', 'Sprayed coating'],
    ['Pipe', 'Insulation'],
  ]) {
    await fillPart(device, location, material);
    await page.getByRole('switch', { name: 'Take samples' }).click();
    await device.getButton('Decrease Sample count').click();
    await device.getButton('Save and add another').click();
    await expect(sampleError).toBeVisible();

    await device.getButton('Increase Sample count').click();
    await device.getButton('Save and add another').click();
    await expect(page.getByLabel('Location', { exact: true })).toBeEmpty();
  }
  await fillPart(device, 'Wall', 'Finish coat');
  await device.getButton('Save and add another').click();
  await expect(page.getByLabel('Location', { exact: true })).toBeEmpty();
  await fillPart(device, 'Floor', 'Other');
  await device.getButton('Save').click();

  await expect(device.getText('4 parts · 1 room · 2 samples')).toBeVisible();
  await expect.poll(async () => (await company.admin.api.listRecords('part')).length).toBe(4);
});

test('tap budget: 3 floors with 240 parts take at most 40 taps', async ({
  device,
  company,
  page,
}) => {
  await openEmptyPlan(device, company);
  await device.goOffline();
  const getTapCount = await startTapCounter(page);

  await device.getButton('Add room').click();
  await page.getByLabel('Room names').click();
  await page
    .getByLabel('Room names')
    .fill(Array.from({ length: 20 }, (_, index) => `Room ${index + 1}`).join('\n'));
  await device.getButton('Add 80 parts').click();
  for (let copyIndex = 0; copyIndex < 2; copyIndex += 1) {
    await device.getButton('Options for 1F').click();
    await device.getButton('Copy floor').click();
    await device.getButton('Add 80 parts').click();
  }

  await expect(device.getText('240 parts · 60 rooms · 0 samples')).toBeVisible();
  expect(await getTapCount()).toBeLessThanOrEqual(40);
});

test('tap budget: 3 floors with 240 parts take one import', async ({ device, company, page }) => {
  const rows = Array.from(
    { length: 240 },
    (_, index) =>
      `${Math.floor(index / 80) + 1}F,Room ${Math.floor(index / 4)},Side ${index % 4},Other`,
  );
  const bytes = Buffer.from(['Floor,Room,Location,Material', ...rows].join('\n'));
  await openEmptyPlan(device, company);
  const getTapCount = await startTapCounter(page);

  await device.getButton('Import plan').click();
  await importFile(device, [{ name: 'plan.csv', mime: 'text/csv', bytes }]);
  await device.getButton('Import 240 parts').click();

  await expect(device.getText('240 parts · 60 rooms · 0 samples')).toBeVisible();
  expect(await getTapCount()).toBe(3);
});

test('an imported plan exports to a file with the same parts', async ({ device, company }) => {
  await openEmptyPlan(device, company);
  await device.goOffline();
  await device.getButton('Import plan').click();
  await importFile(device, [getFixturePath('plan-cp932.csv')]);
  await device.getButton('Import 4 parts').click();

  await device.getButton('Plan options').click();
  const exported = await device.captureSharedFile(() => device.getButton(/^Export plan/).click());
  await device.getButton('Plan options').click();
  await device.getButton(/^Import plan/).click();
  await importFile(device, [{ ...exported, mime: 'application/octet-stream' }]);

  await expect(device.getText('4 parts are already in the plan')).toBeVisible();
});
