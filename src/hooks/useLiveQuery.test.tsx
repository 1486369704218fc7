import { screen } from '@testing-library/react-native';

import { press } from '../../test/renderApp';
import { openSurveyTab } from '../../test/surveyTab';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

/** Leaves the Survey tab, then pulls a colleague's new name for the room of its part. */
async function renameRoomFromPlanTab(): Promise<void> {
  const { api, seeded, notifyChange } = await openSurveyTab([{ room: 'Hall' }]);
  await screen.findByText('1F · Hall');
  await press('Plan', 'tab');
  await api.updateRecord('part', seeded.parts[0].id, { room: 'Lobby' });
  await notifyChange();
  await screen.findByRole('heading', { name: 'Lobby' });
}

it('does not run the query of an inactive tab again after a commit', async () => {
  await renameRoomFromPlanTab();

  expect(screen.getByText('1F · Hall', INCLUDE_HIDDEN)).toBeOnTheScreen();
});

it('runs the query again when its tab regains focus', async () => {
  await renameRoomFromPlanTab();
  await press('Survey', 'tab');

  expect(screen.getByText('1F · Lobby')).toBeOnTheScreen();
});
