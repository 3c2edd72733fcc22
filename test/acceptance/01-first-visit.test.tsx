import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/lib/time/durations';
import { completeOnboarding, launchApp, runOnPhone } from '../support/app';
import { createTestPhone } from '../support/phone';
import { createCoordinate } from '../support/samples';

it('shows one visit with a start and an end after a 10-minute stay and a 500 m walk', async () => {
  const phone = await createTestPhone({ time: '09:00' });
  await launchApp(phone);
  await completeOnboarding();

  await runOnPhone(() => phone.locationSource.stay(10 * MINUTE_MS));
  await runOnPhone(() => phone.locationSource.moveTo(createCoordinate(500), 1.4));

  expect(await screen.findAllByLabelText(/, 09:00 to 09:(09|10), 10 min$/)).toHaveLength(1);
});
