import { fireEvent, screen } from '@testing-library/react-native';

import { buildFields } from '../../../test/factories';
import { openProject, press, renderApp, t } from '../../../test/renderApp';
import { seedProject } from '../../../test/seedProject';

async function seedTwoProjects({ api }) {
  const office = await seedProject(api, {
    project: { name: 'Office' },
    parts: [{ judgement: 'pendingAnalysis' }, {}, {}],
  });
  await seedProject(api, {
    project: { name: '第２倉庫', status: 'submitted', siteAddress: 'Yokohama' },
  });
  return office;
}

async function openDetails(options = {}) {
  const app = await renderApp({ seed: seedTwoProjects, ...options });
  await openProject('Office');
  await press(/1 of 3 parts surveyed/);
  return app;
}

async function openEditor() {
  const app = await openDetails();
  await press(t('projects.edit'));
  return app;
}

test('a company without projects is invited to create one', async () => {
  await renderApp();

  expect(await screen.findByText('No projects yet – create one')).toBeOnTheScreen();
});

test('a card shows the completion rounded down', async () => {
  await renderApp({ seed: seedTwoProjects });

  expect(await screen.findByText('33%')).toBeOnTheScreen();
});

test('search ignores character width', async () => {
  await renderApp({ seed: seedTwoProjects });

  fireEvent.changeText(await screen.findByLabelText(t('projects.search')), '第2');

  expect(screen.getByText('第２倉庫')).toBeOnTheScreen();
  expect(screen.queryByText('Office')).toBeNull();
});

test('the status filter hides other projects', async () => {
  await renderApp({ seed: seedTwoProjects });

  await press('Submitted', 'radio');

  expect(screen.queryByText('Office')).toBeNull();
});

test('a partner cannot create a project', async () => {
  await renderApp({ role: 'partner' });

  await screen.findByText(t('projects.partnerEmptyTitle'));
  expect(screen.queryByRole('button', { name: 'New project' })).toBeNull();
});

test('the header counts the parts that wait for the lab', async () => {
  await renderApp({ seed: seedTwoProjects });

  await openProject('Office');

  expect(await screen.findByText(/1 awaiting the lab/)).toBeOnTheScreen();
});

test('an invalid year is explained beside its field', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Year built'), '53');

  await press('Save project');

  expect(await screen.findByText(t('projects.error.yearBuilt'))).toBeOnTheScreen();
});

test('leaving the editor with changes asks first', async () => {
  await openEditor();
  fireEvent.changeText(screen.getByLabelText('Project name'), 'Annex');

  await press('Back');
  await press('Keep editing');

  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('Annex');
});

test('a draft survives a restart', async () => {
  const app = await renderApp();
  await press('New project');
  fireEvent.changeText(screen.getByLabelText('Project name'), '港ビル');

  await app.restart();
  await press('New project');

  expect(screen.getByLabelText('Project name')).toHaveDisplayValue('港ビル');
});

test('an unchanged editor follows the edit of a colleague', async () => {
  const app = await openEditor();

  await app.api.updateRecord('project', app.seeded.project.id, { buildingUse: 'Clinic' });
  await app.notifyChange();

  expect(await screen.findByDisplayValue('Clinic')).toBeOnTheScreen();
});

test('deleting requires the name of the project', async () => {
  await openDetails();
  await press('Delete project');

  fireEvent.changeText(screen.getByLabelText(t('projects.deletion.nameLabel')), 'Offic');

  expect(screen.getByRole('button', { name: 'Delete project' })).toBeDisabled();
});

test('a surveyor cannot delete a project', async () => {
  await openDetails({ role: 'surveyor' });

  await screen.findByText(t('projects.details'));
  expect(screen.queryByRole('button', { name: 'Delete project' })).toBeNull();
});

test('a client that was deleted meanwhile must be chosen again', async () => {
  const app = await openEditor();
  const client = await app.api.createRecord('client', buildFields('client', { name: 'Former' }));
  await app.notifyChange();
  await press(/^Client:/);
  await press(/^Former/, 'radio');
  await app.api.deleteRecord('client', client.id);
  await app.notifyChange();
  await screen.findByRole('button', { name: `Client: ${t('form.choose')}` });

  await press('Save project');

  expect(await screen.findByText(t('projects.error.client'))).toBeOnTheScreen();
});
