import type { Part, Photo, Shape } from '@/domain/entities';

import { buildFields } from '../../test/factories';
import { createSyncFixture, type SyncFixture } from '../../test/sync/createSyncFixture';
import { canResend, discardEntry, listNotSentEntries, resendEntry } from './notSent';
import { createRecord, deleteRecord } from './records';

test('a forbidden delete brings the record back and is listed', async () => {
  const { device, part } = await createSyncFixture('partner');
  deleteRecord(device.context, 'part', part);

  await device.sync();

  expect(device.getRecord('part', part.id)).toEqual(part);
  expect(listNotSentEntries(device.database)).toMatchObject([
    { op: 'delete', reason: 'forbidden' },
  ]);
  expect(device.notices).toEqual([{ type: 'refused', count: 1 }]);
});

test('a forbidden delete does not take an earlier edit with it', async () => {
  const { device, office, part } = await createSyncFixture('partner');
  deleteRecord(device.context, 'part', device.edit('part', part.id, { notes: 'kept' }));

  await device.sync();

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'kept' });
});

test('an invalid update is listed with its field and blocks no other change', async () => {
  const { device, office, part, otherPart } = await createSyncFixture();
  device.edit('part', part.id, { judgement: 'present' });
  device.edit('part', otherPart.id, { notes: 'valid' });

  await device.sync();

  expect(listNotSentEntries(device.database)).toMatchObject([
    { reason: 'invalid', invalidFields: ['level'] },
  ]);
  expect(device.getRecord('part', part.id)).toEqual(part);
  expect(await office.getRecord('part', otherPart.id)).toMatchObject({ notes: 'valid' });
});

test('a resent update does not overwrite an edit made meanwhile', async () => {
  const { device, office, part } = await createSyncFixture();
  device.edit('part', part.id, { judgement: 'present' });
  await device.sync();
  await office.updateRecord('part', part.id, { judgement: 'absent' });
  await device.sync();

  resendEntry(device.context, listNotSentEntries(device.database)[0]!, { level: 2 });
  await device.sync();

  expect(device.status.conflictCount).toBe(1);
});

describe('a refused part with a photo', () => {
  let fixture: SyncFixture;
  let part: Part;
  let photo: Photo;

  beforeEach(async () => {
    fixture = await createSyncFixture();
    const { device, project } = fixture;
    part = createRecord(
      device.context,
      'part',
      buildFields('part', { projectId: project.id, partNumber: 3, judgement: 'present' }),
    );
    photo = await device.takePhoto(part);
    await device.sync();
  });

  test('makes the photo wait with it', () => {
    const { database } = fixture.device;

    expect(
      listNotSentEntries(database).map((entry) => [entry.reason, canResend(database, entry)]),
    ).toEqual([
      ['invalid', true],
      ['parentRefused', false],
    ]);
  });

  test('takes the photo and its file along when it is fixed', async () => {
    const { device, office } = fixture;

    resendEntry(device.context, listNotSentEntries(device.database)[0]!, { level: 2 });
    await device.sync();

    expect(await office.getRecord('part', part.id)).toMatchObject({ level: 2 });
    expect((await office.downloadFile(photo.fileKey)).toString()).toBe(photo.fileKey);
    expect(device.status).toMatchObject({ pendingCount: 0, notSentCount: 0 });
  });

  test('loses the file only when the photo is discarded', async () => {
    const { device } = fixture;
    expect(device.hasFile(photo.fileKey)).toBe(true);

    discardEntry(device.context, listNotSentEntries(device.database)[1]!);
    await device.sync();

    expect(device.hasFile(photo.fileKey)).toBe(false);
  });
});

describe('a shape that links a refused part', () => {
  let fixture: SyncFixture;
  let shape: Shape;

  beforeEach(async () => {
    fixture = await createSyncFixture();
    const { context } = fixture.device;
    const projectId = fixture.project.id;
    const partFields = buildFields('part', { projectId, partNumber: 3, judgement: 'present' });
    const partId = createRecord(context, 'part', partFields).id;
    const drawingId = createRecord(context, 'drawing', buildFields('drawing', { projectId })).id;
    shape = createRecord(context, 'shape', buildFields('shape', { projectId, drawingId, partId }));
    await fixture.device.sync();
  });

  test('waits for the part', () => {
    const { database } = fixture.device;

    expect(canResend(database, listNotSentEntries(database)[1]!)).toBe(false);
  });

  test('is accepted without the link after the part is discarded', async () => {
    const { device, office } = fixture;
    discardEntry(device.context, listNotSentEntries(device.database)[0]!);

    resendEntry(device.context, listNotSentEntries(device.database)[0]!);
    await device.sync();

    expect(await office.getRecord('shape', shape.id)).toMatchObject({ partId: null });
  });
});
