import type { TrendScale, TrendTarget } from '@/lib/insights/trend-target';
import type { DayKey } from '@/lib/time/days';

export type InsightsRouteParams = {
  /** The last bar contains `day`, which defaults to today. */
  Trend: { target: TrendTarget; scale?: TrendScale; day?: DayKey };
};
