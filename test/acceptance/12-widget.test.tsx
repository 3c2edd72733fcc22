import { screen } from '@testing-library/react-native';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { DAY_MS, SECOND_MS } from '@/lib/time/durations';
import { press, renderApp, runOnPhone } from '../support/app';
import { addPlace, addVisit } from '../support/history';
import { parseTime } from '../support/samples';

/** Work on Monday and on Wednesday of this week, and on a day of last week. */
async function seed(database) {
  const office = await addPlace(database, { name: 'Office' });
  for (const dayOffset of [-7, -2, 0]) {
    await addVisit(database, office, {
      start: parseTime('09:00') + dayOffset * DAY_MS,
      end: parseTime('12:40') + dayOffset * DAY_MS,
      activityId: STARTER_ACTIVITIES.work.id,
    });
  }
}

it('shows the same weekly hours in a widget as in Insights', async () => {
  const { phone } = await renderApp({ seed });
  await press('Insights', 'tab');
  await press('Week', 'tab');
  expect(await screen.findByRole('button', { name: /^Work, .*7 h 20 min/ })).toBeOnTheScreen();

  await press('Timeline', 'tab');
  await press('Settings');
  await press(/^Widgets/);
  await press('Add widget');
  await press(/^Show/);
  await press('Work', 'checkbox');
  await press('Save');
  await runOnPhone(() => phone.clock.advance(SECOND_MS));

  expect(phone.widgetHost.getFace()).toMatchObject({
    title: 'Work',
    caption: 'This week',
    total: '7 h 20 min',
  });
});
