import { type Coordinate, getDistanceM } from '@/lib/geo/coordinate';
import { SECOND_MS } from '@/lib/time/durations';
import { type Dwell, exceedsVisitDiameter, measureDwell } from './arrival';
import { addSampleToStay, getExitSpeedMps, hasDeparted } from './departure';
import { getMovingSpeedMps } from './sample-filter';
import { estimateArrival, estimateDeparture } from './silence';
import { EXIT_RADIUS_M, MAXIMUM_SPEED_MPS, MINIMUM_VISIT_MS, VISIT_RADIUS_M } from './thresholds';
import { createSampleAt, extendTrip, finishTrip, startTrip } from './trip-builder';
import type { DetectedTrip, DetectionEvent, Sample, Stay, Track } from './types';

/** A moving phone reports more often than this; such an interval needs no explanation. */
const MINIMUM_SILENCE_MS = 30 * SECOND_MS;
/** Not even an aircraft covers more between two routine samples. */
const MAXIMUM_STEP_M = (MAXIMUM_SPEED_MPS * MINIMUM_SILENCE_MS) / SECOND_MS;

/** Feeds one trusted sample, in time order, to the visit or trip in progress. */
export function addSample(track: Track, sample: Sample, events: DetectionEvent[]): void {
  if (track.stay === null) explainSilence(track, sample, events);
  if (track.stay === null) addSampleToCandidate(track, sample, events);
  else addSampleToStay(track.stay, sample, track.isStill && sample.event === null);

  // While an exit is undecided, `isStill` keeps describing the stay that is being left.
  const isLeaving = track.stay !== null && track.stay.outsideSince !== null;
  if (sample.event !== null && !isLeaving) track.isStill = sample.event === 'stationary';
  track.lastSample = sample;
}

/** Ends the visit if the position has been outside for long enough at `now`. */
export function confirmDeparture(track: Track, now: number, events: DetectionEvent[]): void {
  while (track.stay !== null && hasDeparted(track.stay, track.isStill, now)) {
    leaveStay(track, track.stay, events);
  }
}

/** Starts a visit if the phone has been still for long enough at `now`, without a new sample. */
export function confirmArrival(track: Track, now: number, events: DetectionEvent[]): void {
  if (track.stay !== null || !track.isStill || track.candidate.length === 0) return;
  const dwell = measureDwell(track.candidate, MINIMUM_VISIT_MS);
  if (dwell === null) return;
  const confirmedAt = Math.max(dwell.start, track.settledUntil) + MINIMUM_VISIT_MS;
  if (now >= confirmedAt) startVisitIfLongEnough(track, { ...dwell, end: confirmedAt }, events);
}

/** Ends the visit or trip in progress at `time`, because nothing after it was recorded. */
export function interruptTrack(track: Track, time: number, events: DetectionEvent[]): void {
  if (track.stay !== null && track.stay.outsideSince !== null) leaveStay(track, track.stay, events);
  if (track.stay !== null) {
    endVisit(track, Math.max(time, track.stay.confirmedUntil), true, events);
  } else if (track.lastSample !== null) {
    const trip = finishTripAt(track, track.lastSample);
    if (trip !== null && trip.distanceM > EXIT_RADIUS_M)
      events.push({ type: 'tripInterrupted', trip });
    track.settledUntil = Math.max(track.settledUntil, track.lastSample.ts);
  }
  track.lastSample = null;
  track.isStill = false;
}

/** Starts a visit at `center`, ending the trip that led there. */
export function startVisit(
  track: Track,
  { center, start, end }: Dwell,
  events: DetectionEvent[],
): void {
  const trip = finishTripAt(track, createSampleAt(center, start));
  // Recording that begins beside the place has no journey to show.
  const isJourney = trip !== null && (trip.startsAtVisit || trip.distanceM > EXIT_RADIUS_M);
  events.push({
    type: 'visitStarted',
    start,
    center: { lat: center.lat, lon: center.lon },
    trip: isJourney ? trip : null,
  });
  track.stay = { center, confirmedUntil: end, exitSamples: [], outsideSince: null };
}

export function endVisit(
  track: Track,
  end: number,
  isEstimated: boolean,
  events: DetectionEvent[],
): void {
  events.push({ type: 'visitEnded', end, isEstimated });
  track.stay = null;
  track.isStill = false;
  track.settledUntil = end;
}

export function startTripFromVisit(track: Track, center: Coordinate, departedAt: number): void {
  track.lastSample = createSampleAt(center, departedAt);
  track.trip = startTrip(track.lastSample, true);
}

/** Decides whether the time since the previous sample was a visit, a recording gap or travel. */
function explainSilence(track: Track, next: Sample, events: DetectionEvent[]): void {
  const { lastSample, isStill } = track;
  if (lastSample === null || track.candidate.length === 0) return;
  const arrivedAt = isStill ? null : estimateArrival(lastSample, next);
  if (arrivedAt !== null) return addSampleToCandidate(track, { ...next, ts: arrivedAt }, events);

  const isRoutineInterval = !isStill && next.ts - lastSample.ts < MINIMUM_SILENCE_MS;
  if (getDistanceM(lastSample, next) <= (isRoutineInterval ? MAXIMUM_STEP_M : VISIT_RADIUS_M))
    return;

  const departure = estimateDeparture({
    origin: lastSample,
    since: lastSample.ts,
    wasStill: isStill,
    next,
    speedMps: getMovingSpeedMps(next),
  });
  if (departure.isRecordingGap) {
    confirmArrival(track, next.ts, events);
    interruptTrack(track, lastSample.ts, events);
  } else if (departure.departedAt > lastSample.ts) {
    const dwell = measureDwell(track.candidate, departure.departedAt - lastSample.ts);
    if (dwell !== null) startVisitIfLongEnough(track, dwell, events);
  }
  if (track.stay === null) track.isStill = false;
}

function addSampleToCandidate(track: Track, sample: Sample, events: DetectionEvent[]): void {
  const { candidate } = track;
  candidate.push(sample);
  let oldest = candidate[0] ?? sample;
  while (exceedsVisitDiameter(oldest, sample)) {
    addSampleToTrip(track, oldest);
    candidate.shift();
    oldest = candidate[0] ?? sample;
  }
  if (sample.ts - oldest.ts < MINIMUM_VISIT_MS) return;
  const dwell = measureDwell(candidate, 0);
  if (dwell !== null) startVisitIfLongEnough(track, dwell, events);
}

function startVisitIfLongEnough(track: Track, dwell: Dwell, events: DetectionEvent[]): void {
  const start = Math.max(dwell.start, track.settledUntil);
  if (dwell.end - start >= MINIMUM_VISIT_MS) startVisit(track, { ...dwell, start }, events);
}

function leaveStay(track: Track, stay: Stay, events: DetectionEvent[]): void {
  const { center, confirmedUntil, exitSamples } = stay;
  const next = exitSamples[0];
  if (next === undefined) throw new Error('stay.exitSamples must not be empty at a departure');
  const departure = estimateDeparture({
    origin: center,
    since: confirmedUntil,
    wasStill: track.isStill,
    next,
    speedMps: getExitSpeedMps(next, exitSamples),
  });
  endVisit(track, departure.departedAt, departure.isEstimated, events);
  if (departure.isRecordingGap) track.lastSample = null;
  else startTripFromVisit(track, center, departure.departedAt);
  for (const sample of exitSamples) addSample(track, sample, events);
}

function addSampleToTrip(track: Track, sample: Sample): void {
  if (sample.ts < track.settledUntil) return;
  if (track.trip === null) track.trip = startTrip(sample, false);
  else extendTrip(track.trip, sample);
}

/** Ends the trip at `destination`, after the candidate samples that precede it. */
function finishTripAt(track: Track, destination: Sample): DetectedTrip | null {
  for (const sample of track.candidate) {
    if (sample.ts < destination.ts) addSampleToTrip(track, sample);
  }
  const { trip } = track;
  track.candidate = [];
  track.trip = null;
  return trip !== null && destination.ts > trip.start ? finishTrip(trip, destination) : null;
}
