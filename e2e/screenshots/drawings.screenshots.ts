import { LOW_STORAGE_BYTES } from '@/domain/limits';

import { seedDrawings } from '../../dev/server/demo/drawings';
import { FLOOR_PLANS_PATH, getFixturePath } from '../../test/fixturePaths';
import { seedProject } from '../../test/seedProject';
import { pickDrawings } from '../support/media';
import { expect, test } from '../support/test';

const SEED = {
  project: { name: 'Minato Office Building' },
  parts: [{ floor: '1F' }, { floor: '2F' }, { floor: '3F' }],
};

test('import', async ({ device, company, t, capture }) => {
  const { project } = await seedProject(company.admin.api, SEED);
  await device.signIn(company.admin);
  await device.openProject(project.name, t('projectTab.Drawings'));
  await capture('drawings-empty');

  await pickDrawings(device, t, [getFixturePath('truncated.pdf')]);
  await expect(device.getButton(t('drawings.import.chooseOther'))).toBeVisible();
  await capture('drawings-refused');

  await device.pickFiles(
    () => device.getButton(t('drawings.import.chooseOther')).click(),
    [FLOOR_PLANS_PATH, getFixturePath('password-protected.pdf')],
  );
  await expect(device.getText('3F floor plan')).toBeVisible();
  await capture('drawings-import');
  await device.getButton(t('drawings.import.edit', { name: '2F floor plan' })).click();
  await capture('drawings-import-edit');
  await device.getButton(t('action.close')).click();

  await device.getButton(t('drawings.import.submit', { count: 3 })).click();
  await capture('drawings-import-progress');
  await expect(device.getText(t('drawings.count', { count: 3 }))).toBeVisible({ timeout: 60_000 });
  await capture('drawings-imported');
});

test('drawings of a colleague', async ({ device, company, t, capture }) => {
  const { api } = company.admin;
  const { project } = await seedProject(api, SEED);
  const [first, second] = await seedDrawings(api, project.id, 3);
  await device.signIn(company.admin);
  await device.openProject(project.name, t('projectTab.Drawings'));
  const openMenu = (name: string) => device.getButton(t('drawings.actionsFor', { name })).click();

  await openMenu(first!.name);
  await capture('drawings-menu');
  await device.getButton(t('drawings.download')).click();
  await expect(device.getText(t('drawings.availableOffline'))).toBeVisible();
  await capture('drawings-tab');

  await openMenu(first!.name);
  await device.getButton(t('action.delete')).click();
  await capture('drawings-delete');
  await device.getButton(t('action.cancel')).click();

  await openMenu(first!.name);
  await device.getButton(t('action.open')).click();
  await capture('drawings-viewer');
  await device.getButton(t('action.back')).click();

  await device.goOffline();
  await capture('drawings-offline');
  await openMenu(second!.name);
  await device.getButton(t('action.open')).click();
  await capture('drawings-viewer-offline');
});

test('low storage', async ({ device, company, t, capture }) => {
  const { api } = company.admin;
  const { project } = await seedProject(api, SEED);
  const [drawing] = await seedDrawings(api, project.id, 1);
  await device.signIn(company.admin);
  await device.setFreeBytes(LOW_STORAGE_BYTES / 2);
  await device.openProject(project.name, t('projectTab.Drawings'));
  await device.getButton(t('drawings.actionsFor', { name: drawing!.name })).click();
  await device.getButton(t('drawings.download')).click();
  await expect(device.getText(t('drawings.file.lowStorage.title'))).toBeVisible();
  await capture('drawings-low-storage');

  await device.getButton(t('action.cancel')).click();
  await device.openTab(t('projectTab.Map'));
  await expect(device.getButton(t('drawings.downloadAnyway'))).toBeVisible();
  await capture('map-low-storage');
});
