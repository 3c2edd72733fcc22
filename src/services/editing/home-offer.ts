import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { getPlace } from '@/db/repositories/places';
import { isVisitAround } from '@/db/repositories/visits';
import { activities, type Place, places, visits } from '@/db/schema';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { DAY_MS, HOUR_MS } from '@/lib/time/durations';
import { closeSpan, getWallRange } from '@/lib/timeline/spans';
import type { ClosedSpan } from '@/lib/timeline/types';
import { renamePlace, setPlaceDefaultActivity } from '@/services/library/places';

const MINIMUM_NIGHT_COUNT = 3;
const OBSERVED_PERIOD_MS = 14 * DAY_MS;
/** A night is spent wherever the user is at this local time. */
const NIGHT_TIME_MS = 3 * HOUR_MS;
const HOME_ACTIVITY_ID = STARTER_ACTIVITIES.home.id;

export interface HomeCandidate {
  place: Place;
  nightCount: number;
}

/** The unlabelled place with the most recent nights, unless some place is already Home. */
export async function findHomeCandidate(
  database: Queryable,
  now: number,
): Promise<HomeCandidate | null> {
  const home = await database
    .select({ id: places.id })
    .from(places)
    .where(eq(places.defaultActivityId, HOME_ACTIVITY_ID))
    .limit(1)
    .get();
  if (home !== undefined) return null;

  const since = now - OBSERVED_PERIOD_MS;
  const { placeId, start, end, startOffsetMin, endOffsetMin } = visits;
  const recentVisits = await database
    .select({ placeId, start, end, startOffsetMin, endOffsetMin })
    .from(visits)
    .innerJoin(places, eq(places.id, placeId))
    .where(and(isVisitAround({ start: since, end: now }), isNull(places.defaultActivityId)));
  const nightCounts = new Map<string, number>();
  for (const visit of recentVisits) {
    const nightCount = countNights(
      closeSpan({ ...visit, start: Math.max(visit.start, since) }, now),
    );
    nightCounts.set(visit.placeId, (nightCounts.get(visit.placeId) ?? 0) + nightCount);
  }
  const [best] = [...nightCounts].sort(([, left], [, right]) => right - left);
  if (best === undefined || best[1] < MINIMUM_NIGHT_COUNT) return null;
  return { place: await getPlace(database, best[0]), nightCount: best[1] };
}

/** Renames the place, and gives it the Home activity unless the user has deleted that. */
export async function labelHome(
  transaction: Queryable,
  placeId: string,
  name: string,
): Promise<void> {
  await renamePlace(transaction, placeId, name);
  const activity = await transaction
    .select()
    .from(activities)
    .where(eq(activities.id, HOME_ACTIVITY_ID))
    .get();
  if (activity !== undefined) await setPlaceDefaultActivity(transaction, placeId, activity.id);
}

function countNights(span: ClosedSpan): number {
  const { start, end } = getWallRange(span);
  const getNightIndex = (wallTime: number): number =>
    Math.floor((wallTime - NIGHT_TIME_MS) / DAY_MS);
  return Math.max(0, getNightIndex(end) - getNightIndex(start));
}
