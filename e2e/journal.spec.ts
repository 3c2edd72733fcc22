import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { readJpegAspectRatio } from '../src/lib/journal/jpeg';
import { addPhotos, pressButton, saveSharedImage } from './journal';
import { expect, type Preview, test } from './preview';

async function startTravelogue(page: Page, preview: Preview): Promise<void> {
  await preview.open('scenario=empty');
  await page.getByRole('tab', { name: 'Journal' }).click();
  await pressButton(page, 'Write a travelogue');
  await pressButton(page, 'Start writing');
  await pressButton(page, 'Add text');
  await page.getByRole('textbox', { name: 'Story' }).fill('It rained.');
  await addPhotos(page, 1);
}

test('shares a new travelogue as a portrait image', async ({ page, preview }, testInfo) => {
  const path = testInfo.outputPath('shared.jpg');
  await startTravelogue(page, preview);

  await pressButton(page, 'Share');
  await saveSharedImage(page, path);

  expect(readJpegAspectRatio(readFileSync(path))).toBeLessThan(1);
});

test('reorders blocks by dragging a handle', async ({ page, preview }) => {
  await startTravelogue(page, preview);
  const handle = page.getByRole('button', { name: 'Options for block 2, Photo' });
  await handle.hover();
  const { x, y } = (await handle.boundingBox())!;

  await page.mouse.down();
  await page.waitForTimeout(600);
  await page.mouse.move(x + 22, y - 200, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Options for block 1, Photo' })).toBeVisible();
});
