import type { Database } from '@/db/database';
import {
  type DetectorProgress,
  getDetectorProgress,
  saveDetectorProgress,
} from '@/db/repositories/detector-state';
import { listSamplesAfter, pruneSamples } from '@/db/repositories/samples';
import { detectVisits } from '@/lib/detection/detect-visits';
import type { DetectionResult } from '@/lib/detection/types';
import type { Clock } from '@/lib/interfaces/clock';
import { DAY_MS } from '@/lib/time/durations';
import { writeDetectionEvents } from './write-events';

const BATCH_SIZE = 2000;
export const SAMPLE_RETENTION_MS = 30 * DAY_MS;

/**
 * Runs the detector over the stored samples after `progress`, then up to the time `until`. It
 * stops before the first sample that is later than `lastSampleAt`.
 */
export async function runDetection(
  database: Database,
  clock: Clock,
  progress: DetectorProgress,
  until: number,
  lastSampleAt = Infinity,
): Promise<DetectorProgress> {
  const batch = await listSamplesAfter(database, progress.lastSampleId, BATCH_SIZE);
  const stopIndex = batch.findIndex(sample => sample.ts > lastSampleAt);
  const samples = stopIndex === -1 ? batch : batch.slice(0, stopIndex);
  const hasMoreSamples = samples.length === BATCH_SIZE;
  // Time must not pass beyond samples that are still unread.
  const result = detectVisits(progress.state, samples, hasMoreSamples ? 0 : until);
  if (samples.length === 0 && result.events.length === 0) return progress;

  const lastSampleId = samples[samples.length - 1]?.id ?? progress.lastSampleId;
  const nextProgress = await commitDetection(
    database,
    clock,
    { ...progress, lastSampleId },
    result,
  );
  return hasMoreSamples
    ? runDetection(database, clock, nextProgress, until, lastSampleAt)
    : nextProgress;
}

/** Brings the detector to `time`, and leaves later samples unread. */
export async function runDetectionThrough(
  database: Database,
  clock: Clock,
  time: number,
): Promise<void> {
  await runDetection(database, clock, await getDetectorProgress(database), time, time);
}

/** Deletes the samples that the detector has read once they are past their retention. */
export async function pruneExpiredSamples(
  database: Database,
  now: number,
  { lastSampleId }: DetectorProgress,
): Promise<void> {
  await pruneSamples(database, now - SAMPLE_RETENTION_MS, lastSampleId);
}

/** Stores the events and the state that produced them in one transaction. */
export async function commitDetection(
  database: Database,
  clock: Clock,
  { state: previousState, lastSampleId }: DetectorProgress,
  { state, events }: DetectionResult,
): Promise<DetectorProgress> {
  const isVisibleChange =
    events.length > 0 || state.track.trip?.start !== previousState.track.trip?.start;
  await database.runTransaction(
    async transaction => {
      await writeDetectionEvents(transaction, events, clock.getTimeZone());
      await saveDetectorProgress(transaction, { state, lastSampleId });
    },
    { isSilent: !isVisibleChange },
  );
  return { state, lastSampleId };
}
