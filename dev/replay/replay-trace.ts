import { openDatabase } from '@/db/open-database';
import type { Sample } from '@/lib/detection/types';
import { DAY_MS, MINUTE_MS } from '@/lib/time/durations';
import { createRecorder, type Recorder } from '@/location/recorder';
import type { FakeDependencies } from '../fakes/dependencies';

const FINAL_WAIT_MS = 10 * MINUTE_MS;
/** A row this long after nearly all others has a wrong date, so the clock does not follow it. */
const FUTURE_ROW_MS = 300 * DAY_MS;

export interface ReplayOptions {
  batchSize: number;
  /** Rebuilds the recorder from the database after each batch. */
  restartsAfterBatch: boolean;
}

/** Delivers `samples` in order to the app's recorder. The clock follows the newest one. */
export async function replayTrace(
  dependencies: FakeDependencies,
  samples: Sample[],
  { batchSize, restartsAfterBatch }: ReplayOptions,
): Promise<void> {
  const { clock, locationSource } = dependencies;
  const startRecorder = async (): Promise<Recorder> =>
    createRecorder(await openDatabase(await dependencies.openSqlDriver()), locationSource, clock);
  const times = samples
    .map(sample => sample.ts)
    .filter(Number.isFinite)
    .sort((left, right) => left - right);
  const latestClockTime = (times[Math.floor((times.length - 1) * 0.9)] ?? 0) + FUTURE_ROW_MS;
  locationSource.setAccess({ permission: 'always' });

  let recorder = await startRecorder();
  for (let index = 0; index < samples.length; index += batchSize) {
    const batch = samples.slice(index, index + batchSize);
    const clockTimes = batch.map(sample => sample.ts).filter(ts => ts <= latestClockTime);
    clock.setTime(clockTimes.reduce((newest, ts) => Math.max(newest, ts), clock.getTime()));
    locationSource.deliver(batch);
    await processQueue(recorder);
    if (restartsAfterBatch) recorder = await startRecorder();
  }
  clock.advance(FINAL_WAIT_MS);
  await processQueue(recorder);
}

async function processQueue(recorder: Recorder): Promise<void> {
  await recorder.processQueue();
  if (recorder.getStatus() !== 'recording')
    throw new Error(`The recorder stopped with status=${recorder.getStatus()}`);
}
