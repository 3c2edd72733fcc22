import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { createId } from '@/lib/create-id';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { Address, WeatherReport } from '@/lib/interfaces/lookups';
import type { TimeRange } from '@/lib/time/days';
import type { Queryable } from '../database';
import { places, visits, weather } from '../schema';
import { isLiveVisit, isVisitAround } from './visits';

export interface PendingLookup extends Coordinate {
  id: string;
  attemptCount: number;
}

export interface PendingWeather extends PendingLookup {
  placeId: string;
  start: number;
}

/** The newest pending place with the fewest attempts, optionally among those visited in `range`. */
export function findPendingPlace(
  database: Queryable,
  range?: TimeRange,
): Promise<PendingLookup | undefined> {
  const isInRange =
    range && sql`${places.id} in (select place_id from visits where ${isVisitAround(range)})`;
  // The position of a deleted visit must not leave the phone.
  const isVisited = sql`exists (select 1 from visits where place_id = places.id and deleted = 0)`;
  return database
    .select({
      id: places.id,
      lat: places.lat,
      lon: places.lon,
      attemptCount: places.lookupAttemptCount,
    })
    .from(places)
    .where(and(sql`${places.lookupStatus} = 'pending'`, isVisited, isInRange))
    .orderBy(places.lookupAttemptCount, desc(places.createdAt))
    .limit(1)
    .get();
}

/** Fills in the address. A name that the place already has is the user's and is kept. */
export async function savePlaceAddress(
  database: Queryable,
  placeId: string,
  address: Address,
): Promise<void> {
  await database
    .update(places)
    .set({
      name: sql`coalesce(${places.name}, ${address.name ?? address.city})`,
      city: address.city,
      region: address.region,
      countryCode: sql`coalesce(${address.countryCode}, ${places.countryCode})`,
      lookupStatus: 'done',
    })
    .where(eq(places.id, placeId));
}

export async function savePlaceFailure(
  database: Queryable,
  place: PendingLookup,
  isFinal: boolean,
): Promise<void> {
  await database
    .update(places)
    .set({
      lookupAttemptCount: place.attemptCount + 1,
      lookupStatus: isFinal ? 'unavailable' : 'pending',
    })
    .where(eq(places.id, place.id));
}

/** The newest visit without weather that has the fewest attempts, optionally within `range`. */
export function findPendingWeather(
  database: Queryable,
  range?: TimeRange,
): Promise<PendingWeather | undefined> {
  const { id, placeId, start, weatherAttemptCount: attemptCount } = visits;
  const isInRange = range && sql`${id} in (select id from visits where ${isVisitAround(range)})`;
  return database
    .select({ id, placeId, start, attemptCount, lat: places.lat, lon: places.lon })
    .from(visits)
    .innerJoin(places, eq(places.id, placeId))
    .where(and(sql`${visits.weatherStatus} = 'pending'`, isLiveVisit, isInRange))
    .orderBy(attemptCount, desc(start))
    .limit(1)
    .get();
}

export async function saveVisitWeather(
  database: Queryable,
  visit: PendingWeather,
  report: WeatherReport,
  fetchedAt: number,
): Promise<void> {
  const currentVisit = await database
    .select({ id: visits.id })
    .from(visits)
    .where(isUnchanged(visit))
    .get();
  if (currentVisit === undefined) return;
  const weatherId = createId();
  await database.insert(weather).values({ ...report, id: weatherId, fetchedAt });
  await database
    .update(visits)
    .set({ weatherId, weatherStatus: 'done' })
    .where(eq(visits.id, visit.id));
}

export async function saveWeatherFailure(
  database: Queryable,
  visit: PendingWeather,
  isFinal: boolean,
): Promise<void> {
  await database
    .update(visits)
    .set({
      weatherAttemptCount: visit.attemptCount + 1,
      weatherStatus: isFinal ? 'unavailable' : 'pending',
    })
    .where(isUnchanged(visit));
}

/** A reply is stale if the user moved the visit while the request was in flight. */
function isUnchanged({ id, placeId, start }: PendingWeather): SQL | undefined {
  return and(eq(visits.id, id), eq(visits.placeId, placeId), eq(visits.start, start));
}
