import { getDistanceM } from '@/lib/geo/coordinate';
import { SECOND_MS } from '@/lib/time/durations';
import { isInCore, refineCenter } from './arrival';
import { getMovingSpeedMps } from './sample-filter';
import { EXIT_DURATION_MS, EXIT_RADIUS_M, VISIT_RADIUS_M } from './thresholds';
import type { Sample, Stay } from './types';

/** Records `sample` as evidence that the user is still at the stay, or may be leaving it. */
export function addSampleToStay(stay: Stay, sample: Sample, isStill: boolean): void {
  const distanceM = getDistanceM(stay.center, sample);
  const isOutside = isBeyondExitRadius(sample, distanceM, isStill);
  if (isStill && !isOutside && stay.outsideSince === null)
    stay.center = refineCenter(stay.center, sample);

  if (isOutside) {
    if (stay.outsideSince === null) {
      confirmLingering(stay, sample.ts);
      stay.outsideSince = sample.ts;
    }
    stay.exitSamples.push(sample);
  } else if (isInCore(sample, distanceM) || isDrift(sample, stay, isStill)) {
    confirmPresence(stay, sample.ts);
  } else if (stay.outsideSince !== null && distanceM <= EXIT_RADIUS_M) {
    confirmPresence(stay, sample.ts);
  } else {
    if (stay.outsideSince === null) confirmLingering(stay, sample.ts);
    stay.exitSamples.push(sample);
  }
}

/**
 * True once the position has been outside for the exit duration. Without evidence of movement the
 * samples themselves must span it, because indoor positions drift and then fall silent.
 */
export function hasDeparted(
  { exitSamples, outsideSince }: Stay,
  wasStill: boolean,
  now: number,
): boolean {
  if (outsideSince === null || now - outsideSince < EXIT_DURATION_MS) return false;
  return (
    !wasStill ||
    exitSamples.some(
      sample =>
        sample.event !== null ||
        getMovingSpeedMps(sample) > 0 ||
        sample.ts - outsideSince >= EXIT_DURATION_MS,
    )
  );
}

/** The speed at `first`: the receiver's, else the progress that the later exit samples make. */
export function getExitSpeedMps(first: Sample, exitSamples: Sample[]): number {
  const last = exitSamples[exitSamples.length - 1] ?? first;
  const progressM = getDistanceM(first, last);
  const hasProgress = progressM > VISIT_RADIUS_M && last.ts > first.ts;
  return (
    getMovingSpeedMps(first) || (hasProgress ? (progressM * SECOND_MS) / (last.ts - first.ts) : 0)
  );
}

/** The error circle must clear the visit radius, or the exit radius while the phone is still. */
function isBeyondExitRadius(sample: Sample, distanceM: number, isStill: boolean): boolean {
  const clearanceM = isStill ? EXIT_RADIUS_M : VISIT_RADIUS_M;
  return distanceM > EXIT_RADIUS_M && distanceM - (sample.accuracyM ?? 0) > clearanceM;
}

/** A position that wanders while the motion detector and the receiver both report rest. */
function isDrift(sample: Sample, stay: Stay, isStill: boolean): boolean {
  return isStill && stay.outsideSince === null && getMovingSpeedMps(sample) === 0;
}

function confirmPresence(stay: Stay, time: number): void {
  stay.confirmedUntil = Math.max(stay.confirmedUntil, time);
  stay.exitSamples = [];
  stay.outsideSince = null;
}

/** Samples near the edge that are too old to be the walk out were part of the visit. */
function confirmLingering(stay: Stay, time: number): void {
  let oldest = stay.exitSamples[0];
  while (oldest !== undefined && time - oldest.ts > EXIT_DURATION_MS) {
    stay.confirmedUntil = Math.max(stay.confirmedUntil, oldest.ts);
    stay.exitSamples.shift();
    oldest = stay.exitSamples[0];
  }
}
