import type { BuiltInTransport } from '@/lib/detection/transport';
import type { DayRange, TimeRange } from '@/lib/time/days';
import type { TargetLabel, TrendScale, TrendTarget } from './trend-target';

export interface Total {
  /** Clipped to the range. */
  durationMs: number;
  /** The visits or trips that have any time in the range. */
  count: number;
}

export interface TrendBucket extends Total, DayRange, TimeRange {}

export interface Trend {
  scale: TrendScale;
  buckets: TrendBucket[];
  /** The total of the period that the trend was loaded for. */
  durationMs: number;
  /** The period before. While the current one is in progress, only the same part of it. */
  previousDurationMs: number;
  isInProgress: boolean;
  countsTrips: boolean;
}

export interface TargetTotal extends TargetLabel, Total {}

export interface NamedTotal extends Total {
  id: string;
  name: string;
  color: string;
}

export interface ActivityTotal extends NamedTotal {
  symbol: string;
}

export interface TransportTotal extends NamedTotal {
  builtInTransport: BuiltInTransport | null;
  /** A trip that crosses an end of the range counts in proportion to its time inside. */
  distanceM: number;
}

export function sumDurations(totals: { durationMs: number }[]): number {
  return totals.reduce((sum, total) => sum + total.durationMs, 0);
}

/** The totals of one range. Each list is ordered by duration, longest first. */
export interface Overview {
  activities: ActivityTotal[];
  places: TargetTotal[];
  people: NamedTotal[];
  transports: TransportTotal[];
  /** The range's top activity, or else that of the latest visit. Null without visits. */
  defaultTarget: TrendTarget | null;
}
