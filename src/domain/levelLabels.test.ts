import { buildRecord } from '../../test/factories';
import type { Point } from './entities';
import { buildRectangle } from './geometry';
import { DEFAULT_LABEL_OFFSET, followAnchor, placeLevelLabels } from './levelLabels';
import type { MapShape } from './shapes';

const FRAME = { left: 0, top: 0, width: 400, height: 400 };
const LAYOUT = { frame: FRAME, canvas: FRAME, markerSize: 32 };

function buildArea(corner: Point, opposite: Point): MapShape {
  return buildRecord('shape', { kind: 'impact', points: buildRectangle(corner, opposite) });
}

function placeLabel(area: MapShape, markerPoints: Point[], otherShapes: MapShape[] = []) {
  return placeLevelLabels([...otherShapes, area], { ...LAYOUT, markerPoints }).get(area.id)!;
}

const largeArea = buildArea([0.25, 0.25], [0.75, 0.75]);

test('a label is inside the top left corner of its area', () => {
  expect(placeLabel(largeArea, [])).toEqual({ anchor: [0.25, 0.25], offset: DEFAULT_LABEL_OFFSET });
});

test('a marker moves the label to the next free corner', () => {
  expect(placeLabel(largeArea, [[0.3, 0.3]])).toEqual({ anchor: [0.75, 0.25], offset: [-18, 14] });
});

test('a text moves the label to the next free corner', () => {
  const text = buildRecord('shape', { kind: 'text', points: [[0.3, 0.28]], text: 'Duct' });

  expect(placeLabel(largeArea, [], [text]).anchor).toEqual([0.75, 0.25]);
});

test('two areas that share a corner use different corners', () => {
  const innerArea = buildArea([0.25, 0.25], [0.5, 0.5]);

  expect(placeLabel(innerArea, [], [largeArea]).anchor).toEqual([0.5, 0.25]);
});

test('the label of an area that a marker fills is outside, along an edge', () => {
  const placement = placeLabel(buildArea([0.45, 0.45], [0.55, 0.55]), [[0.5, 0.5]]);

  expect(placement).toEqual({ anchor: [0.45, 0.45], offset: [13, -9] });
});

test('a label outside its area avoids the adjacent area, which it would seem to name', () => {
  const upperArea = buildArea([0.25, 0.1], [0.75, 0.45]);

  const placement = placeLabel(buildArea([0.45, 0.45], [0.55, 0.55]), [[0.5, 0.5]], [upperArea]);

  expect(placement).toEqual({ anchor: [0.55, 0.55], offset: [-13, 9] });
});

test('an area beyond the canvas keeps its label inside', () => {
  const layout = { ...LAYOUT, frame: { ...FRAME, top: -305 }, markerPoints: [] };

  const placement = placeLevelLabels([largeArea], layout).get(largeArea.id);

  expect(placement).toEqual({ anchor: [0.25, 0.25], offset: DEFAULT_LABEL_OFFSET });
});

test('a label outside its area stays on the drawing', () => {
  const { anchor, offset } = placeLabel(buildArea([0, 0], [0.1, 0.1]), [[0.05, 0.05]]);

  expect({ anchor, offset }).toEqual({ anchor: [0.1, 0.1], offset: [-13, 9] });
});

test('a label is in the part of the drawing that the canvas shows', () => {
  const layout = { ...LAYOUT, frame: { ...FRAME, top: -200 }, markerPoints: [] };

  expect(placeLevelLabels([largeArea], layout).get(largeArea.id)?.anchor).toEqual([0.75, 0.75]);
});

test('without a free position, the label takes the least covered one', () => {
  const coordinates = Array.from({ length: 13 }, (_, index) => index * 0.08);
  const markerPoints = coordinates
    .flatMap((x) => coordinates.map((y): Point => [x, y]))
    .filter(([x, y]) => Math.hypot(x - 0.72, y - 0.72) > 0.01);

  expect(placeLabel(largeArea, markerPoints).anchor).toEqual([0.75, 0.75]);
});

test('an anchor follows its corner while the area is resized', () => {
  const draggedPoints = buildRectangle([0.25, 0.25], [0.5, 1]);

  expect(followAnchor([0.75, 0.75], largeArea.points, draggedPoints)).toEqual([0.5, 1]);
});
