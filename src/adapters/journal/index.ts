import { systemClock } from '@/adapters/device/clock';
import type { JournalDependencies } from '@/lib/interfaces/journal';
import { createPdfPrinter } from './pdf-printer';
import { photoLibrary } from './photo-library';
import { viewCapturer } from './view-capturer';

export function createJournalAdapters(): JournalDependencies {
  return { photoLibrary, viewCapturer, pdfPrinter: createPdfPrinter(systemClock) };
}
