import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Photo } from '@/domain/entities';
import { getLocalFile } from '@/repositories/localFiles';

import { waitUntil } from '../waitUntil';
import {
  createFaultFixture,
  expectPhotoOnServer,
  listTemporaryFiles,
  startDeployment,
  waitUntilSynced,
  type Deployment,
  type FaultFixture,
} from './faultFixture';

let deployment: Deployment;
let markerPath: string;
let fixture: FaultFixture;
let photo: Photo;

beforeAll(async () => {
  const environment = {
    GUNICORN_CMD_ARGS: `--config "${path.join(__dirname, 'file_size_limit.py')}"`,
    PYTHONDONTWRITEBYTECODE: '1',
  };
  deployment = await startDeployment({ workerCount: 1, environment });
  markerPath = path.join(deployment.server.environment.STORAGE_DIRECTORY!, 'full');
});

afterAll(() => deployment.stop());

beforeEach(async () => {
  await writeFile(markerPath, '');
  fixture = await createFaultFixture(deployment);
  photo = await fixture.device.takePhoto(fixture.part);
  await waitUntil(() => getErrorCode() !== null);
});

function getErrorCode(): string | null | undefined {
  return getLocalFile(fixture.device.database, photo.fileKey)?.errorCode;
}

test('an upload to a full volume stays pending with its cause', () => {
  expect(getErrorCode()).toBe('storage_full');
  expect(fixture.device.status.pendingCount).toBe(1);
});

test('a refused upload leaves no partial file', async () => {
  await fixture.device.runtime.fileTransfers.uploads.run();

  expect(listTemporaryFiles(deployment)).toEqual([]);
});

test('records still sync while the volume is full', async () => {
  const { device, office, otherPart } = fixture;

  device.edit('part', otherPart.id, { notes: 'cracked' });
  await device.sync();

  expect(await office.getRecord('part', otherPart.id)).toMatchObject({ notes: 'cracked' });
});

test('the upload finishes when the volume has space again', async () => {
  await rm(markerPath);

  await waitUntilSynced(fixture.device);

  await expectPhotoOnServer(fixture.office, photo);
});
