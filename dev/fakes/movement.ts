import type { MotionEvent, Sample } from '@/lib/detection/types';
import { type Coordinate, getDistanceM, subdivideLine } from '@/lib/geo/coordinate';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/durations';

const STOP_TIMEOUT_MS = 5 * MINUTE_MS;
/** An iPhone notices a departure only after about this distance. */
const WAKE_DISTANCE_M = 200;
const SAMPLE_SPACING_M = 40;
const ACCURACY_M = 12;

/** A simulated phone. Its samples are as sparse as the location library's: none while still. */
export interface Movement {
  position: Coordinate;
  time: number;
  /** Null while the phone reports movement. */
  stationaryAt: Coordinate | null;
  stoppedSince: number;
  samples: Sample[];
}

/** The phone as recording starts, with the one sample that the library then emits. */
export function startMovement(position: Coordinate, time: number): Movement {
  const movement: Movement = {
    position,
    time,
    stationaryAt: position,
    stoppedSince: time,
    samples: [],
  };
  emitSample(movement, time, null, 'stationary');
  return movement;
}

export function stayUntil(movement: Movement, time: number): void {
  const stationaryTime = movement.stoppedSince + STOP_TIMEOUT_MS;
  if (movement.stationaryAt === null && time >= stationaryTime) {
    emitSample(movement, stationaryTime, null, 'stationary');
    movement.stationaryAt = movement.position;
  }
  movement.time = Math.max(movement.time, time);
}

export function moveAlong(movement: Movement, waypoints: Coordinate[], speedMps: number): void {
  const spacingM = SAMPLE_SPACING_M * Math.max(1, Math.round(speedMps / 5));
  for (const point of subdivideLine([movement.position, ...waypoints], spacingM).slice(1)) {
    moveWithoutSignal(movement, point, speedMps);
    const { stationaryAt } = movement;
    if (stationaryAt !== null && getDistanceM(stationaryAt, point) < WAKE_DISTANCE_M) continue;
    emitSample(movement, movement.time, speedMps, stationaryAt === null ? null : 'moving');
    movement.stationaryAt = null;
  }
}

/** Travels in a tunnel or an aircraft. */
export function moveWithoutSignal(
  movement: Movement,
  destination: Coordinate,
  speedMps: number,
): void {
  movement.time += Math.round(
    (getDistanceM(movement.position, destination) / speedMps) * SECOND_MS,
  );
  movement.position = destination;
  movement.stoppedSince = movement.time;
}

function emitSample(
  movement: Movement,
  ts: number,
  speedMps: number | null,
  event: MotionEvent | null,
): void {
  const { lat, lon } = movement.position;
  movement.samples.push({ ts, lat, lon, accuracyM: ACCURACY_M, speedMps, event });
}
