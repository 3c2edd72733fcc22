import {
  type Coordinate,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from './coordinate';

/** `west` exceeds `east` when the bounds cross the antimeridian. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export const WORLD_BOUNDS: Bounds = { south: -55, west: -170, north: 72, east: 180 };

export function getLongitudeSpan({ west, east }: Bounds): number {
  return east >= west ? east - west : east - west + 360;
}

/** The narrowest bounds that contain `points` and span at least `minimumSpanM` each way. */
export function getBounds(points: Coordinate[], minimumSpanM: number): Bounds {
  if (points.length === 0) return WORLD_BOUNDS;
  const south = points.reduce((lowest, { lat }) => Math.min(lowest, lat), 90);
  const north = points.reduce((highest, { lat }) => Math.max(highest, lat), -90);
  const { west, lonSpan } = getNarrowestLongitudeRange(points);

  const minimumLatSpan = minimumSpanM / METERS_PER_DEGREE;
  const minimumLonSpan = minimumLatSpan / Math.max(0.01, Math.cos(south * RADIANS_PER_DEGREE));
  const latMargin = Math.max(0, minimumLatSpan - (north - south)) / 2;
  const lonMargin = Math.max(0, minimumLonSpan - lonSpan) / 2;
  return {
    south: Math.max(-90, south - latMargin),
    north: Math.min(90, north + latMargin),
    west: wrapLongitude(west - lonMargin),
    east: wrapLongitude(west + lonSpan + lonMargin),
  };
}

/** The range is the complement of the widest interval that has no point. */
function getNarrowestLongitudeRange(points: Coordinate[]): { west: number; lonSpan: number } {
  const lons = points.map(({ lon }) => lon).sort((left, right) => left - right);
  let previousLon = (lons[lons.length - 1] ?? 0) - 360;
  let [west, widestInterval] = [0, 0];
  for (const lon of lons) {
    if (lon - previousLon > widestInterval) [west, widestInterval] = [lon, lon - previousLon];
    previousLon = lon;
  }
  return { west, lonSpan: 360 - widestInterval };
}

/** True when the range from `west` to `east`, which must not cross the antimeridian, meets `bounds`. */
export function overlapsLongitudes(bounds: Bounds, west: number, east: number): boolean {
  return bounds.west <= bounds.east
    ? west <= bounds.east && east >= bounds.west
    : west <= bounds.east || east >= bounds.west;
}
