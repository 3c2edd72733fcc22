import { screen, waitFor } from '@testing-library/react-native';
import { press, renderApp } from '../support/app';
import { addPlace, addVisit } from '../support/history';

const listBarLabels = () =>
  screen.queryAllByRole('button', { name: /: \d+ h$/ }).map(bar => bar.props.accessibilityLabel);

it('shows one weekly bar and three daily bars for visits on three days this week', async () => {
  // The test day is a Wednesday, and the clock is at the following Saturday.
  await renderApp({
    time: '92:00',
    async seed(database) {
      const place = await addPlace(database);
      await addVisit(database, place, { start: '09:00', end: '10:00' });
      await addVisit(database, place, { start: '33:00', end: '35:00' });
      await addVisit(database, place, { start: '57:00', end: '60:00' });
    },
  });

  await press('Insights', 'tab');
  await press('Week', 'tab');
  await waitFor(() => expect(listBarLabels()).toEqual(['12 Jan – 18 Jan: 6 h']));

  await press('Day', 'tab');
  await waitFor(() =>
    expect(listBarLabels()).toEqual(['Wed 14 Jan: 1 h', 'Thu 15 Jan: 2 h', 'Fri 16 Jan: 3 h']),
  );
});
