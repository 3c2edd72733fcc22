import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';
import {
  type Coordinate,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
  subdivideLine,
  unwrapLongitude,
} from './coordinate';

/** A run of a trip's route. An unrecorded section is a straight guess and is drawn dashed. */
export interface PathSection {
  isRecorded: boolean;
  points: Coordinate[];
}

interface EncodedSection {
  isRecorded: boolean;
  polyline: string;
}

const SIMPLIFICATION_TOLERANCE_M = 8;
const DRAWN_SEGMENT_M = 100_000;

/** Serializes a route for `trips.pathJson`, as simplified encoded polylines (precision 5). */
export function encodePath(path: PathSection[]): string {
  const sections = path.map(({ isRecorded, points }): EncodedSection => ({
    isRecorded,
    polyline: polyline.encode(simplifyPoints(points).map(({ lat, lon }) => [lat, lon])),
  }));
  return JSON.stringify(sections);
}

export function decodePath(pathJson: string): PathSection[] {
  return (JSON.parse(pathJson) as EncodedSection[]).map(section => ({
    isRecorded: section.isRecorded,
    points: polyline.decode(section.polyline).map(([lat, lon]) => ({ lat, lon })),
  }));
}

/** The points of `section`, with more wherever they are needed to follow the great circle. */
export function toDrawablePoints({ points }: PathSection): Coordinate[] {
  return subdivideLine(points, DRAWN_SEGMENT_M);
}

function simplifyPoints(points: Coordinate[]): Coordinate[] {
  const origin = points[0];
  if (origin === undefined) return [];
  const lonScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const projected = points.map(point => ({
    x: unwrapLongitude(point.lon, origin.lon) * lonScale,
    y: point.lat,
    point,
  }));
  const retained = simplify(projected, SIMPLIFICATION_TOLERANCE_M / METERS_PER_DEGREE, true);
  return (retained as typeof projected).map(({ point }) => point);
}
