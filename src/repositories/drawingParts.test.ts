import { parts, plots, shapes } from '@/db/schema';

import { createTestContext } from '../../test/createTestContext';
import { buildRecord } from '../../test/factories';
import { listDrawingParts } from './drawingParts';

const DRAWING_ID = 'drawing-1';

async function createDatabaseWithPart() {
  const { database } = await createTestContext();
  const part = buildRecord('part');
  database.insert(parts).values(part).run();
  return { database, part };
}

it('lists a part that is plotted on the drawing', async () => {
  const { database, part } = await createDatabaseWithPart();
  const plot = buildRecord('plot', { drawingId: DRAWING_ID, partId: part.id });
  database.insert(plots).values(plot).run();

  expect(listDrawingParts(database, DRAWING_ID)).toEqual([part]);
});

it('lists a part that only a shape of the drawing refers to', async () => {
  const { database, part } = await createDatabaseWithPart();
  const shape = buildRecord('shape', { drawingId: DRAWING_ID, partId: part.id });
  database.insert(shapes).values(shape).run();

  expect(listDrawingParts(database, DRAWING_ID)).toEqual([part]);
});

it('omits a part that is plotted on another drawing', async () => {
  const { database, part } = await createDatabaseWithPart();
  const plot = buildRecord('plot', { drawingId: 'drawing-2', partId: part.id });
  database.insert(plots).values(plot).run();

  expect(listDrawingParts(database, DRAWING_ID)).toEqual([]);
});
