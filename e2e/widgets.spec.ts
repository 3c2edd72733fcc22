import { expect, test } from './preview';

test('a saved widget shows the visit that a shortcut started', async ({ page, preview }) => {
  await preview.open('scenario=empty');
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: /^Shortcuts/ }).click();
  await page.getByRole('button', { name: 'Run Start manual visit here' }).click();
  await expect(page.getByText('Visit started')).toBeVisible();
  await page.evaluate(() => window.preview.phone.locationSource.stay(2 * 3_600_000));

  await page.getByRole('button', { name: 'Back' }).last().click();
  await page.getByRole('button', { name: /^Widgets/ }).click();
  await page.getByRole('button', { name: 'Add widget' }).click();
  await page.getByRole('button', { name: /^Show/ }).click();
  await page.getByRole('checkbox', { name: 'Other' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: 'Edit Other · This week' })).toContainText('2 h');
});
