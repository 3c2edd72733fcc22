import { and, count, desc, eq, inArray, isNotNull, isNull, lte, or, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import {
  activities,
  calendarChanges,
  type CalendarEventRecord,
  calendarEvents,
  calendarPeriods,
  places,
  visits,
} from '../schema';
import { isLiveVisit } from './visits';

export interface CalendarChange {
  id: number;
  visitId: string;
}

/** What a visit's event is built from. */
export interface SyncedVisit {
  start: number;
  end: number;
  symbol: string;
  placeName: string | null;
  timeZone: string;
}

const isClosedVisit = and(isLiveVisit, isNotNull(visits.end));
const isInSyncPeriod = sql`exists (select 1 from ${calendarPeriods}
  where ${visits.end} > ${calendarPeriods.start}
    and ${visits.end} <= coalesce(${calendarPeriods.end}, ${visits.end}))`;

/** Undefined when the visit must have no event: it is open, deleted or outside every period. */
export function findSyncedVisit(
  database: Queryable,
  visitId: string,
): Promise<SyncedVisit | undefined> {
  return database
    .select({
      start: visits.start,
      end: sql<number>`${visits.end}`,
      symbol: activities.symbol,
      placeName: places.name,
      timeZone: places.timeZone,
    })
    .from(visits)
    .innerJoin(places, eq(places.id, visits.placeId))
    .innerJoin(activities, eq(activities.id, visits.activityId))
    .leftJoin(calendarEvents, eq(calendarEvents.visitId, visits.id))
    .where(
      and(
        eq(visits.id, visitId),
        isClosedVisit,
        or(isNotNull(calendarEvents.visitId), isInSyncPeriod),
      ),
    )
    .get();
}

export async function countVisitsWithoutEvent(database: Queryable): Promise<number> {
  const [row] = await database
    .select({ visitCount: count() })
    .from(visits)
    .leftJoin(calendarEvents, eq(calendarEvents.visitId, visits.id))
    .where(and(isClosedVisit, isNull(calendarEvents.visitId)));
  return row?.visitCount ?? 0;
}

export function findEventRecord(
  database: Queryable,
  visitId: string,
): Promise<CalendarEventRecord | undefined> {
  return database.select().from(calendarEvents).where(eq(calendarEvents.visitId, visitId)).get();
}

export function listEventRecords(database: Queryable): Promise<CalendarEventRecord[]> {
  return database.select().from(calendarEvents);
}

export async function countEventRecords(database: Queryable): Promise<number> {
  const [row] = await database.select({ recordCount: count() }).from(calendarEvents);
  return row?.recordCount ?? 0;
}

export async function saveEventRecord(
  database: Queryable,
  record: CalendarEventRecord,
): Promise<void> {
  await database
    .insert(calendarEvents)
    .values(record)
    .onConflictDoUpdate({ target: calendarEvents.visitId, set: record });
}

export async function deleteEventRecord(database: Queryable, visitId: string): Promise<void> {
  await database.delete(calendarEvents).where(eq(calendarEvents.visitId, visitId));
}

export async function invalidateEventRecords(database: Queryable): Promise<void> {
  await database.update(calendarEvents).set({ signature: null });
}

/** The newest first, so that an edit is not held up by thousands of past visits. */
export function listDueChanges(
  database: Queryable,
  now: number,
  limit: number,
): Promise<CalendarChange[]> {
  return database
    .select({ id: calendarChanges.id, visitId: calendarChanges.visitId })
    .from(calendarChanges)
    .where(lte(calendarChanges.retryAt, now))
    .orderBy(desc(calendarChanges.id))
    .limit(limit);
}

export async function countChanges(database: Queryable): Promise<number> {
  const [row] = await database.select({ changeCount: count() }).from(calendarChanges);
  return row?.changeCount ?? 0;
}

export async function deleteChanges(database: Queryable, changeIds: number[]): Promise<void> {
  await database.delete(calendarChanges).where(inArray(calendarChanges.id, changeIds));
}

export async function postponeChanges(
  database: Queryable,
  changeIds: number[],
  retryAt: number,
): Promise<void> {
  await database
    .update(calendarChanges)
    .set({ retryAt })
    .where(inArray(calendarChanges.id, changeIds));
}

/** Replaces the queue with every visit that has an event or must get one. */
export async function rebuildChanges(database: Queryable): Promise<void> {
  await database.delete(calendarChanges);
  await database.run(sql`insert into ${calendarChanges} (visit_id)
    select visit_id from (
      select visit_id, start_at from ${calendarEvents}
      union all
      select id, start_at from ${visits} where ${isClosedVisit} and ${isInSyncPeriod}
        and id not in (select visit_id from ${calendarEvents})
    ) order by start_at`);
}

export async function openSyncPeriod(database: Queryable, start: number): Promise<void> {
  await database.insert(calendarPeriods).values({ start });
}

export async function closeSyncPeriod(database: Queryable, end: number): Promise<void> {
  await database.update(calendarPeriods).set({ end }).where(isNull(calendarPeriods.end));
}

export async function deleteSyncPeriods(database: Queryable): Promise<void> {
  await database.delete(calendarPeriods);
}
