import { seedProject } from '../test/seedProject';
import { expect, test } from './support/test';

test(
  'acceptance 1: a new project is listed as planning at 0%',
  { tag: '@both' },
  async ({ device, company, page }) => {
    await device.signIn(company.admin);
    await expect(device.getText('No projects yet – create one')).toBeVisible();

    await device.getButton('New project').click();
    await page.getByLabel('Project name').fill('港区第一ビル');
    await device.getButton(/^Client:/).click();
    await page.getByRole('searchbox').fill('青葉不動産');
    await device.getButton('Create “青葉不動産”').click();
    await page.getByLabel('Site address').fill('東京都港区海岸2-4');
    await device.getButton('Office').click();
    await page.getByRole('radio', { name: 'RC', exact: true }).click();
    await page.getByLabel('Floor area (m²)').fill('1,200');
    await page.getByLabel('Year built').fill('1978');
    await device.pickDate('Construction start', '1977-04-01');
    await device.getButton('Save project').click();
    await expect(device.getText('Plan the parts to survey')).toBeVisible();
    await device.getButton('Back').click();

    const card = device.getButton(/^港区第一ビル/);
    await expect(card).toContainText('青葉不動産');
    await expect(card).toContainText('Planning');
    await expect(card.getByRole('progressbar')).toHaveText('0%');
    await expect(card).toContainText('Synced');
    expect(await company.admin.api.listRecords('project')).toMatchObject([
      { name: '港区第一ビル', floorAreaM2: 1200, constructionStart: '1977-04-01' },
    ]);
  },
);

test('a deleted project is read-only until it is restored', async ({ device, company, page }) => {
  const { api } = company.admin;
  const { project } = await seedProject(api, { project: { status: 'surveying' }, parts: [{}] });
  const getStatus = async () => (await api.getRecord('project', project.id)).status;
  await device.signIn(company.admin);
  await device.openProject(project.name);
  await page.getByRole('heading', { name: project.name }).click();

  await device.getButton('Delete project').click();
  await page.getByLabel('Type the project name to confirm').fill(project.name);
  await device.getButton('Delete project').click();
  await expect.poll(getStatus).toBe('archived');

  await page.getByRole('radio', { name: 'Archived' }).click();
  await expect(device.getText('30 days left')).toBeVisible();
  await device.openProject(project.name, 'Plan');
  await expect(device.getButton('Add room')).toBeHidden();

  await device.getButton('Restore').click();
  await expect(device.getButton('Add room')).toBeVisible();
  await expect.poll(getStatus).toBe('surveying');
});
