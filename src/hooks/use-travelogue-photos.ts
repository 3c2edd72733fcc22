import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { appendBlocks } from '@/db/repositories/travelogue-blocks';
import { updateTravelogue } from '@/db/repositories/travelogues';
import { getPhotoPath } from '@/lib/journal/photo-paths';
import type { PhotoAttacher, StoreResult } from '@/services/journal/photo-store';
import { useDependencies, useServices } from './contexts';

const MAXIMUM_PICK_COUNT = 30;

export type PhotoRole = 'cover' | 'block';

/** A URI that `Image` can show. */
export function usePhotoUri(photoName: string): string {
  const { fileSystem } = useDependencies();
  return fileSystem.getUri(getPhotoPath(fileSystem, photoName));
}

/** Opens the photo library, and stores what the user picks as the cover or as new blocks. */
export function usePickPhotos(
  travelogueId: string,
): UseMutationResult<StoreResult, Error, PhotoRole> {
  const { photoLibrary, clock } = useDependencies();
  const { journal } = useServices();
  const attachPhoto: Record<PhotoRole, PhotoAttacher> = {
    cover(transaction, { photoUri }) {
      journal.scheduleCleanUp();
      const changes = { coverUri: photoUri, updatedAt: clock.getTime() };
      return updateTravelogue(transaction, travelogueId, changes);
    },
    async block(transaction, photo) {
      await appendBlocks(transaction, travelogueId, [{ type: 'photo', ...photo }]);
      await updateTravelogue(transaction, travelogueId, { updatedAt: clock.getTime() });
    },
  };
  return useMutation({
    async mutationFn(role: PhotoRole) {
      const photos = await photoLibrary.pickPhotos(role === 'cover' ? 1 : MAXIMUM_PICK_COUNT);
      return journal.storePhotos(photos, attachPhoto[role]);
    },
    meta: { errorMessageKey: 'journal.photo.pickFailed' },
  });
}
