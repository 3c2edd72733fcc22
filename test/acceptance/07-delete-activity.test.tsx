import { screen } from '@testing-library/react-native';
import { addActivity } from '../support/labels';
import { press, renderApp } from '../support/app';
import { addPlace, addVisit } from '../support/history';

it('shows the default activity on both visits of a deleted activity', async () => {
  await renderApp({
    async seed(database) {
      const { id: activityId } = await addActivity(database, 'Climbing', { symbol: '🧗' });
      const place = await addPlace(database, { name: 'Boulder Hall' });
      await addVisit(database, place, { start: '09:00', end: '10:00', activityId });
      await addVisit(database, place, { start: '17:00', end: '18:00', activityId });
    },
  });
  expect(await screen.findAllByText('Climbing · 1 h')).toHaveLength(2);

  await press('Insights', 'tab');
  await press('Activities');
  await press(/^Climbing, 2 visits/);
  await press('Delete activity');
  await press('Delete');

  expect(await screen.findByRole('button', { name: 'Other, 2 visits · 2 h' })).toBeOnTheScreen();
  await press('Back');
  await press('Timeline', 'tab');
  await screen.findAllByText('Boulder Hall');
  expect(screen.queryByText(/Climbing/)).toBeNull();
  expect(screen.getAllByText('📍', { includeHiddenElements: true }).length).toBeGreaterThanOrEqual(
    2,
  );
});
