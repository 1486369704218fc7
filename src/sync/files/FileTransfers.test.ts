import path from 'node:path';

import { getLocalFile } from '@/repositories/localFiles';
import { deleteRecord } from '@/repositories/records';

import { buildFields } from '../../../test/factories';
import {
  answerWithError,
  createSyncFixture,
  type SyncFixture,
} from '../../../test/sync/createSyncFixture';

let fixture: SyncFixture;

beforeEach(async () => {
  fixture = await createSyncFixture();
});

describe('a file of another device', () => {
  let file: { fileKey: string; projectId: string };

  beforeEach(async () => {
    const { office, project } = fixture;
    const fileKey = await office.uploadFile(project.id, {
      name: '平面図.pdf',
      mime: 'application/pdf',
      bytes: Buffer.from('drawing'),
    });
    file = { fileKey, projectId: project.id };
    await office.createRecord('drawing', buildFields('drawing', file));
    await fixture.device.sync();
  });

  test('is downloaded once for several callers', async () => {
    const { runtime, services } = fixture.device;

    const [filePath] = await Promise.all([
      runtime.fileTransfers.ensureLocalFile(file),
      runtime.fileTransfers.ensureLocalFile(file),
    ]);

    expect(Buffer.from(await services.files.readBytes(filePath)).toString()).toBe('drawing');
    expect(fixture.device.countRequests(`/files/${file.fileKey}`)).toBe(1);
  });

  test('has a path relative to the document directory', async () => {
    expect(path.isAbsolute(await fixture.device.runtime.fileTransfers.ensureLocalFile(file))).toBe(
      false,
    );
  });

  test('stays intact and usable when a later download would fail', async () => {
    const { runtime, services } = fixture.device;
    await runtime.fileTransfers.ensureLocalFile(file);
    services.network.setConnected(false);

    const filePath = await runtime.fileTransfers.ensureLocalFile(file);

    expect(Buffer.from(await services.files.readBytes(filePath)).toString()).toBe('drawing');
  });

  test('leaves nothing behind when the server answers with an error', async () => {
    const { device } = fixture;
    device.intercept(`/files/${file.fileKey}`, answerWithError(404, 'not_found'));

    await expect(device.runtime.fileTransfers.ensureLocalFile(file)).rejects.toMatchObject({
      status: 404,
    });

    expect(device.services.files.listPaths()).toEqual([]);
  });

  test('leaves nothing behind when the download is cut halfway', async () => {
    const { runtime, services, database } = fixture.device;
    services.fileTransport.download = async (options) => {
      await services.files.writeBytes(options.path, Buffer.from('dra'));
      throw new Error('Connection reset');
    };

    await expect(runtime.fileTransfers.ensureLocalFile(file)).rejects.toMatchObject({
      code: 'unreachable',
    });

    expect(services.files.listPaths()).toEqual([]);
    expect(getLocalFile(database, file.fileKey)).toBeUndefined();
  });
});

describe('the file of a deleted photo', () => {
  test('is never uploaded when the photo had not been sent', async () => {
    const { device, part } = fixture;
    deleteRecord(device.context, 'photo', await device.takePhoto(part));

    await device.sync();

    expect(device.countRequests('/files')).toBe(0);
    expect(device.services.files.listPaths()).toEqual([]);
  });

  test('stays while the delete can still be withdrawn', async () => {
    const { device, office, part } = fixture;
    const photo = await device.takePhoto(part);
    await device.sync();
    deleteRecord(device.context, 'part', part);
    await office.updateRecord('part', part.id, { notes: 'causes a conflict' });

    await device.sync();

    expect(device.hasFile(photo.fileKey)).toBe(true);
  });

  test('is uploaded when this user deleted its part, which a colleague can restore', async () => {
    const { device, fakeApi, part } = fixture;
    const photo = await device.takePhoto(part);
    deleteRecord(device.context, 'part', part);

    await device.sync();

    expect(fakeApi.state.files.has(photo.fileKey)).toBe(true);
  });

  test('is given up when its upload had failed', async () => {
    const { device, part } = fixture;
    const photo = await device.takePhoto(part);
    device.intercept('/files', answerWithError(409, 'file_conflict'));
    await device.sync();

    deleteRecord(device.context, 'photo', photo);
    await device.sync();

    expect(device.status.pendingCount).toBe(0);
  });

  test('stays until it is confirmed when a colleague deleted its part', async () => {
    const { device, office, part } = fixture;
    const photo = await device.takePhoto(part);
    const repairServer = device.intercept('/files', answerWithError(503, 'unavailable'));
    await device.sync();
    await office.deleteRecord('part', part.id, [photo.id]);
    await device.sync();
    expect(device.hasFile(photo.fileKey)).toBe(true);

    repairServer();
    await device.restart();
    await device.sync();
    await device.sync();

    expect(fixture.fakeApi.state.files.has(photo.fileKey)).toBe(true);
    expect(device.hasFile(photo.fileKey)).toBe(false);
  });
});
