import type { Database } from '@/db/database';
import { insertSamples } from '@/db/repositories/samples';
import { hasPlausibleTime } from '@/lib/detection/sample-filter';
import { isValidCoordinate } from '@/lib/geo/coordinate';
import type { Clock } from '@/lib/interfaces/clock';
import type { LocationSource } from '@/lib/interfaces/location-source';

const BATCH_SIZE = 200;

/** Moves the source's queue into the database. A sample leaves the queue only after its commit. */
export async function drainQueue(
  database: Database,
  source: LocationSource,
  clock: Clock,
): Promise<void> {
  let previousFirstUuid: string | undefined;
  let batch = await source.readQueue(BATCH_SIZE);
  // The same first record twice means that the source failed to delete; the next drain retries.
  while (batch.length > 0 && batch[0]?.uuid !== previousFirstUuid) {
    const now = clock.getTime();
    const samples = batch.flatMap(({ uuid, sample }) =>
      sample !== null && isValidCoordinate(sample) && hasPlausibleTime(sample, now)
        ? [{ ...sample, uuid }]
        : [],
    );
    await database.runTransaction(transaction => insertSamples(transaction, samples), {
      isSilent: true,
    });
    await source.removeFromQueue(batch.map(({ uuid }) => uuid));
    previousFirstUuid = batch[0]?.uuid;
    batch = await source.readQueue(BATCH_SIZE);
  }
}
