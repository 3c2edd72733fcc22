import { type Coordinate, getDistanceM } from '@/lib/geo/coordinate';
import { MAXIMUM_PLACE_RADIUS_M } from './limits';

const RADIUS_STEPS_M = [25, 50, 75, 100, 150, 200, 300, 500, 750, MAXIMUM_PLACE_RADIUS_M];

/** A stop's centre varies by about this much from one visit to the next. */
const CENTER_SCATTER_M = 25;
/** A larger radius would absorb stops at unrelated places nearby. */
const MAXIMUM_MERGED_RADIUS_M = 300;

export function findSmallerRadius(radiusM: number): number | undefined {
  return RADIUS_STEPS_M.filter(stepM => stepM < radiusM).pop();
}

export function findLargerRadius(radiusM: number): number | undefined {
  return RADIUS_STEPS_M.find(stepM => stepM > radiusM);
}

/** The radius of `place` after a merge: enough for later stops at a nearby `duplicate` to match. */
export function getMergedRadius(
  place: Coordinate & { radiusM: number },
  duplicate: Coordinate,
): number {
  const requiredM = getDistanceM(place, duplicate) + CENTER_SCATTER_M;
  if (requiredM <= place.radiusM || requiredM > MAXIMUM_MERGED_RADIUS_M) return place.radiusM;
  return findLargerRadius(requiredM) ?? place.radiusM;
}
