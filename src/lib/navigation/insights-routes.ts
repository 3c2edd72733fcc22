import type { TrendScale, TrendTarget } from '@/lib/insights/trend-target';

export type InsightsRouteParams = {
  Trend: { target: TrendTarget; scale?: TrendScale };
};
