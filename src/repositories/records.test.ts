import { createSyncFixture } from '../../test/sync/createSyncFixture';
import { buildFields } from '../../test/factories';
import { getNextPartNumber } from './partNumbers';
import { countPendingByProject } from './pendingCounts';
import { createRecord, deleteRecord, restoreProject, updateRecord } from './records';
import { listChanges } from './replica/queue';

test('an update queues only the changed fields', async () => {
  const { device, part } = await createSyncFixture();

  updateRecord(device.context, 'part', part, { ...part, notes: '点検口あり' });

  expect(listChanges(device.database).map(({ payload }) => payload)).toEqual([
    { notes: '点検口あり' },
  ]);
});

test('an update that changes nothing queues nothing', async () => {
  const { device, part } = await createSyncFixture();

  updateRecord(device.context, 'part', part, part);

  expect(device.status.pendingCount).toBe(0);
});

test('unsent edits of one record merge into one change', async () => {
  const { device, part } = await createSyncFixture();

  device.edit('part', part.id, { notes: 'first', room: 'Hall' });
  device.edit('part', part.id, { notes: 'second' });

  expect(listChanges(device.database)).toMatchObject([
    { op: 'update', baseVersion: 1, payload: { notes: 'second', room: 'Hall' } },
  ]);
});

test('a delete hides the children and lists them', async () => {
  const { device, part } = await createSyncFixture();
  const photo = await device.takePhoto(part);
  await device.sync();

  deleteRecord(device.context, 'part', part);

  expect(device.hasRecord('photo', photo.id)).toBe(false);
  expect(listChanges(device.database)).toMatchObject([
    { op: 'delete', payload: { childIds: [photo.id] } },
  ]);
});

test('deleting a part that was never sent leaves nothing to send', async () => {
  const { device, project } = await createSyncFixture();
  const part = createRecord(
    device.context,
    'part',
    buildFields('part', { projectId: project.id, partNumber: 3 }),
  );
  await device.takePhoto(part);

  deleteRecord(device.context, 'part', part);

  expect(device.status.pendingCount).toBe(0);
});

test.each([
  ['before', false],
  ['after', true],
])('creating a deleted part again %s the delete is sent undoes it', async (_timing, isSent) => {
  const { device, office, part } = await createSyncFixture();
  const photo = await device.takePhoto(part);
  await device.sync();
  deleteRecord(device.context, 'part', part);
  if (isSent) await device.sync();

  createRecord(device.context, 'part', part, part.id);
  await device.sync();

  expect(device.getRecord('part', part.id)).toEqual(await office.getRecord('part', part.id));
  expect(device.hasRecord('photo', photo.id)).toBe(true);
});

test('a shape is accepted although its part was deleted before it was sent', async () => {
  const { device, office, project } = await createSyncFixture();
  const { context } = device;
  const projectId = project.id;
  const part = createRecord(context, 'part', buildFields('part', { projectId, partNumber: 3 }));
  const drawing = createRecord(context, 'drawing', buildFields('drawing', { projectId }));
  const shapeFields = buildFields('shape', { projectId, drawingId: drawing.id, partId: part.id });
  const shape = createRecord(context, 'shape', shapeFields);

  deleteRecord(context, 'part', part);
  await device.sync();

  expect(await office.getRecord('shape', shape.id)).toMatchObject(shapeFields);
  expect(device.hasRecord('part', part.id)).toBe(false);
  expect(device.status).toMatchObject({ pendingCount: 0, notSentCount: 0 });
});

test('archiving a project keeps the unsent edits of its header', async () => {
  const { device, office, project } = await createSyncFixture('admin');

  deleteRecord(device.context, 'project', device.edit('project', project.id, { name: 'Annex' }));
  expect(device.getRecord('project', project.id).status).toBe('archived');
  await device.sync();

  expect(await office.getRecord('project', project.id)).toMatchObject({
    name: 'Annex',
    status: 'archived',
  });
});

test('a project that is archived and restored offline keeps its status', async () => {
  const { device, project } = await createSyncFixture('admin');
  device.edit('project', project.id, { status: 'reporting' });
  await device.sync();

  deleteRecord(device.context, 'project', device.getRecord('project', project.id));
  restoreProject(device.context, device.getRecord('project', project.id));

  expect(device.getRecord('project', project.id)).toMatchObject({
    status: 'reporting',
    archivedAt: null,
  });
});

test('the next part number skips a part deleted on this device', async () => {
  const { device, project, otherPart } = await createSyncFixture();

  deleteRecord(device.context, 'part', otherPart);

  expect(getNextPartNumber(device.database, project.id)).toBe(3);
});

test('the next part number skips a part deleted on another device', async () => {
  const { device, office, project, otherPart } = await createSyncFixture();

  await office.deleteRecord('part', otherPart.id);
  await device.sync();

  expect(getNextPartNumber(device.database, project.id)).toBe(3);
});

test('two edited parts and a photo count as three pending records of their project', async () => {
  const { device, project, part, otherPart } = await createSyncFixture();

  device.edit('part', part.id, { notes: 'a' });
  device.edit('part', otherPart.id, { notes: 'b' });
  await device.takePhoto(part);

  expect(device.status.pendingCount).toBe(3);
  expect(countPendingByProject(device.database)).toEqual(new Map([[project.id, 3]]));
});
