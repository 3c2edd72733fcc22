import type { Queryable } from '@/db/database';
import { runOnDatabaseFile } from '@/db/database-file';
import { countRows, listPhotoNames, listRecordPage } from '@/db/repositories/records';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import type { FileSystem } from '@/lib/interfaces/storage';
import { getPhotoPath } from '@/lib/journal/photo-paths';
import {
  BUNDLE_FORMAT,
  BUNDLE_VERSION,
  countRecords,
  listPagePaths,
  type Manifest,
  MANIFEST_PATH,
  PHOTO_PREFIX,
  RECORDS_PER_PAGE,
} from '@/lib/storage/bundle-format';
import { RECORD_KINDS } from '@/lib/storage/bundle-records';
import { createProgressCounter, type ProgressListener } from '@/lib/storage/progress';
import { runInWorkDirectory } from '@/lib/storage/work-directory';
import { getDayInZone } from '@/lib/time/days';

/** Writes a zip of every record and photo into the cache directory, and returns its path. */
export async function exportBundle(
  { fileSystem, databaseFiles, archiver, clock }: Dependencies,
  onProgress?: ProgressListener,
): Promise<string> {
  const exportDirectory = `${fileSystem.cacheDirectory}/exports`;
  // The previous export was kept until now, because the receiving app may read it late.
  await fileSystem.remove(exportDirectory);
  return runInWorkDirectory(fileSystem, async directory => {
    // Reading from a copy gives one consistent state while recording continues.
    await databaseFiles.copyLiveDatabase(`${directory}/copy.sqlite`);
    const exportedAt = clock.getTime();
    await runOnDatabaseFile(databaseFiles, `${directory}/copy.sqlite`, async database => {
      const manifest = await createManifest(database, exportedAt);
      await writeRecords(database, fileSystem, `${directory}/contents`, manifest, onProgress);
      await copyPhotos(database, fileSystem, `${directory}/contents`);
    });
    const zipPath = `${exportDirectory}/Roamleaf-${getDayInZone(exportedAt, clock.getTimeZone())}.zip`;
    await archiver.createZip(`${directory}/contents`, `${directory}/bundle.zip`);
    await fileSystem.move(`${directory}/bundle.zip`, zipPath);
    return zipPath;
  });
}

async function createManifest(database: Queryable, exportedAt: number): Promise<Manifest> {
  const recordCounts: Manifest['recordCounts'] = {};
  for (const kind of RECORD_KINDS) recordCounts[kind] = await countRows(database, kind);
  return { format: BUNDLE_FORMAT, version: BUNDLE_VERSION, exportedAt, recordCounts };
}

async function writeRecords(
  database: Queryable,
  fileSystem: FileSystem,
  directory: string,
  manifest: Manifest,
  onProgress?: ProgressListener,
): Promise<void> {
  const addProgress = createProgressCounter(countRecords(manifest), onProgress);
  await fileSystem.writeText(`${directory}/${MANIFEST_PATH}`, JSON.stringify(manifest, null, 2));
  for (const kind of RECORD_KINDS) {
    let afterRowId = Number.MIN_SAFE_INTEGER;
    for (const pagePath of listPagePaths(manifest, kind)) {
      const page = await listRecordPage(database, kind, afterRowId, RECORDS_PER_PAGE);
      await fileSystem.writeText(`${directory}/${pagePath}`, JSON.stringify(page.records));
      afterRowId = page.lastRowId;
      addProgress(page.records.length);
    }
  }
}

async function copyPhotos(
  database: Queryable,
  fileSystem: FileSystem,
  directory: string,
): Promise<void> {
  for (const name of await listPhotoNames(database)) {
    const path = getPhotoPath(fileSystem, name);
    // A history that was restored from a snapshot has no photos.
    if (await fileSystem.exists(path))
      await fileSystem.copy(path, `${directory}/${PHOTO_PREFIX}${name}`);
  }
}
