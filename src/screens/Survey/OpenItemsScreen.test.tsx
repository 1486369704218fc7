import { screen } from '@testing-library/react-native';

import { press } from '../../../test/renderApp';
import { openSurveyTab } from '../../../test/surveyTab';

async function openOpenItems(): Promise<void> {
  await openSurveyTab([
    { plannedAction: 'sample', sampleCount: 1 },
    { judgement: 'absent', evidence: 'visual' },
  ]);
  await press(/^Before leaving, 2 parts open/);
}

it('names everything that is open for a part', async () => {
  await openOpenItems();

  expect(
    await screen.findByRole('button', {
      name: /^Part 1,.*Unsurveyed, Unplotted, No photo, No sample ID$/,
    }),
  ).toBeOnTheScreen();
});

it('narrows to one kind of open item', async () => {
  await openOpenItems();
  await press('Absent on sight alone 1', 'radio');

  expect(screen.getByRole('button', { name: /^Part \d/ })).toHaveAccessibleName(/^Part 2,/);
});

it('drops an item once it is settled in its part', async () => {
  await openOpenItems();
  await press(/^Part 2,/);
  await press('Documents', 'radio');
  await press('Save');

  expect(
    await screen.findByRole('button', { name: /^Part 2,.*Unplotted, No photo$/ }),
  ).toBeOnTheScreen();
});
