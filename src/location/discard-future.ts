import { and, eq, gt, gte, isNull, lte, max, or } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { uncoverCells } from '@/db/repositories/covered-cells';
import { getDetectorProgress, saveDetectorProgress } from '@/db/repositories/detector-state';
import { getPlace } from '@/db/repositories/places';
import { deleteTrip } from '@/db/repositories/trips';
import { closeVisit, isLiveVisit } from '@/db/repositories/visits';
import { locationSamples, trips, visits } from '@/db/schema';
import { createDetectorState } from '@/lib/detection/detect-visits';

/**
 * Removes what was recorded while the phone's clock was set ahead of `now`, and restarts the
 * detector. The visit that was open when the clock jumped ends at its last correctly dated sample.
 */
export async function discardFutureHistory(transaction: Queryable, now: number): Promise<void> {
  for (const { id } of await transaction
    .select({ id: trips.id })
    .from(trips)
    .where(gte(trips.end, now))) {
    await deleteTrip(transaction, id);
  }

  const [lastSample] = await transaction
    .select({ ts: max(locationSamples.ts) })
    .from(locationSamples)
    .where(lte(locationSamples.ts, now));
  const affectedVisits = await transaction
    .select()
    .from(visits)
    .where(and(isLiveVisit, or(isNull(visits.end), gt(visits.end, now))));
  for (const visit of affectedVisits) {
    if (visit.start < now) {
      await closeVisit(transaction, visit, lastSample?.ts ?? now, true);
    } else {
      await transaction.update(visits).set({ deleted: true }).where(eq(visits.id, visit.id));
      await uncoverCells(
        transaction,
        [(await getPlace(transaction, visit.placeId)).cellId],
        visit.start,
      );
    }
  }

  await transaction.delete(locationSamples).where(gt(locationSamples.ts, now));
  const { lastSampleId } = await getDetectorProgress(transaction);
  await saveDetectorProgress(transaction, { state: createDetectorState(), lastSampleId });
}
