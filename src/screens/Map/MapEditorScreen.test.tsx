import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Point } from '@/domain/entities';
import { buildRectangle } from '@/domain/geometry';
import { LEVEL_APPEARANCE, STROKE_COLORS } from '@/theme/appearance';

import { dragOnCanvas, getCanvas, layOutCanvas, tapCanvas } from '../../../test/canvas';
import { openProject, press, renderApp, type RenderedApp } from '../../../test/renderApp';
import { seedMap, type MapSeed, type SeededMap } from '../../../test/seedMap';

const TOP_LEFT: Point = [0.25, 0.25];
const BOTTOM_RIGHT: Point = [0.5, 0.5];
const INSIDE: Point = [0.375, 0.375];
const SAVED_RECTANGLE: MapSeed = { shapes: [{ kind: 'rect', points: [TOP_LEFT, BOTTOM_RIGHT] }] };
const LEVEL_2_PART: MapSeed = { parts: [{ judgement: 'present', level: 2 }], positions: [INSIDE] };

async function reopenEditor({ seeded }: RenderedApp<SeededMap>): Promise<void> {
  await openProject(seeded.project.name, 'Map');
  await press('Edit map');
  await layOutCanvas();
}

async function openEditor(seed: MapSeed = {}): Promise<RenderedApp<SeededMap>> {
  const app = await renderApp({ seed: ({ api }) => seedMap(api, seed) });
  await reopenEditor(app);
  return app;
}

async function expectSavedShapes(
  { api }: RenderedApp<SeededMap>,
  expected: object[],
): Promise<void> {
  await press('Save');
  await press('Sync now');
  await waitFor(async () => expect(await api.listRecords('shape')).toMatchObject(expected));
}

function queryLevelLabel(level: number) {
  return within(screen.getByTestId('map-layers')).queryByText(`L${level}`);
}

test.each([
  ['Line', 'line'],
  ['Rectangle', 'rect'],
  ['Arrow', 'arrow'],
])('a drag with the %s tool saves a shape in the chosen colour', async (tool, kind) => {
  const app = await openEditor();
  await press(tool, 'radio');
  await press('Blue', 'radio');

  await dragOnCanvas(TOP_LEFT, BOTTOM_RIGHT);

  await expectSavedShapes(app, [
    { kind, points: [TOP_LEFT, BOTTOM_RIGHT], stroke: STROKE_COLORS.blue },
  ]);
});

test('a second finger cancels the shape being drawn', async () => {
  await openEditor();

  await dragOnCanvas(TOP_LEFT, BOTTOM_RIGHT, 2);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('a tap on the first corner closes a polygon', async () => {
  const app = await openEditor();
  const points: Point[] = [TOP_LEFT, [0.5, 0.25], BOTTOM_RIGHT];
  await press('Polygon', 'radio');

  for (const point of [...points, TOP_LEFT]) await tapCanvas(point);

  await expectSavedShapes(app, [{ kind: 'polygon', points }]);
});

test('an outline of two corners is refused and kept', async () => {
  await openEditor();
  await tapCanvas(TOP_LEFT);
  await tapCanvas(BOTTOM_RIGHT);

  await press('Save');

  expect(await screen.findByText(/needs at least 3 corners/)).toBeOnTheScreen();
  expect(screen.getByText('2 corners')).toBeOnTheScreen();
});

test('text is saved where it was tapped', async () => {
  const app = await openEditor();
  await press('Text', 'radio');
  await tapCanvas(INSIDE);

  fireEvent.changeText(screen.getByDisplayValue(''), '天井裏 <b>');
  await press('Done');

  await expectSavedShapes(app, [{ kind: 'text', points: [INSIDE], text: '天井裏 <b>' }]);
});

test('empty text is refused beside its field', async () => {
  await openEditor();
  await press('Text', 'radio');
  await tapCanvas(INSIDE);

  await press('Done');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
});

test('an impact area around a marker takes its part and level', async () => {
  const app = await openEditor(LEVEL_2_PART);

  await dragOnCanvas(TOP_LEFT, BOTTOM_RIGHT);

  await expectSavedShapes(app, [
    {
      partId: app.seeded.parts[0]?.id,
      level: 2,
      fill: LEVEL_APPEARANCE[2].color,
      points: buildRectangle(TOP_LEFT, BOTTOM_RIGHT),
    },
  ]);
});

test('a linked area follows a change of its part’s level', async () => {
  const app = await openEditor(LEVEL_2_PART);
  await dragOnCanvas(TOP_LEFT, BOTTOM_RIGHT);

  await app.api.updateRecord('part', app.seeded.parts[0]!.id, { level: 1 });
  await app.notifyChange();

  await waitFor(() => expect(queryLevelLabel(1)).toBeOnTheScreen());
});

test('choosing another level removes the link', async () => {
  const app = await openEditor(LEVEL_2_PART);
  await dragOnCanvas(TOP_LEFT, BOTTOM_RIGHT);

  await press('Level 3', 'radio');

  await expectSavedShapes(app, [{ partId: null, level: 3 }]);
});

test('an area can be linked to a part from the list', async () => {
  const app = await openEditor({ parts: LEVEL_2_PART.parts });
  await dragOnCanvas(TOP_LEFT, BOTTOM_RIGHT);

  await press('Link to a part');
  await press(/^Part 1,/, 'radio');

  await expectSavedShapes(app, [{ partId: app.seeded.parts[0]?.id, level: 2 }]);
});

test('a selected shape can be moved', async () => {
  const app = await openEditor(SAVED_RECTANGLE);
  await tapCanvas(INSIDE);

  await dragOnCanvas(INSIDE, [0.625, 0.375]);

  await expectSavedShapes(app, [
    {
      points: [
        [0.5, 0.25],
        [0.75, 0.5],
      ],
    },
  ]);
});

test('a handle reshapes the selected shape', async () => {
  const app = await openEditor(SAVED_RECTANGLE);
  await tapCanvas(INSIDE);

  await dragOnCanvas(BOTTOM_RIGHT, [0.75, 0.75]);

  await expectSavedShapes(app, [{ points: [TOP_LEFT, [0.75, 0.75]] }]);
});

test('a selected shape can be deleted', async () => {
  const app = await openEditor(SAVED_RECTANGLE);
  await tapCanvas(INSIDE);

  await press('Delete shape');

  await expectSavedShapes(app, []);
});

test('undo removes a new area and redo brings it back', async () => {
  await openEditor();
  await dragOnCanvas(TOP_LEFT, BOTTOM_RIGHT);

  await press('Undo');
  expect(queryLevelLabel(1)).toBeNull();

  await press('Redo');
  expect(queryLevelLabel(1)).toBeOnTheScreen();
});

test('leaving with unsaved shapes asks first', async () => {
  await openEditor();
  await dragOnCanvas(TOP_LEFT, BOTTOM_RIGHT);

  await press('Back');
  await press('Keep editing');

  expect(within(getCanvas()).getByRole('button', { name: 'Delete shape' })).toBeOnTheScreen();
});

test('unsaved shapes survive a restart', async () => {
  const app = await openEditor();
  await dragOnCanvas(TOP_LEFT, BOTTOM_RIGHT);

  await app.restart();
  await reopenEditor(app);

  await expectSavedShapes(app, [{ kind: 'impact' }]);
});

test('the Map tab points to shapes that a restart left unsaved', async () => {
  const app = await openEditor();
  await dragOnCanvas(TOP_LEFT, BOTTOM_RIGHT);

  await app.restart();
  await openProject(app.seeded.project.name, 'Map');

  expect(await screen.findByText(/has unsaved shapes/)).toBeOnTheScreen();
});

test('discarded shapes do not return', async () => {
  await openEditor();
  await dragOnCanvas(TOP_LEFT, BOTTOM_RIGHT);
  await press('Back');
  await press('Discard');

  await press('Edit map');
  await layOutCanvas();

  expect(queryLevelLabel(1)).toBeNull();
});

test('saving over a colleague’s edit of the same shape is a conflict', async () => {
  const app = await openEditor(SAVED_RECTANGLE);
  await tapCanvas(INSIDE);
  await press('Blue', 'radio');
  const [shape] = await app.api.listRecords('shape');
  await app.api.updateRecord('shape', shape!.id, { stroke: STROKE_COLORS.green });
  await app.notifyChange();

  await press('Save');
  await press('Sync now');

  expect(await screen.findAllByText(/1 conflict/)).not.toHaveLength(0);
});
