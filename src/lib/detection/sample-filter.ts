import { isValidCoordinate } from '@/lib/geo/coordinate';
import { DAY_MS, MINUTE_MS } from '@/lib/time/durations';
import { MAXIMUM_ACCURACY_M, MINIMUM_MOVING_SPEED_MPS } from './thresholds';
import type { Sample } from './types';

/** Satellite time and the phone's clock may differ by this much. */
export const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;
const MAXIMUM_AGE_MS = 365 * DAY_MS;

export function hasUsablePosition(sample: Sample): boolean {
  const accuracyM = sample.accuracyM ?? 0;
  return isValidCoordinate(sample) && accuracyM >= 0 && accuracyM <= MAXIMUM_ACCURACY_M;
}

/** False for a live sample from the future, or from a receiver whose date has reset. */
export function hasPlausibleTime(sample: Sample, now: number): boolean {
  return sample.ts <= now + CLOCK_TOLERANCE_MS && sample.ts >= now - MAXIMUM_AGE_MS;
}

/** The receiver's speed if it shows movement, else 0. An unknown speed is null or -1. */
export function getMovingSpeedMps({ speedMps }: Sample): number {
  return speedMps !== null && speedMps >= MINIMUM_MOVING_SPEED_MPS ? speedMps : 0;
}
