import { screen, waitFor } from '@testing-library/react-native';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { press, renderApp, runOnPhone } from '../support/app';
import { createSleepSample, enableHealthSync } from '../support/health';
import { addPlace, addVisit } from '../support/history';
import { TEST_DAY } from '../support/samples';

async function addWorkday(database) {
  await addVisit(database, await addPlace(database), { start: '00:00', end: '08:00' });
  const office = await addPlace(database, { name: 'Café Studio', eastM: 900 });
  await addVisit(database, office, {
    start: '09:00',
    end: '12:00',
    activityId: STARTER_ACTIVITIES.work.id,
  });
}

async function addWorkdayWithHealth(database, phone) {
  await addWorkday(database);
  await enableHealthSync(database, phone);
  phone.healthSource.dailyTotals.steps = [{ date: TEST_DAY, value: 9214 }];
  phone.healthSource.sleepSamples = [createSleepSample('00:10', '07:34')];
}

async function openInsights(options) {
  const app = await renderApp(options);
  await press('Insights', 'tab');
  return app;
}

it('explains an empty history', async () => {
  await openInsights();

  expect(await screen.findByText('Your insights start here')).toBeVisible();
});

it('opens the trend and visits of an activity from the legend', async () => {
  await openInsights({ seed: addWorkday });

  await press('Work, 3 h');

  expect(await screen.findByRole('button', { name: 'Café Studio, Wed 14 Jan, 3 h' })).toBeVisible();
});

it('shows the value of a pressed bar', async () => {
  await openInsights({ time: '200:00', seed: addWorkday });
  await press(/Choose what the trend shows/);
  await press('Other', 'checkbox');

  await press('12 Jan – 18 Jan: 8 h');

  expect(screen.getByText('8 h')).toBeVisible();
});

it('shows the trend of a chosen place', async () => {
  await openInsights({ seed: addWorkday });

  await press(/Choose what the trend shows/);
  await press('Places', 'tab');
  await press('Café Studio', 'checkbox');

  expect(await screen.findByRole('button', { name: '12 Jan – 18 Jan: 3 h' })).toBeVisible();
});

it('accepts the days of a custom range in either order', async () => {
  await openInsights({ seed: addWorkday });

  await press(/Choose dates/);
  await press(/^Wednesday 14 January/);
  await press(/^Saturday 10 January/);
  await press('Show 10 Jan – 14 Jan');

  expect(await screen.findByRole('button', { name: 'Wed 14 Jan: 8 h' })).toBeVisible();
});

it('shows steps and sleep on the Timeline', async () => {
  await renderApp({ seed: addWorkdayWithHealth });

  expect(await screen.findByText('9,214 steps')).toBeVisible();
  expect(await screen.findByText('Slept 7 h 24 min')).toBeVisible();
});

it('hides the health cards once the permission is revoked', async () => {
  const { phone, database } = await openInsights({ seed: addWorkdayWithHealth });
  await screen.findByText('Sleep · last night');

  phone.healthSource.grantedMetrics = [];
  await runOnPhone(() => database.runTransaction(async () => {}));

  await waitFor(() => expect(screen.queryByText(/^(Steps|Sleep · last night)$/)).toBeNull());
});
