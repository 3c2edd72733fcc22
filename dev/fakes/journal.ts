import type { JournalDependencies, PdfPrinter, PhotoLibrary } from '@/lib/interfaces/journal';

export interface JournalFakes extends JournalDependencies {
  photoLibrary: PhotoLibrary & {
    /** The JPEG files that the user chooses next. With none, the user cancels. */
    nextPhotos: Uint8Array[];
  };
  pdfPrinter: PdfPrinter & { lastHtml: string | null };
}

export function createJournalFakes(): JournalFakes {
  const photoLibrary: JournalFakes['photoLibrary'] = {
    nextPhotos: [],
    async pickPhotos(maximumCount) {
      const photos = photoLibrary.nextPhotos.splice(0).slice(0, maximumCount);
      return photos.map(jpeg => ({ readJpeg: async () => jpeg }));
    },
  };
  const pdfPrinter: JournalFakes['pdfPrinter'] = {
    lastHtml: null,
    /** The "PDF" is the HTML itself. */
    async printHtml(html) {
      pdfPrinter.lastHtml = html;
      return new TextEncoder().encode(html);
    },
  };
  return {
    photoLibrary,
    pdfPrinter,
    viewCapturer: { captureView: async (_view, size) => createFakeJpeg(size.width, size.height) },
  };
}

/** The segments of a JPEG file without pixel data. `metadata` goes before the frame header. */
export function createFakeJpeg(width: number, height: number, metadata: number[] = []): Uint8Array {
  const size = [height >> 8, height & 0xff, width >> 8, width & 0xff];
  const frame = [0xff, 0xc0, 0, 11, 8, ...size, 1, 1, 0x11, 0];
  const scan = [0xff, 0xda, 0, 8, 1, 1, 0, 0, 63, 0];
  return Uint8Array.from([0xff, 0xd8, ...metadata, ...frame, ...scan, 0xff, 0xd9]);
}
