import {
  createFaultFixture,
  expectPhotoOnServer,
  startDeployment,
  waitUntilSynced,
  type Deployment,
} from './faultFixture';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const readSystemTime = Date.now;

let deployment: Deployment;

beforeAll(async () => (deployment = await startDeployment()));
afterAll(() => deployment.stop());
afterEach(() => jest.restoreAllMocks());

describe.each([
  ['ahead', YEAR_MS],
  ['behind', -YEAR_MS],
])('with the clock a year %s', (_direction, offsetMs) => {
  beforeEach(() => {
    jest.spyOn(Date, 'now').mockImplementation(() => readSystemTime() + offsetMs);
  });

  test('the device reports its clock until it is corrected', async () => {
    const { device } = await createFaultFixture(deployment);
    expect(device.status.isClockWrong).toBe(true);

    jest.restoreAllMocks();
    await device.sync();

    expect(device.status.isClockWrong).toBe(false);
  });

  test('a photo is sent, and its record takes the time of the server', async () => {
    const { device, office, part } = await createFaultFixture(deployment);

    const photo = await device.takePhoto(part);
    await waitUntilSynced(device);

    await expectPhotoOnServer(office, photo);
    const storedTime = Date.parse(device.getRecord('photo', photo.id).updatedAt);
    expect(Date.parse(photo.updatedAt) - storedTime).toBeCloseTo(offsetMs, -6);
  });

  test("a colleague's later edit replaces the device's", async () => {
    const { device, office, part } = await createFaultFixture(deployment);
    device.edit('part', part.id, { notes: 'mine' });
    await waitUntilSynced(device);

    await office.updateRecord('part', part.id, { notes: 'theirs' });
    await device.sync();

    expect(device.getRecord('part', part.id).notes).toBe('theirs');
  });

  test('concurrent edits are a conflict, whichever seems newer', async () => {
    const { device, office, part } = await createFaultFixture(deployment);
    await office.updateRecord('part', part.id, { notes: 'theirs' });

    device.edit('part', part.id, { notes: 'mine' });
    await device.sync();

    expect(device.status.conflictCount).toBe(1);
  });
});
