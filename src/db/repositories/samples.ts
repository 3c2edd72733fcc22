import { and, gt, lt, lte, sql } from 'drizzle-orm';
import type { Sample } from '@/lib/detection/types';
import type { Queryable } from '../database';
import { locationSamples } from '../schema';

export interface StoredSample extends Sample {
  id: number;
}

/** Ignores a uuid that is already stored, so a repeated delivery changes nothing. */
export async function insertSamples(
  database: Queryable,
  samples: (Sample & { uuid: string })[],
): Promise<void> {
  if (samples.length > 0)
    await database.insert(locationSamples).values(samples).onConflictDoNothing();
}

export function listSamplesAfter(
  database: Queryable,
  afterId: number,
  limit: number,
): Promise<StoredSample[]> {
  const { id, ts, lat, lon, accuracyM, speedMps, event } = locationSamples;
  return database
    .select({ id, ts, lat, lon, accuracyM, speedMps, event })
    .from(locationSamples)
    .where(gt(id, afterId))
    .orderBy(id)
    .limit(limit);
}

/** Deletes the samples older than `before` that the detector has read. */
export async function pruneSamples(
  database: Queryable,
  before: number,
  lastSampleId: number,
): Promise<void> {
  // The unary plus keeps SQLite on the time index; the id range would cover the whole table.
  await database
    .delete(locationSamples)
    .where(and(lt(locationSamples.ts, before), lte(sql`+${locationSamples.id}`, lastSampleId)));
}
