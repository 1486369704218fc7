import { writeExportFile } from '@/reports/files/exportFile';
import { getDraft, saveDraft } from '@/repositories/drafts';
import { formatProjectKey } from '@/repositories/localValues';
import { canResend, listNotSentEntries, resendEntry } from '@/repositories/notSent';

import {
  answerWithError,
  createSyncFixture,
  type SyncFixture,
} from '../../../test/sync/createSyncFixture';

let fixture: SyncFixture;

beforeEach(async () => {
  fixture = await createSyncFixture('partner');
});

async function setAssigned(isAssigned: boolean): Promise<void> {
  const partnerCompanyIds = isAssigned ? [fixture.account.user.companyId] : [];
  await fixture.office.updateRecord('project', fixture.project.id, { partnerCompanyIds });
  await fixture.device.sync();
}

test('an unassigned partner loses the rows and files of the project, and its client', async () => {
  const { device, client, project, part } = fixture;
  await device.takePhoto(part);
  await device.sync();

  await setAssigned(false);

  expect(device.hasRecord('project', project.id)).toBe(false);
  expect(device.hasRecord('part', part.id)).toBe(false);
  expect(device.hasRecord('client', client.id)).toBe(false);
  expect(device.services.files.listPaths()).toEqual([]);
  expect(device.notices).toEqual([{ type: 'purged', projectName: project.name, notSentCount: 0 }]);
});

test('a purge deletes the drafts of its project and keeps those of another', async () => {
  const { device, project } = fixture;
  const keys = [project.id, device.context.createId()].map((id) => formatProjectKey(id, 'rooms'));
  keys.forEach((key) => saveDraft(device.context, key, 'Office'));

  await setAssigned(false);

  expect(keys.map((key) => getDraft(device.database, key))).toEqual([undefined, 'Office']);
});

test('a purge removes the draft files of its project and keeps those of another', async () => {
  const { device, project } = fixture;
  const paths = [project.id, device.context.createId()].map(
    (id) => `${device.runtime.fileTransfers.getDraftDirectory(id)}/shot.jpg`,
  );
  for (const path of paths) await device.services.files.writeBytes(path, Uint8Array.of(1));

  await setAssigned(false);

  expect(device.services.files.listPaths()).toEqual([paths[1]]);
});

test('a purge removes the latest export', async () => {
  const { files } = fixture.device.services;
  await writeExportFile(files, 'report.xlsx', Uint8Array.of(1));

  await setAssigned(false);

  expect(files.listPaths()).toEqual([]);
});

test('the offline work of an unassigned partner is under Not sent, with its files', async () => {
  const { device, project, part } = fixture;
  device.edit('part', part.id, { notes: 'a day of work' });
  const photo = await device.takePhoto(part);

  await setAssigned(false);

  const entries = listNotSentEntries(device.database);
  expect(entries).toMatchObject([
    {
      reason: 'purged',
      payload: { notes: 'a day of work' },
      subject: { projectName: project.name },
    },
    { entityId: photo.id },
  ]);
  expect(entries.some((entry) => canResend(device.database, entry))).toBe(false);
  expect(device.hasFile(photo.fileKey)).toBe(true);
});

test('a conflict moves to Not sent without the values of the colleague', async () => {
  const { device, office, part } = fixture;
  device.edit('part', part.id, { notes: 'mine' });
  await office.updateRecord('part', part.id, { materialName: 'theirs' });
  await device.sync();

  await setAssigned(false);

  expect(listNotSentEntries(device.database).map(({ payload }) => payload)).toEqual([
    { notes: 'mine' },
  ]);
  expect(device.status).toMatchObject({ conflictCount: 0, pendingCount: 0 });
});

test('a photo whose file was not confirmed moves to Not sent', async () => {
  const { device, part } = fixture;
  const photo = await device.takePhoto(part);
  device.intercept('/files', answerWithError(503, 'unavailable'));
  await device.sync();

  await setAssigned(false);

  expect(listNotSentEntries(device.database)).toMatchObject([
    { entityId: photo.id, reason: 'purged' },
  ]);
  expect(device.hasFile(photo.fileKey)).toBe(true);
});

test('a partner who is assigned again receives the whole project and can resend', async () => {
  const { device, office, client, part } = fixture;
  device.edit('part', part.id, { notes: 'a day of work' });
  await setAssigned(false);

  await setAssigned(true);
  resendEntry(device.context, listNotSentEntries(device.database)[0]!);
  await device.sync();

  expect(device.getRecord('client', client.id).name).toBe(client.name);
  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'a day of work' });
});

test('a photo whose file was not confirmed is uploaded when its project returns', async () => {
  const { device, office, part } = fixture;
  const photo = await device.takePhoto(part);
  const endOutage = device.intercept('/files', answerWithError(503, 'unavailable'));
  await device.sync();
  await setAssigned(false);
  endOutage();
  device.runtime.fileTransfers.uploads.clearBackoff();

  await setAssigned(true);

  expect((await office.downloadFile(photo.fileKey)).toString()).toBe(photo.fileKey);
  expect(device.status).toMatchObject({ pendingCount: 0, notSentCount: 0 });
});
