import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFields } from '../../../test/factories';
import { press, t } from '../../../test/renderApp';
import { expectServerPart, openSurveyTab, typeInto } from '../../../test/surveyTab';
import { seedDrawings } from '../../../dev/server/demo/drawings';

function listVisiblePartNumbers(): number[] {
  const rows = screen.queryAllByRole('button', { name: /^Part \d+,/ });
  return rows.map((row) => Number(/\d+/.exec(row.props.accessibilityLabel)?.[0]));
}

it('leads to the plan when the project has no parts', async () => {
  await openSurveyTab([]);
  await press('Open the plan');

  expect(await screen.findByRole('tab', { name: 'Plan' })).toBeSelected();
});

it('shows the progress of each room', async () => {
  await openSurveyTab([
    { room: 'Hall', judgement: 'absent' },
    { room: 'Hall' },
    { room: 'Office' },
  ]);

  expect(await screen.findByText('1F · Hall')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('0 of 1')).toBeOnTheScreen();
});

it('filters the unsurveyed parts', async () => {
  await openSurveyTab([{ judgement: 'absent' }, {}]);
  await press('Unsurveyed 1', 'radio');

  expect(listVisiblePartNumbers()).toEqual([2]);
});

it('filters the unplotted parts', async () => {
  const { api, seeded, notifyChange } = await openSurveyTab([{}, {}]);
  const projectId = seeded.project.id;
  // The app's timers fire while the drawing's files are read.
  const [drawing] = await act(() => seedDrawings(api, projectId, 1));
  await api.createRecord(
    'plot',
    buildFields('plot', { projectId, drawingId: drawing.id, partId: seeded.parts[0].id }),
  );
  await notifyChange();
  await press('Unplotted 1', 'radio');

  expect(listVisiblePartNumbers()).toEqual([2]);
});

it('takes its filter from the warning in the Reports tab', async () => {
  await openSurveyTab([{ judgement: 'absent' }, {}]);
  await press('Reports', 'tab');
  await press('Show');
  await press(t('reports.warning.unsurveyed', { count: 1 }));

  expect(await screen.findByRole('radio', { name: 'Unsurveyed 1' })).toBeChecked();
});

it('searches across fields, whatever the character width', async () => {
  await openSurveyTab([{ floor: '2F', location: 'wall' }, { floor: '2F' }, { location: 'wall' }]);
  await typeInto('Search parts', '２ｆ wall');

  expect(listVisiblePartNumbers()).toEqual([1]);
});

it('clears a search without results', async () => {
  await openSurveyTab([{}]);
  await typeInto('Search parts', 'chimney');
  await press('Clear search');

  expect(listVisiblePartNumbers()).toEqual([1]);
});

it('skips a part that could not be inspected when opening the next one', async () => {
  await openSurveyTab([{ inaccessibleReason: 'Locked' }, {}]);
  await press('Next unsurveyed part');

  expect(await screen.findByText(/^Part 2 ·/)).toBeOnTheScreen();
});

describe('bulk edit', () => {
  it('gives the parts of a room one sample ID', async () => {
    const app = await openSurveyTab([{ room: 'Hall' }, { room: 'Hall' }, { room: 'Office' }]);
    await press('Select parts');
    await press('Select all in 1F Hall', 'checkbox');
    await press('Edit 2 parts');
    await press('Pending analysis', 'radio');
    await press('New: S-001');
    await press('Update 2 parts');

    await expectServerPart(app, 2, { judgement: 'pendingAnalysis', sampleId: 'S-001' });
    await expectServerPart(app, 3, { judgement: 'unsurveyed', sampleId: null });
  });

  it('starts with a long press', async () => {
    await openSurveyTab([{}, {}]);
    fireEvent(await screen.findByRole('button', { name: /^Part 2,/ }), 'longPress');

    expect(screen.getByRole('checkbox', { name: /^Part 2,/ })).toBeChecked();
  });

  it('needs a level when a material suggests none', async () => {
    await openSurveyTab([{}, { materialCategory: 'Gasket' }]);
    await press('Select parts');
    await press('Select all');
    await press('Edit 2 parts');
    await press('Asbestos present', 'radio');

    expect(screen.getByText(t('survey.bulk.levelMissing', { count: 1 }))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Update 2 parts' })).toBeDisabled();
  });
});

describe('on a tablet', () => {
  const openOnTablet = () => openSurveyTab([{ judgement: 'absent' }, {}, {}], { isTablet: true });

  it('shows the first unsurveyed part beside the list', async () => {
    await openOnTablet();

    expect(await screen.findByText(/^Part 2 ·/)).toBeOnTheScreen();
    expect(listVisiblePartNumbers()).toEqual([1, 2, 3]);
  });

  it('moves on in the pane after Save and next', async () => {
    await openOnTablet();
    await press('Absent', 'radio');
    await press('Save and next');

    expect(await screen.findByText(/^Part 3 ·/)).toBeOnTheScreen();
  });

  it('asks before another part replaces unsaved input', async () => {
    await openOnTablet();
    await typeInto('Notes', 'Unsaved');
    await press(/^Part 3,/);
    await press('Keep editing');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Unsaved');
  });

  it('keeps unsaved input when the window narrows to one pane', async () => {
    const app = await openOnTablet();
    await typeInto('Notes', 'Unsaved');
    await app.resizeWindow('phone');

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Unsaved');
  });

  it('drops input from the pane that was discarded on the screen above it', async () => {
    const app = await openSurveyTab([{}]);
    await press(/^Part 1,/);
    await typeInto('Notes', 'Unsaved');
    await app.resizeWindow('tablet');
    await press('Back');
    await press('Discard');

    await screen.findByRole('tab', { name: 'Survey' });
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
  });

  it('warns when a bulk edit changes the part under unsaved input', async () => {
    await openOnTablet();
    await typeInto('Notes', 'Unsaved');
    await press(t('survey.selection.start'));
    await press(/^Part 2,/, 'checkbox');
    await press(t('survey.selection.edit', { count: 1 }));
    await press('Absent', 'radio');
    await press('Update 1 part');

    expect(await screen.findByText(t('survey.form.outdatedTitle'))).toBeOnTheScreen();
  });
});
