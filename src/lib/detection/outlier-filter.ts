import { getDistanceM } from '@/lib/geo/coordinate';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { getMovingSpeedMps } from './sample-filter';
import { EXIT_DURATION_MS, MAXIMUM_SPEED_MPS, VISIT_RADIUS_M } from './thresholds';
import type { Sample, Track } from './types';

const JUMP_DISTANCE_M = 250;
/** A phone that really moves reports again within this time. */
const FOLLOW_UP_TIMEOUT_MS = 5 * MINUTE_MS;
/** The average speed since the previous sample may exceed the reported one by this factor. */
const SPEED_TOLERANCE_FACTOR = 3;

/**
 * Wi-Fi and cell positioning can jump far away while reporting good accuracy. Holds the samples
 * after an unexplained jump until later ones decide it, and returns those that are now trusted.
 */
export function filterOutliers(track: Track, sample: Sample): Sample[] {
  const { lastSample, heldSamples } = track;
  if (lastSample === null) return [sample];
  const firstHeld = heldSamples[0];
  if (firstHeld === undefined) return holdIfJump(track, lastSample, sample);

  const lastHeld = heldSamples[heldSamples.length - 1] ?? firstHeld;
  const isAfterSilence = sample.ts - lastHeld.ts > FOLLOW_UP_TIMEOUT_MS;
  const continuesBurst = getDistanceM(firstHeld, sample) <= VISIT_RADIUS_M;
  const stayedStill =
    track.isStill && isAfterSilence && (sample.event === 'moving' || !continuesBurst);
  if (stayedStill || (!continuesBurst && isRoundTrip(lastSample, firstHeld, sample))) {
    track.heldSamples = [];
    return holdIfJump(track, lastSample, sample);
  }
  if (continuesBurst && sample.event === null && sample.ts - firstHeld.ts < EXIT_DURATION_MS) {
    heldSamples.push(sample);
    return [];
  }
  track.heldSamples = [];
  return [...heldSamples, ...holdIfJump(track, lastHeld, sample)];
}

function holdIfJump(track: Track, previous: Sample, sample: Sample): Sample[] {
  if (!isUnexplainedJump(previous, sample)) return [sample];
  track.heldSamples = [sample];
  return [];
}

function isUnexplainedJump(previous: Sample, sample: Sample): boolean {
  const distanceM = getDistanceM(previous, sample);
  if (distanceM <= JUMP_DISTANCE_M) return false;
  const plausibleSpeedMps =
    sample.event === null ? getMovingSpeedMps(sample) * SPEED_TOLERANCE_FACTOR : MAXIMUM_SPEED_MPS;
  return distanceM > (plausibleSpeedMps * (sample.ts - previous.ts)) / SECOND_MS;
}

/** True when `before` and `after` are much closer to each other than either is to `jump`. */
function isRoundTrip(before: Sample, jump: Sample, after: Sample): boolean {
  const detourM = Math.min(getDistanceM(before, jump), getDistanceM(jump, after));
  return getDistanceM(before, after) < detourM * 0.75;
}
