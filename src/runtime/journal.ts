import { createPhotoStore, type PhotoStore } from '@/services/journal/photo-store';
import type { FeatureContext, FeatureLifecycle } from './feature';

export type JournalFeature = FeatureLifecycle & PhotoStore;

export function createJournalFeature({ database, dependencies }: FeatureContext): JournalFeature {
  const photoStore = createPhotoStore(database, dependencies);
  return {
    ...photoStore,
    startForegroundWork() {
      // Collects the files that were left behind when the app last ended.
      photoStore.scheduleCleanUp();
      return () => undefined;
    },
  };
}
