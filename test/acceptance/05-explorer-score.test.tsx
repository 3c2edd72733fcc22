import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/lib/time/durations';
import { press, renderApp, runOnPhone } from '../support/app';

it('reads 0 with no covered cells', async () => {
  await renderApp();

  await press('Map', 'tab');

  expect(
    await screen.findByRole('button', { name: /^Explorer Score 0, Global rank unavailable/ }),
  ).toBeOnTheScreen();
});

it('reads 351 after one visit in a new country', async () => {
  const { phone } = await renderApp({ permission: 'always' });
  await press('Map', 'tab');

  await runOnPhone(() => phone.locationSource.stay(10 * MINUTE_MS));

  expect(await screen.findByText('351')).toBeOnTheScreen();
});
