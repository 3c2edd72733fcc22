import { Mutex } from 'async-mutex';
import type { ProgressListener } from '@/lib/storage/progress';
import { exportBundle } from '@/services/bundle/export-bundle';
import { createSnapshots, type Snapshots } from '@/services/snapshots/snapshots';
import type { FeatureContext, FeatureLifecycle } from './feature';

export interface StorageFeature extends Required<FeatureLifecycle> {
  snapshots: Snapshots;
  /** Resolves with the path of the zip. */
  exportBundle(onProgress?: ProgressListener): Promise<string>;
  /** Runs `callback` while no snapshot or export is in progress. */
  runExclusive<T>(callback: () => Promise<T>): Promise<T>;
}

export function createStorageFeature({ database, dependencies }: FeatureContext): StorageFeature {
  const mutex = new Mutex();
  const snapshots = createSnapshots(database, dependencies, mutex);
  return {
    snapshots,
    exportBundle: onProgress => mutex.runExclusive(() => exportBundle(dependencies, onProgress)),
    runExclusive: callback => mutex.runExclusive(callback),
    // Commits continue in the background, so the daily snapshot does not need the app opened.
    startBackgroundWork: () => database.subscribe(() => void snapshots.prepareIfDue()),
    startForegroundWork() {
      let hasChanges = false;
      const unsubscribe = database.subscribe(() => (hasChanges = true));
      void snapshots.prepareIfDue();
      return () => {
        unsubscribe();
        if (hasChanges) void snapshots.prepare();
      };
    },
    runHeadlessWork: snapshots.prepareIfDue,
  };
}
