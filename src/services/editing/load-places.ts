import { desc, eq, sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { getDetectorProgress } from '@/db/repositories/detector-state';
import { isVisitAround } from '@/db/repositories/visits';
import { places, visits } from '@/db/schema';
import type { PlaceChoice } from '@/lib/editing/types';
import type { Coordinate } from '@/lib/geo/coordinate';

/** Every saved place, the most recently visited first. */
export function listPlaceChoices(database: Queryable): Promise<PlaceChoice[]> {
  const { id, name, lat, lon, city, region, countryCode, timeZone, radiusM, defaultActivityId } =
    places;
  return database
    .select({ id, name, lat, lon, city, region, countryCode, timeZone, radiusM, defaultActivityId })
    .from(places)
    .orderBy(desc(sql`(select max(start_at) from visits where place_id = places.id)`));
}

/** Where the user probably was at `time`: at an adjacent visit, or else at the latest position. */
export async function estimatePosition(
  database: Queryable,
  time: number,
): Promise<Coordinate | null> {
  const place = await database
    .select({ lat: places.lat, lon: places.lon })
    .from(visits)
    .innerJoin(places, eq(places.id, visits.placeId))
    .where(isVisitAround({ start: time, end: time }))
    .orderBy(visits.start)
    .limit(1)
    .get();
  const position = place ?? (await getDetectorProgress(database)).state.track.lastSample;
  return position && { lat: position.lat, lon: position.lon };
}
