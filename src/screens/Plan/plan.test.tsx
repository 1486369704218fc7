import { readFileSync } from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';

import { seedPhoto } from '../../../dev/server/demo/photos';
import { getFixturePath } from '../../../test/fixturePaths';
import { openProject, press, pressTwice, renderApp, t } from '../../../test/renderApp';
import { seedProject } from '../../../test/seedProject';

async function openPlan(parts = [], options = {}) {
  const app = await renderApp({ seed: ({ api }) => seedProject(api, { parts }), ...options });
  await openProject('Minato Office Building', 'Plan');
  return app;
}

async function chooseFile(app, bytes) {
  app.services.pickers.selectNext({ name: 'plan.csv', mime: 'text/csv', bytes });
  await press('Choose file');
}

test('Add room creates the usual parts of each named room', async () => {
  await openPlan();
  await press('Add room');
  fireEvent.changeText(screen.getByLabelText('Room names'), 'Office\nHall');

  await press('Add 8 parts');

  expect(await screen.findByText('8 parts · 2 rooms · 0 samples')).toBeOnTheScreen();
});

test('a floor is not copied onto one that exists', async () => {
  await openPlan([{}, { floor: '2F' }]);
  await press('Options for 1F');
  await press('Copy floor');
  fireEvent.changeText(screen.getByLabelText('New floor names'), '２Ｆ');

  await press('Add 1 part');

  expect(await screen.findByText(t('plan.error.nameTaken'))).toBeOnTheScreen();
});

test('moving a part down changes the order of the list', async () => {
  await openPlan([{ location: 'wall' }, { location: 'roof' }]);
  await press('Plan options');
  await press('Reorder');

  await press('Move Wall · Gypsum board down');

  expect(screen.getByRole('button', { name: 'Move Roof · Gypsum board up' })).toBeDisabled();
});

test('deleting a part confirms with its photo and marker counts', async () => {
  await openPlan([], {
    async seed({ api }) {
      const { parts } = await seedProject(api, { parts: [{}] });
      await seedPhoto(api, parts[0]);
    },
  });
  await press(/Ceiling/);

  await press('Delete part');

  expect(await screen.findByText(/1 photo and 0 markers/)).toBeOnTheScreen();
});

test('a partner cannot delete a part that the owner planned', async () => {
  await openPlan([], {
    role: 'partner',
    seed: ({ api, account }) =>
      seedProject(api, { project: { partnerCompanyIds: [account.user.companyId] }, parts: [{}] }),
  });

  await press(/Ceiling/);

  await screen.findByText('Part 1');
  expect(screen.queryByRole('button', { name: 'Delete part' })).toBeNull();
});

test('the tablet pane asks before another part replaces unsaved input', async () => {
  await openPlan([{}], { isTablet: true });
  fireEvent.changeText(await screen.findByLabelText('Location'), 'Eaves');

  await press(/Gypsum board/);

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('an import leaves out the parts that the plan already has', async () => {
  const app = await openPlan([{ location: 'wall' }]);
  await press('Plan options');
  await press(/^Import plan/);

  await chooseFile(app, readFileSync(getFixturePath('plan.csv')));

  expect(await screen.findByText('1 part is already in the plan')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 3 parts' })).toBeOnTheScreen();
});

test('a double tap on Import adds the parts once', async () => {
  const app = await openPlan();
  await press('Import plan');
  await chooseFile(app, readFileSync(getFixturePath('plan.csv')));

  await pressTwice('Import 4 parts');

  expect(await screen.findByText('4 parts · 3 rooms · 4 samples')).toBeOnTheScreen();
});

test('one bad row blocks the whole import', async () => {
  const app = await openPlan();
  await press('Import plan');

  await chooseFile(
    app,
    Buffer.from('Floor,Room,Location,Material\n1F,Hall,Wall,Other\n1F,Hall,Roof,'),
  );

  expect(await screen.findByText('Material is empty.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a room that is typed in full-width characters joins the existing room', async () => {
  await openPlan([{ floor: '1F', room: 'Room 1' }]);
  await press('Add room');
  fireEvent.changeText(screen.getByLabelText('Floor'), '１Ｆ');
  fireEvent.changeText(screen.getByLabelText('Room names'), 'Room １');

  await press('Add 4 parts');

  expect(await screen.findByText('5 parts · 1 room · 0 samples')).toBeOnTheScreen();
});

test('unsaved input moves from the pane to a screen when the window narrows', async () => {
  const app = await openPlan([{}], { isTablet: true });
  fireEvent.changeText(await screen.findByLabelText('Location'), 'Eaves');

  await app.resizeWindow('phone');

  expect(await screen.findByLabelText('Location')).toHaveDisplayValue('Eaves');
});

test('the pane does not offer a part again that was saved after the window widened', async () => {
  const app = await openPlan([{}]);
  await press('Add part');
  fireEvent.changeText(screen.getByLabelText('Location'), 'Eaves');
  await press(/^Material/);
  await press(/^Sprayed coating/, 'radio');
  await app.resizeWindow('tablet');

  await press('Save');

  await screen.findByText('2 parts · 1 room · 0 samples');
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('');
});

test('the pane closes a part whose room was deleted', async () => {
  await openPlan([{ room: 'Hall', materialCategory: 'insulation' }, {}], { isTablet: true });
  await press(/Insulation/);
  await screen.findByText('Part 1');

  await press('Options for 1F Hall');
  await press('Delete room');
  await press('Delete');

  expect(await screen.findByText('New part')).toBeOnTheScreen();
});

test('rooms cannot be added to a project that was archived meanwhile', async () => {
  const app = await openPlan();
  await press('Add room');
  fireEvent.changeText(screen.getByLabelText('Room names'), 'Office');

  await app.api.deleteRecord('project', app.seeded.project.id);
  await app.notifyChange();

  await screen.findByText(t('projects.archived.title'));
  expect(screen.queryByRole('button', { name: 'Add 4 parts' })).toBeNull();
  expect(screen.getByLabelText('Room names')).toHaveDisplayValue('Office');
});
