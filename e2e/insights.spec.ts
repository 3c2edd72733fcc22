import { expect, test } from './preview';

test('a donut slice opens the trend of its activity', async ({ page, preview }) => {
  await preview.open();
  await page.getByRole('tab', { name: 'Insights' }).click();

  // The largest slice starts at the top and runs clockwise.
  await page
    .getByRole('img', { name: /recorded, by activity/ })
    .click({ position: { x: 135, y: 60 } });

  await expect(page.getByRole('heading', { name: 'Home' })).toBeVisible();
});
