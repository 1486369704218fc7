import { screen } from '@testing-library/react-native';

import { getSampleRecordId } from '@/domain/samples';

import { buildFields } from '../../../test/factories';
import { press, t } from '../../../test/renderApp';
import type { ProjectSeed } from '../../../test/seedProject';
import { expectServerPart, openSurveyTab, syncNow, typeInto } from '../../../test/surveyTab';

const PENDING = { judgement: 'pendingAnalysis', sampleId: 'S-001' } as const;

async function openSamples(parts: ProjectSeed['parts']) {
  const app = await openSurveyTab(parts);
  await press(/^Samples,/);
  return app;
}

async function enterNotDetected(): Promise<void> {
  await press(/^S-001/);
  await press('Not detected', 'radio');
  await press(/^Save and update/);
}

async function addColleagueResult({
  api,
  seeded,
  notifyChange,
}: Awaited<ReturnType<typeof openSamples>>): Promise<void> {
  const projectId = seeded.project.id;
  await api.createRecord(
    'sample',
    buildFields('sample', { projectId }),
    getSampleRecordId(projectId, 'S-001'),
  );
  await notifyChange();
}

it('explains an empty list of samples', async () => {
  await openSamples([{}]);

  expect(await screen.findByText(t('samples.emptyTitle'))).toBeOnTheScreen();
});

it('leads to the pending parts that have no sample ID', async () => {
  await openSamples([{ judgement: 'pendingAnalysis' }]);
  await press('Show');

  expect(await screen.findByRole('radio', { name: 'No sample ID 1' })).toBeChecked();
});

it('updates the pending parts of that sample only', async () => {
  const app = await openSamples([
    PENDING,
    { ...PENDING, judgement: 'deemedPresent', level: 3 },
    { ...PENDING, sampleId: 'S-002' },
  ]);
  await enterNotDetected();

  await expectServerPart(app, 1, { judgement: 'absent', evidence: 'analysis' });
  await expectServerPart(app, 2, { judgement: 'deemedPresent' });
  await expectServerPart(app, 3, { judgement: 'pendingAnalysis' });
});

it('keeps the date on which the sample was taken', async () => {
  const surveyedAt = '2026-03-01T00:00:00.000Z';
  const app = await openSamples([{ ...PENDING, surveyedAt }]);
  await enterNotDetected();

  await expectServerPart(app, 1, { judgement: 'absent', surveyedAt });
});

it('asks for the level when the material suggests none', async () => {
  const app = await openSamples([{ ...PENDING, materialCategory: 'Gasket' }]);
  await press(/^S-001/);
  await press('Detected', 'radio');
  await press('Chrysotile', 'checkbox');
  await press(/^Save and update/);
  expect(await screen.findByText(t('survey.validation.levelRequired'))).toBeOnTheScreen();

  await press('Level 2', 'radio');
  await press(/^Save and update/);
  await expectServerPart(app, 1, { judgement: 'present', level: 2 });
});

it('fills in the lab of the previous result', async () => {
  await openSamples([PENDING, { ...PENDING, sampleId: 'S-002' }]);
  await press(/^S-001/);
  await press('Not detected', 'radio');
  await typeInto('Lab', '環境分析センター');
  await press(/^Save and update/);
  await press(/^S-002/);

  expect(screen.getByLabelText('Lab')).toHaveDisplayValue('環境分析センター');
});

it('applies a stored result to a part that lacks it', async () => {
  const app = await openSamples([PENDING]);
  await addColleagueResult(app);
  await press(/^S-001.*1 part does not have this result yet/);
  await press('Save and update 1 part');

  await expectServerPart(app, 1, { judgement: 'absent' });
});

it('sets the parts back to pending when the result is removed', async () => {
  const app = await openSamples([PENDING]);
  await enterNotDetected();
  await expectServerPart(app, 1, { judgement: 'absent' });

  await press(/^S-001, Not detected/);
  await press('Remove result');
  await screen.findByText('1 part goes back to pending analysis.');
  await press('Remove result');

  await expectServerPart(app, 1, { judgement: 'pendingAnalysis', evidence: null });
  expect(await app.api.listRecords('sample')).toEqual([]);
});

it('does not silently replace a result that a colleague entered meanwhile', async () => {
  const app = await openSamples([PENDING]);
  await press(/^S-001/);
  await press('Detected', 'radio');
  await press('Chrysotile', 'checkbox');
  await addColleagueResult(app);
  await screen.findByText(t('samples.form.changedTitle'));
  await press(/^Save and update/);
  await syncNow();

  expect(await screen.findAllByText(t('syncBar.conflicts', { count: 1 }))).not.toHaveLength(0);
  expect(await app.api.listRecords('sample')).toMatchObject([{ result: 'notDetected' }]);
});

it('warns when one ID is on different materials', async () => {
  await openSamples([PENDING, { ...PENDING, materialCategory: 'insulation' }]);
  await press(/^S-001/);

  expect(await screen.findByText(t('samples.form.mixedMaterialsTitle'))).toBeOnTheScreen();
});
