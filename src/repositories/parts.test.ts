import { createTestContext } from '../../test/createTestContext';
import { buildFields } from '../../test/factories';
import { addParts, deleteParts, listParts, movePartsBefore } from './parts';
import { createRecord } from './records';

const { projectId, ...plannedPart } = buildFields('part');

test('adding a surveyed part copies its plan and not its finding', async () => {
  const context = await createTestContext();
  const surveyed = createRecord(
    context,
    'part',
    buildFields('part', { judgement: 'present', level: 1, sampleId: 'S-001' }),
  );

  const [copy] = addParts(context, projectId, [surveyed]);

  expect(copy).toMatchObject({
    room: surveyed.room,
    judgement: 'unsurveyed',
    level: null,
    sampleId: null,
  });
});

test('the number of a deleted part is not used again', async () => {
  const context = await createTestContext();
  deleteParts(context, addParts(context, projectId, [plannedPart]));

  expect(addParts(context, projectId, [plannedPart])[0].partNumber).toBe(2);
});

test('a room moves with its parts, which keep their numbers', async () => {
  const context = await createTestContext();
  const hallPart = { ...plannedPart, room: 'Hall' };
  const [officePart, ...hallParts] = addParts(context, projectId, [
    plannedPart,
    hallPart,
    hallPart,
  ]);

  movePartsBefore(context, hallParts, officePart);

  expect(listParts(context.database, projectId).map((part) => part.partNumber)).toEqual([2, 3, 1]);
});

test('nothing is added when the parts would exceed the limit', async () => {
  const context = await createTestContext();

  expect(() => addParts(context, projectId, Array(10_001).fill(plannedPart))).toThrow(RangeError);
  expect(listParts(context.database, projectId)).toEqual([]);
});
