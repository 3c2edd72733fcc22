export const TREND_SCALES = ['day', 'week', 'month', 'year'] as const;
export type TrendScale = (typeof TREND_SCALES)[number];

/** What a trend is about. A transport tag counts trips; everything else counts visits. */
export interface TrendTarget {
  metric: 'activity' | 'place' | 'tag';
  id: string;
}

export interface TargetLabel extends TrendTarget {
  /** Null for a place that has no name yet. */
  name: string | null;
  /** An emoji. */
  symbol: string;
  color: string;
}
