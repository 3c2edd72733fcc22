import { eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { isTripAround } from '@/db/repositories/trips';
import { isVisitAround } from '@/db/repositories/visits';
import { places, type Trip, trips, type Visit, visits } from '@/db/schema';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { TimeRange } from '@/lib/time/days';

/** A live visit with its tags and what edits need to know about its place. */
export interface VisitRecord extends Visit {
  place: Coordinate & { timeZone: string; cellId: string };
  /** Sorted. */
  tagIds: string[];
}

/**
 * A part of the history in time order. An edit loads the records around it, computes new ones
 * with pure functions, and writes the difference.
 */
export interface Records {
  visits: VisitRecord[];
  trips: Trip[];
}

type Interval = Pick<Visit, 'start' | 'end'>;

/** The open visit extends indefinitely. */
export function toRange({ start, end }: Interval): TimeRange {
  return { start, end: end ?? Number.MAX_SAFE_INTEGER };
}

export function sortByStart<Item extends Interval>(items: Item[]): Item[] {
  return [...items].sort((left, right) => left.start - right.start);
}

/** Replaces the item that has the id of `item`, or adds it. */
export function upsertItem<Item extends Interval & { id: string }>(
  items: Item[],
  item: Item,
): Item[] {
  return sortByStart([...items.filter(({ id }) => id !== item.id), item]);
}

export async function getVisitRecord(database: Queryable, id: string): Promise<VisitRecord> {
  const [visit] = await listVisitRecords(database, eq(visits.id, id));
  if (visit === undefined || visit.deleted) throw new Error(`No live visit with id=${id}`);
  return visit;
}

/** The visits and trips in each of `intervals`, and the nearest of each kind on both sides. */
export async function loadRecords(database: Queryable, intervals: Interval[]): Promise<Records> {
  const records: Records = { visits: [], trips: [] };
  for (const interval of intervals) {
    // Starting earlier includes the predecessor of a record that starts with the interval.
    const range = { ...toRange(interval), start: interval.start - 1 };
    const visitRows = await listVisitRecords(database, isVisitAround(range));
    const tripRows = await database.select().from(trips).where(isTripAround(range));
    records.visits = visitRows.reduce(upsertItem, records.visits);
    records.trips = tripRows.reduce(upsertItem, records.trips);
  }
  return records;
}

function listVisitRecords(database: Queryable, condition: SQL): Promise<VisitRecord[]> {
  const { lat, lon, timeZone, cellId } = places;
  const tagIds =
    sql`(select json_group_array(tag_id) from visit_tags where visit_id = visits.id)`.mapWith(
      (json: string) => (JSON.parse(json) as string[]).sort(),
    );
  return database
    .select({ ...getTableColumns(visits), tagIds, place: { lat, lon, timeZone, cellId } })
    .from(visits)
    .innerJoin(places, eq(places.id, visits.placeId))
    .where(condition);
}
