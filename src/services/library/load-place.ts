import { and, between, desc, eq, min, ne, sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { listActivities } from '@/db/repositories/labels';
import { isLiveVisit } from '@/db/repositories/visits';
import { type Activity, type Place, places, visits } from '@/db/schema';
import { getDistanceM, METERS_PER_DEGREE } from '@/lib/geo/coordinate';
import { DEFAULT_ACTIVITY_ID } from '@/lib/labels/starter-labels';
import type { Usage } from '@/lib/labels/usage';
import type { PlaceLabel } from '@/lib/timeline/types';
import { NO_USAGE, selectVisitUsage } from './load-stats';

/** Within this distance a merge leaves the weather and the local times of the visits valid. */
const MAXIMUM_DUPLICATE_DISTANCE_M = 5000;

export interface PlaceDetail {
  place: Place;
  /** What the place is drawn as: its default activity, else that of its latest visit. */
  activity: Activity;
  usage: Usage;
  averageRating: number | null;
  firstStart: number | null;
}

/** Resolves to null if the place was merged into another. */
export async function loadPlaceDetail(
  database: Queryable,
  placeId: string,
  now: number,
): Promise<PlaceDetail | null> {
  const place = await database.select().from(places).where(eq(places.id, placeId)).get();
  if (place === undefined) return null;
  const isVisitHere = and(eq(visits.placeId, placeId), isLiveVisit);
  const [stats] = await database
    .select({
      usage: selectVisitUsage(now),
      averageRating: sql<number | null>`avg(${visits.rating})`,
      firstStart: min(visits.start),
    })
    .from(visits)
    .where(isVisitHere);
  const [latestVisit] = await database
    .select({ activityId: visits.activityId })
    .from(visits)
    .where(isVisitHere)
    .orderBy(desc(visits.start))
    .limit(1);
  const activityId = place.defaultActivityId ?? latestVisit?.activityId ?? DEFAULT_ACTIVITY_ID;
  const activity = (await listActivities(database)).find(({ id }) => id === activityId);
  if (activity === undefined) throw new Error(`No activity with id=${activityId}`);
  return { place, activity, usage: NO_USAGE, averageRating: null, firstStart: null, ...stats };
}

export interface MergeCandidate extends PlaceLabel {
  distanceM: number;
  visitCount: number;
}

/** The other places close enough to be a duplicate of `place`, nearest first. */
export async function listMergeCandidates(
  database: Queryable,
  place: PlaceLabel,
): Promise<MergeCandidate[]> {
  const { id, name, lat, lon, city, countryCode } = places;
  const latMargin = MAXIMUM_DUPLICATE_DISTANCE_M / METERS_PER_DEGREE;
  const visitCount = sql<number>`(select count(*) from visits where place_id = places.id and deleted = 0)`;
  const rows = await database
    .select({ id, name, lat, lon, city, countryCode, visitCount })
    .from(places)
    .where(and(between(lat, place.lat - latMargin, place.lat + latMargin), ne(id, place.id)));
  return rows
    .map(row => ({ ...row, distanceM: getDistanceM(place, row) }))
    .filter(candidate => candidate.distanceM <= MAXIMUM_DUPLICATE_DISTANCE_M)
    .sort((left, right) => left.distanceM - right.distanceM);
}
