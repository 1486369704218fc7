import { createRecord } from '@/repositories/records';

import { FakeApi } from '../../dev/fake-api/FakeApi';
import type { Account } from '../../dev/server/Provisioner';
import { buildFields } from '../../test/factories';
import { createFakeServices, type FakeServices } from '../../test/fakes/createFakeServices';
import { TestCompany } from '../../test/TestCompany';
import { createSessionStore, type SessionStore } from './sessionStore';

let fakeApi: FakeApi;
let company: TestCompany;
let services: FakeServices;
let store: SessionStore;

beforeEach(async () => {
  fakeApi = new FakeApi();
  company = await TestCompany.create(fakeApi);
  services = createFakeServices();
  Object.assign(services, fakeApi.connectDevice(services.files));
  // No cycle starts by itself, so queued work stays queued.
  services.network.setConnected(false);
  store = createSessionStore(services);
  await signIn(company.admin);
});

afterEach(() => store.getState().close());

function signIn({ email, password }: Account): Promise<void> {
  return store.getState().signIn(email, password);
}

function queueWork(): void {
  createRecord(store.getState().account!.context, 'client', buildFields('client'));
}

function getPendingCount(): number | undefined {
  return store.getState().account?.status.getState().pendingCount;
}

async function restartApp(): Promise<void> {
  await store.getState().close();
  store = createSessionStore(services);
  await store.getState().restore();
}

function waitForSignOut(): Promise<void> {
  return new Promise((resolve) =>
    store.subscribe(({ status }) => status === 'signedOut' && resolve()),
  );
}

test('a cached session opens without the server', async () => {
  services.httpAdapter = () => Promise.reject(new Error('No request is expected'));

  await restartApp();

  expect(store.getState().status).toBe('signedIn');
});

test('signing out keeps unsent work for the next sign-in', async () => {
  queueWork();

  await store.getState().signOut();
  await signIn(company.admin);

  expect(getPendingCount()).toBe(1);
});

test('signing out forgets the session', async () => {
  await store.getState().signOut();

  await restartApp();

  expect(store.getState().status).toBe('signedOut');
});

test('another account on the device does not get the unsent work', async () => {
  queueWork();

  await store.getState().signOut();
  await signIn(await company.addSurveyor());

  expect(getPendingCount()).toBe(0);
});

test('an expired session signs out and keeps unsent work', async () => {
  queueWork();
  fakeApi.sessions.expireTokens('access');
  fakeApi.sessions.expireTokens('refresh');

  await Promise.all([waitForSignOut(), store.getState().account?.sync.syncNow()]);
  expect(store.getState().expiredAccount).toEqual({ email: company.admin.email, pendingCount: 1 });
  await signIn(company.admin);

  expect(getPendingCount()).toBe(1);
});

test('renewed tokens survive a restart', async () => {
  fakeApi.sessions.expireTokens('access');
  await store.getState().account?.sync.syncNow();
  const renewedTokens = store.getState().account?.api.getTokens();

  await restartApp();

  expect(store.getState().account?.api.getTokens()).toMatchObject({ ...renewedTokens });
});

test('a secure store that throws asks for a sign-in and keeps the queue', async () => {
  queueWork();
  services.secureStore.get = () => Promise.reject(new Error('Could not decrypt'));
  services.secureStore.set = () => Promise.reject(new Error('Could not encrypt'));

  await restartApp();
  expect(store.getState().status).toBe('signedOut');
  await signIn(company.admin);

  expect(getPendingCount()).toBe(1);
});

test('a database that cannot be opened fails until a retry succeeds', async () => {
  jest.spyOn(services, 'openDatabase').mockRejectedValueOnce(new Error('disk I/O error'));

  await restartApp();
  expect(store.getState().status).toBe('failed');
  await store.getState().restore();

  expect(store.getState().status).toBe('signedIn');
});

test('a new session of the same user keeps the account open', async () => {
  const { account } = store.getState();
  const session = fakeApi.sessions.logIn(company.admin);

  await store.getState().startSession(session);

  expect(store.getState().account).toBe(account);
  expect(account?.api.getTokens().accessToken).toBe(session.accessToken);
});

test('a new session of the same user reconnects the live updates with its token', async () => {
  const session = fakeApi.sessions.logIn(company.admin);
  const connect = jest.spyOn(services.liveUpdates, 'connect');

  await store.getState().startSession(session);

  expect(await connect.mock.lastCall?.[0].getAccessToken()).toBe(session.accessToken);
});
