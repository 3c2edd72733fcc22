import type { Page } from '@playwright/test';
import { test } from './preview';

const HOUR_MS = 3_600_000;

async function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  await page
    .getByText(text)
    .first()
    .evaluate(element => {
      element.style.scrollMarginTop = '20px';
      element.scrollIntoView({ block: 'start' });
    });
}

/** Stores `visitCount` visits, one every `intervalMs` until now, across `activityCount` activities. */
async function addVisits(
  page: Page,
  options: { activityCount: number; visitCount: number; intervalMs: number },
): Promise<void> {
  await page.evaluate(async ({ activityCount, visitCount, intervalMs }) => {
    const { phone, runtime } = window.preview;
    const { database } = await runtime.getServices();
    const driver = await phone.openSqlDriver();
    const colors = [
      '#E8913A',
      '#3F7FE0',
      '#E2574C',
      '#22A57A',
      '#D65A9C',
      '#9A6BE0',
      '#1F9DB5',
      '#E5A617',
    ];
    const names = ['Volunteering at the community garden', 'Reading', 'Choir', 'Swimming', 'Study'];
    await database.runTransaction(async () => {
      await driver.executeStatement('delete from visits', []);
      await driver.executeStatement(
        `insert or ignore into places (id, name, lat, lon, time_zone, cell_id, lookup_status, created_at)
         values ('place', 'The Conservatory of Flowers and Dahlia Garden, East Entrance', 37.7, -122.4, 'UTC', '0', 'done', 0)`,
        [],
      );
      for (let index = 0; index < activityCount; index += 1) {
        await driver.executeStatement(
          'insert or ignore into activities (id, name, symbol, color) values (?, ?, ?, ?)',
          [`activity-${index}`, names[index % names.length]!, '🌱', colors[index % colors.length]!],
        );
      }
      for (let index = 0; index < visitCount; index += 1) {
        const activityIndex = index % activityCount;
        const start = phone.clock.getTime() - (index + 1) * intervalMs;
        await driver.executeStatement(
          `insert into visits (id, place_id, start_at, end_at, start_offset_min, end_offset_min, activity_id, source, weather_status)
           values (?, 'place', ?, ?, 0, 0, ?, 'auto', 'unavailable')`,
          [
            `visit-${index}`,
            start,
            start + Math.round((0.9 * intervalMs) / (activityIndex + 1)),
            `activity-${activityIndex}`,
          ],
        );
      }
    });
  }, options);
}

test('insights', async ({ page, preview }) => {
  await preview.open();
  await preview.capture('insights-1-timeline');
  await page.getByRole('tab', { name: 'Insights' }).click();
  await preview.capture('insights-1-week');
  await scrollToText(page, 'Steps');
  await preview.capture('insights-1-health');
  await scrollToText(page, 'People');
  await preview.capture('insights-1-rankings');
  await page.getByRole('tab', { name: 'Month' }).click();
  await scrollToText(page, /^Trend$/);
  await preview.capture('insights-1-month');
  await page.getByRole('button', { name: /Choose what the trend shows/ }).click();
  await preview.capture('insights-1-picker');
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await page.getByRole('button', { name: /Choose dates/ }).click();
  await preview.capture('insights-1-range');
  await page.getByRole('button', { name: '90 days' }).click();
  await page.getByRole('button', { name: /^Work, / }).click();
  await preview.capture('insights-1-trend');
});

test('insights, from no data to ten years', async ({ page, preview }) => {
  await preview.open('scenario=empty&locale=us');
  await page.evaluate(() =>
    window.preview.phone.locationSource.setAccess({ permission: 'denied' }),
  );
  await page.getByRole('tab', { name: 'Insights' }).click();
  await preview.capture('insights-2-empty');
  await addVisits(page, { activityCount: 1, visitCount: 1, intervalMs: HOUR_MS / 2 });
  await preview.capture('insights-2-one-visit');
  await addVisits(page, { activityCount: 15, visitCount: 3650, intervalMs: 24 * HOUR_MS });
  await page.getByRole('tab', { name: 'Year' }).click();
  await page.getByRole('button', { name: 'Show all 15' }).click();
  await scrollToText(page, 'Where your time went');
  await preview.capture('insights-2-fifteen-activities');
  await page.getByRole('button', { name: /Choose dates/ }).click();
  await page.getByRole('button', { name: 'All time' }).click();
  await page.getByRole('button', { name: 'Show fewer' }).click();
  await scrollToText(page, 'Where your time went');
  await preview.capture('insights-2-ten-years');
  await scrollToText(page, /^Trend$/);
  await preview.capture('insights-2-ten-years-trend');
  await page.getByRole('tab', { name: 'Day' }).click();
  await preview.capture('insights-2-day');
});
