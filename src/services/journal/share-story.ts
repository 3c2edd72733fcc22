import { fromByteArray } from 'base64-js';
import type { TFunction } from 'i18next';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { getPhotoPath } from '@/lib/journal/photo-paths';
import {
  createFileName,
  getPageLayout,
  SHARE_FORMATS,
  type ShareFormat,
} from '@/lib/journal/share-formats';
import { listStoryPhotos, type Story } from '@/lib/journal/story';
import { renderStoryHtml } from '@/lib/journal/story-html';

/** `onProgress` receives the fraction that is done. Printing counts as much as one photo. */
export async function printStory(
  story: Story,
  dependencies: Pick<Dependencies, 'fileSystem' | 'pdfPrinter' | 'getLocale'>,
  t: TFunction,
  onProgress: (fraction: number) => void,
): Promise<Uint8Array> {
  const { fileSystem, pdfPrinter } = dependencies;
  const photoUris = listStoryPhotos(story);
  const photoData = new Map<string, string>();
  for (const photoUri of photoUris) {
    const bytes = await fileSystem.readBytes(getPhotoPath(fileSystem, photoUri));
    photoData.set(photoUri, fromByteArray(bytes));
    onProgress(photoData.size / (photoUris.length + 1));
  }
  const page = getPageLayout(dependencies.getLocale().countryCode);
  return pdfPrinter.printHtml(renderStoryHtml(story, photoData, page, t), page);
}

/** Opens the share sheet with `bytes` as a file named after `title`. Only the last file is kept. */
export async function shareRenderedStory(
  { title, format, bytes }: { title: string; format: ShareFormat; bytes: Uint8Array },
  { fileSystem, shareSheet }: Pick<Dependencies, 'fileSystem' | 'shareSheet'>,
  t: TFunction,
): Promise<void> {
  if (bytes.length === 0) throw new Error(`bytes of the rendered ${format} is empty`);
  const directory = `${fileSystem.cacheDirectory}/travelogues`;
  const path = `${directory}/${createFileName(title, format, t('journal.untitled'))}`;
  await fileSystem.remove(directory);
  await fileSystem.writeBytes(path, bytes);
  await shareSheet.shareFile(path, SHARE_FORMATS[format].mimeType);
}
