import { sql } from 'drizzle-orm';

import { MAX_NOTE_LENGTH } from '@/domain/limits';

import type { TestDevice } from '../sync/TestDevice';
import { waitUntil } from '../waitUntil';
import {
  createFaultFixture,
  startDeployment,
  waitUntilSynced,
  type Deployment,
} from './faultFixture';

/** Needs more pages than the database has. */
const LONG_NOTES = '亀'.repeat(MAX_NOTE_LENGTH);

let deployment: Deployment;

beforeAll(async () => (deployment = await startDeployment()));
afterAll(() => deployment.stop());

/** SQLite then fails as on a full disk whenever the database must grow. */
function fillDevice({ database, services }: TestDevice): void {
  database.run(sql`PRAGMA max_page_count = 1`);
  services.files.freeBytes = 0;
}

function freeDevice({ database, services }: TestDevice): void {
  database.run(sql`PRAGMA max_page_count = 1000000`);
  services.files.freeBytes = 1024 ** 3;
}

test('a save on a full device fails and changes nothing', async () => {
  const { device, part } = await createFaultFixture(deployment);
  fillDevice(device);

  expect(() => device.edit('part', part.id, { notes: LONG_NOTES })).toThrow('disk is full');

  expect(device.getRecord('part', part.id)).toEqual(part);
  expect(device.status.pendingCount).toBe(0);
});

test('a full device still sends the work that it has saved', async () => {
  const { device, office, part } = await createFaultFixture(deployment);
  device.edit('part', part.id, { notes: 'cracked' });

  fillDevice(device);
  await waitUntilSynced(device);

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'cracked' });
});

test('a pull that does not fit is repeated when the device has space again', async () => {
  const { device, office, part } = await createFaultFixture(deployment);
  fillDevice(device);
  await office.updateRecord('part', part.id, { notes: LONG_NOTES });

  device.services.liveUpdates.emitChange();
  await waitUntil(() => device.status.failure !== null);
  expect(device.status.failure).toBe('storageFull');
  freeDevice(device);
  await waitUntilSynced(device);

  expect(device.getRecord('part', part.id).notes).toBe(LONG_NOTES);
});
