/** One suite for the fake API and the real server, so that the fake cannot drift. */
import { FakeApi } from '../../dev/fake-api/FakeApi';
import { type RealServer, startRealServer } from '../realServer';
import { describeAccessContract } from './accessContract';
import { describeAuthContract } from './authContract';
import { describeFileContract } from './fileContract';
import { describeInvitationContract } from './invitationContract';
import type { GetProvisioner } from './requests';
import { describeSyncContract } from './syncContract';

const SERVER_START_TIMEOUT_MS = 120_000;

function describeContract(getProvisioner: GetProvisioner): void {
  describeAuthContract(getProvisioner);
  describeSyncContract(getProvisioner);
  describeAccessContract(getProvisioner);
  describeFileContract(getProvisioner);
  describeInvitationContract(getProvisioner);
}

describe('fake API', () => {
  const fakeApi = new FakeApi();

  describeContract(() => fakeApi);
});

describe('real server', () => {
  let server: RealServer;

  beforeAll(async () => {
    server = await startRealServer();
  }, SERVER_START_TIMEOUT_MS);

  afterAll(() => server.stop());

  describeContract(() => server.provisioner);
});
