import { waitUntil } from '../waitUntil';
import {
  createFaultFixture,
  expectPhotoOnServer,
  startDeployment,
  waitUntilSynced,
  type Deployment,
} from './faultFixture';

let deployment: Deployment;

beforeAll(async () => (deployment = await startDeployment()));
afterAll(() => deployment.stop());

test('a push that a PostgreSQL crash interrupts is applied after the restart', async () => {
  const { postgres } = deployment;
  const { device, office, part } = await createFaultFixture(deployment);
  const unlock = await postgres.lockTable('parts');
  device.edit('part', part.id, { notes: 'cracked' });
  await waitUntil(() => postgres.hasBlockedQuery());

  await postgres.crash();
  await unlock();
  await waitUntil(() => device.status.failure !== null);
  expect(device.status).toMatchObject({ failure: 'server', isOnline: true, pendingCount: 1 });
  await postgres.start();
  await waitUntilSynced(device);

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'cracked', version: 2 });
});

test('a photo taken while PostgreSQL is down is sent after the restart', async () => {
  const { device, office, part } = await createFaultFixture(deployment);
  await deployment.postgres.crash();

  const photo = await device.takePhoto(part);
  await waitUntil(() => device.status.failure === 'server');
  await deployment.postgres.start();
  await waitUntilSynced(device);

  await expectPhotoOnServer(office, photo);
});

test('the first request after an unnoticed restart succeeds', async () => {
  const { device } = await createFaultFixture(deployment);

  await deployment.postgres.crash();
  await deployment.postgres.start();

  expect(await device.sync()).toBe('synced');
});
