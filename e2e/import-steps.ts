import type { Page } from '@playwright/test';
import { generateGoogleExport } from '../dev/bench/generate-google-export';
import type { Preview } from './preview';

export async function openImportScreen(page: Page, preview: Preview): Promise<void> {
  await preview.open('scenario=empty');
  await page.getByRole('button', { name: 'Import your history' }).click();
}

export async function chooseFile(page: Page, name: string, text: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^(Choose|Import) (a|another) file$/ }).click();
  await (await chooser).setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });
}

/** History in San Francisco from 1 March 2024. */
export function createGoogleExport(sizeBytes: number): string {
  const home = { lat: 37.76, lon: -122.44 };
  const start = Date.parse('2024-03-01T16:00:00Z');
  return [...generateGoogleExport({ sizeBytes, home, start, seed: 1 })].join('');
}
