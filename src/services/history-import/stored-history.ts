import { type SQL, sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { getDetectorProgress } from '@/db/repositories/detector-state';
import type { YieldIfDue } from '@/lib/async/time-slicer';
import type { TimeRange } from '@/lib/time/days';

const PAGE_SIZE = 2000;

export interface StoredRange extends TimeRange {
  id: string;
}

/** The times that are already taken. Each list is sorted by start and by end. */
export interface StoredHistory {
  /** The open visit ends at infinity. */
  visits: StoredRange[];
  deletedVisits: StoredRange[];
  trips: StoredRange[];
  /** The recorder has yet to store what happened from this time on. Infinity if it is idle. */
  recordingSince: number;
}

export async function loadStoredHistory(
  database: Queryable,
  yieldIfDue: YieldIfDue,
): Promise<StoredHistory> {
  const listRanges = (query: SQL): Promise<StoredRange[]> =>
    listStoredRanges(database, query, yieldIfDue);
  const { trip, candidate, stay, lastSample } = (await getDetectorProgress(database)).state.track;
  const pendingTimes = [trip?.start, candidate[0]?.ts, stay?.confirmedUntil, lastSample?.ts];
  return {
    visits: await listRanges(sql`select id, start_at, end_at from visits where deleted = 0`),
    // A visit that was deleted while open lasts until the next one.
    deletedVisits: await listRanges(sql`
      select id, start_at, coalesce(
        end_at, (select min(later.start_at) from visits later where later.start_at > visits.start_at)
      ) from visits where deleted = 1`),
    trips: await listRanges(sql`select id, start_at, end_at from trips where true`),
    recordingSince: Math.min(...pendingTimes.map(time => time ?? Infinity)),
  };
}

/** Reads `query` in pages. A range inside an earlier one is extended, to keep the ends sorted. */
async function listStoredRanges(
  database: Queryable,
  query: SQL,
  yieldIfDue: YieldIfDue,
): Promise<StoredRange[]> {
  const ranges: StoredRange[] = [];
  let last: StoredRange = { id: '', start: Number.MIN_SAFE_INTEGER, end: -Infinity };
  for (;;) {
    const rows = await database.values<[string, number, number | null]>(sql`
      ${query} and (start_at, id) > (${last.start}, ${last.id})
      order by start_at, id limit ${PAGE_SIZE}`);
    for (const [id, start, end] of rows) {
      last = { id, start, end: Math.max(last.end, end ?? Infinity) };
      ranges.push(last);
    }
    if (rows.length < PAGE_SIZE) return ranges;
    await yieldIfDue();
  }
}
