import type { TrendScale, TrendTarget } from '@/lib/insights/trend-target';

export interface WidgetConfig {
  id: string;
  metric: TrendTarget['metric'];
  targetId: string;
  range: TrendScale;
}

export function getWidgetTarget({ metric, targetId }: WidgetConfig): TrendTarget {
  return { metric, id: targetId };
}
