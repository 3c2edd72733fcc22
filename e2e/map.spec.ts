import { expect, test } from './preview';

test('a cluster zooms in to its pins', async ({ page, preview }) => {
  await preview.open();
  await page.getByRole('tab', { name: 'Map' }).click();

  await page.getByRole('button', { name: '14 places' }).click();

  await expect(page.getByRole('button', { name: 'Muir Woods' })).toBeVisible();
});

test('a pin opens its place', async ({ page, preview }) => {
  await preview.open();
  await page.getByRole('tab', { name: 'Map' }).click();
  await page.getByRole('button', { name: 'Go to my position' }).click();

  await page.getByRole('button', { name: 'Boulder Hall' }).click();

  await expect(page.getByText('Default activity')).toBeVisible();
});
