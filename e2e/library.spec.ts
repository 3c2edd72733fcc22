import { expect, test } from './preview';

test('a search without accents opens the day of its result', async ({ page, preview }) => {
  await preview.open();

  await page.getByRole('button', { name: 'Search', exact: true }).click();
  await page.getByRole('textbox', { name: 'Search your history' }).fill('belem');
  await page.getByRole('button', { name: /^Belém Tower, .*(min|h), Lisbon/ }).click();

  await expect(page.getByRole('button', { name: 'Back to today' })).toBeVisible();
  await expect(page.getByText('Belém Tower')).toBeVisible();
});
