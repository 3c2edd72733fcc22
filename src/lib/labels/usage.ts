import type { TagKind } from './tags';

/** The totals of the visits, or for a transport tag the trips, that have a label. */
export interface Usage {
  count: number;
  durationMs: number;
  /** Zero for visits. */
  distanceM: number;
}

export type UsageUnit = 'visits' | 'trips';

export function getUsageUnit(kind: TagKind): UsageUnit {
  return kind === 'transport' ? 'trips' : 'visits';
}
