import { sql } from 'drizzle-orm';

import type { PullPage } from '@/api/sync';

import { buildRecord } from '../../../test/factories';
import { createSyncFixture, type SyncFixture } from '../../../test/sync/createSyncFixture';
import { getSyncState } from '../syncState';

/** Serves a photo on the first page and its part on the second. */
function servePages({ device, project }: SyncFixture, isSecondPageLost: () => boolean) {
  const part = buildRecord('part', { projectId: project.id, partNumber: 3 });
  const photo = buildRecord('photo', { projectId: project.id, partId: part.id });
  let emptyPage: PullPage;
  device.intercept('/sync/pull', ({ query }, respond) => {
    if (query.since !== 'second-page') {
      emptyPage = respond().body as PullPage;
      const records = { ...emptyPage.records, photo: [photo] };
      return { status: 200, body: { ...emptyPage, records, cursor: 'second-page', hasMore: true } };
    }
    if (isSecondPageLost()) throw new Error('The connection dropped');
    return { status: 200, body: { ...emptyPage, records: { ...emptyPage.records, part: [part] } } };
  });
  return { part, photo };
}

test('a child that arrives a page before its parent is kept', async () => {
  const fixture = await createSyncFixture();
  const { part, photo } = servePages(fixture, () => false);

  await fixture.device.sync();

  expect(fixture.device.getRecord('photo', photo.id)).toEqual(photo);
  expect(fixture.device.getRecord('part', part.id)).toEqual(part);
});

test('a pull that was killed resumes after its last stored page', async () => {
  const fixture = await createSyncFixture();
  const { device } = fixture;
  const { part } = servePages(fixture, () => device.requests.length === 2);
  await device.sync();

  await device.restart();
  await device.sync();

  expect(device.requests.slice(2).map(({ query }) => query.since)).toEqual(['second-page']);
  expect(device.hasRecord('part', part.id)).toBe(true);
});

test('a page that cannot be stored does not advance the cursor', async () => {
  const { device, office, project, part } = await createSyncFixture();
  const { cursor } = getSyncState(device.database);
  await office.updateRecord('project', project.id, { name: 'Annex' });
  await office.updateRecord('part', part.id, { notes: 'new' });
  device.database.run(
    sql`create trigger refuse before update on parts begin select raise(abort, 'refused'); end`,
  );

  await device.sync();

  expect(getSyncState(device.database).cursor).toBe(cursor);
  expect(device.getRecord('project', project.id)).toEqual(project);
});

test('a deleted part takes its photos from the device', async () => {
  const { device, office, part } = await createSyncFixture();
  const photo = await device.takePhoto(part);
  await device.sync();

  await office.deleteRecord('part', part.id, [photo.id]);
  await device.sync();

  expect(device.hasRecord('photo', photo.id)).toBe(false);
});

test('a changed role reaches the signed-in user', async () => {
  const { device, fakeApi, account } = await createSyncFixture();
  fakeApi.state.users.set(account.user.id, { ...account.user, role: 'admin' });

  await device.sync();

  expect(device.runtime.userStore.getState().role).toBe('admin');
});
