import type { Size } from '@/lib/geo/mercator';
import type { PageLayout } from '@/lib/interfaces/journal';

export const SHARE_FORMATS = {
  image: { extension: 'jpg', mimeType: 'image/jpeg' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
};

export type ShareFormat = keyof typeof SHARE_FORMATS;

/** iOS captures a taller view as a blank image, and reports success. */
const MAXIMUM_IMAGE_HEIGHT_PX = 4096;
const PREFERRED_IMAGE_WIDTH_PX = 1080;
/** In pixels per point. Text is no longer sharp at a smaller scale. */
const MINIMUM_IMAGE_SCALE = 1.8;

const A4_PAGE = { width: 595, height: 842, margin: 44 };
const LETTER_PAGE = { width: 612, height: 792, margin: 44 };
const LETTER_COUNTRY_CODES = ['US', 'CA', 'MX'];

/** At four bytes a character, the name stays below the 255 bytes that file systems allow. */
const MAXIMUM_FILE_NAME_LENGTH = 60;

/** The pixel size for an image of a view, or null when the view is too tall for one. */
export function getImageSize(viewSize: Size): Size | null {
  const scale = Math.min(
    PREFERRED_IMAGE_WIDTH_PX / viewSize.width,
    MAXIMUM_IMAGE_HEIGHT_PX / viewSize.height,
  );
  if (scale < MINIMUM_IMAGE_SCALE) return null;
  return { width: Math.round(viewSize.width * scale), height: Math.round(viewSize.height * scale) };
}

export function getPageLayout(countryCode: string): PageLayout {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? LETTER_PAGE : A4_PAGE;
}

/** A file name for `title`, without the characters that paths and URLs interpret. */
export function createFileName(title: string, format: ShareFormat, fallbackName: string): string {
  const words = title.replace(/[\p{Cc}\u202A-\u202E\u2066-\u2069\s/\\:*?"<>|#%.]+/gu, ' ').trim();
  const name = [...words].slice(0, MAXIMUM_FILE_NAME_LENGTH).join('').trim();
  return `${name || fallbackName}.${SHARE_FORMATS[format].extension}`;
}
