import type { TFunction } from 'i18next';

import { getFixturePath } from '../../test/fixturePaths';
import { seedProject } from '../../test/seedProject';
import type { Device } from '../support/Device';
import { openFirstPart, openPart, savePhoto } from '../support/media';
import { fulfillJson } from '../support/routes';
import { getSyncBar, savePartSurvey } from '../support/sync';
import { expect, test } from '../support/test';

const PARTS = [
  { room: 'Boiler room', materialCategory: 'sprayedCoating' },
  { room: 'Boiler room', location: 'pipe', materialCategory: 'insulation' },
];

async function addLibraryPhoto(device: Device, t: TFunction): Promise<void> {
  await device.getButton(t('camera.photoTile')).click();
  await device.pickFiles(
    () => device.getButton(t('camera.pickFromLibrary')).click(),
    [getFixturePath('exif-orientation-6.jpg')],
  );
  await savePhoto(device, t);
  await device.getButton(t('action.close')).click();
}

test('pending changes and conflicts', async ({ page, device, company, t, capture }) => {
  const { api } = company.admin;
  const { project, parts } = await seedProject(api, { parts: PARTS });
  await openFirstPart(device, t, await company.addSurveyor(), project);
  await device.goOffline();
  await savePartSurvey(device, t, { judgement: 'present', sampleId: 'S-012' });
  await openPart(device, t, 2);
  await addLibraryPhoto(device, t);
  await getSyncBar(device, t, 2).click();
  await capture('sync-pending');

  await api.updateRecord('part', parts[0]!.id, {
    judgement: 'pendingAnalysis',
    sampleId: 'S-012A',
  });
  await api.deleteRecord('part', parts[1]!.id);
  await device.goOnline();
  await expect(device.getButton(t('sync.conflicts.keepAllMine'))).toBeVisible();
  await capture('sync-conflicts');
  await device.getButton(t('sync.conflicts.keepMine')).first().click();
  await capture('sync-conflict-deleted-parent');
  await device.getButton(t('sync.conflicts.keepMine')).click();
  await expect(getSyncBar(device, t, 0)).toBeVisible();
  await capture('sync-conflicts-empty');
  await device.getButton(t('sync.conflicts.done')).click();
  await expect(page.getByRole('heading', { name: t('sync.upToDateTitle') })).toBeVisible();
  await capture('sync-up-to-date');
});

test('failed upload and Not sent', async ({ page, device, company, t, capture }) => {
  const { project } = await seedProject(company.admin.api, { parts: PARTS });
  await openFirstPart(device, t, await company.addSurveyor(), project);
  await page.route('**/files', (route) =>
    fulfillJson(route, 409, { error: { code: 'file_conflict', message: '' } }),
  );
  await addLibraryPhoto(device, t);
  await expect(device.getText(t('sync.notice.uploadFailed'))).toBeVisible();
  await capture('sync-upload-failed-notice');
  await expect(device.getText(t('sync.notice.uploadFailed'))).toBeHidden();
  await capture('photo-upload-failed');
  await device
    .getButton(t('camera.photoLabel', { photoNumber: 1, status: t('camera.upload.failed') }))
    .click();
  await capture('photo-viewer-upload-failed');
  await device.getButton(t('action.close')).click();

  await page.route('**/sync/push', (route) => {
    const { changes } = route.request().postDataJSON() as { changes: { id: string }[] };
    const error = { code: 'invalid', message: '', fields: { sampleId: '', evidence: '' } };
    return fulfillJson(route, 200, {
      results: changes.map(({ id }) => ({ id, status: 'invalid', error })),
    });
  });
  await savePartSurvey(device, t, { judgement: 'present', sampleId: 'S-012' });
  await expect(device.getText(t('sync.notice.refused', { count: 1 }))).toBeVisible();
  await capture('sync-refused-notice');
  await getSyncBar(device, t, 1).click();
  await expect(device.getText(t('sync.notice.refused', { count: 1 }))).toBeHidden({
    timeout: 15_000,
  });
  await capture('sync-not-sent');
  await device.getButton(t('sync.notSent.fix')).click();
  await capture('sync-fix');
});

test('wrong clock', async ({ page, device, company, t, capture }) => {
  await page.clock.setSystemTime(new Date('2020-01-01'));
  await device.signIn(company.admin);
  await device.getButton(t('action.show')).click();
  await expect(device.getText(t('sync.wrongClockMessage'))).toBeVisible();
  await capture('sync-wrong-clock');
});

test('server failure', async ({ page, device, company, t, capture }) => {
  await device.signIn(company.admin);
  await page.route('**/sync/pull*', (route) => fulfillJson(route, 500, {}));
  await device.getButton(t('syncBar.syncNow')).click();
  await expect(device.getText(t('sync.failure.server.title'))).toBeVisible();
  await capture('sync-server-failure');
});
