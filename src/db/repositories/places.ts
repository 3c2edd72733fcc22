import { and, between, eq, sql } from 'drizzle-orm';
import { createId } from '@/lib/create-id';
import { getCellId } from '@/lib/explorer/cells';
import { type Coordinate, getDistanceM, METERS_PER_DEGREE } from '@/lib/geo/coordinate';
import { findCountryCode } from '@/lib/geo/country';
import { MAXIMUM_PLACE_RADIUS_M } from '@/lib/labels/limits';
import { resolveTimeZone } from '@/lib/time/time-zone';
import type { Queryable } from '../database';
import { type Place, places } from '../schema';

export type NewPlace = Coordinate & { createdAt: number } & Partial<Place>;

export async function getPlace(database: Queryable, id: string): Promise<Place> {
  const place = await database.select().from(places).where(eq(places.id, id)).get();
  if (place === undefined) throw new Error(`No place with id=${id}`);
  return place;
}

/** Of the places whose radius contains `coordinate`: the one last chosen, else the nearest. */
export async function findPlaceAt(
  database: Queryable,
  coordinate: Coordinate,
): Promise<Place | undefined> {
  const latMargin = MAXIMUM_PLACE_RADIUS_M / METERS_PER_DEGREE;
  const candidates = await database
    .select()
    .from(places)
    .where(
      and(
        between(places.lat, coordinate.lat - latMargin, coordinate.lat + latMargin),
        sql`abs(${places.lat} - ${coordinate.lat}) * ${METERS_PER_DEGREE} <= ${places.radiusM}`,
      ),
    );
  return candidates
    .filter(place => getDistanceM(place, coordinate) <= place.radiusM)
    .sort(
      (left, right) =>
        (right.lastChosenAt ?? 0) - (left.lastChosenAt ?? 0) ||
        getDistanceM(left, coordinate) - getDistanceM(right, coordinate),
    )[0];
}

/** Stores a place with its country, time zone and cell, none of which needs the network. */
export function createPlace(
  database: Queryable,
  place: NewPlace,
  deviceTimeZone: string,
): Promise<Place> {
  return database
    .insert(places)
    .values({
      id: createId(),
      ...place,
      countryCode: place.countryCode ?? findCountryCode(place),
      timeZone: resolveTimeZone(place, deviceTimeZone, place.createdAt),
      cellId: getCellId(place),
    })
    .returning()
    .get();
}

export async function findOrCreatePlace(
  database: Queryable,
  place: NewPlace,
  deviceTimeZone: string,
): Promise<Place> {
  return (await findPlaceAt(database, place)) ?? createPlace(database, place, deviceTimeZone);
}
