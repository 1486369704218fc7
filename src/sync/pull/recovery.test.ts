import { randomUUID } from 'node:crypto';

import type { Part } from '@/domain/entities';
import { listNotSentEntries, resendEntry } from '@/repositories/notSent';
import { createRecord } from '@/repositories/records';

import type { FakeApi } from '../../../dev/fake-api/FakeApi';
import { buildFields } from '../../../test/factories';
import { createSyncFixture, type SyncFixture } from '../../../test/sync/createSyncFixture';

/** Returns the function that restores the backup and advances the epoch. */
function createBackup(fakeApi: FakeApi): () => void {
  const { state } = fakeApi;
  const records = structuredClone(state.listRecords());
  return () => {
    state['records'].clear();
    state.files.clear();
    records.forEach((record) => state.putRecord(record));
    fakeApi.advanceEpoch();
  };
}

let fixture: SyncFixture;
let restoreBackup: () => void;

beforeEach(async () => {
  fixture = await createSyncFixture();
  restoreBackup = createBackup(fixture.fakeApi);
});

function createPart() {
  const fields = buildFields('part', { projectId: fixture.project.id, partNumber: 3 });
  return createRecord(fixture.device.context, 'part', fields);
}

test('the queue survives a restore and is sent afterwards', async () => {
  const { device, fakeApi } = fixture;
  const part = createPart();
  restoreBackup();

  await device.sync();

  expect(fakeApi.state.getRecord('part', part.id)).toBeDefined();
  expect(device.status).toMatchObject({ pendingCount: 0, notSentCount: 0 });
});

test('an own edit that the backup lacks goes to Not sent', async () => {
  const { device, part } = fixture;
  device.edit('part', part.id, { notes: 'after the backup' });
  await device.sync();
  restoreBackup();

  await device.sync();

  expect(device.getRecord('part', part.id)).toEqual(part);
  expect(listNotSentEntries(device.database)).toMatchObject([
    { op: 'update', reason: 'serverRestored', payload: { notes: 'after the backup' } },
  ]);
  expect(device.notices).toEqual([{ type: 'serverRestored', notSentCount: 1 }]);
});

test('own records that the backup lacks can be resent with their files', async () => {
  const { device, fakeApi } = fixture;
  const photo = await device.takePhoto(createPart());
  await device.sync();
  restoreBackup();
  await device.sync();

  resendEntry(device.context, listNotSentEntries(device.database)[0]!);
  await device.sync();

  expect(fakeApi.state.getRecord('photo', photo.id)).toBeDefined();
  expect(fakeApi.state.files.has(photo.fileKey)).toBe(true);
  expect(device.status).toMatchObject({ pendingCount: 0, notSentCount: 0 });
});

test('a record of a colleague that the backup lacks leaves the device', async () => {
  const { device, office, project } = fixture;
  const part = await office.createRecord(
    'part',
    buildFields('part', { projectId: project.id, partNumber: 3 }),
  );
  await device.sync();
  restoreBackup();

  await device.sync();

  expect(device.hasRecord('part', part.id)).toBe(false);
  expect(device.status.notSentCount).toBe(0);
});

test('a file that the backup lacks is uploaded again', async () => {
  const { device, fakeApi, part } = fixture;
  const photo = await device.takePhoto(part);
  await device.sync();
  fakeApi.state.files.clear();
  fakeApi.advanceEpoch();

  await device.sync();

  expect(fakeApi.state.files.has(photo.fileKey)).toBe(true);
});

test('an interrupted recovery keeps the records and continues after a restart', async () => {
  const { device } = fixture;
  const part = createPart();
  await device.sync();
  restoreBackup();
  const reconnect = device.intercept('/sync/pull', ({ query }, respond) => {
    if (query.since === undefined) throw new Error('The connection dropped');
    return respond();
  });
  await device.sync();
  expect(device.hasRecord('part', part.id)).toBe(true);

  reconnect();
  await device.restart();
  await device.sync();

  expect(listNotSentEntries(device.database)).toMatchObject([{ entityId: part.id, op: 'create' }]);
});

describe('a part that a colleague edits after the restore', () => {
  /** The office's session has a cursor of the old epoch, so it cannot pull the version. */
  async function editAsColleague(baseVersion: number, values: Partial<Part>): Promise<void> {
    const { fakeApi, office, part } = fixture;
    const change = {
      entity: 'part',
      entityId: part.id,
      op: 'update',
      payload: values,
      baseVersion,
    };
    await office.http.post('/sync/push', { changes: [{ ...change, id: randomUUID() }] });
    expect(fakeApi.state.getRecord('part', part.id)?.record).toMatchObject(values);
  }

  async function loseOwnEdit(): Promise<void> {
    fixture.device.edit('part', fixture.part.id, { notes: 'after the backup' });
    await fixture.device.sync();
    restoreBackup();
  }

  test('conflicts with the resent own edit', async () => {
    const { device } = fixture;
    await loseOwnEdit();
    await editAsColleague(1, { materialName: 'theirs' });
    await device.sync();

    resendEntry(device.context, listNotSentEntries(device.database)[0]!);
    await device.sync();

    expect(device.listConflicts()).toMatchObject([{ server: { materialName: 'theirs' } }]);
  });

  test('does not hide the lost own edit behind a higher version', async () => {
    const { device } = fixture;
    await loseOwnEdit();
    await editAsColleague(1, { materialName: 'first' });
    await editAsColleague(2, { materialName: 'second' });

    await device.sync();

    expect(listNotSentEntries(device.database)).toMatchObject([
      { payload: { notes: 'after the backup' } },
    ]);
  });

  test('conflicts with a queued edit of the lost version of that number', async () => {
    const { device, part } = fixture;
    await editAsColleague(1, { notes: 'lost' });
    await device.sync();
    device.edit('part', part.id, { notes: 'mine' });
    restoreBackup();
    await editAsColleague(1, { notes: 'theirs' });

    await device.sync();

    expect(device.listConflicts()).toMatchObject([
      { mine: { notes: 'mine' }, server: { notes: 'theirs' } },
    ]);
  });
});
