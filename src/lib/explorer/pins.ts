import type { PlaceLabel } from '@/lib/timeline/types';

/** A place that has a visit which passes the activity and rating filters. */
export interface Pin extends PlaceLabel {
  region: string | null;
  /** The activity of the latest such visit. */
  symbol: string;
  color: string;
}

export interface VisitFilter {
  activityId: string | null;
  minimumRating: number | null;
}

export interface RegionFilter {
  /** Null selects the places whose country is unknown. */
  countryCode: string | null;
  /** Absent for the whole country; null for its places without a state. */
  region?: string | null;
}

export interface PinGroup {
  key: string | null;
  pinCount: number;
}

export function filterPinsByRegion(pins: Pin[], filter: RegionFilter | null): Pin[] {
  if (filter === null) return pins;
  return pins.filter(
    pin =>
      pin.countryCode === filter.countryCode &&
      (filter.region === undefined || pin.region === filter.region),
  );
}

/** The countries or states of `pins`, largest first and the unknown one last. */
export function groupPins(pins: Pin[], field: 'countryCode' | 'region'): PinGroup[] {
  const counts = new Map<string | null, number>();
  for (const pin of pins) counts.set(pin[field], (counts.get(pin[field]) ?? 0) + 1);
  return [...counts]
    .map(([key, pinCount]) => ({ key, pinCount }))
    .sort(
      (left, right) =>
        Number(left.key === null) - Number(right.key === null) || right.pinCount - left.pinCount,
    );
}
