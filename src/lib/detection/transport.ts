import { SECOND_MS } from '@/lib/time/durations';

/** Ordered by speed. */
export const AUTOMATIC_TRANSPORTS = ['walking', 'cycling', 'driving', 'flying'] as const;
export type AutomaticTransport = (typeof AUTOMATIC_TRANSPORTS)[number];

export const BUILT_IN_TRANSPORTS = [
  'walking',
  'cycling',
  'driving',
  'bus',
  'train',
  'flying',
] as const;
export type BuiltInTransport = (typeof BUILT_IN_TRANSPORTS)[number];

const FLIGHT_DISTANCE_M = 150_000;
const FLIGHT_AVERAGE_SPEED_MPS = 60;

export function classifySpeed(speedMps: number): AutomaticTransport {
  if (speedMps < 2) return 'walking';
  if (speedMps < 7) return 'cycling';
  return speedMps <= 100 ? 'driving' : 'flying';
}

export function isUnrecordedFlight(distanceM: number, durationMs: number): boolean {
  return (
    distanceM >= FLIGHT_DISTANCE_M &&
    distanceM / (durationMs / SECOND_MS) > FLIGHT_AVERAGE_SPEED_MPS
  );
}

export function sumDistanceM(distances: Record<AutomaticTransport, number>): number {
  return distances.walking + distances.cycling + distances.driving + distances.flying;
}

/** The band of the median speed, weighted by distance so that traffic lights do not count. */
export function getMedianTransport(
  distances: Record<AutomaticTransport, number>,
): AutomaticTransport {
  let remainingM = sumDistanceM(distances) / 2;
  for (const transport of AUTOMATIC_TRANSPORTS) {
    remainingM -= distances[transport];
    if (remainingM <= 0) return transport;
  }
  return 'flying';
}
