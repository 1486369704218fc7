import type { AxiosResponse } from 'axios';

import { ApiError } from '@/api/ApiError';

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

/** Kills the server once a request waits for the table that `unlock` releases. */
async function killBlockedServer(unlock: () => Promise<void>): Promise<void> {
  await waitUntil(() => deployment.postgres.hasBlockedQuery());
  await deployment.server.kill();
  await unlock();
}

test('a push that is killed before its commit is applied after the restart', async () => {
  const { device, office, part } = await createFaultFixture(deployment);
  const unlock = await deployment.postgres.lockTable('parts');
  device.edit('part', part.id, { notes: 'cracked' });

  await killBlockedServer(unlock);
  await waitUntil(() => !device.status.isOnline);
  expect(device.status.pendingCount).toBe(1);
  await deployment.server.restart();
  await waitUntilSynced(device);

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'cracked', version: 2 });
});

test('a push that is killed between its commit and its response is applied once', async () => {
  const { device, office, part } = await createFaultFixture(deployment);
  const { interceptors } = device.runtime.api.http;
  const interceptorId = interceptors.response.use(async (response: AxiosResponse) => {
    if (response.config.url !== '/sync/push') return response;
    interceptors.response.eject(interceptorId);
    await deployment.server.kill();
    throw new ApiError('unreachable');
  });
  device.edit('part', part.id, { notes: 'cracked' });

  await waitUntil(() => !device.status.isOnline);
  expect(device.status.pendingCount).toBe(1);
  await deployment.server.restart();
  await waitUntilSynced(device);

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'cracked', version: 2 });
});

test('an upload that is killed halfway is repeated after the restart', async () => {
  const { device, office, part } = await createFaultFixture(deployment);
  const { fileTransport } = device.services;
  const { upload } = fileTransport;
  // The lock must not block the push of the photo's record, which comes first.
  jest.spyOn(fileTransport, 'upload').mockImplementationOnce(async (options) => {
    const unlock = await deployment.postgres.lockTable('files');
    const killed = killBlockedServer(unlock);
    return upload(options).finally(() => killed);
  });
  const photo = await device.takePhoto(part);

  await waitUntil(() => !device.status.isOnline);
  expect(device.status).toMatchObject({ pendingCount: 1, failedUploadCount: 0 });
  await deployment.server.restart();
  await waitUntilSynced(device);

  await expectPhotoOnServer(office, photo);
});
