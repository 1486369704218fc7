import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { EditableFields } from '@/domain/entities';

import { openProject, press, renderApp, t } from '../../../test/renderApp';
import { buildCompleteForm } from '../../../test/reports/governmentFields';
import { seedProject, type ProjectSeed } from '../../../test/seedProject';

const PRESENT_PART = { judgement: 'present', level: 3 } as const;

/** Without `form`, the project has no government form yet. */
async function openGovernmentTab(
  form?: Partial<EditableFields<'govReport'>>,
  parts: ProjectSeed['parts'] = [PRESENT_PART],
) {
  const app = await renderApp({
    async seed({ api, services }) {
      services.clock.setTime(new Date(2026, 6, 1, 0, 30));
      const { project } = await seedProject(api, { parts });
      if (form)
        await api.createRecord(
          'govReport',
          buildCompleteForm({ projectId: project.id, ...form }),
          project.id,
        );
      return project;
    },
  });
  await openProject(app.seeded.name, t('projectTab.Government'));
  return app;
}

async function fillField(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

test('a new form is prefilled from the client and the user', async () => {
  await openGovernmentTab();

  expect(await screen.findByLabelText('Orderer’s name')).toHaveDisplayValue('Aoba Estate');
  expect(screen.getByLabelText('Surveyor')).toHaveDisplayValue('Test Admin');
});

test('an incomplete form is saved and synced', async () => {
  const { api } = await openGovernmentTab();

  await fillField('Corporate number', '１２３');
  await press('Save');

  await waitFor(async () =>
    expect(await api.listRecords('govReport')).toMatchObject([{ contractorCorpNo: '123' }]),
  );
});

test('a new form refuses a start date before the device’s today', async () => {
  const { services } = await openGovernmentTab();
  await press(/^Work start date:/);
  act(() => services.datePicker.confirm('2026-06-30'));

  await press('Save');

  expect(await screen.findByText('Choose today or a later date.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('a saved form is exported although its start date has passed', async () => {
  const { services } = await openGovernmentTab({ workStart: '2026-06-01' });

  await press('Export CSV');

  await waitFor(() => expect(services.sharing.sharedFiles).toMatchObject([{ mime: 'text/csv' }]));
});

test('export is blocked and lists what to fix', async () => {
  const { services } = await openGovernmentTab({
    contractorCorpNo: '123456789012',
    surveyorQualNo: '',
  });

  await press('Export CSV');

  expect(
    await screen.findByRole('button', { name: 'Corporate number needs 13 digits' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Surveyor qualification no. is missing' }),
  ).toBeOnTheScreen();
  expect(services.sharing.sharedFiles).toEqual([]);
});

test('a short corporate number is explained beside its field', async () => {
  await openGovernmentTab({});

  await fillField('Corporate number', '123456789012');

  expect(await screen.findByText('12 digits entered. Enter all 13.')).toBeOnTheScreen();
});

test('a wrong check digit warns and does not block', async () => {
  await openGovernmentTab({ contractorCorpNo: '1234567890123' });

  expect(await screen.findByText(t('government.checkDigitWarning'))).toBeOnTheScreen();
  expect(screen.getByText('Ready to export')).toBeOnTheScreen();
});

test('export saves the entries that it writes', async () => {
  const { api, services } = await openGovernmentTab({});
  await fillField('Contractor', 'Higashi Demolition');

  await press('Export CSV');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
  expect(Buffer.from(services.sharing.sharedFiles[0]!.bytes).toString()).toContain(
    'Higashi Demolition',
  );
  await waitFor(async () =>
    expect(await api.listRecords('govReport')).toMatchObject([
      { contractorName: 'Higashi Demolition' },
    ]),
  );
});

test('export warns of unsurveyed and pending parts first', async () => {
  const { services } = await openGovernmentTab({}, [
    PRESENT_PART,
    {},
    { judgement: 'pendingAnalysis' },
  ]);

  await press('Export CSV');
  await screen.findByText(/^Unsurveyed: 1\. Pending analysis: 1\./);
  expect(services.sharing.sharedFiles).toEqual([]);
  await press('Export anyway');

  await waitFor(() => expect(services.sharing.sharedFiles).toHaveLength(1));
});

test('export says when no part is present or deemed present', async () => {
  await openGovernmentTab({}, [{ judgement: 'absent' }]);

  await press('Export CSV');

  await screen.findByRole('button', { name: 'Export anyway' });
  expect(screen.getByText(t('government.noRowsMessage'))).toBeOnTheScreen();
});

test('a survey with only undetermined parts does not read as free of asbestos', async () => {
  await openGovernmentTab({}, [{ judgement: 'pendingAnalysis' }]);

  expect(await screen.findByText('The survey is not complete')).toBeOnTheScreen();
  expect(screen.queryByText(t('government.noRowsMessage'))).not.toBeOnTheScreen();
});

test('the form of an archived project is read-only and can be exported', async () => {
  const app = await openGovernmentTab({});
  await app.api.deleteRecord('project', app.seeded.id);
  await app.notifyChange();
  await waitFor(() => expect(screen.getByLabelText('Contractor')).toHaveProp('readOnly', true));

  await press('Export CSV');

  await waitFor(() => expect(app.services.sharing.sharedFiles).toHaveLength(1));
});
