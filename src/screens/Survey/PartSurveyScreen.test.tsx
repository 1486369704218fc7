import { screen } from '@testing-library/react-native';

import { openProject, press, t } from '../../../test/renderApp';
import { expectServerPart, openSurveyTab, syncNow, typeInto } from '../../../test/surveyTab';

it('records the finding with who surveyed and when', async () => {
  const app = await openSurveyTab([{}]);
  const now = new Date().toISOString();
  app.services.clock.setTime(now);
  await press(/^Part 1,/);
  await press('Absent', 'radio');
  await press('Maker’s certificate', 'radio');
  await press('Save');

  expect(
    await screen.findByRole('button', { name: /^Part 1,.*Absent, Maker’s certificate/ }),
  ).toBeOnTheScreen();
  await expectServerPart(app, 1, {
    judgement: 'absent',
    surveyedBy: app.account.user.id,
    surveyedAt: now,
  });
});

it('suggests the level of the material', async () => {
  await openSurveyTab([{ materialCategory: 'insulation' }]);
  await press(/^Part 1,/);
  await press('Asbestos present', 'radio');

  expect(screen.getByRole('radio', { name: 'Level 2' })).toBeChecked();
});

it('asks for the level when the material suggests none', async () => {
  await openSurveyTab([{ materialCategory: 'Gasket' }]);
  await press(/^Part 1,/);
  await press('Deemed present', 'radio');
  await press('Save');

  expect(await screen.findByText(t('survey.validation.levelRequired'))).toBeOnTheScreen();
});

it('opens the next unsurveyed part after saving', async () => {
  await openSurveyTab([{}, { inaccessibleReason: 'Locked' }, { location: 'wall' }]);
  await press(/^Part 1,/);
  await press('Absent', 'radio');
  await press('Save and next');

  expect(await screen.findByText(/^Part 3 ·/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Absent' })).not.toBeChecked();
});

it('does not skip a part when Save and next is tapped twice', async () => {
  const app = await openSurveyTab([{}, {}, {}]);
  app.services.clock.setTime(new Date());
  await press(/^Part 1,/);
  await press('Absent', 'radio');
  await press('Save and next');
  await press('Save and next');

  expect(screen.getByText(/^Part 2 ·/)).toBeOnTheScreen();
});

it('returns to the list after the last unsurveyed part', async () => {
  await openSurveyTab([{}]);
  await press(/^Part 1,/);
  await press('Absent', 'radio');
  await press('Save and next');

  expect(await screen.findByText(t('survey.form.nothingLeft'))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Part 1,.*Absent/ })).toBeOnTheScreen();
});

it('keeps a part unsurveyed that could not be inspected', async () => {
  const app = await openSurveyTab([{}]);
  await press(/^Part 1,/);
  await press('Could not inspect', 'switch');
  await press('Locked');
  await press('Save');

  await expectServerPart(app, 1, { judgement: 'unsurveyed', inaccessibleReason: 'Locked' });
});

it('withdraws a judgement', async () => {
  const app = await openSurveyTab([{ judgement: 'present', level: 1, evidence: 'visual' }]);
  await press(/^Part 1,/);
  await press('Mark as unsurveyed');
  await press('Save');

  await expectServerPart(app, 1, { judgement: 'unsurveyed', level: null, evidence: null });
});

it('proposes the next sample ID and the samples of the same material', async () => {
  await openSurveyTab([
    {},
    { sampleId: 'S-004' },
    { sampleId: 'S-007', materialCategory: 'insulation' },
  ]);
  await press(/^Part 1,/);

  expect(screen.getByRole('button', { name: 'New: S-008' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Use S-007' })).toBeNull();
  await press('Use S-004');
  expect(screen.getByLabelText('Sample ID')).toHaveDisplayValue('S-004');
});

it('says when a sample ID belongs to another material', async () => {
  await openSurveyTab([{}, { sampleId: 'S-007', materialCategory: 'insulation' }]);
  await press(/^Part 1,/);
  await typeInto('Sample ID', 'S-007');

  expect(screen.getByText('S-007 is a sample of another material: Insulation.')).toBeOnTheScreen();
});

it('restores unsaved input after the app was killed', async () => {
  const app = await openSurveyTab([{}]);
  await press(/^Part 1,/);
  await typeInto('Notes', '天井裏まで続く');

  await app.restart();
  await openProject(app.seeded.project.name);
  await press(/^Part 1,/);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('天井裏まで続く');
});

it('offers no saving in an archived project', async () => {
  const app = await openSurveyTab([{}]);
  await press(/^Part 1,/);
  await app.api.deleteRecord('project', app.seeded.project.id);
  await app.notifyChange();

  expect(await screen.findByText(t('survey.readOnly'))).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Absent' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

describe('when a colleague edits the open part', () => {
  async function editOnBothDevices() {
    const app = await openSurveyTab([{}]);
    await press(/^Part 1,/);
    await typeInto('Notes', 'Mine');
    await app.api.updateRecord('part', app.seeded.parts[0].id, { notes: 'Theirs' });
    await app.notifyChange();
    await screen.findByText(t('survey.form.changedTitle'));
    return app;
  }

  it('shows the edit in an untouched form', async () => {
    const app = await openSurveyTab([{}]);
    await press(/^Part 1,/);
    await app.api.updateRecord('part', app.seeded.parts[0].id, { notes: 'Theirs' });
    await app.notifyChange();

    expect(await screen.findByDisplayValue('Theirs')).toBeOnTheScreen();
  });

  it('keeps the input of a changed form', async () => {
    await editOnBothDevices();

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Mine');
  });

  it('turns the save into a conflict', async () => {
    const app = await editOnBothDevices();
    await press('Save');
    await syncNow();

    expect(await screen.findAllByText(t('syncBar.conflicts', { count: 1 }))).not.toHaveLength(0);
    expect((await app.api.getRecord('part', app.seeded.parts[0].id)).notes).toBe('Theirs');
  });
});

it('keeps the input when a colleague deletes the part', async () => {
  const app = await openSurveyTab([{}, {}]);
  await press(/^Part 1,/);
  await typeInto('Notes', 'Mine');
  await app.api.deleteRecord('part', app.seeded.parts[0].id);
  await app.notifyChange();

  expect(await screen.findByText(t('survey.form.deletedTitle'))).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Mine');
});

describe('Apply to the same material', () => {
  async function openSameMaterialSheet() {
    const app = await openSurveyTab([
      {},
      {},
      {},
      { judgement: 'present', level: 3 },
      { materialCategory: 'insulation' },
    ]);
    await press(/^Part 1,/);
    await press('Absent', 'radio');
    await press('Documents', 'radio');
    await press('Apply to the same material');
    await screen.findByRole('checkbox', { name: /^Part 2,/ });
    return app;
  }

  it('lists only parts of that material', async () => {
    await openSameMaterialSheet();

    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  it('copies the finding to the ticked parts only', async () => {
    const app = await openSameMaterialSheet();
    await press(/^Part 3,/, 'checkbox');
    await press('Update 1 part');

    await expectServerPart(app, 2, { judgement: 'absent', evidence: 'documents' });
    await expectServerPart(app, 3, { judgement: 'unsurveyed' });
    await expectServerPart(app, 4, { judgement: 'present' });
  });

  it('warns when a part with another finding is ticked', async () => {
    await openSameMaterialSheet();
    await press(/^Part 4,/, 'checkbox');

    expect(screen.getByText('This replaces the existing finding of 1 part.')).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    const app = await openSameMaterialSheet();
    await press('Update 2 parts');
    await press('Undo');

    await expectServerPart(app, 1, { judgement: 'absent' });
    await expectServerPart(app, 2, { judgement: 'unsurveyed', evidence: null });
  });
});
