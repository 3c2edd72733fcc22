export interface Coordinate {
  lat: number;
  lon: number;
}

export const EARTH_RADIUS_M = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METERS_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

const { asin, atan2, cos, hypot, min, round, sin, sqrt } = Math;

/** Within about 10 km the tangent plane is accurate to centimetres, at a third of the cost. */
const PLANAR_LIMIT_DEGREES = 0.1;

/** Great-circle distance. It is the detector's innermost operation. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latDelta = to.lat - from.lat;
  const lonDelta = to.lon - from.lon;
  if (latDelta * latDelta + lonDelta * lonDelta < PLANAR_LIMIT_DEGREES * PLANAR_LIMIT_DEGREES) {
    const eastDelta = lonDelta * cos((from.lat + latDelta / 2) * RADIANS_PER_DEGREE);
    return METERS_PER_DEGREE * sqrt(latDelta * latDelta + eastDelta * eastDelta);
  }
  const latSine = sin((latDelta * RADIANS_PER_DEGREE) / 2);
  const lonSine = sin((lonDelta * RADIANS_PER_DEGREE) / 2);
  const cosines = cos(from.lat * RADIANS_PER_DEGREE) * cos(to.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * asin(min(1, sqrt(latSine * latSine + cosines * lonSine * lonSine)));
}

/** Maps a longitude, or a difference of longitudes, to [-180, 180). */
export function wrapLongitude(lon: number): number {
  return lon - 360 * round(lon / 360);
}

/** Returns the equivalent of `lon` that is within 180 degrees of `referenceLon`. */
export function unwrapLongitude(lon: number, referenceLon: number): number {
  return referenceLon + wrapLongitude(lon - referenceLon);
}

/** Moves `origin` on its tangent plane; accurate for offsets of up to tens of kilometres. */
export function offsetCoordinate(origin: Coordinate, eastM: number, northM: number): Coordinate {
  const lonOffset = eastM / (METERS_PER_DEGREE * cos(origin.lat * RADIANS_PER_DEGREE));
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lon: wrapLongitude(origin.lon + lonOffset),
  };
}

/** The point at `fraction` (0 to 1) of the great circle between two coordinates. */
export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  const angle = getDistanceM(from, to) / EARTH_RADIUS_M;
  if (angle === 0) return { lat: from.lat, lon: from.lon };
  const start = toVector(from, sin((1 - fraction) * angle));
  const end = toVector(to, sin(fraction * angle));
  const [x, y, z] = [start.x + end.x, start.y + end.y, start.z + end.z];
  return { lat: atan2(z, hypot(x, y)) / RADIANS_PER_DEGREE, lon: atan2(y, x) / RADIANS_PER_DEGREE };
}

/** Inserts points along great circles so that none is farther than `spacingM` from the next. */
export function subdivideLine(points: Coordinate[], spacingM: number): Coordinate[] {
  return points.flatMap((point, index) =>
    subdivideSegment(points[index - 1] ?? point, point, spacingM),
  );
}

function subdivideSegment(from: Coordinate, to: Coordinate, spacingM: number): Coordinate[] {
  const stepCount = Math.ceil(getDistanceM(from, to) / spacingM);
  if (stepCount <= 1) return [to];
  return Array.from({ length: stepCount }, (_, index) =>
    interpolateCoordinate(from, to, (index + 1) / stepCount),
  );
}

function toVector({ lat, lon }: Coordinate, length: number): { x: number; y: number; z: number } {
  const equatorialLength = length * cos(lat * RADIANS_PER_DEGREE);
  return {
    x: equatorialLength * cos(lon * RADIANS_PER_DEGREE),
    y: equatorialLength * sin(lon * RADIANS_PER_DEGREE),
    z: length * sin(lat * RADIANS_PER_DEGREE),
  };
}

/** False out of range, and for (0, 0), which receivers report when they have no fix. */
export function isValidCoordinate({ lat, lon }: Coordinate): boolean {
  return lat >= -90 && lat <= 90 && lon >= -180 && lon <= 180 && (lat !== 0 || lon !== 0);
}
