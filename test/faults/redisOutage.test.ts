import { PrivateRedis } from '../PrivateRedis';
import { waitUntil } from '../waitUntil';
import {
  createFaultFixture,
  expectPhotoOnServer,
  startDeployment,
  waitUntilSynced,
  type Deployment,
} from './faultFixture';

let redis: PrivateRedis;
let deployment: Deployment;

beforeAll(async () => {
  redis = await PrivateRedis.create();
  deployment = await startDeployment({ workerCount: 1, environment: { REDIS_URL: redis.url } });
});

afterAll(async () => {
  await redis.stop();
  await deployment.stop();
});

test('live updates between instances resume when Redis returns', async () => {
  const { device, office, part } = await createFaultFixture(deployment, { hasLiveUpdates: true });
  office.http.defaults.baseURL = await deployment.server.addInstance();
  await redis.stop();
  await office.updateRecord('part', part.id, { notes: 'during the outage' });

  await redis.start();
  // An event is lost until the device's instance has subscribed again.
  await waitUntil(async () => {
    await office.updateRecord('part', part.id, { room: 'Boiler room' });
    return device.getRecord('part', part.id).room === 'Boiler room';
  });

  expect(device.getRecord('part', part.id).notes).toBe('during the outage');
});

test('sign-in, sync and uploads work while Redis is down', async () => {
  await redis.stop();
  const { device, office, part } = await createFaultFixture(deployment);

  const photo = await device.takePhoto(part);
  await waitUntilSynced(device);

  await expectPhotoOnServer(office, photo);
});
