import { expect, test } from './preview';

test('a visit reaches the calendar that was chosen in Settings', async ({ page, preview }) => {
  await preview.open('scenario=empty');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'Calendar sync' }).click();
  await page.getByRole('checkbox', { name: /Work/ }).click();
  await page.getByRole('button', { name: 'Calendar, Work' }).waitFor();

  await page.evaluate(() => {
    const { locationSource } = window.preview.phone;
    const { lat, lon } = locationSource.getPosition();
    locationSource.stay(10 * 60_000);
    locationSource.moveTo({ lat: lat + 0.005, lon }, 1.4);
  });

  await expect
    .poll(() => page.evaluate(() => window.preview.phone.calendarSink.events))
    .toMatchObject([{ calendarId: 'work' }]);
});
