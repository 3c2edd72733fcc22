import type { Page } from '@playwright/test';
import { test } from './preview';

function press(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Picks the first `fraction` of the bytes of the latest export. */
async function pickExport(page: Page, fraction: number): Promise<void> {
  await page.evaluate(keptFraction => {
    const { shareSheet, documentPicker } = window.preview.phone;
    const { name, bytes } = shareSheet.sharedFiles[0]!;
    documentPicker.nextFile = { name, bytes: bytes.slice(0, bytes.length * keptFraction) };
  }, fraction);
  await press(page, 'Choose a file');
}

test('storage, export, deletion and bundle import', async ({ page, preview }) => {
  await preview.open('cloud=google');
  await press(page, 'Settings');
  await page.getByRole('button', { name: 'Delete all data' }).scrollIntoViewIfNeeded();
  await preview.capture('storage-settings');
  await press(page, /^Storage/);
  await page.getByRole('radio', { name: /Google backup/ }).click();
  await page.getByText(/^Prepared/).waitFor();
  await preview.capture('storage-cloud');
  await page.evaluate(() => (window.preview.phone.cloudBackup.maximumBytes = 1));
  await press(page, 'Prepare now');
  await page.getByRole('alert').last().waitFor();
  await preview.capture('storage-fallback');
  await press(page, 'Back');

  await press(page, 'Delete all data');
  await preview.capture('storage-delete');
  await press(page, 'Export a copy first');
  await preview.capture('storage-export');
  const download = page.waitForEvent('download');
  await press(page, 'Export and share');
  await download;
  await press(page, 'Back');
  await press(page, 'Continue to delete');
  await page.getByRole('textbox', { name: 'Type DELETE to confirm' }).fill('DELETE');
  await preview.capture('storage-delete-confirm');
  await press(page, 'Delete everything');
  await page.getByRole('heading', { name: /Your days/ }).waitFor();
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await press(page, /^Continue/);
  await preview.capture('storage-onboarding');
  await press(page, 'Continue');

  await press(page, 'Settings');
  await press(page, 'Import');
  await pickExport(page, 0.5);
  await preview.capture('storage-bundle-damaged');
  await press(page, 'Choose another file');
  await pickExport(page, 1);
  await page.getByRole('heading', { name: 'Roamleaf export' }).waitFor();
  await preview.capture('storage-bundle-preview');
  await press(page, 'Import');
  await page.getByRole('heading', { name: 'Import complete' }).waitFor();
  await preview.capture('storage-bundle-summary');
});
