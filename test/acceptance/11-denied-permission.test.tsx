import { completeOnboarding, launchApp, press } from '../support/app';
import { createTestPhone } from '../support/phone';

it('offers Open Settings on the Timeline when location is denied', async () => {
  const phone = await createTestPhone();
  phone.locationSource.permissionAnswer = 'denied';
  await launchApp(phone);
  await completeOnboarding();

  await press('Open Settings');

  expect(phone.shell.openedPages).toEqual(['app']);
});
