import { getDistanceM } from '@/lib/geo/coordinate';
import { SECOND_MS } from '@/lib/time/durations';
import { filterOutliers } from './outlier-filter';
import { hasUsablePosition } from './sample-filter';
import { addSample, confirmArrival, confirmDeparture } from './segmenter';
import { copyTrack, createTrack } from './track';
import type { DetectionEvent, DetectionResult, DetectorState, Sample, Track } from './types';

/** A late sample is put in order among at most this many recent ones. */
const REORDER_SAMPLE_COUNT = 100;
/** A sample this close to the previous one in both time and distance adds no information. */
const REDUNDANT_INTERVAL_MS = 10 * SECOND_MS;
const REDUNDANT_DISTANCE_M = 20;
const EVENT_RANKS = { stationary: 1, moving: 2 };

export function createDetectorState(): DetectorState {
  return {
    track: createTrack(),
    checkpoint: createTrack(),
    checkpointKey: 0,
    recentSamples: [],
    newestSampleAt: 0,
  };
}

/**
 * Continues detection with `samples`, in delivery order, and then lets time pass until `now`.
 * It does not modify its arguments, and the events do not depend on how samples are batched.
 */
export function detectVisits(
  previous: DetectorState,
  samples: Sample[],
  now: number,
): DetectionResult {
  const state = copyState(previous);
  const events: DetectionEvent[] = [];
  for (const sample of samples) {
    if (sample.ts > state.newestSampleAt) state.newestSampleAt = sample.ts;
    if (hasUsablePosition(sample)) insertSample(state, sample, events);
    passTime(state, state.newestSampleAt, events);
  }
  passTime(state, now, events);
  return { state, events };
}

/** Applies a change that does not come from a sample; no late sample can be placed before it. */
export function changeTrack(
  previous: DetectorState,
  applyChange: (track: Track, events: DetectionEvent[]) => void,
): DetectionResult {
  const state = copyState(previous);
  const events: DetectionEvent[] = [];
  applyChange(state.track, events);
  saveCheckpoint(state);
  return { state, events };
}

function copyState(state: DetectorState): DetectorState {
  return { ...state, track: copyTrack(state.track), recentSamples: state.recentSamples.slice() };
}

function passTime(state: DetectorState, now: number, events: DetectionEvent[]): void {
  const eventCount = events.length;
  confirmDeparture(state.track, now, events);
  confirmArrival(state.track, now, events);
  if (events.length > eventCount) saveCheckpoint(state);
}

/** Ignores a duplicate, and a sample older than the checkpoint: emitted events are final. */
function insertSample(state: DetectorState, sample: Sample, events: DetectionEvent[]): void {
  const { recentSamples } = state;
  const key = getSortKey(sample);
  if (key <= state.checkpointKey) return;
  let index = recentSamples.length;
  let previousKey = getKeyBefore(state, index);
  while (previousKey > key) previousKey = getKeyBefore(state, --index);
  if (previousKey === key) return;

  const eventCount = events.length;
  if (index === recentSamples.length) {
    recentSamples.push(sample);
    processSample(state.track, sample, events);
  } else {
    recentSamples.splice(index, 0, sample);
    state.track = copyTrack(state.checkpoint);
    for (const recentSample of recentSamples) processSample(state.track, recentSample, events);
  }
  if (events.length > eventCount || recentSamples.length >= REORDER_SAMPLE_COUNT)
    saveCheckpoint(state);
}

function processSample(track: Track, sample: Sample, events: DetectionEvent[]): void {
  confirmDeparture(track, sample.ts, events);
  if (isRedundant(track, sample)) return;
  filterOutliers(track, sample).forEach(trustedSample => addSample(track, trustedSample, events));
}

function isRedundant({ lastSample, heldSamples }: Track, sample: Sample): boolean {
  return (
    lastSample !== null &&
    sample.event === null &&
    heldSamples.length === 0 &&
    sample.ts - lastSample.ts < REDUNDANT_INTERVAL_MS &&
    getDistanceM(lastSample, sample) < REDUNDANT_DISTANCE_M
  );
}

function saveCheckpoint(state: DetectorState): void {
  state.checkpointKey = getKeyBefore(state, state.recentSamples.length);
  state.checkpoint = copyTrack(state.track);
  state.recentSamples = [];
}

function getKeyBefore(state: DetectorState, index: number): number {
  const sample = index > 0 ? state.recentSamples[index - 1] : undefined;
  return sample === undefined ? state.checkpointKey : getSortKey(sample);
}

/** Orders by time. A motion event may repeat the time of a plain sample, so it sorts after it. */
function getSortKey({ ts, event }: Sample): number {
  return ts * 3 + (event === null ? 0 : EVENT_RANKS[event]);
}
