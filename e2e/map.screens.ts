import { test } from './preview';

test('map', async ({ page, preview }) => {
  await preview.open();
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: '7 places' }).first().waitFor();
  await preview.capture('map-world');
  await page.getByRole('button', { name: /^Explorer Score/ }).click();
  await preview.capture('map-score');
  await page.mouse.click(20, 20);
  await page.getByRole('button', { name: 'Region' }).click();
  await page.getByRole('checkbox', { name: /^Portugal/ }).click();
  await preview.capture('map-region');
  await page.getByRole('checkbox', { name: 'All of Portugal' }).click();
  await preview.capture('map-country');
  await page.getByRole('button', { name: 'Activity', exact: true }).click();
  await preview.capture('map-activity');
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await preview.capture('map-no-matches');
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await page.getByRole('button', { name: 'Go to my position' }).click();
  await preview.capture('map-street');
});

test('map without a key', async ({ page, preview }) => {
  await preview.open('map=off');
  await page.getByRole('tab', { name: 'Map' }).click();
  await preview.capture('map-list');
});

test('map without places', async ({ page, preview }) => {
  await preview.open('scenario=empty');
  await page.getByRole('tab', { name: 'Map' }).click();
  await preview.capture('map-empty');
});
