import { createId } from '@/lib/create-id';
import {
  AUTOMATIC_TRANSPORTS,
  type AutomaticTransport,
  classifySpeed,
  isUnrecordedFlight,
} from '@/lib/detection/transport';
import { createSampleAt, splitIntoSections } from '@/lib/detection/trip-builder';
import type { DraftPoint, Sample } from '@/lib/detection/types';
import { getDistanceM } from '@/lib/geo/coordinate';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { isReachable } from './detect-history';
import type { GoogleRecords } from './google-records';
import type { GoogleActivity } from './google-schemas';
import type { ImportedTransport } from './google-transport';
import type { ImportedTrip } from './types';

/** Google keeps a point every few minutes, so its gaps are longer than the recorder's. */
const UNRECORDED_DURATION_MS = 15 * MINUTE_MS;
const UNRECORDED_DISTANCE_M = 500;

/** Consecutive activities. */
export type Journey = [GoogleActivity, ...GoogleActivity[]];

interface Leg {
  points: DraftPoint[];
  distanceM: number;
  durationMs: number;
  transport: ImportedTransport;
}

/** One trip with the summed distance, and the transport that covered most of it. */
export function buildGoogleTrip(journey: Journey, records: GoogleRecords): ImportedTrip {
  const legs = journey.map(activity => buildLeg(activity, listRoutePoints(activity, records)));
  const [first, last] = [journey[0], journey[journey.length - 1] ?? journey[0]];
  const { transport, distanceM, durationMs } = findMainTransport(legs);
  return {
    id: createId(),
    start: first.start,
    end: last.end,
    startOffsetMin: first.startOffsetMin,
    endOffsetMin: last.endOffsetMin,
    fromVisitId: null,
    toVisitId: null,
    origin: first.origin,
    destination: last.destination,
    distanceM: Math.round(legs.reduce((sumM, leg) => sumM + leg.distanceM, 0)),
    transport,
    automaticTransport:
      AUTOMATIC_TRANSPORTS.find(automatic => automatic === transport) ??
      classifyMovement(distanceM, durationMs),
    path: splitIntoSections(legs.flatMap(leg => leg.points)),
  };
}

/** The activity's ends with the points recorded between them, except impossible jumps. */
function listRoutePoints(activity: GoogleActivity, records: GoogleRecords): Sample[] {
  const pathPoints = records.pathPoints.listPoints(activity);
  const recorded = pathPoints.length > 0 ? pathPoints : records.rawPositions.listPoints(activity);
  let previous = createSampleAt(activity.origin, activity.start);
  const points = [previous];
  for (const point of recorded) {
    if (!isReachable(previous, point)) continue;
    points.push(point);
    previous = point;
  }
  return [...points, createSampleAt(activity.destination, activity.end)];
}

function buildLeg(activity: GoogleActivity, samples: Sample[]): Leg {
  const durationMs = activity.end - activity.start;
  const isRouteUnknown = samples.length === 2 || activity.transport === 'flying';
  let measuredM = 0;
  const points = samples.map((sample, index): DraftPoint => {
    const previous = samples[index - 1] ?? sample;
    const stepM = getDistanceM(previous, sample);
    const isSilence = isRouteUnknown || sample.ts - previous.ts > UNRECORDED_DURATION_MS;
    measuredM += stepM;
    // A leg need not start where the previous one ended.
    const followsGap = index === 0 || (isSilence && stepM > UNRECORDED_DISTANCE_M);
    return { lat: sample.lat, lon: sample.lon, followsGap };
  });
  const distanceM = activity.distanceM ?? measuredM;
  const transport = activity.transport ?? classifyMovement(distanceM, durationMs);
  return { points, distanceM, durationMs, transport };
}

function findMainTransport(legs: Leg[]): Omit<Leg, 'points'> {
  const totals = new Map<ImportedTransport, Omit<Leg, 'points'>>();
  for (const { transport, distanceM, durationMs } of legs) {
    const total = totals.get(transport) ?? { transport, distanceM: 0, durationMs: 0 };
    total.distanceM += distanceM;
    total.durationMs += durationMs;
    totals.set(transport, total);
  }
  return [...totals.values()].reduce((main, total) =>
    total.distanceM > main.distanceM ? total : main,
  );
}

function classifyMovement(distanceM: number, durationMs: number): AutomaticTransport {
  if (isUnrecordedFlight(distanceM, durationMs)) return 'flying';
  return classifySpeed(distanceM / (durationMs / SECOND_MS));
}
