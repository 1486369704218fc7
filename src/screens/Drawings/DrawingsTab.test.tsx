import { fireEvent, screen } from '@testing-library/react-native';

import { LOW_STORAGE_BYTES } from '@/domain/limits';

import { seedDrawings } from '../../../dev/server/demo/drawings';
import { buildFields } from '../../../test/factories';
import { openProject, press, renderApp, t } from '../../../test/renderApp';
import { seedProject } from '../../../test/seedProject';

async function openDrawingsTab(role: 'admin' | 'partner' = 'admin') {
  const app = await renderApp({
    role,
    async seed({ api, account }) {
      const partnerCompanyIds = role === 'partner' ? [account.user.companyId] : [];
      const { project, parts } = await seedProject(api, {
        project: { partnerCompanyIds },
        parts: [{}],
      });
      const drawing = (await seedDrawings(api, project.id, 2))[0]!;
      const parents = { projectId: project.id, drawingId: drawing.id };
      await api.createRecord('plot', buildFields('plot', { ...parents, partId: parts[0]!.id }));
      await api.createRecords('shape', [
        buildFields('shape', parents),
        buildFields('shape', parents),
      ]);
      return { project, drawing };
    },
  });
  await openProject(app.seeded.project.name, 'Drawings');
  await screen.findByText('2 drawings');
  return { ...app, openMenu: () => press(`Actions for ${app.seeded.drawing.name}`) };
}

test('one drawing can be downloaded', async () => {
  const { openMenu } = await openDrawingsTab();

  await openMenu();
  await press('Download');

  expect(await screen.findByText('Available offline')).toBeOnTheScreen();
  expect(screen.getByText('1 not downloaded')).toBeOnTheScreen();
});

test('the whole project can be downloaded', async () => {
  await openDrawingsTab();

  await press('Download all');

  expect(await screen.findAllByText('Available offline')).toHaveLength(2);
});

test('under 200 MB free, a download waits for confirmation', async () => {
  const { services } = await openDrawingsTab();
  services.files.freeBytes = LOW_STORAGE_BYTES - 1;

  await press('Download all');
  await screen.findByText('Storage is low');
  await press('Cancel');

  expect(screen.getAllByText('Not downloaded')).toHaveLength(2);
});

test('under 200 MB free, opening a drawing warns instead of downloading', async () => {
  const { services, openMenu } = await openDrawingsTab();
  services.files.freeBytes = LOW_STORAGE_BYTES - 1;

  await openMenu();
  await press('Open');

  expect(await screen.findByRole('button', { name: 'Download anyway' })).toBeOnTheScreen();
});

test('offline, a drawing that was not downloaded says so', async () => {
  const { setOnline, openMenu } = await openDrawingsTab();
  await setOnline(false);

  await openMenu();
  await press('Open');

  expect(await screen.findByText(t('drawings.file.offline.message'))).toBeOnTheScreen();
});

test('a drawing whose files are still on another device says so', async () => {
  const { api, seeded, notifyChange } = await openDrawingsTab();
  await api.createRecord(
    'drawing',
    buildFields('drawing', { projectId: seeded.project.id, name: 'Annex' }),
  );
  await notifyChange();

  await press('Actions for Annex');
  await press('Open');

  expect(await screen.findByText(t('drawings.file.notUploaded.message'))).toBeOnTheScreen();
});

test('a renamed drawing shows its new name', async () => {
  const { openMenu } = await openDrawingsTab();
  await openMenu();
  await press(/Rename/);

  fireEvent.changeText(screen.getByLabelText('Drawing name'), '本館 1階');
  await press('Save');

  expect(await screen.findByText('本館 1階')).toBeOnTheScreen();
});

test('an empty name is refused beside its field', async () => {
  const { openMenu } = await openDrawingsTab();
  await openMenu();
  await press(/Rename/);

  fireEvent.changeText(screen.getByLabelText('Drawing name'), ' ');
  await press('Save');

  expect(await screen.findByText(t('validation.required'))).toBeOnTheScreen();
});

test('deleting confirms with the counts of markers and shapes', async () => {
  const { openMenu } = await openDrawingsTab();
  await openMenu();

  await press('Delete');
  await screen.findByText(/1 marker and 2 shapes/);
  await press('Delete');

  expect(await screen.findByText('1 drawing')).toBeOnTheScreen();
});

test('a partner cannot delete the owner’s drawing', async () => {
  const { openMenu } = await openDrawingsTab('partner');

  await openMenu();

  expect(screen.getByRole('button', { name: /Delete/ })).toBeDisabled();
});
