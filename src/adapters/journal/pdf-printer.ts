import { unlink } from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';
import { resolveWithin } from '@/lib/async/timers';
import type { Clock } from '@/lib/interfaces/clock';
import type { PageLayout, PdfPrinter } from '@/lib/interfaces/journal';
import { MINUTE_MS } from '@/lib/time/durations';
import { decodeBase64 } from './decode-base64';

/** On iOS, the library never settles its promise when the page fails to load. */
const PRINT_TIMEOUT_MS = MINUTE_MS;

export function createPdfPrinter(clock: Clock): PdfPrinter {
  // A concurrent call is rejected on Android, and replaces the pending promise on iOS.
  const mutex = new Mutex();

  async function printHtml(html: string, page: PageLayout): Promise<Uint8Array> {
    const printing = generatePDF({
      html,
      width: page.width,
      height: page.height,
      // Only iOS reads `padding`. Android takes its margins from the `@page` rule.
      padding: page.margin,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
      base64: true,
    });
    const result = await resolveWithin(clock, PRINT_TIMEOUT_MS, printing, null);
    if (result === null) throw new Error(`generatePDF timed out after ${PRINT_TIMEOUT_MS} ms`);
    // The system purges a temporary file that cannot be deleted now.
    await unlink(result.filePath).catch(() => undefined);
    return decodeBase64(result.base64 ?? '');
  }

  return { printHtml: (html, page) => mutex.runExclusive(() => printHtml(html, page)) };
}
