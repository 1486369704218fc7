import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { listNotSentEntries, resendEntry } from '@/repositories/notSent';

import { ApiSession } from '../../dev/server/ApiSession';
import { getPythonPath, SERVER_DIRECTORY } from '../../dev/server/serverProcess';
import {
  createFaultFixture,
  expectPhotoOnServer,
  startDeployment,
  waitUntilSynced,
  type Deployment,
  type FaultFixture,
} from './faultFixture';

let deployment: Deployment;
let fixture: FaultFixture;

beforeAll(async () => (deployment = await startDeployment()));
afterAll(() => deployment.stop());

beforeEach(async () => {
  fixture = await createFaultFixture(deployment);
  await deployment.postgres.createBackup();
});

/** Follows docs/deployment.md. The backup holds no files. Returns an office without a cursor. */
async function restoreBackup(): Promise<ApiSession> {
  const { postgres, server } = deployment;
  await server.kill();
  await postgres.restoreBackup();
  await rm(path.join(server.environment.STORAGE_DIRECTORY!, 'projects'), {
    recursive: true,
    force: true,
  });
  const mail = { MAIL_SERVER: 'localhost', MAIL_DEFAULT_SENDER: 'no-reply@sekimap.example' };
  await promisify(execFile)(
    getPythonPath(),
    ['-m', 'flask', '--app=sekimap.wsgi', 'advance-epoch'],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...server.environment, ...mail, REDIS_URL: 'memory://' },
    },
  );
  await server.restart();
  return ApiSession.signIn(fixture.office.http, fixture.admin);
}

test('a queued edit survives a restore', async () => {
  const { device, part } = fixture;
  device.services.network.setConnected(false);
  device.edit('part', part.id, { notes: 'cracked' });

  const office = await restoreBackup();
  device.services.network.setConnected(true);
  await waitUntilSynced(device);

  expect(device.notices).toEqual([{ type: 'serverRestored', notSentCount: 0 }]);
  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'cracked' });
});

test('an edit and a photo that the backup lacks can be sent again from Not sent', async () => {
  const { device, part, otherPart } = fixture;
  device.edit('part', part.id, { notes: 'cracked' });
  const photo = await device.takePhoto(otherPart);
  await waitUntilSynced(device);

  const office = await restoreBackup();
  await device.sync();
  expect(device.notices).toEqual([{ type: 'serverRestored', notSentCount: 2 }]);
  listNotSentEntries(device.database).forEach((entry) => resendEntry(device.context, entry));
  await waitUntilSynced(device);

  expect(await office.getRecord('part', part.id)).toMatchObject({ notes: 'cracked' });
  await expectPhotoOnServer(office, photo);
});
