import { tzOffset } from '@date-fns/tz';
import findTimeZone from '@photostructure/tz-lookup';
import { type Coordinate, offsetCoordinate } from '@/lib/geo/coordinate';
import { memoize } from '@/lib/memoize';

/** The bundled zone map is only this accurate at borders. */
const BORDER_TOLERANCE_M = 15_000;
const PROBE_DIRECTIONS = [
  [1, 0],
  [-1, 0],
  [0, 1],
  [0, -1],
] as const;

export const isSupportedTimeZone = memoize((timeZone: string): boolean => {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
});

/**
 * Minutes east of UTC. An older phone may not know a renamed zone, such as Europe/Kyiv; its own
 * offset is then the best estimate. Slow on Hermes: never call it per row of a long list.
 */
export function getUtcOffsetMin(timeZone: string, time: number): number {
  const date = new Date(time);
  return isSupportedTimeZone(timeZone) ? tzOffset(timeZone, date) : -date.getTimezoneOffset();
}

/**
 * The IANA zone at `coordinate`. The device's zone may be stale after a flight, but it wins near
 * a border, where the bundled map is the less reliable of the two.
 */
export function resolveTimeZone(
  coordinate: Coordinate,
  deviceTimeZone: string,
  time: number,
): string {
  const mappedZone = findTimeZone(coordinate.lat, coordinate.lon);
  if (mappedZone === deviceTimeZone || !isSupportedTimeZone(mappedZone)) return deviceTimeZone;
  const deviceOffsetMin = getUtcOffsetMin(deviceTimeZone, time);
  const nearbyZones = PROBE_DIRECTIONS.map(([east, north]) => {
    const probe = offsetCoordinate(
      coordinate,
      east * BORDER_TOLERANCE_M,
      north * BORDER_TOLERANCE_M,
    );
    return findTimeZone(Math.max(-90, Math.min(90, probe.lat)), probe.lon);
  });
  const matchesDevice = (zone: string): boolean => getUtcOffsetMin(zone, time) === deviceOffsetMin;
  return (
    [...new Set([mappedZone, ...nearbyZones])].filter(isSupportedTimeZone).find(matchesDevice) ??
    mappedZone
  );
}
