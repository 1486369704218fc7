import { seedPartnerProject, seedProject } from '../test/seedProject';
import { openFirstPart, openPart } from './support/media';
import { getSyncBar, savePartSurvey } from './support/sync';
import { expect, test } from './support/test';

test('acceptance 8: a part edited on two devices is a conflict, and "keep server" discards the local change', async ({
  page,
  device,
  openDevice,
  company,
  t,
}) => {
  const { api } = company.admin;
  const { project, parts } = await seedProject(api, { parts: [{}] });
  const partId = parts[0]!.id;
  await openFirstPart(device, t, await company.addSurveyor(), project);
  await device.goOffline();
  await savePartSurvey(device, t, { judgement: 'present', sampleId: 'S-012' });

  const otherDevice = await openDevice(company.admin);
  await otherDevice.openProject(project.name, t('projectTab.Survey'));
  await openPart(otherDevice, t, 1);
  await savePartSurvey(otherDevice, t, { judgement: 'pendingAnalysis', sampleId: 'S-012A' });
  await expect.poll(async () => (await api.getRecord('part', partId)).sampleId).toBe('S-012A');

  await device.goOnline();
  await expect(
    page.getByRole('heading', { name: t('sync.conflicts.title'), exact: true }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: `${t('sync.conflicts.mine')}: S-012` }),
  ).toBeVisible();
  await expect(
    page.getByRole('group', { name: `${t('sync.conflicts.server')}: S-012A` }),
  ).toBeVisible();

  await device.getButton(t('sync.conflicts.keepServer')).click();
  await expect(getSyncBar(device, t, 0)).toBeVisible();
  await device.getButton(t('sync.conflicts.done')).click();
  await openPart(device, t, 1);
  await expect(page.getByRole('textbox', { name: t('partField.sampleId') })).toHaveValue('S-012A');
  expect(await api.getRecord('part', partId)).toMatchObject({
    judgement: 'pendingAnalysis',
    version: 2,
  });
});

test('a partner who is unassigned while offline can share the day’s work', async ({
  device,
  company,
  t,
}) => {
  const { api } = company.admin;
  const { partner, project } = await seedPartnerProject(company);
  await openFirstPart(device, t, partner, project);
  await device.goOffline();
  await savePartSurvey(device, t, { judgement: 'pendingAnalysis', sampleId: '試料-7' });
  await api.updateRecord('project', project.id, { partnerCompanyIds: [] });

  await device.goOnline();
  await expect(device.getText(t('state.unavailableTitle'))).toBeVisible();
  await getSyncBar(device, t, 0).click();
  const { bytes } = await device.captureSharedFile(() =>
    device.getButton(t('action.share')).click(),
  );

  expect(bytes.toString()).toContain('試料-7');
});
