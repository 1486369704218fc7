import { buildFields } from '../../test/factories';
import { createSyncFixture, type SyncFixture } from '../../test/sync/createSyncFixture';
import { keepMine, keepServer } from './conflicts';
import { createRecord, deleteRecord } from './records';

async function resolveFirstConflict(
  { device }: SyncFixture,
  resolve: typeof keepMine,
): Promise<void> {
  resolve(device.context, device.listConflicts()[0]!);
  await device.sync();
}

describe('two edits of one part', () => {
  let fixture: SyncFixture;

  beforeEach(async () => {
    fixture = await createSyncFixture();
    const { device, office, part } = fixture;
    device.edit('part', part.id, { notes: 'mine' });
    await office.updateRecord('part', part.id, { notes: 'theirs', room: 'Hall' });
    await device.sync();
  });

  test('differ in the fields that this user changed', () => {
    expect(fixture.device.listConflicts()).toMatchObject([
      {
        kind: 'edited',
        differingFields: ['notes'],
        mine: { notes: 'mine' },
        server: { notes: 'theirs' },
      },
    ]);
  });

  test('hold back no other record', async () => {
    const { device, office, part, otherPart } = fixture;
    device.edit('part', otherPart.id, { notes: 'independent' });
    const photo = await device.takePhoto(part);

    await device.sync();

    expect(await office.getRecord('part', otherPart.id)).toMatchObject({ notes: 'independent' });
    expect(await office.listRecords('photo')).toMatchObject([{ id: photo.id }]);
  });

  test('keep the newest pulled record beside the unsent change', async () => {
    const { device, office, part } = fixture;
    await office.updateRecord('part', part.id, { notes: 'newest' });

    await device.sync();

    expect(device.getRecord('part', part.id).notes).toBe('mine');
    expect(device.listConflicts()).toMatchObject([{ server: { notes: 'newest' } }]);
  });

  test('"keep server" discards the change', async () => {
    const { device, office, part } = fixture;

    keepServer(device.context, device.listConflicts()[0]!);

    expect(device.getRecord('part', part.id)).toEqual(await office.getRecord('part', part.id));
    expect(device.status.pendingCount).toBe(0);
  });

  test('"keep mine" overwrites only the fields that this user changed', async () => {
    await resolveFirstConflict(fixture, keepMine);

    expect(await fixture.office.getRecord('part', fixture.part.id)).toMatchObject({
      notes: 'mine',
      room: 'Hall',
    });
  });

  test('"keep mine" does not overwrite an edit that the list has not shown', async () => {
    await fixture.office.updateRecord('part', fixture.part.id, { notes: 'unseen' });

    await resolveFirstConflict(fixture, keepMine);

    expect(fixture.device.listConflicts()).toMatchObject([{ server: { notes: 'unseen' } }]);
  });
});

test('judgement, level and evidence travel together', async () => {
  const fixture = await createSyncFixture();
  const { device, office, part } = fixture;
  await office.updateRecord('part', part.id, {
    judgement: 'present',
    level: 3,
    evidence: 'visual',
  });
  await device.sync();
  device.edit('part', part.id, { level: 1 });
  await office.updateRecord('part', part.id, {
    judgement: 'absent',
    level: null,
    evidence: 'analysis',
  });
  await device.sync();

  await resolveFirstConflict(fixture, keepMine);

  expect(await office.getRecord('part', part.id)).toMatchObject({
    judgement: 'present',
    level: 1,
    evidence: 'visual',
  });
});

test('a second government form is a conflict that "keep mine" turns into an update', async () => {
  const fixture = await createSyncFixture();
  const { device, office, project } = fixture;
  const fields = buildFields('govReport', { projectId: project.id });
  createRecord(device.context, 'govReport', { ...fields, permitNo: 'mine' }, project.id);
  await office.createRecord('govReport', { ...fields, permitNo: 'theirs' }, project.id);
  await device.sync();

  await resolveFirstConflict(fixture, keepMine);

  expect(await office.getRecord('govReport', project.id)).toMatchObject({
    permitNo: 'mine',
    version: 2,
  });
});

describe('a part that the office deleted', () => {
  let fixture: SyncFixture;

  beforeEach(async () => {
    fixture = await createSyncFixture();
    await fixture.office.deleteRecord('part', fixture.part.id);
  });

  test('comes back with the offline edit on "keep mine"', async () => {
    fixture.device.edit('part', fixture.part.id, { notes: 'offline' });
    await fixture.device.sync();

    await resolveFirstConflict(fixture, keepMine);

    expect(await fixture.office.getRecord('part', fixture.part.id)).toMatchObject({
      notes: 'offline',
    });
  });

  test('leaves the device on "keep server"', async () => {
    fixture.device.edit('part', fixture.part.id, { notes: 'offline' });
    await fixture.device.sync();

    await resolveFirstConflict(fixture, keepServer);

    expect(fixture.device.hasRecord('part', fixture.part.id)).toBe(false);
  });

  test('comes back for all its new photos on one "keep mine"', async () => {
    const { device, office, part } = fixture;
    await device.takePhoto(part);
    await device.takePhoto(part);
    await device.sync();

    await resolveFirstConflict(fixture, keepMine);

    expect(await office.listRecords('photo')).toHaveLength(2);
    expect(device.hasRecord('part', part.id)).toBe(true);
    expect(device.status.pendingCount).toBe(0);
  });

  test('is still named in the conflict of its new photo', async () => {
    await fixture.device.takePhoto(fixture.part);

    await fixture.device.sync();

    expect(fixture.device.listConflicts()).toMatchObject([
      { kind: 'parentDeleted', subject: { part: { partNumber: 1 } } },
    ]);
  });
});

describe('deleting a part to which a colleague added a photo', () => {
  let fixture: SyncFixture;
  let photoId: string;

  beforeEach(async () => {
    fixture = await createSyncFixture();
    const { device, office, project, part } = fixture;
    deleteRecord(device.context, 'part', part);
    photoId = (
      await office.createRecord(
        'photo',
        buildFields('photo', { projectId: project.id, partId: part.id }),
      )
    ).id;
    await device.sync();
  });

  test('is a conflict that names the photo', () => {
    expect(fixture.device.listConflicts()).toMatchObject([
      { kind: 'unseenChildren', unseenChildren: [{ entity: 'photo', entityId: photoId }] },
    ]);
  });

  test('shows the part and the photo again on "keep server"', async () => {
    await resolveFirstConflict(fixture, keepServer);

    expect(fixture.device.hasRecord('part', fixture.part.id)).toBe(true);
    expect(fixture.device.hasRecord('photo', photoId)).toBe(true);
  });

  test('deletes both on "keep mine"', async () => {
    await resolveFirstConflict(fixture, keepMine);

    expect(await fixture.office.listRecords('photo')).toEqual([]);
    expect(fixture.device.status.pendingCount).toBe(0);
  });
});
