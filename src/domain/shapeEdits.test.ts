import { buildRecord } from '../../test/factories';
import { applyDraft, editShape, EMPTY_DRAFT, isEmptyDraft } from './shapeEdits';

const saved = buildRecord('shape');
const recolored = { ...saved, stroke: '#B91C1C' };

test('a shape that arrives by sync shows beside the edits', () => {
  const draft = editShape(EMPTY_DRAFT, [saved], saved.id, recolored);
  const arrived = buildRecord('shape');

  expect(applyDraft([saved, arrived], draft).map(({ stroke }) => stroke)).toEqual([
    arrived.stroke,
    recolored.stroke,
  ]);
});

test('a second edit keeps the record that the first one opened', () => {
  const draft = editShape(EMPTY_DRAFT, [saved], saved.id, recolored);

  const { editById } = editShape(draft, [{ ...saved, version: 2 }], saved.id, null);

  expect(editById[saved.id]).toEqual({ opened: saved, shape: null });
});

test('changing a shape back leaves nothing to save', () => {
  const draft = editShape(EMPTY_DRAFT, [saved], saved.id, recolored);

  expect(isEmptyDraft(editShape(draft, [saved], saved.id, saved))).toBe(true);
});

test('deleting an unsaved shape leaves nothing to save', () => {
  const draft = editShape(EMPTY_DRAFT, [], saved.id, saved);

  expect(isEmptyDraft(editShape(draft, [], saved.id, null))).toBe(true);
});
