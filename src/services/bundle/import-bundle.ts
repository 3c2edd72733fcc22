import { min } from 'drizzle-orm';
import type { Database, Queryable } from '@/db/database';
import { isConstraintError } from '@/db/errors';
import { insertNewRows, listIds, listPhotoNames } from '@/db/repositories/records';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import * as schema from '@/db/schema';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import type { FileSystem } from '@/lib/interfaces/storage';
import { getPhotoPath } from '@/lib/journal/photo-paths';
import { BundleError, PHOTO_PREFIX } from '@/lib/storage/bundle-format';
import type { BundleRecords } from '@/lib/storage/bundle-records';
import type { BundleSummary } from '@/lib/storage/contents';
import { runInWorkDirectory } from '@/lib/storage/work-directory';
import { collectIds, type IdResolvers, mergeHistory } from './merge-history';
import { planHistory } from './plan-history';
import { type Bundle, extractVerified } from './read-bundle';

/** Merges `bundle` in one transaction: stored records win, and a second import changes nothing. */
export function importBundle(
  database: Database,
  dependencies: Dependencies,
  bundle: Bundle,
): Promise<BundleSummary> {
  const { fileSystem, clock } = dependencies;
  const { records } = bundle;
  return runInWorkDirectory(fileSystem, async directory => {
    await extractVerified(dependencies, bundle.zipPath, bundle.photos, directory);
    return database
      .runTransaction(async transaction => {
        const plan = await planHistory(transaction, bundle, clock.getTime());
        const resolvers = await mergeHistory(transaction, records, plan);
        await mergeWidgets(transaction, records, resolvers);
        await mergeSettings(transaction, records);
        await mergeSamples(transaction, records);
        return {
          visitCounts: plan.visitCounts,
          tripCount: plan.trips.length,
          healthRecordCount: await mergeHealth(transaction, records),
          travelogueCount: await mergeTravelogues(transaction, records),
          // Inside the transaction, so that the clean-up of unused photos cannot run in between.
          // That clean-up also removes the photos that a rollback leaves.
          photoCount: await moveMissingPhotos(transaction, fileSystem, directory),
        };
      })
      .catch((error: unknown) => {
        throw isConstraintError(error)
          ? new BundleError('damaged', 'a record violates a constraint', error)
          : error;
      });
  });
}

async function mergeWidgets(
  database: Queryable,
  { widgetConfigs }: BundleRecords,
  resolvers: IdResolvers,
): Promise<void> {
  const rows = widgetConfigs.map(config => ({
    ...config,
    targetId: resolvers[config.metric](config.targetId),
  }));
  await insertNewRows(database, schema.widgetConfigs, rows);
}

/** A setting is taken over only where this phone still has the default. */
async function mergeSettings(database: Queryable, { settings }: BundleRecords): Promise<void> {
  const [incoming] = settings;
  if (incoming === undefined) return;
  const stored = await getSettings(database);
  await updateSettings(database, {
    nameLookup: stored.nameLookup && incoming.nameLookup,
    weatherLookup: stored.weatherLookup && incoming.weatherLookup,
    distanceUnit: stored.distanceUnit ?? incoming.distanceUnit,
    temperatureUnit: stored.temperatureUnit ?? incoming.temperatureUnit,
  });
}

/** The samples get negative ids, below the detector's position: they were detected already. */
async function mergeSamples(database: Queryable, records: BundleRecords): Promise<void> {
  const table = schema.locationSamples;
  const lowest = await database
    .select({ id: min(table.id) })
    .from(table)
    .get();
  const firstId = Math.min(lowest?.id ?? 0, 0) - records.locationSamples.length;
  const rows = records.locationSamples.map((sample, index) => ({ ...sample, id: firstId + index }));
  await insertNewRows(database, table, rows);
}

/** A stored day or night wins as a whole, so that sleep segments never overlap. */
async function mergeHealth(database: Queryable, records: BundleRecords): Promise<number> {
  const { healthDays, sleepSegments } = schema;
  const nights = await database.selectDistinct({ date: sleepSegments.date }).from(sleepSegments);
  const storedDates = new Set(nights.map(night => night.date));
  const segments = records.sleepSegments.filter(segment => !storedDates.has(segment.date));
  return (
    (await insertNewRows(database, healthDays, records.healthDays)) +
    (await insertNewRows(database, sleepSegments, segments))
  );
}

/** A stored travelogue wins with all its blocks. */
async function mergeTravelogues(database: Queryable, records: BundleRecords): Promise<number> {
  const storedIds = await listIds(database, schema.travelogues);
  const visitIds = await listIds(database, schema.visits);
  const added = records.travelogues.filter(({ id }) => !storedIds.has(id));
  const addedIds = collectIds(added);
  const blocks = records.travelogueBlocks
    .filter(block => addedIds.has(block.travelogueId))
    .map(block => ({
      ...block,
      visitId: visitIds.has(block.visitId ?? '') ? block.visitId : null,
    }));
  await insertNewRows(database, schema.travelogues, added);
  await insertNewRows(database, schema.travelogueBlocks, blocks);
  return added.length;
}

/** This includes the photos of stored travelogues, which a restored snapshot lacks. */
async function moveMissingPhotos(
  database: Queryable,
  fileSystem: FileSystem,
  directory: string,
): Promise<number> {
  let photoCount = 0;
  for (const name of await listPhotoNames(database)) {
    const extractedPath = `${directory}/${PHOTO_PREFIX}${name}`;
    const path = getPhotoPath(fileSystem, name);
    if ((await fileSystem.exists(path)) || !(await fileSystem.exists(extractedPath))) continue;
    await fileSystem.move(extractedPath, path);
    photoCount += 1;
  }
  return photoCount;
}
