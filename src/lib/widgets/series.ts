import type { ActivityTotal, TrendBucket } from '@/lib/insights/totals';
import type { TargetLabel, TrendScale } from '@/lib/insights/trend-target';
import { type DayKey, getRangeInZone, listDays, type TimeRange } from '@/lib/time/days';
import type { WidgetConfig } from './widget-config';

// A widget must stay right while the app is not running. Totals are therefore loaded as they will
// be at the end of the forecast if nothing changes, and reduced from there to any earlier time.

const FORECAST_DAY_COUNT = 3;

export const BAR_COUNTS: Record<TrendScale, number> = { day: 7, week: 5, month: 6, year: 5 };

export interface Forecast {
  /** Today and the following days. */
  days: TimeRange[];
  /** The last instant of the last day. */
  lastTime: number;
  timeZone: string;
}

export interface WidgetSeries {
  config: WidgetConfig;
  /** Null when the target was deleted. */
  label: TargetLabel | null;
  /** The totals at `lastTime`. */
  buckets: TrendBucket[];
  lastTime: number;
  /** True when the open visit counts towards the target. */
  isGrowing: boolean;
}

export interface DaySeries extends TimeRange {
  /** The totals at the end of the day. */
  activities: ActivityTotal[];
  /** The activity of the open visit. */
  growingActivityId: string | null;
}

export function createForecast(today: DayKey, timeZone: string): Forecast {
  const days = listDays(today, FORECAST_DAY_COUNT).map(day =>
    getRangeInZone({ firstDay: day, lastDay: day }, timeZone),
  );
  return { days, lastTime: Math.max(...days.map(day => day.end)) - 1, timeZone };
}

/** The buckets that the widget shows at `time`; the last one contains `time`. */
export function getBucketsAt(series: WidgetSeries, time: number): TrendBucket[] {
  return series.buckets
    .filter(bucket => bucket.start <= time)
    .slice(-BAR_COUNTS[series.config.range])
    .map(bucket => {
      const futureMs = series.isGrowing ? Math.min(bucket.end, series.lastTime) - time : 0;
      return { ...bucket, durationMs: Math.max(0, bucket.durationMs - Math.max(0, futureMs)) };
    });
}

/** The activities of `day` until `time`, longest first. */
export function getActivitiesAt(day: DaySeries, time: number): ActivityTotal[] {
  return day.activities
    .map(activity => {
      const futureMs = activity.id === day.growingActivityId ? day.end - time : 0;
      return { ...activity, durationMs: activity.durationMs - futureMs };
    })
    .filter(activity => activity.durationMs > 0)
    .sort((left, right) => right.durationMs - left.durationMs);
}
