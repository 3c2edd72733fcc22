import type { Queryable } from '@/db/database';
import { createPlace, findOrCreatePlace, findPlaceAt } from '@/db/repositories/places';
import { activities, type Place } from '@/db/schema';
import type { YieldIfDue } from '@/lib/async/time-slicer';
import type { ImportedVisit } from '@/lib/history-import/types';

/**
 * Returns a function that gives each of `visits` its place, and stores the places that are new.
 * A visit joins a stored place whose radius contains it. Two new Google places stay separate,
 * however close they are.
 */
export async function createPlaceResolver(
  database: Queryable,
  visits: ImportedVisit[],
  deviceTimeZone: string,
  yieldIfDue: YieldIfDue,
): Promise<(visit: ImportedVisit) => Promise<Place>> {
  // The user may have deleted a starter activity.
  const storedActivities = await database.select({ id: activities.id }).from(activities);
  const placesByGoogleId = new Map<string, Place | undefined>();
  const activityIdsByGoogleId = new Map<string, string>();
  for (const visit of visits) {
    await yieldIfDue();
    const { googlePlaceId, activityId } = visit;
    if (googlePlaceId === null) continue;
    if (activityId !== null && storedActivities.some(({ id }) => id === activityId))
      activityIdsByGoogleId.set(googlePlaceId, activityId);
    if (!placesByGoogleId.has(googlePlaceId))
      placesByGoogleId.set(googlePlaceId, await findPlaceAt(database, visit));
  }

  return async ({ lat, lon, start, googlePlaceId }) => {
    const newPlace = { lat, lon, createdAt: start };
    if (googlePlaceId === null) return findOrCreatePlace(database, newPlace, deviceTimeZone);
    const defaultActivityId = activityIdsByGoogleId.get(googlePlaceId);
    const place =
      placesByGoogleId.get(googlePlaceId) ??
      (await createPlace(database, { ...newPlace, defaultActivityId }, deviceTimeZone));
    placesByGoogleId.set(googlePlaceId, place);
    return place;
  };
}
