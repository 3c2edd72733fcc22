import type { Page } from '@playwright/test';
import { DEMO_PHOTOS } from '../dev/demo/photos';

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

/** Presses "Add photos" and chooses `count` of the demo's pictures. */
export async function addPhotos(page: Page, count: number): Promise<void> {
  const pictures = Object.values(DEMO_PHOTOS).map(drawPhoto => drawPhoto());
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photos');
  await (
    await chooser
  ).setFiles(
    Array.from({ length: count }, (_, index) => ({
      name: `photo-${index}.svg`,
      mimeType: 'image/svg+xml',
      buffer: Buffer.from(pictures[index % pictures.length]),
    })),
  );
  await page.locator('[aria-label="Add photos"][aria-busy="false"]').waitFor();
}

/** Presses "Share image" and saves the download as `path`. */
export async function saveSharedImage(page: Page, path: string): Promise<void> {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share image');
  await (await download).saveAs(path);
}

/** Presses "Share PDF" and prints the resulting HTML to `path`. */
export async function printSharedPdf(page: Page, path: string): Promise<void> {
  await page.evaluate(() => (window.preview.phone.pdfPrinter.lastHtml = null));
  await pressButton(page, 'Share PDF');
  const html = await page.waitForFunction(() => window.preview.phone.pdfPrinter.lastHtml);
  const printPage = await page.context().newPage();
  await printPage.setContent(String(await html.jsonValue()));
  await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();
}
