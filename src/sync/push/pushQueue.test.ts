import { MAX_NOTE_LENGTH, MAX_PUSH_BYTES } from '@/domain/limits';
import { createRecord, deleteRecord, runTransaction, updateRecord } from '@/repositories/records';

import { buildFields } from '../../../test/factories';
import {
  createSyncFixture,
  loseResponse,
  type SyncFixture,
} from '../../../test/sync/createSyncFixture';

function createParts({ device, project }: SyncFixture, count: number, notes: string | null): void {
  runTransaction(device.context, () => {
    for (let index = 0; index < count; index += 1) {
      createRecord(
        device.context,
        'part',
        buildFields('part', { projectId: project.id, partNumber: index + 3, notes }),
      );
    }
  });
}

test('a change whose response was lost is applied once, without a conflict', async () => {
  const { device, office, part } = await createSyncFixture();
  device.edit('part', part.id, { notes: 'once' });
  device.interceptOnce('/sync/push', loseResponse);
  await device.sync();

  await device.restart();
  await device.sync();

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'once', version: 2 });
  expect(device.status).toMatchObject({ pendingCount: 0, conflictCount: 0 });
});

test('an edit after a lost response is sent as a change of its own', async () => {
  const { device, office, part } = await createSyncFixture();
  device.edit('part', part.id, { notes: 'first' });
  device.interceptOnce('/sync/push', loseResponse);
  await device.sync();

  device.edit('part', part.id, { notes: 'second' });
  await device.sync();

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'second', version: 3 });
});

test('an edit made while its predecessor is in flight follows it', async () => {
  const { device, office, part } = await createSyncFixture();
  device.edit('part', part.id, { notes: 'first' });
  device.interceptOnce('/sync/push', (_request, respond) => {
    device.edit('part', part.id, { notes: 'second' });
    return respond();
  });

  await device.sync();

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'second', version: 3 });
});

test('a waiting edit does not take a version that a colleague created', async () => {
  const { device, office, part } = await createSyncFixture();
  device.edit('part', part.id, { notes: 'first' });
  device.interceptOnce('/sync/push', loseResponse);
  await device.sync();
  await office.updateRecord('part', part.id, { notes: 'colleague' });

  device.edit('part', part.id, { notes: 'second' });
  await device.sync();

  expect(device.listConflicts()).toMatchObject([
    { mine: { notes: 'second' }, server: { notes: 'colleague' } },
  ]);
});

test('a form that stays open across syncs does not conflict with its own saves', async () => {
  const { device, office, part } = await createSyncFixture();

  let openedPart = part;
  for (const notes of ['first', 'second', 'third']) {
    openedPart = updateRecord(device.context, 'part', openedPart, { notes });
    await device.sync();
  }

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'third', version: 4 });
});

test('a save from a form that opened before a pulled edit is a conflict', async () => {
  const { device, office, part } = await createSyncFixture();
  await office.updateRecord('part', part.id, { notes: 'colleague' });
  await device.sync();

  updateRecord(device.context, 'part', part, { notes: 'stale form' });
  await device.sync();

  expect(device.status.conflictCount).toBe(1);
  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'colleague' });
});

test('parents go out first and deletes last', async () => {
  const { device, client, project } = await createSyncFixture();
  deleteRecord(device.context, 'client', client);
  device.edit('project', project.id, { name: 'Annex' });
  const newClient = createRecord(device.context, 'client', buildFields('client'));
  device.edit('project', project.id, { clientId: newClient.id });

  await device.sync();

  expect(
    device
      .listPushedBatches()
      .flat()
      .map(({ op, entity }) => `${op} ${entity}`),
  ).toEqual(['create client', 'update project', 'delete client']);
});

test('a batch holds at most 1,000 changes', async () => {
  const fixture = await createSyncFixture();
  createParts(fixture, 1_001, null);

  await fixture.device.sync();

  expect(fixture.device.listPushedBatches().map((batch) => batch.length)).toEqual([1_000, 1]);
});

test('a batch of long Japanese notes stays within the byte limit', async () => {
  const fixture = await createSyncFixture();
  createParts(fixture, 400, '石'.repeat(MAX_NOTE_LENGTH));

  await fixture.device.sync();

  const sizes = fixture.device.requests.map(({ body }) =>
    Buffer.byteLength(JSON.stringify(body ?? '')),
  );
  expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_PUSH_BYTES);
  expect(fixture.device.status.pendingCount).toBe(0);
});

test('a part whose number was taken gets the number of the server, and the user is told', async () => {
  const { device, office, project } = await createSyncFixture();
  const fields = buildFields('part', { projectId: project.id, partNumber: 3 });
  const part = createRecord(device.context, 'part', fields);
  await office.createRecord('part', fields);

  await device.sync();

  expect(device.getRecord('part', part.id).partNumber).toBe(4);
  expect(device.notices).toEqual([{ type: 'renumbered', numbers: [{ previous: 3, current: 4 }] }]);
});

test('a response without a result for each change dequeues nothing', async () => {
  const { device, part } = await createSyncFixture();
  device.edit('part', part.id, { notes: 'kept' });
  device.interceptOnce('/sync/push', () => ({ status: 200, body: { results: [] } }));

  expect(await device.sync()).toBe('failed');

  expect(device.status.pendingCount).toBe(1);
});
