import { randomUUID } from 'node:crypto';

import { requestSession } from '@/api/auth';
import { MAX_PUSH_CHANGE_COUNT } from '@/domain/limits';
import { listProjectRecords } from '@/repositories/records';

import { buildFields } from '../factories';
import { startRealServer, type RealServer } from '../realServer';
import { seedProject } from '../seedProject';
import { SimulatedDevice } from './SimulatedDevice';

/** More than the server's page of 2,000 rows. The fake API never pages. */
const PART_COUNT = 3 * MAX_PUSH_CHANGE_COUNT;

jest.setTimeout(120_000);

let server: RealServer;
let device: SimulatedDevice;

beforeAll(async () => (server = await startRealServer({ workerCount: 1 })));

afterAll(async () => {
  await device.runtime.close();
  await server.stop();
});

test('a newly assigned partner receives a whole project although the pull is interrupted', async () => {
  const company = await server.createCompany();
  const office = company.admin.api;
  const { api, email, password, user } = await company.addPartner();
  const { client, project } = await seedProject(office);
  for (let offset = 0; offset < PART_COUNT; offset += MAX_PUSH_CHANGE_COUNT) {
    const parts = Array.from({ length: MAX_PUSH_CHANGE_COUNT }, (_, index) =>
      buildFields('part', { projectId: project.id, partNumber: offset + index + 1 }),
    );
    await office.createRecords('part', parts);
  }
  const session = await requestSession(api.http, { email, password });
  device = new SimulatedDevice(server.url, session, randomUUID);
  await device.open();
  await device.sync();
  await office.updateRecord('project', project.id, { partnerCompanyIds: [user.companyId] });
  let responseCount = 0;
  device.onResponse = async () => (++responseCount === 2 ? 'lose' : 'deliver');
  expect(await device.sync()).toBe('offline');

  await device.restart();
  await device.sync();

  expect(listProjectRecords(device.database, 'part', project.id)).toHaveLength(PART_COUNT);
  expect(device.getRecord('client', client.id).name).toBe(client.name);
});
