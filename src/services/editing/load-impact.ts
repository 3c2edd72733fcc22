import { inArray } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { listTimelineVisits } from '@/db/repositories/timeline';
import { visits } from '@/db/schema';
import type { EditImpact } from '@/lib/editing/types';
import { overlapsRange } from '@/lib/time/range-index';
import { type Records, toRange, type VisitRecord } from './records';

/** What saving `visit` trims or deletes besides it, or null if nothing. */
export async function loadImpact(
  database: Queryable,
  before: Records,
  after: Records,
  visit: VisitRecord,
): Promise<EditImpact | null> {
  const overlappedIds = before.visits
    .filter(other => other.id !== visit.id && overlapsRange(toRange(other), toRange(visit)))
    .map(({ id }) => id);
  // A trip that was joined to another is gone too, but its route is not.
  const removedTripCount = before.trips.filter(
    trip => overlapsRange(trip, toRange(visit)) && !after.trips.some(({ id }) => id === trip.id),
  ).length;
  if (overlappedIds.length === 0 && removedTripCount === 0) return null;

  const overlappedVisits = await listTimelineVisits(database, inArray(visits.id, overlappedIds));
  const conflicts = overlappedVisits.map(other => ({
    visit: other,
    remainingSpans: after.visits
      .filter(part => part.id !== visit.id && overlapsRange(toRange(part), toRange(other)))
      .map(({ start, end, startOffsetMin, endOffsetMin }) => ({
        start,
        end,
        startOffsetMin,
        endOffsetMin,
      })),
  }));
  return { conflicts, removedTripCount };
}
