import { randomUUID } from 'node:crypto';

import { v5 as uuidV5 } from 'uuid';

import type { EntityName, Part, Photo, Project } from '@/domain/entities';

import type { Account } from '../../dev/server/Provisioner';
import { buildFields, buildRecord } from '../factories';
import { seedProject } from '../seedProject';
import { TestCompany } from '../TestCompany';
import {
  buildChange,
  buildCreate,
  type GetProvisioner,
  pullPage,
  pushChanges,
  sendRequest,
} from './requests';

export function describeSyncContract(getProvisioner: GetProvisioner): void {
  describe('push and pull', () => {
    let admin: Account;
    let project: Project;
    let part: Part;

    beforeEach(async () => {
      ({ admin } = await TestCompany.create(getProvisioner()));
      ({ project } = await seedProject(admin.api));
      part = await admin.api.createRecord('part', buildFields('part', { projectId: project.id }));
    });

    it('refuses a shape that links an unknown part', async () => {
      const projectId = project.id;
      const drawing = await admin.api.createRecord(
        'drawing',
        buildFields('drawing', { projectId }),
      );
      const fields = { projectId, drawingId: drawing.id, partId: randomUUID() };

      const [result] = await pushChanges(admin, buildCreate('shape', fields));

      expect(result).toMatchObject({ status: 'invalid', error: { code: 'invalid_reference' } });
    });

    function createPhoto(): Promise<Photo> {
      return admin.api.createRecord(
        'photo',
        buildFields('photo', { projectId: project.id, partId: part.id }),
      );
    }

    it('returns every entity with the fields of its record type', async () => {
      const projectId = project.id;
      const drawing = await admin.api.createRecord(
        'drawing',
        buildFields('drawing', { projectId }),
      );
      await createPhoto();
      await pushChanges(
        admin,
        buildCreate('plot', { projectId, drawingId: drawing.id, partId: part.id }),
        buildCreate('shape', { projectId, drawingId: drawing.id }),
        buildCreate('govReport', { projectId }, projectId),
        buildCreate('reportFile', { projectId }),
        buildCreate('sample', { projectId, sampleId: '試料-1' }, uuidV5('試料-1', projectId)),
      );

      const { company: _companies, user: _users, ...records } = (await pullPage(admin)).records;

      for (const [entity, [record]] of Object.entries(records)) {
        const expectedKeys = Object.keys(buildRecord(entity as EntityName)).sort();
        expect({ entity, keys: Object.keys(record ?? {}).sort() }).toEqual({
          entity,
          keys: expectedKeys,
        });
      }
    });

    it('returns only what changed after the cursor', async () => {
      const { cursor } = await pullPage(admin);
      await pushChanges(admin, buildChange('update', 'part', part, { room: '機械室' }));

      const { records } = await pullPage(admin, cursor);

      expect(Object.values(records).flat()).toEqual([
        { ...part, room: '機械室', version: 2, updatedAt: expect.any(String) },
      ]);
    });

    it('answers a repeated change with its first result', async () => {
      const change = buildChange('update', 'part', part, { room: 'Hall' });
      await pushChanges(admin, change);

      expect(await pushChanges(admin, change)).toEqual([
        { id: change.id, status: 'applied', version: 2 },
      ]);
    });

    it('reports a stale baseVersion as a conflict with the current record', async () => {
      const currentPart = await admin.api.updateRecord('part', part.id, { room: 'Hall' });

      const [result] = await pushChanges(
        admin,
        buildChange('update', 'part', part, { room: 'Lobby' }),
      );

      expect(result).toMatchObject({
        status: 'conflict',
        version: 2,
        record: currentPart,
        error: { code: 'version_conflict' },
      });
    });

    it('reports a second create of one id as a conflict', async () => {
      const create = buildCreate('govReport', { projectId: project.id }, project.id);

      const [, result] = await pushChanges(admin, create, { ...create, id: randomUUID() });

      expect(result).toMatchObject({ status: 'conflict', error: { code: 'already_exists' } });
    });

    it('applies the changes after an invalid one', async () => {
      const results = await pushChanges(
        admin,
        buildChange('update', 'part', part, { judgement: 'present' }),
        buildChange('update', 'part', part, { room: 'Hall' }),
      );

      expect(results).toMatchObject([
        { status: 'invalid', error: { fields: { level: expect.any(String) } } },
        { status: 'applied' },
      ]);
    });

    it('assigns a colliding part the next number above the batch', async () => {
      const [result] = await pushChanges(
        admin,
        buildCreate('part', { projectId: project.id, partNumber: 1 }),
        buildCreate('part', { projectId: project.id, partNumber: 2 }),
      );

      expect(result).toMatchObject({ status: 'applied', record: { partNumber: 3 } });
    });

    it('counts report files of one name', async () => {
      const results = await pushChanges(
        admin,
        ...['a.pdf', 'b.pdf', 'a.pdf'].map((fileName) =>
          buildCreate('reportFile', { projectId: project.id, fileName }),
        ),
      );

      expect(results.map(({ record }) => record?.version)).toEqual([1, 1, 2]);
    });

    it('refuses a delete that does not list a child', async () => {
      const photo = await createPhoto();

      const [result] = await pushChanges(
        admin,
        buildChange('delete', 'part', part, { childIds: [] }),
      );

      expect(result).toMatchObject({
        status: 'conflict',
        error: { code: 'unseen_children', childIds: [photo.id] },
      });
    });

    it('reports a deleted part and its children as deleted', async () => {
      const photo = await createPhoto();
      const { cursor } = await pullPage(admin);
      await admin.api.deleteRecord('part', part.id, [photo.id]);

      expect((await pullPage(admin, cursor)).deletedRecords).toEqual([
        { entity: 'part', id: part.id },
        { entity: 'photo', id: photo.id },
      ]);
    });

    it('reports an edit of a deleted part as a conflict', async () => {
      await admin.api.deleteRecord('part', part.id);

      const [result] = await pushChanges(
        admin,
        buildChange('update', 'part', part, { room: 'Hall' }),
      );

      expect(result).toMatchObject({
        status: 'conflict',
        version: 2,
        isDeleted: true,
        record: { id: part.id },
        error: { code: 'record_deleted' },
      });
    });

    it('reports a photo of a deleted part as a conflict', async () => {
      await admin.api.deleteRecord('part', part.id);

      const [result] = await pushChanges(
        admin,
        buildCreate('photo', { projectId: project.id, partId: part.id }),
      );

      expect(result).toMatchObject({
        status: 'conflict',
        error: { code: 'parent_deleted', deletedParents: [{ entity: 'part', id: part.id }] },
      });
    });

    it('restores a part with its edit and its children', async () => {
      const photo = await createPhoto();
      await admin.api.deleteRecord('part', part.id, [photo.id]);
      const { cursor } = await pullPage(admin);

      await pushChanges(
        admin,
        buildChange('restore', 'part', { ...part, version: 2 }, { room: 'Hall' }),
      );

      expect((await pullPage(admin, cursor)).records).toMatchObject({
        part: [{ room: 'Hall', version: 3 }],
        photo: [photo],
      });
    });

    it('archives a deleted project', async () => {
      const [result] = await pushChanges(admin, buildChange('delete', 'project', project));

      expect(result?.record).toMatchObject({ status: 'archived', archivedAt: expect.any(String) });
    });

    it('restores the previous status of an archived project', async () => {
      await admin.api.updateRecord('project', project.id, { status: 'reporting' });
      await admin.api.deleteRecord('project', project.id);

      const [result] = await pushChanges(admin, buildChange('restore', 'project', project));

      expect(result?.record).toMatchObject({ status: 'reporting', archivedAt: null });
    });

    it('answers 410 to a cursor of another epoch', async () => {
      const response = await sendRequest(admin, {
        url: '/sync/pull',
        params: { since: `${randomUUID()}.1` },
      });

      expect(response).toMatchObject({ status: 410, data: { error: { code: 'epoch_mismatch' } } });
    });
  });
}
