import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/components/ui/Toast';
import type { TravelogueEditor } from '@/hooks/use-travelogue-editor';
import { type PhotoRole, usePickPhotos } from '@/hooks/use-travelogue-photos';
import type { Travelogue } from '@/lib/journal/types';

interface PhotoActions {
  isAddingPhotos: boolean;
  addPhotos(): void;
  /** Picks the cover from the photo library. */
  chooseCover(): void;
  /** Makes a stored photo the cover, or with null the artwork. */
  changeCover(coverUri: string | null): void;
}

/** The editor's photo actions, with their failure messages and Undo for the cover. */
export function usePhotoActions(travelogue: Travelogue, editor: TravelogueEditor): PhotoActions {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const picking = usePickPhotos(travelogue.id);

  function offerCoverUndo(): void {
    showToast({
      message: t('journal.cover.changed'),
      action: { label: t('common.undo'), onPress: () => editor.setCover(travelogue.coverUri) },
    });
  }

  function pickPhotos(role: PhotoRole): void {
    picking.mutate(role, {
      onSuccess({ storedCount, failedCount }) {
        if (failedCount > 0) {
          showToast({ message: t('journal.photo.addFailed', { count: failedCount }) });
        } else if (role === 'cover' && storedCount > 0) {
          offerCoverUndo();
        }
      },
    });
  }

  return {
    isAddingPhotos: picking.isPending,
    addPhotos: () => pickPhotos('block'),
    chooseCover: () => pickPhotos('cover'),
    changeCover: coverUri => editor.setCover(coverUri, offerCoverUndo),
  };
}
