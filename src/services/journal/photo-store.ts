import type { Database, Queryable } from '@/db/database';
import { listPhotoNames } from '@/db/repositories/records';
import { createId } from '@/lib/create-id';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import type { PickedPhoto } from '@/lib/interfaces/journal';
import { readJpegAspectRatio, stripJpegMetadata } from '@/lib/journal/jpeg';
import { getPhotoDirectory, getPhotoPath } from '@/lib/journal/photo-paths';
import type { StoredPhoto } from '@/lib/journal/types';
import { SECOND_MS } from '@/lib/time/durations';

/** Longer than Undo is offered, so that a restored block still has its file. */
export const CLEAN_UP_DELAY_MS = 30 * SECOND_MS;

export type PhotoAttacher = (transaction: Queryable, photo: StoredPhoto) => Promise<void>;

export interface StoreResult {
  storedCount: number;
  failedCount: number;
}

/**
 * A file enters the photo directory only inside the transaction that stores its name, and clean-up
 * runs inside a transaction too. Transactions are exclusive, so it never sees a half-added photo.
 */
export interface PhotoStore {
  /**
   * Stores each photo without its metadata; one that fails does not stop the others.
   * `attachPhoto` must write a row that refers to the photo.
   */
  storePhotos(photos: PickedPhoto[], attachPhoto: PhotoAttacher): Promise<StoreResult>;
  /**
   * Deletes the files that nothing refers to, `CLEAN_UP_DELAY_MS` after the last call. Call it
   * before removing a reference.
   */
  scheduleCleanUp(): void;
}

export function createPhotoStore(
  database: Database,
  dependencies: Pick<Dependencies, 'fileSystem' | 'clock'>,
): PhotoStore {
  const { fileSystem, clock } = dependencies;
  let cancelCleanUp: (() => void) | undefined;

  async function deleteUnusedPhotos(transaction: Queryable): Promise<void> {
    const usedNames = new Set(await listPhotoNames(transaction));
    for (const name of await fileSystem.listNames(getPhotoDirectory(fileSystem))) {
      if (!usedNames.has(name)) await fileSystem.remove(getPhotoPath(fileSystem, name));
    }
  }

  async function storePhoto(photo: PickedPhoto, attachPhoto: PhotoAttacher): Promise<void> {
    const jpeg = stripJpegMetadata(await photo.readJpeg());
    const stored = { photoUri: `${createId()}.jpg`, photoAspectRatio: readJpegAspectRatio(jpeg) };
    await database.runTransaction(async transaction => {
      await fileSystem.writeBytes(getPhotoPath(fileSystem, stored.photoUri), jpeg);
      await attachPhoto(transaction, stored);
    });
  }

  return {
    async storePhotos(photos, attachPhoto) {
      let failedCount = 0;
      // One at a time, because a decoded photo takes tens of megabytes.
      for (const photo of photos) {
        try {
          await storePhoto(photo, attachPhoto);
        } catch {
          failedCount += 1;
        }
      }
      return { storedCount: photos.length - failedCount, failedCount };
    },
    scheduleCleanUp() {
      cancelCleanUp?.();
      cancelCleanUp = clock.schedule(() => {
        // A failed clean-up is harmless: it is repeated the next time that the app is opened.
        database.runTransaction(deleteUnusedPhotos, { isSilent: true }).catch(() => undefined);
      }, CLEAN_UP_DELAY_MS);
    },
  };
}
