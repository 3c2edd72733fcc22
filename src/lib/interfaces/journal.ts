import type { View } from 'react-native';
import type { Size } from '@/lib/geo/mercator';

export interface PickedPhoto {
  /** The photo as an upright, compressed JPEG, which may still have metadata. Call it only once. */
  readJpeg(): Promise<Uint8Array>;
}

export interface PhotoLibrary {
  /** Opens the system's picker. Resolves to no photos when the user cancels. */
  pickPhotos(maximumCount: number): Promise<PickedPhoto[]>;
}

export interface ViewCapturer {
  /** Draws the whole of `view` as a JPEG of `size` pixels. */
  captureView(view: View, size: Size): Promise<Uint8Array>;
}

/** In points. */
export interface PageLayout extends Size {
  margin: number;
}

export interface PdfPrinter {
  /** `html` must be self-contained: it can load no file and no URL. */
  printHtml(html: string, page: PageLayout): Promise<Uint8Array>;
}

export interface JournalDependencies {
  photoLibrary: PhotoLibrary;
  viewCapturer: ViewCapturer;
  pdfPrinter: PdfPrinter;
}
