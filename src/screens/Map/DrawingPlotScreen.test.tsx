import { act, screen, waitFor, within } from '@testing-library/react-native';

import { buildRectangle } from '@/domain/geometry';
import { colors } from '@/theme/theme';

import { dragOnCanvas, getCanvas, layOutCanvas, tapCanvas } from '../../../test/canvas';
import { openProject, press, renderApp, type RenderedApp } from '../../../test/renderApp';
import { seedMap, type MapSeed, type SeededMap } from '../../../test/seedMap';

async function openPlotScreen(seed: MapSeed): Promise<RenderedApp<SeededMap>> {
  const app = await renderApp({ seed: ({ api }) => seedMap(api, seed) });
  await openProject(app.seeded.project.name, 'Map');
  await press(/^Plot /);
  await layOutCanvas();
  return app;
}

async function expectSyncedPlots(
  { api }: RenderedApp<SeededMap>,
  expected: object[],
): Promise<void> {
  await press('Sync now');
  await waitFor(async () => expect(await api.listRecords('plot')).toMatchObject(expected));
}

function queryMarker(partNumber: number) {
  return within(getCanvas()).queryByLabelText(new RegExp(`^Marker ${partNumber},`));
}

async function runAssistiveAction(elementLabel: RegExp, actionName: string): Promise<void> {
  const element = within(getCanvas()).getByRole('img', { name: elementLabel });
  await act(async () => element.props.onAccessibilityAction({ nativeEvent: { actionName } }));
}

test('a tap stores a marker for the current part', async () => {
  const app = await openPlotScreen({ parts: [{}] });

  await tapCanvas([0.25, 0.75]);

  await expectSyncedPlots(app, [{ partId: app.seeded.parts[0]?.id, x: 0.25, y: 0.75 }]);
});

test('an assistive action places a marker at the centre', async () => {
  const app = await openPlotScreen({ parts: [{}] });

  await runAssistiveAction(/^Drawing /, 'Place a marker at the centre');

  await expectSyncedPlots(app, [{ x: 0.5, y: 0.5 }]);
});

test('assistive actions move a marker in steps', async () => {
  const app = await openPlotScreen({ parts: [{}] });
  await tapCanvas([0.5, 0.5]);

  await runAssistiveAction(/^Marker 1,/, 'Move right');
  await runAssistiveAction(/^Marker 1,/, 'Move up');

  await expectSyncedPlots(app, [{ x: 0.52, y: 0.48 }]);
});

test('three parts take three taps', async () => {
  await openPlotScreen({ parts: [{}, {}, {}] });

  for (const x of [0.2, 0.4, 0.6]) await tapCanvas([x, 0.5]);

  expect(screen.getByText('Every part is plotted.')).toBeOnTheScreen();
});

test('without auto-advance a second tap marks the same part again', async () => {
  await openPlotScreen({ parts: [{}, {}] });
  await press('Auto-advance', 'checkbox');

  await tapCanvas([0.2, 0.5]);
  await tapCanvas([0.6, 0.5]);

  expect(within(getCanvas()).getAllByLabelText(/^Marker 1,/)).toHaveLength(2);
});

test('a tap beside the drawing places no marker', async () => {
  await openPlotScreen({ parts: [{}] });

  await tapCanvas([1.1, 0.5]);

  expect(queryMarker(1)).toBeNull();
});

test('undo removes the last marker and makes its part current again', async () => {
  await openPlotScreen({ parts: [{}, {}] });
  await tapCanvas([0.2, 0.5]);

  await press('Undo marker 1');

  expect(queryMarker(1)).toBeNull();
  expect(screen.getByText('Plot part 1')).toBeOnTheScreen();
});

test('the marker placed last can be dragged', async () => {
  const app = await openPlotScreen({ parts: [{}, {}] });
  await tapCanvas([0.25, 0.5]);

  await dragOnCanvas([0.25, 0.5], [0.75, 0.5]);

  await expectSyncedPlots(app, [{ x: 0.75, y: 0.5 }]);
});

test('a drag that starts on the marker of another part moves nothing', async () => {
  await openPlotScreen({ parts: [{}, { room: 'Hall' }], positions: [[0.25, 0.5]] });

  await dragOnCanvas([0.25, 0.5], [0.75, 0.5]);

  expect(queryMarker(1)).toHaveStyle({ left: '25%' });
});

test('a tapped marker of the current part can be deleted', async () => {
  const app = await openPlotScreen({ parts: [{}], positions: [[0.25, 0.5]] });
  await press(/^Part 1,/, 'radio');
  await tapCanvas([0.25, 0.5]);

  await press('Delete marker');

  await expectSyncedPlots(app, []);
});

test('a tap on the marker of another part opens that part', async () => {
  await openPlotScreen({
    parts: [{ location: 'duct' }, { room: 'Hall' }],
    positions: [[0.25, 0.5]],
  });

  await tapCanvas([0.25, 0.5]);

  expect(await screen.findByRole('heading', { name: 'Duct · Gypsum board' })).toBeOnTheScreen();
});

test('the legend lists an unplotted part in red', async () => {
  await openPlotScreen({ parts: [{ location: 'duct' }] });

  const row = within(screen.getByRole('radio', { name: /^Part 1,/ }));

  expect(row.getByText('Duct · Gypsum board')).toHaveStyle({ color: colors.danger });
});

test('choosing a part in the legend opens the drawing of its floor', async () => {
  await openPlotScreen({ drawingCount: 2, parts: [{}, { floor: '2F' }] });

  await press(/^Part 2,/, 'radio');

  expect(screen.getByRole('button', { name: 'Drawing: 2F floor plan' })).toBeOnTheScreen();
});

test('choosing another floor continues with a part of that floor', async () => {
  await openPlotScreen({ drawingCount: 2, parts: [{}, { floor: '2F' }] });

  await press('Drawing: 1F floor plan');
  await press(/^2F floor plan/, 'radio');

  expect(screen.getByText('Plot part 2')).toBeOnTheScreen();
});

test('a tap places no marker once the project is archived', async () => {
  const app = await openPlotScreen({ parts: [{}] });
  await app.api.deleteRecord('project', app.seeded.project.id);
  await app.notifyChange();
  await screen.findByText('Read-only');

  await tapCanvas([0.25, 0.75]);

  expect(queryMarker(1)).toBeNull();
});

test('a level label makes room for a new marker', async () => {
  const points = buildRectangle([0.25, 0.25], [0.75, 0.75]);
  await openPlotScreen({ parts: [{}], shapes: [{ kind: 'impact', level: 1, points }] });

  await tapCanvas([0.27, 0.27]);

  await waitFor(() =>
    expect(within(getCanvas()).getByTestId('label-anchor')).toHaveStyle({
      left: '75%',
      top: '25%',
    }),
  );
});
