import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/lib/time/durations';
import { renderApp, runOnPhone } from '../support/app';

async function recordOfflineVisit() {
  const { phone } = await renderApp({ permission: 'always' });
  await runOnPhone(() => phone.connectivity.setOnline(false));
  await runOnPhone(() => phone.locationSource.stay(10 * MINUTE_MS));
  await screen.findByText('Unnamed place');
  return phone;
}

it('shows an offline visit as unnamed, with pending weather', async () => {
  await recordOfflineVisit();

  expect(screen.getByText(/^\(51\.5074, -0\.1278\)/)).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('fills in the name and the temperature after reconnecting', async () => {
  const phone = await recordOfflineVisit();

  await runOnPhone(() => phone.connectivity.setOnline(true));

  expect(await screen.findByText('Corner Café')).toBeOnTheScreen();
  expect(await screen.findByText('19°')).toBeOnTheScreen();
});
