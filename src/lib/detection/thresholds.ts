import { MINUTE_MS } from '@/lib/time/durations';

/** A visit starts when the position stays within this radius for `MINIMUM_VISIT_MS`. */
export const VISIT_RADIUS_M = 100;
export const MINIMUM_VISIT_MS = 5 * MINUTE_MS;

/** A visit ends when the position stays beyond this radius for `EXIT_DURATION_MS`. */
export const EXIT_RADIUS_M = 150;
export const EXIT_DURATION_MS = 3 * MINUTE_MS;

/** Arrival and departure are timed at this radius, which excludes the approach and the exit. */
export const CORE_RADIUS_M = 30;

/** Less accurate samples are cell-tower estimates. The location library uses the same limit. */
export const MAXIMUM_ACCURACY_M = 200;

export const WALKING_SPEED_MPS = 1.4;

/** A lower speed is positioning noise, not movement. */
export const MINIMUM_MOVING_SPEED_MPS = 0.5;

/** A higher speed between two samples means that one of them is wrong. */
export const MAXIMUM_SPEED_MPS = 400;
