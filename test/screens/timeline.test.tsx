import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/lib/time/durations';
import { press, renderApp, runOnPhone } from '../support/app';
import { addPlace, addVisit } from '../support/history';
import { createCoordinate } from '../support/samples';

async function seedNight(database) {
  await addVisit(database, await addPlace(database), { start: '22:00', end: '31:30' });
}

it('says that an empty day has no visits', async () => {
  await renderApp();

  expect(await screen.findByText('No visits recorded yet')).toBeOnTheScreen();
});

it('shows a visit across midnight on the day that it ends', async () => {
  await renderApp({ time: '36:00', seed: seedNight });

  expect(await screen.findByText('Since 22:00 yesterday · 9 h 30 min')).toBeOnTheScreen();
});

it('shows a visit across midnight on the day that it starts', async () => {
  await renderApp({ time: '36:00', seed: seedNight });

  await press('Wednesday 14 January, has visits');

  expect(await screen.findByText('Until 07:30 next day · 9 h 30 min')).toBeOnTheScreen();
});

it('returns to today from another day', async () => {
  await renderApp();
  await press('Monday 12 January');

  await press('Back to today');

  expect(screen.getByText('Today')).toBeOnTheScreen();
});

it('counts the open visit up to now', async () => {
  const { phone } = await renderApp({ permission: 'always' });
  await runOnPhone(() => phone.locationSource.stay(10 * MINUTE_MS));

  await runOnPhone(() => phone.locationSource.stay(34 * MINUTE_MS));

  expect(await screen.findByText(/44 min so far/)).toBeOnTheScreen();
});

it('shows a trip in progress', async () => {
  const { phone } = await renderApp({ time: '08:00', permission: 'always' });
  await runOnPhone(() => phone.locationSource.stay(10 * MINUTE_MS + 5000));

  await runOnPhone(() => phone.locationSource.moveTo(createCoordinate(900), 1.4));

  expect(await screen.findByText('On the move since 08:10')).toBeOnTheScreen();
});

it.each([
  [{ permission: 'whenInUse' }, 'Only recording while open'],
  [{ isPrecise: false }, 'Precise location is off'],
  [{ isServiceEnabled: false }, 'Location Services are off'],
  [{ isPowerSaving: true }, 'Battery saver is on'],
])('shows a banner when access changes to %j', async (access, expectedTitle) => {
  const { phone } = await renderApp({ permission: 'always' });

  await runOnPhone(() => phone.locationSource.setAccess(access));

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it('resumes paused recording from the banner', async () => {
  const { recorder } = await renderApp({ permission: 'always' });
  await runOnPhone(() => recorder.setPaused(true));

  await press('Resume');

  expect(await screen.findByText('Recording')).toBeOnTheScreen();
});
