import { and, desc, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { createId } from '@/lib/create-id';
import { DEFAULT_ACTIVITY_ID } from '@/lib/labels/starter-labels';
import type { TimeRange } from '@/lib/time/days';
import { SECOND_MS } from '@/lib/time/durations';
import { getUtcOffsetMin } from '@/lib/time/time-zone';
import type { Queryable } from '../database';
import { type Place, type Visit, visits } from '../schema';
import { coverCells } from './covered-cells';
import { getPlace } from './places';

export type NewVisit = Pick<Visit, 'start' | 'source'> & Partial<Visit>;

/** Deleted visits stay as tombstones. The literal 0 lets SQLite use the partial indexes. */
export const isLiveVisit = sql`${visits.deleted} = 0`;

/**
 * Matches the live visits that start in `range`, and the nearest one on each side. Visits never
 * overlap, so this includes all that touch `range`, and it reads only that part of the index.
 */
export function isVisitAround({ start, end }: TimeRange): SQL {
  return sql`${isLiveVisit} and ${visits.start} between
    coalesce((select start_at from visits where deleted = 0 and start_at <= ${start} order by start_at desc limit 1), ${start}) and
    coalesce((select start_at from visits where deleted = 0 and start_at >= ${end} order by start_at limit 1), ${end})`;
}

export function listVisits(database: Queryable): Promise<Visit[]> {
  return database.select().from(visits).where(isLiveVisit).orderBy(visits.start);
}

export function findOpenVisit(database: Queryable): Promise<Visit | undefined> {
  return database
    .select()
    .from(visits)
    .where(and(isNull(visits.end), isLiveVisit))
    .get();
}

export function findEarliestVisit(database: Queryable): Promise<Visit | undefined> {
  return database.select().from(visits).where(isLiveVisit).orderBy(visits.start).limit(1).get();
}

export function findLatestVisit(database: Queryable): Promise<Visit | undefined> {
  return database
    .select()
    .from(visits)
    .where(isLiveVisit)
    .orderBy(desc(visits.start))
    .limit(1)
    .get();
}

/** Stores a visit with the place's UTC offsets and default activity, and covers its cell. */
export async function createVisit(
  database: Queryable,
  place: Place,
  visit: NewVisit,
): Promise<Visit> {
  const end = visit.end ?? null;
  await coverCells(database, [place.cellId], visit.start);
  return database
    .insert(visits)
    .values({
      id: createId(),
      placeId: place.id,
      activityId: place.defaultActivityId ?? DEFAULT_ACTIVITY_ID,
      startOffsetMin: getUtcOffsetMin(place.timeZone, visit.start),
      endOffsetMin: end === null ? null : getUtcOffsetMin(place.timeZone, end),
      ...visit,
    })
    .returning()
    .get();
}

/** Closes an open visit. An `end` that is not after its start becomes one second after it. */
export async function closeVisit(
  database: Queryable,
  visit: Visit,
  end: number,
  isEndEstimated: boolean,
): Promise<Visit> {
  const { timeZone } = await getPlace(database, visit.placeId);
  const validEnd = Math.max(end, visit.start + SECOND_MS);
  const changes = {
    end: validEnd,
    endOffsetMin: getUtcOffsetMin(timeZone, validEnd),
    isEndEstimated,
  };
  await database.update(visits).set(changes).where(eq(visits.id, visit.id));
  return { ...visit, ...changes };
}
