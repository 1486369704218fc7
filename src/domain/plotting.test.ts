import { buildRecord } from '../../test/factories';
import type { Part } from './entities';
import { buildRectangle } from './geometry';
import {
  buildMarkers,
  chooseDrawing,
  findEnclosedPart,
  findFocusPoint,
  findNextUnplottedPart,
  type Marker,
} from './plotting';

const firstFloor = buildRecord('drawing', { floor: '1F' });
const secondFloor = buildRecord('drawing', { floor: '2F' });
const drawings = [firstFloor, secondFloor];

function buildMarker(fields: Partial<Part>, x: number): Marker {
  const part = buildRecord('part', fields);
  return { part, plot: buildRecord('plot', { partId: part.id, x, y: 0.5 }) };
}

test('a plot whose part has not arrived has no marker', () => {
  expect(buildMarkers([buildRecord('plot')], new Map())).toEqual([]);
});

describe('chooseDrawing', () => {
  test('chooses the floor of the part, in either character width', () => {
    expect(chooseDrawing(buildRecord('part', { floor: '２Ｆ' }), drawings, [], firstFloor)).toBe(
      secondFloor,
    );
  });

  test('prefers the drawing that has the marker of the part', () => {
    const part = buildRecord('part', { floor: '1F' });
    const plot = buildRecord('plot', { partId: part.id, drawingId: secondFloor.id });

    expect(chooseDrawing(part, drawings, [plot], firstFloor)).toBe(secondFloor);
  });

  test('keeps the open drawing when the floor has none', () => {
    expect(chooseDrawing(buildRecord('part', { floor: 'RF' }), drawings, [], secondFloor)).toBe(
      secondFloor,
    );
  });
});

describe('findNextUnplottedPart', () => {
  const skipped = buildRecord('part', { order: 1 });
  const current = buildRecord('part', { order: 2 });
  const upstairs = buildRecord('part', { order: 3, floor: '2F' });
  const following = buildRecord('part', { order: 4 });

  test('continues after the current part', () => {
    expect(findNextUnplottedPart([skipped, current, following], current)).toBe(following);
  });

  test('returns to a skipped part before it changes floor', () => {
    expect(findNextUnplottedPart([skipped, current, upstairs], current)).toBe(skipped);
  });
});

test('an unplotted part is focused at a marker of its room', () => {
  const markers = [buildMarker({ room: 'Hall' }, 0.1), buildMarker({ room: 'WC' }, 0.8)];

  expect(findFocusPoint(buildRecord('part', { room: 'WC' }), markers)).toEqual([0.8, 0.5]);
});

test('the enclosed part is the most hazardous one inside the area', () => {
  const expected = buildMarker({ level: 2 }, 0.3);
  const markers = [
    buildMarker({ level: null }, 0.1),
    buildMarker({ level: 3 }, 0.2),
    expected,
    buildMarker({ level: 1 }, 0.9),
  ];

  expect(findEnclosedPart(buildRectangle([0, 0], [0.5, 1]), markers)).toBe(expected.part);
});
