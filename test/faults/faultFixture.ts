import { readdirSync } from 'node:fs';

import { requestSession } from '@/api/auth';
import { createHttpClient } from '@/api/httpClient';
import type { Part, Photo } from '@/domain/entities';
import { createLiveUpdates } from '@/sync/liveUpdates';

import type { ApiSession, Credentials } from '../../dev/server/ApiSession';
import type { Account } from '../../dev/server/Provisioner';
import { createFakeServices } from '../fakes/createFakeServices';
import { startRealServer, type RealServer, type RealServerOptions } from '../realServer';
import { seedProject } from '../seedProject';
import { createHttpFileTransport, sendDirectly } from '../sync/httpTransports';
import { TestDevice } from '../sync/TestDevice';
import { waitUntil } from '../waitUntil';
import { PrivatePostgres } from './PrivatePostgres';

/** Starting processes and waiting for the app's own retries takes real time. */
jest.setTimeout(180_000);

export interface Deployment {
  postgres: PrivatePostgres;
  server: RealServer;
  stop(): Promise<void>;
}

export interface FaultFixture {
  device: TestDevice;
  admin: Account;
  /** The admin's session, which plays the colleague in the office. */
  office: ApiSession;
  part: Part;
  otherPart: Part;
}

const openDevices: TestDevice[] = [];

afterEach(async () => {
  await Promise.all(openDevices.splice(0).map((device) => device.runtime.close()));
});

/** Starts the server on a PostgreSQL cluster of its own. */
export async function startDeployment(options: RealServerOptions = {}): Promise<Deployment> {
  const postgres = await PrivatePostgres.create();
  const environment = { ...options.environment, DATABASE_URL: postgres.url };
  const server = await startRealServer({ ...options, environment }).catch(async (error) => {
    await postgres.remove();
    throw error;
  });
  return { postgres, server, stop: () => server.stop().finally(() => postgres.remove()) };
}

async function signIn(server: RealServer, { email, password }: Credentials): Promise<TestDevice> {
  const services = createFakeServices();
  Object.assign(services, {
    apiUrl: server.url,
    httpAdapter: sendDirectly,
    fileTransport: createHttpFileTransport(services.files),
  });
  const device = new TestDevice(
    services,
    await requestSession(createHttpClient(services), { email, password }),
  );
  await device.open();
  openDevices.push(device);
  return device;
}

/**
 * Creates a project of two parts, and a surveyor's device that has pulled it. From then on only the
 * app's own triggers and retries start a cycle.
 */
export async function createFaultFixture(
  { server }: Deployment,
  { hasLiveUpdates = false } = {},
): Promise<FaultFixture> {
  const company = await server.createCompany();
  const office = company.admin.api;
  const { parts } = await seedProject(office, { parts: [{}, {}] });
  const device = await signIn(server, await company.addSurveyor());
  if (hasLiveUpdates)
    Object.assign(device.services, { liveUpdates: createLiveUpdates(server.url) });
  device.runtime.sync.start();
  await device.sync();
  return { device, admin: company.admin, office, part: parts[0]!, otherPart: parts[1]! };
}

export function waitUntilSynced(device: TestDevice): Promise<void> {
  return waitUntil(() => {
    const { pendingCount, isSyncing, isOnline, failure } = device.status;
    return pendingCount === 0 && !isSyncing && isOnline && failure === null;
  });
}

/** `TestDevice.takePhoto` writes each file's key as its content. */
export async function expectPhotoOnServer(
  office: ApiSession,
  { id, fileKey, thumbnailFileKey }: Photo,
): Promise<void> {
  expect(await office.getRecord('photo', id)).toMatchObject({ fileKey, thumbnailFileKey });
  for (const key of [fileKey, thumbnailFileKey])
    expect(String(await office.downloadFile(key))).toBe(key);
}

export function listTemporaryFiles({ server }: Deployment): string[] {
  const names = readdirSync(server.environment.STORAGE_DIRECTORY!, {
    recursive: true,
    encoding: 'utf8',
  });
  return names.filter((name) => name.endsWith('.tmp'));
}
