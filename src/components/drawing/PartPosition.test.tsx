import { screen } from '@testing-library/react-native';

import { layOutCanvas } from '../../../test/canvas';
import { openProject, press, renderApp } from '../../../test/renderApp';
import { seedMap, type MapSeed } from '../../../test/seedMap';

async function openPart(seed: MapSeed): Promise<void> {
  const { seeded } = await renderApp({ isTablet: true, seed: ({ api }) => seedMap(api, seed) });
  await openProject(seeded.project.name, 'Survey');
  await press(/^Part 1,/);
}

test('an unplotted part opens the drawing of its floor', async () => {
  await openPart({ drawingCount: 2, parts: [{ floor: '2F' }] });

  await press('Plot on the drawing');

  expect(screen.getByRole('button', { name: 'Drawing: 2F floor plan' })).toBeOnTheScreen();
});

test('a plotted part with a level opens the editor with that part linked', async () => {
  await openPart({ parts: [{ judgement: 'present', level: 2 }], positions: [[0.5, 0.5]] });

  await press('Draw impact area');
  await layOutCanvas();

  expect(screen.getByRole('button', { name: 'Part 1 · Ceiling' })).toBeOnTheScreen();
});
