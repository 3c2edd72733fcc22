import { containsDay, type Period, planDetailBuckets } from '@/lib/insights/periods';
import type { TrendScale } from '@/lib/insights/trend-target';
import type { DailyTotal } from '@/lib/interfaces/health';
import { addDays, type DayKey, type DayRange } from '@/lib/time/days';

export interface HealthBucket extends DayRange {
  /** The mean over the days that have data; 0 if none has. */
  average: number;
  /** The last of those days. */
  latestDate: DayKey | undefined;
}

export interface HealthSeries {
  scale: TrendScale;
  buckets: HealthBucket[];
  /** The mean over the days of the period that have data. */
  average: number;
  /** Those days, in ascending order. */
  dates: DayKey[];
}

/** The days that the chart of `period` shows. A single day is the last of seven. */
export function getChartRange({ scale, firstDay, lastDay }: Period): DayRange {
  return { firstDay: scale === 'day' ? addDays(firstDay, -6) : firstDay, lastDay };
}

/** `totals` cover `getChartRange(period)`, in ascending order. */
export function buildHealthSeries(
  totals: DailyTotal[],
  period: Period,
  firstWeekday: number,
): HealthSeries {
  const { scale, ranges } = planDetailBuckets(getChartRange(period), firstWeekday);
  const filterTotals = (range: DayRange): DailyTotal[] =>
    totals.filter(({ date }) => containsDay(range, date));
  const periodTotals = filterTotals(period);
  return {
    scale,
    buckets: ranges.map(range => {
      const bucketTotals = filterTotals(range);
      const latestDate = bucketTotals[bucketTotals.length - 1]?.date;
      return { ...range, average: getAverage(bucketTotals), latestDate };
    }),
    average: getAverage(periodTotals),
    dates: periodTotals.map(({ date }) => date),
  };
}

function getAverage(totals: DailyTotal[]): number {
  return totals.reduce((sum, { value }) => sum + value, 0) / Math.max(1, totals.length);
}
