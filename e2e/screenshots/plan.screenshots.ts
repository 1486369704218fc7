import { getFixturePath } from '../../test/fixturePaths';
import { seedProject } from '../../test/seedProject';
import { expect, test } from '../support/test';

test('plan', async ({ device, demo, capture, page, t }) => {
  await device.signIn(demo.admin);
  await device.openProject(demo.project.name, t('projectTab.Plan'));
  await capture('plan-list');

  await page
    .getByRole('button', { name: t('plan.groupMenu', { name: '1F' }), exact: true })
    .click();
  await capture('plan-floor-menu');
  await device.getButton(t('plan.floor.copy')).click();
  await capture('plan-copy-floor');
  await device.getButton(t('action.close')).click();

  await device.getButton(t('plan.menu')).click();
  await device.getButton(t('plan.reorder')).click();
  await capture('plan-reorder');
  await device.getButton(t('action.done')).click();

  await device.getButton(new RegExp(`^1\\s*${t('location.ceiling')}`)).click();
  await capture('plan-part');
  await device.getButton(new RegExp(`^${t('partField.materialCategory')}:`)).click();
  await capture('plan-material-picker');
  await device.getButton(t('action.close')).click();
  await device.getButton(t('plan.deletePart')).click();
  await capture('plan-delete-part');
});

test('empty plan and import', async ({ device, company, capture, page, t }) => {
  const { project } = await seedProject(company.admin.api);
  await device.signIn(company.admin);
  await device.openProject(project.name, t('projectTab.Plan'));
  await capture('plan-empty');

  await device.getButton(t('plan.addRoom')).click();
  await capture('plan-add-room');
  await device.getButton(t('action.back')).click();

  await device.getButton(t('plan.import.action')).click();
  await capture('plan-import');
  const csv = 'Floor,Room,Location,Material,Samples\n1F,Office,Wall,,12\n1F,Office,Floor,Other,0\n';
  await device.pickFiles(
    () => device.getButton(t('plan.import.choose')).click(),
    [{ name: 'plan.csv', mime: 'text/csv', bytes: new TextEncoder().encode(csv) }],
  );
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('plan-import-problems');
  await device.pickFiles(
    () => device.getButton(t('plan.import.chooseAnother')).click(),
    [getFixturePath('plan-cp932.csv')],
  );
  await capture('plan-import-preview');
});
