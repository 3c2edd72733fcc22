import { createGoogleExport, chooseFile, openImportScreen } from './import-steps';
import { expect, test } from './preview';

test('a Google export appears on the Timeline', async ({ page, preview }) => {
  await openImportScreen(page, preview);

  await chooseFile(page, 'Timeline.json', createGoogleExport(20_000));
  await page.getByRole('button', { name: 'Show in Timeline' }).click();

  await expect(page.getByRole('button', { name: /2024.*Choose a day/ })).toBeVisible();
  await expect(page.getByText('No visits recorded yet')).toBeHidden();
});
