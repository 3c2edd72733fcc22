import { test } from './preview';

test('onboarding', async ({ page, preview }) => {
  await preview.openOnboarding();
  await preview.capture('onboarding-welcome');
  await page.getByRole('button', { name: 'Continue' }).click();
  await preview.capture('onboarding-location');
  await page.evaluate(() => (window.preview.phone.locationSource.permissionAnswer = 'whenInUse'));
  await page.getByRole('button', { name: 'Allow location' }).click();
  await preview.capture('onboarding-while-using');
});

test('timeline', async ({ page, preview }) => {
  await preview.open();
  await preview.capture('timeline');
  await page.getByRole('button', { name: /Choose a day/ }).click();
  await preview.capture('timeline-month');
  await page.getByRole('button', { name: 'Previous month' }).click();
  await page.getByRole('button', { name: /Sunday 12 April/ }).click();
  await preview.capture('timeline-flight');
});

test('timeline, offline and on the move', async ({ page, preview }) => {
  await preview.open('scenario=empty&locale=us&map=off');
  await page.evaluate(async () => {
    const { phone, runtime } = window.preview;
    const { recorder } = await runtime.getServices();
    phone.connectivity.setOnline(false);
    phone.locationSource.stay(40 * 60_000);
    await recorder.setPaused(true);
    phone.locationSource.moveTo({ lat: 37.77, lon: -122.44 }, 0.2);
    await recorder.setPaused(false);
    phone.locationSource.stay(30 * 60_000);
    phone.locationSource.moveTo({ lat: 37.76, lon: -122.45 }, 1.4);
  });
  await preview.capture('timeline-offline');
});

test('timeline, empty and denied', async ({ page, preview }) => {
  await preview.open('scenario=empty');
  await page.evaluate(() =>
    window.preview.phone.locationSource.setAccess({ permission: 'denied' }),
  );
  await preview.capture('timeline-denied');
});
