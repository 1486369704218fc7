import type { Part } from '@/domain/entities';
import { purgeProject } from '@/sync/pull/purge';

import { createTestContext } from '../../../test/createTestContext';
import { buildFields } from '../../../test/factories';
import type { RepositoryContext } from '../context';
import { listPartOutlines } from '../parts';
import { createRecord, deleteRecord, runTransaction, updateRecord } from '../records';

let context: RepositoryContext;
let part: Part;

function listRooms(projectId = part.projectId): string[] {
  return listPartOutlines(context.database, projectId).map(({ room }) => room);
}

beforeEach(async () => {
  context = await createTestContext();
  const project = createRecord(context, 'project', buildFields('project'));
  part = createRecord(
    context,
    'part',
    buildFields('part', { projectId: project.id, room: 'Hall' }),
  );
  listRooms();
});

test('a cached list shows an edit', () => {
  updateRecord(context, 'part', part, { room: 'Roof' });

  expect(listRooms()).toEqual(['Roof']);
});

test.each([1, 300])('a cached list shows %d new parts', (partCount) => {
  const fields = buildFields('part', { projectId: part.projectId });
  Array.from({ length: partCount }, () => createRecord(context, 'part', fields));

  expect(listRooms()).toHaveLength(1 + partCount);
});

test('a cached list drops a deleted part', () => {
  deleteRecord(context, 'part', part);

  expect(listRooms()).toEqual([]);
});

test('the parts of two projects stay apart', () => {
  const otherPart = createRecord(context, 'part', buildFields('part', { room: 'Annex' }));

  expect([listRooms(), listRooms(otherPart.projectId)]).toEqual([['Hall'], ['Annex']]);
});

test('an edit that was read and then rolled back is not kept', () => {
  const editAndFail = (): void => {
    updateRecord(context, 'part', part, { room: 'Roof' });
    listRooms();
    throw new Error('The disk is full');
  };

  expect(() => runTransaction(context, editAndFail)).toThrow('The disk is full');
  expect(listRooms()).toEqual(['Hall']);
});

test('a purge empties the cached list', () => {
  runTransaction(context, () => purgeProject(context, part.projectId));

  expect(listRooms()).toEqual([]);
});
