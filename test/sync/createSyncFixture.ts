import type { PushChange } from '@/api/sync';
import type { Client, Part, Project } from '@/domain/entities';

import { FakeApi, type Interceptor } from '../../dev/fake-api/FakeApi';
import type { FakeRequest } from '../../dev/fake-api/transports';
import type { ApiSession } from '../../dev/server/ApiSession';
import type { Account } from '../../dev/server/Provisioner';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedProject } from '../seedProject';
import { TestCompany } from '../TestCompany';
import { TestDevice } from './TestDevice';

export const loseResponse: Interceptor = (_request, respond) => {
  respond();
  throw new Error('The response was lost');
};

export function answerWithError(status: number, code: string): Interceptor {
  return () => ({ status, body: { error: { code, message: code } } });
}

/** A device on the fake API, whose requests a test can inspect and intercept. */
class FakeApiDevice extends TestDevice {
  readonly requests: FakeRequest[] = [];
  private readonly interceptors = new Map<string, Interceptor>();

  constructor(fakeApi: FakeApi, account: Account) {
    super(createFakeServices(), fakeApi.sessions.logIn(account));
    const connection = fakeApi.connectDevice(this.services.files, (request, respond) => {
      if (!this.services.network.isConnected) throw new Error('The device is offline');
      this.requests.push(request);
      const interceptor = this.interceptors.get(request.path);
      return interceptor ? interceptor(request, respond) : respond();
    });
    Object.assign(this.services, connection);
  }

  /** Handles the requests for `path`. Returns the function that ends the interception. */
  intercept(path: string, interceptor: Interceptor): () => void {
    this.interceptors.set(path, interceptor);
    return () => this.interceptors.delete(path);
  }

  interceptOnce(path: string, interceptor: Interceptor): void {
    const restore = this.intercept(path, (request, respond) => {
      restore();
      return interceptor(request, respond);
    });
  }

  countRequests(path: string): number {
    return this.requests.filter((request) => request.path === path).length;
  }

  listPushedBatches(): PushChange[][] {
    return this.requests
      .filter(({ path }) => path === '/sync/push')
      .map(({ body }) => (body as { changes: PushChange[] }).changes);
  }
}

export interface SyncFixture {
  fakeApi: FakeApi;
  /** The admin's session, which plays the colleague in the office. */
  office: ApiSession;
  account: Account;
  device: FakeApiDevice;
  client: Client;
  project: Project;
  part: Part;
  otherPart: Part;
}

const openDevices: FakeApiDevice[] = [];

afterEach(async () => {
  await Promise.all(openDevices.splice(0).map((device) => device.runtime.close()));
});

/** Creates a project of two parts, and a device of a surveyor or a partner that has pulled it. */
export async function createSyncFixture(
  role: 'admin' | 'surveyor' | 'partner' = 'surveyor',
): Promise<SyncFixture> {
  const fakeApi = new FakeApi();
  const company = await TestCompany.create(fakeApi);
  const office = company.admin.api;
  const accounts = {
    admin: company.admin,
    surveyor: await company.addSurveyor(),
    partner: await company.addPartner(),
  };
  const account = accounts[role];
  const { client, project, parts } = await seedProject(office, {
    project: { partnerCompanyIds: [accounts.partner.user.companyId] },
    parts: [{}, {}],
  });
  const device = new FakeApiDevice(fakeApi, account);
  await device.open();
  openDevices.push(device);
  await device.sync();
  device.requests.length = 0;
  return {
    fakeApi,
    office,
    account,
    device,
    client,
    project,
    part: parts[0]!,
    otherPart: parts[1]!,
  };
}
