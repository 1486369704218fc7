import { randomUUID } from 'node:crypto';

import { createTestContext } from '../../test/createTestContext';
import { buildFields } from '../../test/factories';
import type { RepositoryContext } from './context';
import { listPartOutlines } from './parts';
import { countByPartId, summarizeParts } from './partSummaries';
import { createRecord } from './records';

const { projectId } = buildFields('part');

function listPartSummaries({ database }: RepositoryContext) {
  return summarizeParts(
    listPartOutlines(database, projectId),
    countByPartId(database, 'photo', projectId),
    countByPartId(database, 'plot', projectId),
  );
}

it('counts the photos and plots of each part', async () => {
  const context = await createTestContext();
  const first = createRecord(context, 'part', buildFields('part'));
  const second = createRecord(context, 'part', buildFields('part', { partNumber: 2 }));
  createRecord(context, 'photo', buildFields('photo', { partId: first.id }));
  createRecord(context, 'photo', buildFields('photo', { partId: first.id }));
  createRecord(context, 'plot', buildFields('plot', { partId: second.id }));

  expect(listPartSummaries(context)).toMatchObject([
    { photoCount: 2, plotCount: 0 },
    { photoCount: 0, plotCount: 1 },
  ]);
});

it('returns text that looks like JSON unchanged', async () => {
  const context = await createTestContext();
  const fields = { floor: '1', room: '["倉庫"] \\ "A"', materialName: 'null' };
  createRecord(context, 'part', buildFields('part', fields));

  expect(listPartSummaries(context)).toMatchObject([fields]);
});

it('omits the parts of other projects', async () => {
  const context = await createTestContext();
  createRecord(context, 'part', buildFields('part', { projectId: randomUUID() }));

  expect(listPartSummaries(context)).toEqual([]);
});
