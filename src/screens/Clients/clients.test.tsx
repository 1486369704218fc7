import { fireEvent, screen } from '@testing-library/react-native';

import { press, pressTwice, renderApp, t } from '../../../test/renderApp';
import { seedProject } from '../../../test/seedProject';

async function openClients(options = {}) {
  await renderApp(options);
  await press(t('projects.menu.title'));
  await press(/^Clients/);
}

test('a double tap on Save creates one client', async () => {
  await openClients();
  await press('New client');
  fireEvent.changeText(screen.getByLabelText('Client name'), '山手商事');

  await pressTwice('Save client');

  expect(await screen.findByText('1 client')).toBeOnTheScreen();
});

test('a client that a project uses cannot be deleted', async () => {
  await openClients({ seed: ({ api }) => seedProject(api) });

  await press(/^Aoba Estate/);

  expect(screen.getByText(t('clients.inUse', { count: 1 }))).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete client' })).toBeNull();
});
