import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { PushChange } from '@/api/sync';

import type { Interceptor } from '../../../dev/fake-api/FakeApi';
import { openProject, press, renderApp, t } from '../../../test/renderApp';
import { seedProject } from '../../../test/seedProject';

async function renderWithPart(intercept?: Interceptor) {
  const app = await renderApp({
    role: 'surveyor',
    intercept,
    seed: ({ api }) => seedProject(api, { parts: [{}] }),
  });
  await openProject(app.seeded.project.name, t('projectTab.Survey'));
  return { ...app, partId: app.seeded.parts[0]!.id };
}

function openPart(): Promise<void> {
  return press(new RegExp(`^${t('survey.partNumber', { partNumber: 1 })},`));
}

async function saveNotes(notes: string): Promise<void> {
  await openPart();
  fireEvent.changeText(await screen.findByLabelText(t('partField.notes')), notes);
  await press(t('action.save'));
}

function openSyncDetails(): Promise<void> {
  return press(/^(Online|Offline), /);
}

/** Leaves an offline edit on the device that conflicts with a colleague's. */
async function renderWithConflictingEdits() {
  const app = await renderWithPart();
  await app.setOnline(false);
  await saveNotes('mine');
  await app.api.updateRecord('part', app.partId, { notes: 'theirs' });
  return app;
}

const refuseNotes: Interceptor = (request, respond) => {
  const [change] = (request.body as { changes?: PushChange[] } | undefined)?.changes ?? [];
  if (change?.payload?.notes !== 'refused') return respond();
  const error = { code: 'invalid', message: '', fields: { notes: '' } };
  return { status: 200, body: { results: [{ id: change.id, status: 'invalid', error }] } };
};

async function renderWithRefusedEdit() {
  const app = await renderWithPart(refuseNotes);
  await saveNotes('refused');
  await press(t('syncBar.syncNow'));
  await screen.findByText(t('sync.notice.refused', { count: 1 }));
  await openSyncDetails();
  return app;
}

test('an offline edit is listed as waiting', async () => {
  const app = await renderWithPart();
  await app.setOnline(false);
  await saveNotes('offline');

  await openSyncDetails();

  expect(await screen.findByText(t('sync.operation.update'))).toBeOnTheScreen();
  expect(screen.getByText(t('sync.offlineTitle'))).toBeOnTheScreen();
});

test('the conflict list opens after a background sync and shows both values', async () => {
  const app = await renderWithConflictingEdits();

  await app.setOnline(true);

  expect(await screen.findByLabelText('Mine: mine')).toBeOnTheScreen();
  expect(screen.getByLabelText('Server: theirs')).toBeOnTheScreen();
});

test('the conflict list waits until the open form is closed', async () => {
  const app = await renderWithConflictingEdits();
  await openPart();

  await app.setOnline(true);
  await screen.findAllByText(t('syncBar.conflicts', { count: 1 }));
  expect(screen.queryByText(t('sync.conflicts.subtitle'))).toBeNull();
  await press(t('action.back'));

  expect(await screen.findByText(t('sync.conflicts.subtitle'))).toBeOnTheScreen();
});

test('"Sync now" opens the conflict list over a form', async () => {
  const app = await renderWithConflictingEdits();
  await openPart();
  await app.setOnline(true);

  await press(t('syncBar.syncNow'));

  expect(await screen.findByText(t('sync.conflicts.subtitle'))).toBeOnTheScreen();
});

test('"Keep mine" sends the value to the server', async () => {
  const app = await renderWithConflictingEdits();
  await app.setOnline(true);

  await press(t('sync.conflicts.keepMine'));

  await waitFor(
    async () => expect((await app.api.getRecord('part', app.partId)).notes).toBe('mine'),
    { timeout: 5_000 },
  );
});

test('a refused edit can be fixed and resent', async () => {
  const app = await renderWithRefusedEdit();

  await press(t('sync.notSent.fix'));
  fireEvent.changeText(await screen.findByLabelText(t('partField.notes')), 'fixed');
  await press(t('sync.notSent.resend'));

  await waitFor(
    async () => expect((await app.api.getRecord('part', app.partId)).notes).toBe('fixed'),
    { timeout: 5_000 },
  );
});

test('discarding a refused edit asks first', async () => {
  await renderWithRefusedEdit();

  await press(t('action.discard'));
  await screen.findByText(t('sync.notSent.discardTitle'));
  await press(t('action.discard'));

  expect(await screen.findByText(t('sync.upToDateTitle'))).toBeOnTheScreen();
});

test('a wrong date on the device is explained', async () => {
  const app = await renderWithPart();
  app.services.clock.setTime('2020-01-01');

  await app.notifyChange();
  await screen.findByText(t('sync.wrongClockTitle'));
  await openSyncDetails();

  expect(await screen.findByText(t('sync.wrongClockMessage'))).toBeOnTheScreen();
});

test('returning to the foreground starts a sync', async () => {
  const app = await renderWithPart();
  await app.api.updateRecord('project', app.seeded.project.id, { name: 'Annex' });

  const listeners = jest
    .mocked(AppState.addEventListener)
    .mock.calls.map(([, listener]) => listener);
  await act(async () => listeners.forEach((listener) => listener('active')));

  expect(await screen.findByRole('heading', { name: 'Annex' })).toBeOnTheScreen();
});
