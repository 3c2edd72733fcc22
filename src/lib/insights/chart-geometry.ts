import { HOUR_MS, MINUTE_MS } from '@/lib/time/durations';

const MINUTE_STEPS = [5, 10, 15, 30];

/** The smallest round duration of which two steps reach `maximumMs`. */
export function getDurationAxisStep(maximumMs: number): number {
  const halfMs = maximumMs / 2;
  const minutes = MINUTE_STEPS.find(step => step * MINUTE_MS >= halfMs);
  if (minutes !== undefined) return minutes * MINUTE_MS;
  const hours = halfMs / HOUR_MS;
  const roundingHours = hours <= 12 ? 1 : 10 ** Math.floor(Math.log10(hours)) / 2;
  return Math.ceil(hours / roundingHours) * roundingHours * HOUR_MS;
}

/**
 * The index of the donut slice in the direction of `point`, which is relative to the centre with
 * y pointing down. Slices run clockwise from the top, in proportion to `values`.
 */
export function findSliceIndex(values: number[], point: { x: number; y: number }): number {
  const fraction = (Math.atan2(point.x, -point.y) / (2 * Math.PI) + 1) % 1;
  let remainder = fraction * values.reduce((sum, value) => sum + value, 0);
  for (const [index, value] of values.entries()) {
    remainder -= value;
    if (remainder < 0) return index;
  }
  return values.length - 1;
}
