import type { Page } from '@playwright/test';
import { test } from './preview';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function pickHour(page: Page, hour: string): Promise<void> {
  return page.getByRole('listbox', { name: 'Hour' }).getByRole('option', { name: hour }).click();
}

test('visit and trip', async ({ page, preview }) => {
  await preview.open();
  await preview.capture('editing-01-timeline');
  await pressButton(page, /^Cycling, .*, 08:/);
  await preview.capture('editing-02-trip');
  await pressButton(page, 'Back');
  await pressButton(page, /^(Noodle Corner|Taquería Luna), /);
  await preview.capture('editing-03-visit');
  await pressButton(page, 'Merge');
  await preview.capture('editing-04-merge');
  await page.mouse.click(160, 60);
  await pressButton(page, 'Split');
  await preview.capture('editing-05-split');
  await page.mouse.click(160, 60);

  await pressButton(page, /^Left, time/);
  await pickHour(page, '11');
  await preview.capture('editing-06-invalid-time');
  await pickHour(page, '14');
  await pressButton(page, 'Save');
  await preview.capture('editing-07-trim');
  await pressButton(page, 'Keep editing');
  await pressButton(page, /^Arrived, date/);
  await preview.capture('editing-08-date');
  await pressButton(page, /^Arrived, date/);
  await pressButton(page, /^Left, time/);
  await pickHour(page, '17');
  await pressButton(page, /^Left, time/);

  await pressButton(page, 'Change place');
  await preview.capture('editing-09-places');
  await page.getByRole('textbox', { name: 'Search for a place' }).fill('market');
  await pressButton(page, 'Search for “market”');
  await preview.capture('editing-10-search');
  await pressButton(page, 'New place here');
  await preview.capture('editing-11-new-place');
  await pressButton(page, 'Back to the list');
  await pressButton(page, 'Pick on map');
  await page
    .getByRole('textbox', { name: 'Name (optional)' })
    .fill('The Extraordinarily Long-Named Neighbourhood Dumpling Parlour');
  await preview.capture('editing-12-map');
  await pressButton(page, 'Use this spot');
  await pressButton(page, /^Activity, /);
  await page.getByRole('radio', { name: 'Social' }).click();
  await preview.capture('editing-13-label-once');
  await pressButton(page, 'Save');
  await preview.capture('editing-14-covered');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Delete');
  await preview.capture('editing-15-deleted');
  await pressButton(page, 'More for this day');
  await preview.capture('editing-16-menu');
});

test('first days', async ({ page, preview }) => {
  await preview.open('scenario=empty&locale=us&map=off');
  await preview.capture('editing-17-empty');
  await pressButton(page, 'Add a visit');
  await preview.capture('editing-18-add');
  await pressButton(page, 'New place here');
  await page.getByRole('textbox', { name: 'Name' }).fill('Library');
  await pressButton(page, 'Use this place');
  await preview.capture('editing-19-new-visit');
  await pressButton(page, 'Save');
  await page.evaluate(() => window.preview.phone.connectivity.setOnline(false));
  await page.evaluate(() => window.preview.phone.locationSource.stay(10 * 60_000));
  await preview.capture('editing-20-gap');
  await page.evaluate(() => window.preview.phone.locationSource.stay(3 * 24 * 3_600_000));
  await preview.capture('editing-21-home-offer');
  await pressButton(page, / to Now, /);
  await preview.capture('editing-22-open-visit');
  await pressButton(page, 'Change place');
  await page.getByRole('textbox', { name: 'Search for a place' }).fill('park');
  await preview.capture('editing-23-offline-search');
});
