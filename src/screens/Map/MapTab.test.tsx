import { screen, waitFor } from '@testing-library/react-native';

import { layOutCanvas } from '../../../test/canvas';
import { buildFields } from '../../../test/factories';
import { openProject, press, renderApp, t, type RenderedApp } from '../../../test/renderApp';
import { seedMap, type SeededMap } from '../../../test/seedMap';
import { seedProject } from '../../../test/seedProject';

async function openMapTab(): Promise<RenderedApp<SeededMap>> {
  const app = await renderApp({
    seed: ({ api }) => seedMap(api, { parts: [{}, {}, {}], positions: [[0.5, 0.5]] }),
  });
  await openProject(app.seeded.project.name, 'Map');
  await layOutCanvas();
  return app;
}

test('a project without drawings leads to the Drawings tab', async () => {
  const { seeded } = await renderApp({ seed: ({ api }) => seedProject(api) });
  await openProject(seeded.project.name, 'Map');

  await press('Go to Drawings');

  expect(screen.getByRole('tab', { name: 'Drawings' })).toBeSelected();
});

test('the plot button counts the unplotted parts', async () => {
  await openMapTab();

  expect(screen.getByRole('button', { name: 'Plot 2 parts' })).toBeOnTheScreen();
});

test('a drawing that its device has not uploaded says so', async () => {
  const { seeded } = await renderApp({
    async seed({ api }) {
      const { project } = await seedProject(api);
      await api.createRecord('drawing', buildFields('drawing', { projectId: project.id }));
      return project;
    },
  });

  await openProject(seeded.name, 'Map');

  expect(await screen.findByText(t('drawings.file.notUploaded.title'))).toBeOnTheScreen();
});

test('an archived project offers no editing', async () => {
  const app = await openMapTab();

  await app.api.deleteRecord('project', app.seeded.project.id);
  await app.notifyChange();

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Edit map' })).toBeNull());
});

test('the shared PDF embeds the map as a data URI', async () => {
  const { services } = await openMapTab();

  await press('Share as PDF');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = services.sharing.sharedFiles as [{ name: string; bytes: Uint8Array }];
  expect(name).toBe('Minato Office Building 1F floor plan location map.pdf');
  expect(Buffer.from(bytes).toString()).toContain(
    `src="data:image/jpeg;base64,${btoa('captured view')}"`,
  );
});

test('the shared PDF says how many parts have no marker', async () => {
  const { services } = await openMapTab();

  await press('Share as PDF');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  const html = Buffer.from(services.sharing.sharedFiles[0]!.bytes).toString();
  expect(html).toContain('2 parts are on no map');
});
