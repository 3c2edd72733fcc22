import { type Coordinate, getDistanceM } from '@/lib/geo/coordinate';
import type { PathSection } from '@/lib/geo/path';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { getMovingSpeedMps } from './sample-filter';
import { classifySpeed, getMedianTransport, isUnrecordedFlight, sumDistanceM } from './transport';
import type { DetectedTrip, DraftPoint, Sample, TripDraft } from './types';

/** Shorter steps are mostly positioning noise and would inflate the distance. */
const MINIMUM_STEP_M = 30;
const UNRECORDED_DISTANCE_M = 500;
const UNRECORDED_DURATION_MS = 2 * MINUTE_MS;
/** Point spacing is the distance so far over this divisor, which bounds a long trip's state. */
const POINT_SPACING_DIVISOR = 400;

export function createSampleAt({ lat, lon }: Coordinate, ts: number): Sample {
  return { lat, lon, ts, accuracyM: null, speedMps: null, event: null };
}

export function startTrip(origin: Sample, startsAtVisit: boolean): TripDraft {
  return {
    start: origin.ts,
    startsAtVisit,
    points: [{ lat: origin.lat, lon: origin.lon, followsGap: false }],
    measuredTo: origin,
    lastSampleAt: origin.ts,
    distanceByTransport: { walking: 0, cycling: 0, driving: 0, flying: 0 },
    hasUnrecordedFlight: false,
  };
}

export function extendTrip(trip: TripDraft, sample: Sample): void {
  const stepM = getDistanceM(trip.measuredTo, sample);
  if (stepM >= Math.max(MINIMUM_STEP_M, sample.accuracyM ?? 0)) addStep(trip, sample, stepM);
  trip.lastSampleAt = sample.ts;
}

export function finishTrip(trip: TripDraft, destination: Sample): DetectedTrip {
  addStep(trip, destination, getDistanceM(trip.measuredTo, destination));
  addPoint(trip, destination, false);
  const transport = trip.hasUnrecordedFlight
    ? 'flying'
    : getMedianTransport(trip.distanceByTransport);
  const distanceM =
    transport === 'flying'
      ? getDistanceM(trip.points[0] ?? destination, destination)
      : sumDistanceM(trip.distanceByTransport);
  return {
    start: trip.start,
    end: destination.ts,
    distanceM: Math.round(distanceM),
    transport,
    path: splitIntoSections(trip.points),
    startsAtVisit: trip.startsAtVisit,
  };
}

/** Groups consecutive segments into recorded and unrecorded sections that share their ends. */
export function splitIntoSections(points: DraftPoint[]): PathSection[] {
  const sections: PathSection[] = [];
  let previous: Coordinate | null = null;
  for (const { lat, lon, followsGap } of points) {
    const point = { lat, lon };
    const section = sections[sections.length - 1];
    if (section?.isRecorded === !followsGap) section.points.push(point);
    else if (previous !== null)
      sections.push({ isRecorded: !followsGap, points: [previous, point] });
    previous = point;
  }
  return sections;
}

function addStep(trip: TripDraft, sample: Sample, stepM: number): void {
  const silenceMs = sample.ts - trip.lastSampleAt;
  const isUnrecorded = stepM > UNRECORDED_DISTANCE_M && silenceMs > UNRECORDED_DURATION_MS;
  const averageSpeedMps = stepM / Math.max(1, (sample.ts - trip.measuredTo.ts) / SECOND_MS);
  const speedMps = (isUnrecorded ? 0 : getMovingSpeedMps(sample)) || averageSpeedMps;
  trip.distanceByTransport[classifySpeed(speedMps)] += stepM;

  if (isUnrecorded) {
    trip.hasUnrecordedFlight ||= isUnrecordedFlight(stepM, silenceMs);
    addPoint(trip, trip.measuredTo, false);
    addPoint(trip, sample, true);
  } else if (isPointDue(trip, sample)) {
    addPoint(trip, sample, false);
  }
  trip.measuredTo = sample;
}

function isPointDue(trip: TripDraft, sample: Sample): boolean {
  const spacingM = sumDistanceM(trip.distanceByTransport) / POINT_SPACING_DIVISOR;
  const lastPoint = trip.points[trip.points.length - 1] ?? sample;
  return spacingM <= MINIMUM_STEP_M || getDistanceM(lastPoint, sample) >= spacingM;
}

function addPoint({ points }: TripDraft, { lat, lon }: Coordinate, followsGap: boolean): void {
  const lastPoint = points[points.length - 1];
  if (lastPoint?.lat !== lat || lastPoint.lon !== lon) points.push({ lat, lon, followsGap });
}
