import { test } from './preview';

test('settings and calendar sync', async ({ page, preview }) => {
  const pressButton = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name }).last().click();
  const calendarSwitch = page.getByRole('switch', { name: 'Calendar sync' });
  await preview.open();
  await pressButton('Settings');
  await page.evaluate(() => (window.preview.phone.calendarSink.permissionAnswer = false));
  await calendarSwitch.click();
  await preview.capture('calendar-denied');
  await pressButton('Not now');
  await page.evaluate(() => (window.preview.phone.calendarSink.permissionAnswer = true));
  await calendarSwitch.click();
  await preview.capture('calendar-picker');
  await pressButton(/New “Roamleaf” calendar/);
  await preview.capture('calendar-past-visits');
  await pressButton('Add past visits');
  await preview.capture('settings');
  await pressButton('Calendar, Roamleaf');
  await preview.capture('calendar-change');
  await page.getByRole('checkbox', { name: /Personal/ }).click();
  await calendarSwitch.click();
  await preview.capture('calendar-turn-off');
});

test('settings with problems, units, privacy and credits', async ({ page, preview }) => {
  const pressButton = (name: string | RegExp): Promise<void> =>
    page.getByRole('button', { name }).last().click();
  await preview.open('scenario=empty');
  await pressButton('Settings');
  await page.evaluate(async () => {
    const { phone, runtime } = window.preview;
    const { calendar } = await runtime.getServices();
    await calendar.turnOn({ calendarId: 'personal', includesPastVisits: false });
    await calendar.verifyAccess();
    phone.locationSource.setAccess({ permission: 'denied' });
  });
  await preview.capture('settings-problems');
  await pressButton('Got it');
  await page.getByRole('switch', { name: 'Record visits' }).click();
  await preview.capture('settings-paused');
  await page.getByText(/^Roamleaf \d/).scrollIntoViewIfNeeded();
  await preview.capture('settings-bottom');
  await pressButton(/^Distance/);
  await preview.capture('settings-units');
  await page.getByRole('checkbox', { name: 'Miles' }).click();
  await pressButton('Privacy');
  await preview.capture('privacy');
  await page.getByText(/^Steps, energy and sleep are read/).scrollIntoViewIfNeeded();
  await preview.capture('privacy-bottom');
  await pressButton('Back');
  await pressButton('About');
  await preview.capture('about');
  await pressButton('Open-source licences');
  await preview.capture('about-licenses');
  await pressButton(/^axios/);
  await preview.capture('about-license');
});

test('optional permissions', async ({ page, preview }) => {
  await preview.openOnboarding();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Allow location' }).click();
  await preview.capture('onboarding-permissions');
  await page.getByRole('switch', { name: 'Calendar sync' }).click();
  await preview.capture('onboarding-calendar');
});
