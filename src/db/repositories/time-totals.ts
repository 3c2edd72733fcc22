import { and, count, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { ActivityTotal, NamedTotal, Total, TransportTotal } from '@/lib/insights/totals';
import type { TrendTarget } from '@/lib/insights/trend-target';
import type { TimeRange } from '@/lib/time/days';
import { DAY_MS } from '@/lib/time/durations';
import type { Queryable } from '../database';
import { activities, places, tags, trips, visits, visitTags } from '../schema';
import { isTripAround } from './trips';
import { isVisitAround } from './visits';

/** Beyond this, reading all places or tag links costs less than a look-up for each visit. */
const LONG_RANGE_MS = 730 * DAY_MS;
const ZERO_TOTAL: Total = { durationMs: 0, count: 0 };

/** The SQL parts that total the time of a table's rows inside a range. */
interface RangeAggregate {
  condition: SQL;
  rowDurationMs: SQL;
  columns: { durationMs: SQL.Aliased<number>; count: SQL.Aliased<number> };
}

function createAggregate(start: SQL, end: SQL, isAround: SQL, range: TimeRange): RangeAggregate {
  // Only the rows at the two ends need clipping, and a comparison costs less than min and max.
  const rowDurationMs = sql`case when ${start} >= ${range.start} and ${end} <= ${range.end}
    then ${end} - ${start}
    else min(${end}, ${range.end}) - max(${start}, ${range.start}) end`;
  return {
    condition: sql`${isAround} and ${start} < ${range.end} and ${end} > ${range.start}`,
    rowDurationMs,
    columns: {
      durationMs: sql<number>`coalesce(sum(${rowDurationMs}), 0)`.as('duration_ms'),
      count: count().as('row_count'),
    },
  };
}

function aggregateVisits(range: TimeRange, now: number): RangeAggregate {
  const end = sql`coalesce(${visits.end}, max(${visits.start}, ${now}))`;
  return createAggregate(sql`${visits.start}`, end, isVisitAround(range), range);
}

function aggregateTrips(range: TimeRange): RangeAggregate {
  return createAggregate(sql`${trips.start}`, sql`${trips.end}`, isTripAround(range), range);
}

function matchTarget({ metric, id }: TrendTarget): SQL {
  if (metric === 'activity') return eq(visits.activityId, id);
  if (metric === 'place') return eq(visits.placeId, id);
  return sql`exists (select 1 from visit_tags where visit_id = visits.id and tag_id = ${id})`;
}

export async function sumTargetVisits(
  database: Queryable,
  target: TrendTarget,
  range: TimeRange,
  now: number,
): Promise<Total> {
  const { columns, condition } = aggregateVisits(range, now);
  const total = await database
    .select(columns)
    .from(visits)
    .where(and(condition, matchTarget(target)))
    .get();
  return total ?? ZERO_TOTAL;
}

export async function sumTransportTrips(
  database: Queryable,
  tagId: string,
  range: TimeRange,
): Promise<Total> {
  const { columns, condition } = aggregateTrips(range);
  const total = await database
    .select(columns)
    .from(trips)
    .where(and(condition, eq(trips.transportTagId, tagId)))
    .get();
  return total ?? ZERO_TOTAL;
}

// The lists below are ordered by duration, longest first. A cross join makes SQLite read the
// tables in the order written, so that an index supplies the rows already grouped.

export function listActivityTotals(
  database: Queryable,
  range: TimeRange,
  now: number,
): Promise<ActivityTotal[]> {
  const { columns, condition } = aggregateVisits(range, now);
  const { id, name, symbol, color } = activities;
  return database
    .select({ id, name, symbol, color, ...columns })
    .from(activities)
    .crossJoin(visits)
    .where(and(eq(visits.activityId, id), condition))
    .groupBy(id)
    .orderBy(desc(columns.durationMs), name);
}

export function listPlaceTotals(
  database: Queryable,
  range: TimeRange,
  now: number,
  limit: number,
): Promise<(Total & { id: string })[]> {
  const { columns, condition } = aggregateVisits(range, now);
  const query = database.select({ id: visits.placeId, ...columns });
  const joined = isLongRange(range)
    ? query.from(places).crossJoin(visits)
    : query.from(visits).crossJoin(places);
  return joined
    .where(and(eq(visits.placeId, places.id), condition))
    .groupBy(places.id)
    .orderBy(desc(columns.durationMs))
    .limit(limit);
}

export function listPersonTotals(
  database: Queryable,
  range: TimeRange,
  now: number,
): Promise<NamedTotal[]> {
  const { columns, condition } = aggregateVisits(range, now);
  const query = database.select({ id: tags.id, name: tags.name, color: tags.color, ...columns });
  const joined = isLongRange(range)
    ? query.from(visitTags).crossJoin(tags).crossJoin(visits)
    : query.from(visits).crossJoin(visitTags).crossJoin(tags);
  return joined
    .where(
      and(
        eq(tags.kind, 'person'),
        eq(visitTags.tagId, tags.id),
        eq(visitTags.visitId, visits.id),
        condition,
      ),
    )
    .groupBy(tags.id)
    .orderBy(desc(columns.durationMs), tags.nameKey);
}

export function listTransportTotals(
  database: Queryable,
  range: TimeRange,
): Promise<TransportTotal[]> {
  const { columns, condition, rowDurationMs } = aggregateTrips(range);
  const { id, name, color, builtInTransport } = tags;
  const distanceM = sql<number>`sum(1.0 * ${trips.distanceM} * ${rowDurationMs} / (${trips.end} - ${trips.start}))`;
  return database
    .select({ id, name, color, builtInTransport, distanceM, ...columns })
    .from(tags)
    .crossJoin(trips)
    .where(and(eq(trips.transportTagId, id), condition))
    .groupBy(id)
    .orderBy(desc(columns.durationMs), tags.nameKey);
}

function isLongRange({ start, end }: TimeRange): boolean {
  return end - start > LONG_RANGE_MS;
}
