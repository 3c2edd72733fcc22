import { and, count, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { ActivityTotal, NamedTotal, Total, TransportTotal } from '@/lib/insights/totals';
import type { TrendTarget } from '@/lib/insights/trend-target';
import type { TimeRange } from '@/lib/time/days';
import type { Queryable } from '../database';
import { activities, tags, trips, visits, visitTags } from '../schema';
import { isTripAround } from './trips';
import { isVisitAround } from './visits';

const ZERO_TOTAL: Total = { durationMs: 0, count: 0 };

/** The SQL parts that total the time of a table's rows inside a range. */
interface RangeAggregate {
  condition: SQL;
  rowDurationMs: SQL;
  columns: { durationMs: SQL.Aliased<number>; count: SQL.Aliased<number> };
}

function createAggregate(start: SQL, end: SQL, isAround: SQL, range: TimeRange): RangeAggregate {
  const rowDurationMs = sql`(min(${end}, ${range.end}) - max(${start}, ${range.start}))`;
  return {
    condition: sql`${isAround} and ${rowDurationMs} > 0`,
    rowDurationMs,
    columns: {
      durationMs: sql<number>`coalesce(sum(${rowDurationMs}), 0)`.as('duration_ms'),
      count: count().as('row_count'),
    },
  };
}

function aggregateVisits(range: TimeRange, now: number): RangeAggregate {
  const end = sql`coalesce(${visits.end}, ${now})`;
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

// The lists below are ordered by duration, longest first. Each groups before it joins the labels,
// so that a label is read once and not for every visit.

export function listActivityTotals(
  database: Queryable,
  range: TimeRange,
  now: number,
): Promise<ActivityTotal[]> {
  const { columns, condition } = aggregateVisits(range, now);
  const totals = database
    .select({ activityId: visits.activityId, ...columns })
    .from(visits)
    .where(condition)
    .groupBy(visits.activityId)
    .as('totals');
  const { id, name, symbol, color } = activities;
  return database
    .select({ id, name, symbol, color, durationMs: totals.durationMs, count: totals.count })
    .from(totals)
    .innerJoin(activities, eq(id, totals.activityId))
    .orderBy(desc(totals.durationMs), name);
}

export function listPlaceTotals(
  database: Queryable,
  range: TimeRange,
  now: number,
  limit: number,
): Promise<(Total & { id: string })[]> {
  const { columns, condition } = aggregateVisits(range, now);
  return (
    database
      .select({ id: visits.placeId, ...columns })
      .from(visits)
      .where(condition)
      // The unary plus stops SQLite from scanning the whole `visits_place` index to group.
      .groupBy(sql`+${visits.placeId}`)
      .orderBy(desc(columns.durationMs))
      .limit(limit)
  );
}

export function listPersonTotals(
  database: Queryable,
  range: TimeRange,
  now: number,
): Promise<NamedTotal[]> {
  const { columns, condition } = aggregateVisits(range, now);
  return (
    database
      .select({ id: tags.id, name: tags.name, color: tags.color, ...columns })
      .from(visits)
      // A cross join fixes the join order, so that only the visits in the range are read.
      .crossJoin(visitTags)
      .crossJoin(tags)
      .where(
        and(
          condition,
          eq(visitTags.visitId, visits.id),
          eq(tags.id, visitTags.tagId),
          eq(tags.kind, 'person'),
        ),
      )
      .groupBy(tags.id)
      .orderBy(desc(columns.durationMs), tags.nameKey)
  );
}

export function listTransportTotals(
  database: Queryable,
  range: TimeRange,
): Promise<TransportTotal[]> {
  const { columns, condition, rowDurationMs } = aggregateTrips(range);
  const distanceM = sql<number>`sum(1.0 * ${trips.distanceM} * ${rowDurationMs} / (${trips.end} - ${trips.start}))`;
  const totals = database
    .select({ tagId: trips.transportTagId, distanceM: distanceM.as('total_m'), ...columns })
    .from(trips)
    .where(condition)
    .groupBy(sql`+${trips.transportTagId}`)
    .as('totals');
  return database
    .select({
      id: tags.id,
      name: tags.name,
      color: tags.color,
      builtInTransport: tags.builtInTransport,
      distanceM: totals.distanceM,
      durationMs: totals.durationMs,
      count: totals.count,
    })
    .from(totals)
    .innerJoin(tags, eq(tags.id, totals.tagId))
    .orderBy(desc(totals.durationMs), tags.nameKey);
}
