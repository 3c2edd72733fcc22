import { EXIT_RADIUS_M } from '@/lib/detection/thresholds';
import { splitIntoSections } from '@/lib/detection/trip-builder';
import type { DraftPoint } from '@/lib/detection/types';
import { type Coordinate, getDistanceM, subdivideLine } from '@/lib/geo/coordinate';
import { decodePath, encodePath } from '@/lib/geo/path';

/** A route is cut at one of about this many evenly spaced points. */
const CUT_POINT_COUNT = 200;

interface Route {
  pathJson: string;
  distanceM: number;
}

interface StoredTrip extends Route {
  id: string;
  start: number;
  startOffsetMin: number;
  end: number;
  endOffsetMin: number;
  fromVisitId: string | null;
  toVisitId: string | null;
}

/** True when `route` ends within the detector's exit radius of `coordinate`. */
export function endsNear(route: Route, coordinate: Coordinate): boolean {
  const destination = decodePath(route.pathJson)
    .flatMap(section => section.points)
    .pop();
  return destination !== undefined && getDistanceM(destination, coordinate) <= EXIT_RADIUS_M;
}

/** One trip with the id of `first`, both routes and the transport of the longer one. */
export function joinTrips<Trip extends StoredTrip>(first: Trip, second: Trip): Trip {
  return {
    ...(second.distanceM > first.distanceM ? second : first),
    id: first.id,
    start: first.start,
    startOffsetMin: first.startOffsetMin,
    fromVisitId: first.fromVisitId,
    end: second.end,
    endOffsetMin: second.endOffsetMin,
    toVisitId: second.toVisitId,
    distanceM: first.distanceM + second.distanceM,
    pathJson: encodePath([...decodePath(first.pathJson), ...decodePath(second.pathJson)]),
  };
}

/** Cuts `route` where it passes closest to `stop`, and divides its distance in proportion. */
export function splitRoute(route: Route, stop: Coordinate): [Route, Route] {
  const path = decodePath(route.pathJson);
  const lengthM = getLengthM(path.flatMap(section => section.points));
  const points = path.flatMap(section =>
    subdivideLine(section.points, Math.max(1, lengthM / CUT_POINT_COUNT)).map(point => ({
      ...point,
      followsGap: !section.isRecorded,
    })),
  );
  const distancesM = points.map(point => getDistanceM(point, stop));
  const cutIndex = distancesM.indexOf(Math.min(...distancesM));
  const firstPoints = points.slice(0, cutIndex + 1);
  const firstShare = lengthM === 0 ? 0.5 : Math.min(1, getLengthM(firstPoints) / lengthM);
  const firstDistanceM = Math.round(route.distanceM * firstShare);
  return [
    createRoute(firstPoints, firstDistanceM),
    createRoute(points.slice(cutIndex), route.distanceM - firstDistanceM),
  ];
}

function createRoute(points: DraftPoint[], distanceM: number): Route {
  return { pathJson: encodePath(splitIntoSections(points)), distanceM };
}

function getLengthM(points: Coordinate[]): number {
  return points.reduce(
    (sum, point, index) => sum + getDistanceM(points[index - 1] ?? point, point),
    0,
  );
}
