import { sql } from 'drizzle-orm';
import type { Database } from '@/db/database';
import { isDatabaseIntact, runOnDatabaseFile } from '@/db/database-file';
import { clearTables } from '@/db/repositories/records';
import { updateSettings } from '@/db/repositories/settings';
import * as schema from '@/db/schema';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { runInWorkDirectory } from '@/lib/storage/work-directory';
import { getSnapshotPath, listSnapshots, SNAPSHOT_ENTRY_PATH } from './snapshot-files';

/** Any other table is emptied: health data, raw samples, and the state of this phone. */
const SNAPSHOT_TABLES = [
  schema.settings,
  schema.activities,
  schema.tags,
  schema.places,
  schema.weather,
  schema.visits,
  schema.visitTags,
  schema.trips,
  schema.tripCells,
  schema.transportRules,
  schema.coveredCells,
  schema.travelogues,
  schema.travelogueBlocks,
  schema.widgetConfigs,
];

/** The previous snapshot is removed only after its verified successor is in position. */
export function createSnapshot({
  fileSystem,
  databaseFiles,
  archiver,
  cloudBackup,
  clock,
}: Dependencies): Promise<'created' | 'tooLarge'> {
  return runInWorkDirectory(fileSystem, async directory => {
    const databasePath = `${directory}/contents/${SNAPSHOT_ENTRY_PATH}`;
    const zipPath = `${directory}/snapshot.zip`;
    const preparedAt = clock.getTime();
    await databaseFiles.copyLiveDatabase(databasePath);
    await runOnDatabaseFile(databaseFiles, databasePath, async database => {
      await removeDeviceData(database);
      if (!(await isDatabaseIntact(database)))
        throw new Error(`integrity_check failed for databasePath=${databasePath}`);
    });

    await archiver.createZip(`${directory}/contents`, zipPath);
    const [entry] = await archiver.listEntries(zipPath);
    if (entry?.size !== (await fileSystem.getSize(databasePath)))
      throw new Error(`The entry of zipPath=${zipPath} differs in size from the database`);
    if ((await fileSystem.getSize(zipPath)) > (cloudBackup.maximumBytes ?? Infinity))
      return 'tooLarge';

    const previous = await listSnapshots(fileSystem);
    const generation = (previous[0]?.generation ?? 0) + 1;
    await fileSystem.move(zipPath, getSnapshotPath(fileSystem, generation, preparedAt));
    for (const { path } of previous) await fileSystem.remove(path);
    return 'created';
  });
}

async function removeDeviceData(database: Database): Promise<void> {
  await database.runTransaction(async transaction => {
    await updateSettings(transaction, {
      calendarSync: false,
      calendarId: null,
      calendarNotice: null,
      healthSync: false,
    });
    await clearTables(transaction, SNAPSHOT_TABLES);
  });
  // Deleted rows stay in the file's free pages until it is rewritten.
  await database.run(sql`vacuum`);
}
