import {
  type BucketPlan,
  containsDay,
  type Period,
  planDetailBuckets,
  planTrendBuckets,
} from '@/lib/insights/periods';
import type { DailyTotal } from '@/lib/interfaces/health';
import type { DayRange } from '@/lib/time/days';

/** A single day is shown with the six days before it; a longer period is divided into bars. */
export function planHealthBuckets(period: Period, firstWeekday: number): BucketPlan {
  return period.scale === 'day'
    ? planTrendBuckets(period, firstWeekday)
    : planDetailBuckets(period, firstWeekday);
}

/** The mean over the days of `range` that have data; 0 if none has. */
export function getDailyAverage(totals: DailyTotal[], range: DayRange): number {
  const inRange = totals.filter(({ date }) => containsDay(range, date));
  return inRange.reduce((sum, { value }) => sum + value, 0) / Math.max(1, inRange.length);
}
