import { eraseDatabase } from '@/db/erase-database';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import type { FileSystem } from '@/lib/interfaces/storage';
import { getPhotoDirectory } from '@/lib/journal/photo-paths';
import { getRejectedSnapshotPath } from '@/services/snapshots/snapshot-files';
import type { Services } from './services';

/**
 * Returns the app to the state of a new install. Every step can be repeated, and the preferences
 * go last, so after a failure the user is still past onboarding and can try again.
 */
export async function deleteAllData(
  { database, recorder, calendar, widgets, storage }: Services,
  { locationSource, fileSystem, preferences }: Dependencies,
): Promise<void> {
  const deleteData = async (): Promise<void> => {
    await locationSource.stop();
    await locationSource.clearQueue();
    await calendar.turnOff();
    await removeFiles(fileSystem);
    await eraseDatabase(database);
    await widgets.clear();
    await preferences.clear();
  };
  try {
    await storage.runExclusive(() => recorder.runExclusive(deleteData));
  } catch (error) {
    // The app stays in use, so it must not stay stopped.
    await recorder.refresh();
    throw error;
  }
}

async function removeFiles(fileSystem: FileSystem): Promise<void> {
  const { backupDirectory, cacheDirectory } = fileSystem;
  await fileSystem.remove(backupDirectory);
  await fileSystem.remove(getRejectedSnapshotPath(fileSystem));
  await fileSystem.remove(getPhotoDirectory(fileSystem));
  // The cache holds exports, shared travelogues and picked files. It also holds entries of the
  // system that an app may not remove, such as `Snapshots` on iOS, so each failure is skipped.
  for (const name of await fileSystem.listNames(cacheDirectory))
    await fileSystem.remove(`${cacheDirectory}/${name}`).catch(() => undefined);
}
