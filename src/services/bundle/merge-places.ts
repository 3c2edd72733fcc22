import { eq } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { insertNewRows } from '@/db/repositories/records';
import { type Place, places } from '@/db/schema';
import { createTimeSlicer } from '@/lib/async/time-slicer';
import { getDistanceM } from '@/lib/geo/coordinate';
import type { BundleRecords } from '@/lib/storage/bundle-records';
import { createIdResolver, type IdResolver } from './merge-labels';

type PlaceRecord = BundleRecords['places'][number];

/**
 * Stores the `incoming` places that this phone lacks. `bundleIds` are all places of the bundle:
 * they were distinct on the exporting phone, so none of them absorbs another.
 */
export async function mergePlaces(
  database: Queryable,
  incoming: PlaceRecord[],
  bundleIds: Set<string>,
): Promise<IdResolver> {
  const yieldIfDue = createTimeSlicer();
  const stored = await database.select().from(places);
  const storedIds = new Set(stored.map(place => place.id));
  const candidates = stored.filter(place => !bundleIds.has(place.id));

  const added: PlaceRecord[] = [];
  const replacedIds = new Map<string, string>();
  for (const place of incoming.filter(({ id }) => !storedIds.has(id))) {
    await yieldIfDue();
    const match = candidates.find(candidate => isSamePlace(candidate, place));
    if (match === undefined) {
      added.push(place);
      continue;
    }
    replacedIds.set(place.id, match.id);
    match.name ??= place.name;
    match.defaultActivityId ??= place.defaultActivityId;
    await database
      .update(places)
      .set({ name: match.name, defaultActivityId: match.defaultActivityId })
      .where(eq(places.id, match.id));
  }
  await insertNewRows(database, places, added);
  return createIdResolver(replacedIds);
}

/** Places with different names stay apart, since either name may have been typed by the user. */
function isSamePlace(stored: Place, incoming: PlaceRecord): boolean {
  const haveCompatibleNames =
    stored.name === incoming.name || stored.name === null || incoming.name === null;
  return haveCompatibleNames && getDistanceM(stored, incoming) <= stored.radiusM;
}
