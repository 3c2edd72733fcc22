import { eq } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { sumTargetVisits, sumTransportTrips } from '@/db/repositories/time-totals';
import { tags } from '@/db/schema';
import {
  getPeriod,
  listPeriodsUntil,
  type Period,
  planTrendBuckets,
  shiftPeriod,
  TREND_BUCKET_COUNTS,
} from '@/lib/insights/periods';
import { sumDurations, type Total, type Trend, type TrendBucket } from '@/lib/insights/totals';
import type { TrendScale, TrendTarget } from '@/lib/insights/trend-target';
import { type DayRange, getDayInZone, getRangeInZone, type TimeRange } from '@/lib/time/days';

export interface TrendContext {
  target: TrendTarget;
  now: number;
  timeZone: string;
  /** 0 is Sunday. */
  firstWeekday: number;
}

interface TrendOptions extends TrendContext {
  scale: TrendScale;
  bucketCount?: number;
}

/** Consecutive buckets of `scale`, the last of which contains `now`. */
export function loadTrend(database: Queryable, options: TrendOptions): Promise<TrendBucket[]> {
  const { scale, now, timeZone, firstWeekday, bucketCount = TREND_BUCKET_COUNTS[scale] } = options;
  const period = getPeriod(getDayInZone(now, timeZone), scale, firstWeekday);
  return loadBuckets(database, listPeriodsUntil(period, bucketCount), options);
}

/** The bars for `period`, and its comparison with the period before. */
export async function loadPeriodTrend(
  database: Queryable,
  period: Period,
  context: TrendContext,
): Promise<Trend> {
  const { target, now, timeZone, firstWeekday } = context;
  const { scale, ranges } = planTrendBuckets(period, firstWeekday);
  const { countsTrips, sumRange } = await createTargetCounter(database, target, now);
  const buckets = await loadBuckets(database, ranges, context);
  const range = getRangeInZone(period, timeZone);
  const previousRange = getRangeInZone(shiftPeriod(period, -1), timeZone);
  const isInProgress = now < range.end;
  const previousEnd = isInProgress
    ? Math.min(previousRange.end, previousRange.start + now - range.start)
    : previousRange.end;
  const previous = await sumRange({ start: previousRange.start, end: previousEnd });
  return {
    scale,
    buckets,
    durationMs: sumDurations(buckets.filter(bucket => bucket.start >= range.start)),
    previousDurationMs: previous.durationMs,
    isInProgress,
    countsTrips,
  };
}

export async function loadBuckets(
  database: Queryable,
  dayRanges: DayRange[],
  { target, now, timeZone }: TrendContext,
): Promise<TrendBucket[]> {
  const { sumRange } = await createTargetCounter(database, target, now);
  return Promise.all(
    dayRanges.map(async ({ firstDay, lastDay }) => {
      const range = getRangeInZone({ firstDay, lastDay }, timeZone);
      return { firstDay, lastDay, ...range, ...(await sumRange(range)) };
    }),
  );
}

/** The total of `target` over the whole history. */
export async function loadOverallTotal(
  database: Queryable,
  target: TrendTarget,
  now: number,
): Promise<Total & { countsTrips: boolean }> {
  const { countsTrips, sumRange } = await createTargetCounter(database, target, now);
  return { ...(await sumRange({ start: 0, end: now })), countsTrips };
}

async function createTargetCounter(
  database: Queryable,
  target: TrendTarget,
  now: number,
): Promise<{ countsTrips: boolean; sumRange: (range: TimeRange) => Promise<Total> }> {
  const tag =
    target.metric === 'tag'
      ? await database.select({ kind: tags.kind }).from(tags).where(eq(tags.id, target.id)).get()
      : undefined;
  const countsTrips = tag?.kind === 'transport';
  return {
    countsTrips,
    sumRange: range =>
      countsTrips
        ? sumTransportTrips(database, target.id, range)
        : sumTargetVisits(database, target, range, now),
  };
}
