import { getDistanceM, unwrapLongitude } from '@/lib/geo/coordinate';
import { type Point, projectCoordinate } from '@/lib/geo/mercator';
import type { ThemeColors } from '@/lib/theme/colors';
import type { PlaceLabel } from '@/lib/timeline/types';

export const SKETCH_SIZE = { width: 320, height: 150 };
const SKETCH_MARGIN = 26;
const STOP_RADIUS = 10;
const HALO_RADIUS = 20;
const GRID_SPACING = 32;
const MAXIMUM_STOP_COUNT = 12;
/** Lengths are raised to this power, so that a flight and a short drive fit one drawing. */
const DISTANCE_EXPONENT = 0.3;
const SEPARATION_PASS_COUNT = 20;

export interface RouteStop {
  name: string;
  place: PlaceLabel;
}

export interface Route {
  /** In the order in which they were first reached. */
  stops: RouteStop[];
  /** The stops as travelled, so one can occur again. */
  itinerary: RouteStop[];
}

/**
 * The route through `places`: by city when they are in several, else by place. Of more than
 * `MAXIMUM_STOP_COUNT` stops, the most visited are kept. Null when there is only one stop.
 */
export function planRoute(places: PlaceLabel[], unnamedLabel: string): Route | null {
  const placesInCities = places.filter(place => place.city !== null);
  const isByCity = new Set(placesInCities.map(place => place.city)).size > 1;
  const stopsByKey = new Map<string, RouteStop & { visitCount: number }>();
  const allVisits = (isByCity ? placesInCities : places).map(place => {
    const key = isByCity ? `${place.countryCode}:${place.city}` : place.id;
    const name = (isByCity ? place.city : place.name) ?? unnamedLabel;
    const stop = stopsByKey.get(key) ?? { name, place, visitCount: 0 };
    stop.visitCount += 1;
    stopsByKey.set(key, stop);
    return stop;
  });
  const mostVisited = [...stopsByKey.values()]
    .sort((left, right) => right.visitCount - left.visitCount)
    .slice(0, MAXIMUM_STOP_COUNT);
  const itinerary = allVisits
    .filter(stop => mostVisited.includes(stop))
    .filter((stop, index, stops) => stop !== stops[index - 1]);
  const stops = [...new Set(itinerary)];
  return stops.length > 1 ? { stops, itinerary } : null;
}

/** SVG markup of numbered stops. It keeps directions, but neither scale nor any coordinate. */
export function drawRouteSketch(route: Route, colors: ThemeColors): string {
  const points = separatePoints(fitPoints(placeStops(route.stops)));
  const pathPoints = route.itinerary.flatMap(stop => points[route.stops.indexOf(stop)] ?? []);
  const legs = pathPoints.flatMap((to, index) => {
    const from = pathPoints[index - 1];
    return from === undefined ? [] : [drawLeg(from, to)];
  });
  const markers = points.map(({ x, y }, index) => {
    const [centerX, centerY] = [Math.round(x), Math.round(y)];
    return `<circle cx="${centerX}" cy="${centerY}" r="${STOP_RADIUS}" fill="${colors.primary}" stroke="${colors.accent}" stroke-width="2.5"/>
<text x="${centerX}" y="${centerY + 3.5}" text-anchor="middle" font-size="10" font-weight="700" fill="${colors.primaryForeground}">${index + 1}</text>`;
  });
  const halos = points.map(
    ({ x, y }) => `<circle cx="${Math.round(x)}" cy="${Math.round(y)}" r="${HALO_RADIUS}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SKETCH_SIZE.width} ${SKETCH_SIZE.height}">
${drawGrid(colors.primary)}
<g fill="${colors.primary}" fill-opacity="0.08">${halos.join('')}</g>
<path d="${[...new Set(legs)].join('')}" fill="none" stroke="${colors.primary}" stroke-width="2" stroke-linecap="round" stroke-dasharray="0.5 5" opacity="0.8"/>
${markers.join('')}
</svg>`;
}

/** Puts each stop in its true direction from the nearest earlier one, at a compressed distance. */
function placeStops(stops: RouteStop[]): Point[] {
  const placedStops: { place: PlaceLabel; point: Point }[] = [];
  for (const { place } of stops) {
    const [anchor] = [...placedStops].sort(
      (left, right) => getDistanceM(left.place, place) - getDistanceM(right.place, place),
    );
    const point = anchor ? offsetTowards(anchor.point, anchor.place, place) : { x: 0, y: 0 };
    placedStops.push({ place, point });
  }
  return placedStops.map(({ point }) => point);
}

function offsetTowards(point: Point, from: PlaceLabel, to: PlaceLabel): Point {
  const start = projectCoordinate(from);
  const end = projectCoordinate({ lat: to.lat, lon: unwrapLongitude(to.lon, from.lon) });
  const angle = Math.atan2(end.y - start.y, end.x - start.x);
  const length = Math.max(1, getDistanceM(from, to)) ** DISTANCE_EXPONENT;
  return { x: point.x + length * Math.cos(angle), y: point.y + length * Math.sin(angle) };
}

/** Scales `points` as large as fits inside the margins, and centres them. */
function fitPoints(points: Point[]): Point[] {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const scale = Math.min(
    (SKETCH_SIZE.width - 2 * SKETCH_MARGIN) / (right - left),
    (SKETCH_SIZE.height - 2 * SKETCH_MARGIN) / (bottom - top),
  );
  return points.map(({ x, y }) => ({
    x: SKETCH_SIZE.width / 2 + (x - (left + right) / 2) * scale,
    y: SKETCH_SIZE.height / 2 + (y - (top + bottom) / 2) * scale,
  }));
}

/** Pushes overlapping markers apart, so that every number can be read. */
function separatePoints(points: Point[]): Point[] {
  const separated = points.map(point => ({ ...point }));
  const clampToSketch = (value: number, size: number): number =>
    Math.min(size - 1.5 * STOP_RADIUS, Math.max(1.5 * STOP_RADIUS, value));
  for (let pass = 0; pass < SEPARATION_PASS_COUNT; pass += 1) {
    for (const point of separated) {
      for (const other of separated) {
        const overlap = 2.4 * STOP_RADIUS - Math.hypot(point.x - other.x, point.y - other.y);
        if (other === point || overlap <= 0) continue;
        const angle = Math.atan2(point.y - other.y, point.x - other.x);
        point.x = clampToSketch(point.x + (Math.cos(angle) * overlap) / 2, SKETCH_SIZE.width);
        point.y = clampToSketch(point.y + (Math.sin(angle) * overlap) / 2, SKETCH_SIZE.height);
      }
    }
  }
  return separated;
}

/** A curve that bends to the left of travel, so that the way back does not cover the way there. */
function drawLeg(from: Point, to: Point): string {
  const control = {
    x: (from.x + to.x) / 2 + (to.y - from.y) * 0.18,
    y: (from.y + to.y) / 2 - (to.x - from.x) * 0.18,
  };
  const formatPoint = ({ x, y }: Point): string => `${Math.round(x)} ${Math.round(y)}`;
  return `M${formatPoint(from)}Q${formatPoint(control)} ${formatPoint(to)}`;
}

/** Faint lines like those of a map, and a compass needle that points north. */
function drawGrid(color: string): string {
  const { width, height } = SKETCH_SIZE;
  const lines: string[] = [];
  for (let x = GRID_SPACING; x < width; x += GRID_SPACING) lines.push(`M${x} 10V${height - 6}`);
  for (let y = 27; y < height; y += GRID_SPACING) lines.push(`M12 ${y}H${width - 12}`);
  return `<path d="${lines.join('')}" fill="none" stroke="${color}" stroke-width="0.6" opacity="0.14"/>
<path d="M${width - 18} 12l5 14l-5 -4l-5 4Z" fill="${color}" opacity="0.45"/>`;
}
