import { toMapShape } from '@/domain/shapeEdits';

import { createTestContext } from '../../test/createTestContext';
import { buildFields, buildRecord } from '../../test/factories';
import { createRecord } from './records';
import { listDrawingShapes, saveShapeEdits } from './shapes';

test('an area whose part was deleted is saved without the link', async () => {
  const context = await createTestContext();
  const drawing = createRecord(context, 'drawing', buildFields('drawing'));
  const shape = toMapShape(buildRecord('shape', { partId: context.createId(), level: 2 }));

  saveShapeEdits(context, drawing, [{ opened: null, shape }]);

  expect(listDrawingShapes(context.database, drawing.id)).toMatchObject([
    { partId: null, level: 2 },
  ]);
});
