import { expect, test } from '../support/test';

test('project list', async ({ device, demo, capture, page, t }) => {
  await device.signIn(demo.admin);
  await expect(device.getText(demo.project.name)).toBeVisible();
  await capture('projects-list');

  await device.getButton(t('projects.menu.title')).click();
  await capture('projects-account-menu');
  await device.getButton(new RegExp(`^${t('projects.menu.clients')}`)).click();
  await capture('clients-list');
  await page
    .getByRole('button', { name: t('clients.projectCount', { count: 1 }) })
    .first()
    .click();
  await capture('clients-editor');

  await device.launch();
  await page.getByRole('searchbox').fill('zzz');
  await device.goOffline();
  await capture('projects-no-results-offline');
});

test('first project', async ({ device, company, capture, t }) => {
  await device.signIn(company.admin);
  await expect(device.getText(t('projects.emptyTitle'))).toBeVisible();
  await capture('projects-empty');

  await device.getButton(t('projects.new')).click();
  await device.getButton(t('projects.save')).click();
  await capture('projects-editor-errors');
  await device.getButton(new RegExp(`^${t('projectField.clientId')}:`)).click();
  await capture('projects-client-picker');
});

test('project details and deletion', async ({ device, demo, capture, page, t }) => {
  await device.signIn(demo.admin);
  await device.openProject(demo.project.name);
  await page.getByRole('heading', { name: demo.project.name }).click();
  await capture('projects-details');

  await device.getButton(t('projects.edit')).click();
  await capture('projects-editor');
  await page.getByRole('checkbox').first().scrollIntoViewIfNeeded();
  await capture('projects-editor-end');
  await device.getButton(t('action.back')).click();

  await device.getButton(t('projects.deletion.action')).click();
  await page.getByLabel(t('projects.deletion.nameLabel')).fill(demo.project.name);
  await capture('projects-delete');
  await device.getButton(t('projects.deletion.action')).click();
  await page.getByRole('radio', { name: t('projectStatus.archived') }).click();
  await capture('projects-archived-list');
  await device.openProject(demo.project.name, t('projectTab.Plan'));
  await capture('projects-archived');
});

test('archived project', async ({ device, demo, capture, page, t }) => {
  await demo.admin.api.deleteRecord('project', demo.project.id);
  await device.signIn(demo.admin);
  await page.getByRole('radio', { name: t('projectStatus.archived') }).click();
  await device.openProject(demo.project.name);
  for (const tab of ['Drawings', 'Survey', 'Reports', 'Government'] as const) {
    await device.openTab(t(`projectTab.${tab}`));
    await capture(`${tab.toLowerCase()}-read-only`);
  }
});

test('project of a partner', async ({ device, demo, capture, page, t }) => {
  await device.signIn(demo.partner);
  await expect(device.getText(demo.project.name)).toBeVisible();
  await capture('projects-list-partner');
  await device.getButton(t('projects.menu.title')).click();
  await capture('projects-account-menu-partner');
  await device.getButton(t('action.close')).click();

  await device.openProject(demo.project.name, t('projectTab.Plan'));
  await capture('plan-partner');
  await device.openTab(t('projectTab.Drawings'));
  await capture('drawings-partner');
  await page.getByRole('heading', { name: demo.project.name }).click();
  await capture('projects-details-partner');
});
