import { expect, test } from './preview';

test('an export brings the history back after deleting all data', async ({ page, preview }) => {
  const press = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();
  await preview.open('scenario=empty');
  await page.evaluate(() => window.preview.phone.locationSource.stay(40 * 60_000));
  await press('Settings');
  await press('Delete all data');
  await press('Export a copy first');
  const download = page.waitForEvent('download');
  await press('Export and share');
  const zipPath = await (await download).path();

  await press('Back');
  await press('Continue to delete');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await press('Delete everything');
  await page.getByRole('heading', { name: /Your days/ }).waitFor();
  for (let stepIndex = 0; stepIndex < 4; stepIndex += 1) await press(/^Continue/);

  await press('Settings');
  await press('Import');
  const fileChooser = page.waitForEvent('filechooser');
  await press('Choose a file');
  await (await fileChooser).setFiles(zipPath);
  await page.getByRole('heading', { name: 'Roamleaf export' }).waitFor();
  await press('Import');

  await expect(page.getByRole('heading', { name: 'Import complete' })).toBeVisible();
});
