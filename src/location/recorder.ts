import { Mutex } from 'async-mutex';
import type { Database } from '@/db/database';
import { type DetectorProgress, getDetectorProgress } from '@/db/repositories/detector-state';
import { getSettings, updateSettings } from '@/db/repositories/settings';
import { createEmitter, type Unsubscribe } from '@/lib/async/emitter';
import { changeTrack } from '@/lib/detection/detect-visits';
import { CLOCK_TOLERANCE_MS } from '@/lib/detection/sample-filter';
import { interruptTrack } from '@/lib/detection/segmenter';
import { EXIT_RADIUS_M } from '@/lib/detection/thresholds';
import { getDistanceM } from '@/lib/geo/coordinate';
import type { Clock } from '@/lib/interfaces/clock';
import type { LocationSource } from '@/lib/interfaces/location-source';
import type { CommandQueue } from '@/lib/interfaces/widgets';
import {
  getAccessStatus,
  isRecording,
  type RecordingStatus,
} from '@/lib/recording/recording-status';
import type { CommandOutcome, ShortcutCommand } from '@/lib/shortcuts/commands';
import { discardFutureHistory } from './discard-future';
import { drainQueue } from './drain-queue';
import { commitDetection, pruneExpiredSamples, runDetection } from './run-detection';
import { applyCommand, applyQueuedCommands } from './shortcuts/apply-commands';

export interface Recorder {
  /**
   * Stores queued samples, applies queued commands and detects up to now. A failure becomes the
   * status; it never rejects.
   */
  processQueue(): Promise<void>;
  /** Also starts or stops the source as the status requires. Not for a headless task. */
  refresh(): Promise<void>;
  /** Takes a fix, and wakes the source if the user left without the motion detector noticing. */
  checkForMissedDeparture(): Promise<void>;
  setPaused(isPaused: boolean): Promise<void>;
  /** Ends `clockBehind` when the clock is right now, by discarding what is dated in the future. */
  acceptClock(): Promise<void>;
  /** Applies a shortcut that the user ran inside the app. */
  runCommand(command: ShortcutCommand): Promise<CommandOutcome>;
  /** Runs `callback` while no detection is in progress, for work that changes its stored state. */
  runExclusive<T>(callback: () => Promise<T>): Promise<T>;
  getStatus: () => RecordingStatus;
  subscribe: (listener: () => void) => Unsubscribe;
}

export function createRecorder(
  database: Database,
  source: LocationSource,
  clock: Clock,
  commandQueue?: CommandQueue,
): Recorder {
  const mutex = new Mutex();
  const statusChanges = createEmitter();
  let status: RecordingStatus = 'starting';

  async function runStep(step: () => Promise<RecordingStatus>): Promise<void> {
    await mutex.runExclusive(async () => {
      const previousStatus = status;
      // The queue still holds whatever failed to save, so the next run repeats the work.
      status = await step().catch(() => 'saveFailed' as const);
      if (status !== previousStatus) statusChanges.emit();
    });
  }

  const recordSamples = (): Promise<RecordingStatus> =>
    recordQueuedSamples(database, source, clock, commandQueue, isRecording(status));
  const processQueue = (): Promise<void> => runStep(recordSamples);
  const refresh = (): Promise<void> =>
    runStep(async () => {
      const nextStatus = await recordSamples();
      await applyStatusToSource(database, source, nextStatus);
      return nextStatus;
    });

  return {
    processQueue,
    refresh,
    async checkForMissedDeparture() {
      const { stay } = (await getDetectorProgress(database)).state.track;
      if (stay === null || !isRecording(status)) return;
      const position = await source.requestPosition();
      if (position !== null && getDistanceM(stay.center, position) > EXIT_RADIUS_M)
        await source.resumeTracking();
      await processQueue();
    },
    async setPaused(isRecordingPaused) {
      await database.runTransaction(transaction =>
        updateSettings(transaction, { isRecordingPaused }),
      );
      await refresh();
    },
    async acceptClock() {
      await mutex.runExclusive(() =>
        database.runTransaction(transaction => discardFutureHistory(transaction, clock.getTime())),
      );
      await refresh();
    },
    async runCommand(command) {
      await processQueue();
      return mutex.runExclusive(() =>
        applyCommand({ database, source, clock, isDetecting: isRecording(status) }, command),
      );
    },
    runExclusive: callback => mutex.runExclusive(callback),
    getStatus: () => status,
    subscribe: statusChanges.subscribe,
  };
}

async function recordQueuedSamples(
  database: Database,
  source: LocationSource,
  clock: Clock,
  commandQueue: CommandQueue | undefined,
  wasRecording: boolean,
): Promise<RecordingStatus> {
  const { isRecordingPaused } = await getSettings(database);
  const status = getAccessStatus(await source.getAccess(), isRecordingPaused);
  let progress = await getDetectorProgress(database);
  const now = clock.getTime();
  // Queued samples would look like they come from the future, so they wait for a correct clock.
  if (now + CLOCK_TOLERANCE_MS < progress.state.newestSampleAt) {
    return isRecording(status) ? 'clockBehind' : status;
  }

  await drainQueue(database, source, clock);
  if (commandQueue !== undefined) {
    // Commands go first, so that the detector meets each one at its own timestamp.
    const isDetecting = isRecording(status) || progress.state.track.lastSample !== null;
    const commandCount = await applyQueuedCommands(
      { database, source, clock, isDetecting },
      commandQueue,
    );
    if (commandCount > 0) progress = await getDetectorProgress(database);
  }
  // If access was lost while the app was not running, the time of the loss is unknown.
  const recordedUntil = isRecording(status) || wasRecording ? now : 0;
  progress = await runDetection(database, clock, progress, recordedUntil);
  if (!isRecording(status)) await interruptDetection(database, clock, progress, recordedUntil);
  await pruneExpiredSamples(database, now, progress);
  return status;
}

async function interruptDetection(
  database: Database,
  clock: Clock,
  progress: DetectorProgress,
  time: number,
): Promise<void> {
  if (progress.state.track.lastSample === null) return;
  const result = changeTrack(progress.state, (track, events) => {
    track.heldSamples = [];
    interruptTrack(track, time, events);
  });
  await commitDetection(database, clock, progress, result);
}

/** Without permission the source keeps running, so that it resumes when permission returns. */
async function applyStatusToSource(
  database: Database,
  source: LocationSource,
  status: RecordingStatus,
): Promise<void> {
  if (status === 'paused') await source.stop();
  if (!isRecording(status)) return;
  // Only a fresh start reports the current position, which the detector needs after a break.
  if ((await getDetectorProgress(database)).state.track.lastSample === null) await source.stop();
  await source.start();
}
