import { isDatabaseIntact, runOnDatabaseFile } from '@/db/database-file';
import { isCorruptDatabaseError } from '@/db/errors';
import { getDatabaseVersion, openDatabase } from '@/db/open-database';
import { closeVisit, findOpenVisit } from '@/db/repositories/visits';
import { CorruptArchiveError, type StorageDependencies } from '@/lib/interfaces/storage';
import { runInWorkDirectory } from '@/lib/storage/work-directory';
import {
  getRejectedSnapshotPath,
  listSnapshots,
  SNAPSHOT_ENTRY_PATH,
  type SnapshotFile,
} from './snapshot-files';

/**
 * On a new install, makes the newest intact snapshot the live database. Call it before that is
 * opened. If the cause may pass (a full disk, a snapshot from a newer version), it rejects and
 * creates nothing, so the next start-up tries again. A damaged snapshot is set aside.
 */
export async function restoreSnapshot(dependencies: StorageDependencies): Promise<void> {
  const { fileSystem, databaseFiles } = dependencies;
  if (await databaseFiles.hasLiveDatabase()) return;
  const snapshots = await listSnapshots(fileSystem);
  if (snapshots[0] === undefined) return;
  for (const snapshot of snapshots) {
    try {
      if (await installSnapshot(dependencies, snapshot)) return;
    } catch (error) {
      if (!(error instanceof CorruptArchiveError || isCorruptDatabaseError(error))) throw error;
    }
  }
  await fileSystem.move(snapshots[0].path, getRejectedSnapshotPath(fileSystem));
}

/** False if the snapshot holds no intact Roamleaf database. */
function installSnapshot(
  { fileSystem, databaseFiles, archiver }: StorageDependencies,
  snapshot: SnapshotFile,
): Promise<boolean> {
  return runInWorkDirectory(fileSystem, async directory => {
    const path = `${directory}/${SNAPSHOT_ENTRY_PATH}`;
    await archiver.extractEntries(snapshot.path, [SNAPSHOT_ENTRY_PATH], directory);
    if (!(await fileSystem.exists(path))) return false;
    const isUsable = await runOnDatabaseFile(databaseFiles, path, async (unmigrated, driver) => {
      if (!(await isDatabaseIntact(unmigrated)) || (await getDatabaseVersion(unmigrated)) === 0)
        return false;
      const database = await openDatabase(driver);
      // The snapshot is the last evidence of the visit that was open then.
      const openVisit = await findOpenVisit(database);
      if (openVisit !== undefined) await closeVisit(database, openVisit, snapshot.preparedAt, true);
      return true;
    });
    if (isUsable) await databaseFiles.installLiveDatabase(path);
    return isUsable;
  });
}
