import { type Coordinate, getDistanceM } from '@/lib/geo/coordinate';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { getMovingSpeedMps } from './sample-filter';
import { CORE_RADIUS_M, MAXIMUM_SPEED_MPS, WALKING_SPEED_MPS } from './thresholds';
import { isUnrecordedFlight } from './transport';
import type { Sample } from './types';

/** A phone that reports again within this distance was not travelling all that time. */
const NEARBY_DISTANCE_M = 2000;
/** The motion detector can wake this far into a smooth ride. */
const LATE_WAKE_DISTANCE_M = 50_000;
/** A departure estimated from farther away is marked as an estimate. */
const PROMPT_WAKE_DISTANCE_M = 1000;
const MAXIMUM_WALK_MS = 10 * MINUTE_MS;
const VEHICLE_SPEED_MPS = 10;
/** Waits and transfers that a journey without signal may include. */
const TRANSIT_ALLOWANCE_MS = 40 * MINUTE_MS;
const CRUISE_SPEED_MPS = 220;
const TAXI_AND_CLIMB_MS = 30 * MINUTE_MS;

/** The last fix of a moving phone can be this far from where it stops, as in a car park. */
const FINAL_APPROACH_M = 500;
/** The library's five-minute stop timeout, with the approach before it. */
const STOP_REPORT_DELAY_MS = 8 * MINUTE_MS;

export interface Silence {
  origin: Coordinate;
  /** The last time at which the phone was known to be at `origin`. */
  since: number;
  wasStill: boolean;
  next: Sample;
  /** The speed at `next`, or 0 if it shows no movement. */
  speedMps: number;
}

export interface Departure {
  departedAt: number;
  isEstimated: boolean;
  /** True when nothing explains the time between `departedAt` and the next sample. */
  isRecordingGap: boolean;
}

/** Splits the time between two samples into dwell at the origin, then travel or a gap. */
export function estimateDeparture({ origin, since, wasStill, next, speedMps }: Silence): Departure {
  const distanceM = getDistanceM(origin, next);
  const silenceMs = next.ts - since;
  const getTravelMs = (averageMps: number): number => (distanceM / averageMps) * SECOND_MS;
  const departBefore = (travelMs: number): Departure => ({
    departedAt: Math.max(since, Math.round(next.ts - travelMs)),
    isEstimated: distanceM > PROMPT_WAKE_DISTANCE_M && travelMs < silenceMs,
    isRecordingGap: false,
  });
  const recordingGap = { departedAt: since, isEstimated: true, isRecordingGap: true };

  if (distanceM <= NEARBY_DISTANCE_M) {
    const travelMs = getTravelMs(Math.max(speedMps, WALKING_SPEED_MPS));
    return departBefore(wasStill ? Math.min(travelMs, MAXIMUM_WALK_MS) : travelMs);
  }
  if (silenceMs < getTravelMs(MAXIMUM_SPEED_MPS) && distanceM > LATE_WAKE_DISTANCE_M) {
    return recordingGap;
  }
  if (isUnrecordedFlight(distanceM, silenceMs)) {
    return departBefore(wasStill ? getTravelMs(CRUISE_SPEED_MPS) + TAXI_AND_CLIMB_MS : silenceMs);
  }
  // A restart reports `stationary` first, so a phone that wakes on the move was on all that time.
  const wokeMoving = next.event === 'moving' || (wasStill && next.event === null && speedMps > 0);
  if (wokeMoving && distanceM <= LATE_WAKE_DISTANCE_M) {
    return departBefore(getTravelMs(Math.max(speedMps, VEHICLE_SPEED_MPS)));
  }
  const isJourney = silenceMs <= getTravelMs(VEHICLE_SPEED_MPS) + TRANSIT_ALLOWANCE_MS;
  return isJourney ? departBefore(silenceMs) : recordingGap;
}

/**
 * A `stationary` event is reported minutes after the stop. Returns when a phone that was moving at
 * `previous` reached it, or null if the silence between them is not that delay.
 */
export function estimateArrival(previous: Sample, stop: Sample): number | null {
  if (stop.event !== 'stationary' || stop.ts - previous.ts > STOP_REPORT_DELAY_MS) return null;
  const distanceM = getDistanceM(previous, stop);
  const speedMps = Math.max(getMovingSpeedMps(previous), WALKING_SPEED_MPS);
  const arrivedAt = previous.ts + Math.round((distanceM / speedMps) * SECOND_MS);
  const isFinalApproach = distanceM > 2 * CORE_RADIUS_M && distanceM <= FINAL_APPROACH_M;
  return isFinalApproach && arrivedAt < stop.ts ? arrivedAt : null;
}
