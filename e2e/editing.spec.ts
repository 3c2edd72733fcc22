import { expect, test } from './preview';

const STUDIO_ROW = /^Harbour Studio, 08:/;

test('corrects a place in four taps', async ({ page, preview }) => {
  await preview.open();

  await page.getByRole('button', { name: STUDIO_ROW }).click();
  await page.getByRole('button', { name: 'Change place' }).click();
  await page.getByRole('checkbox', { name: /^Second Chapter Books/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Second Chapter Books, 08:/ })).toBeVisible();
});

test('corrects an activity in four taps', async ({ page, preview }) => {
  await preview.open();

  await page.getByRole('button', { name: STUDIO_ROW }).click();
  await page.getByRole('button', { name: 'Activity, Work' }).click();
  await page.getByRole('radio', { name: 'Social' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: STUDIO_ROW })).toContainText('Social');
});
