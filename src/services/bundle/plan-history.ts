import type { Queryable } from '@/db/database';
import { listIds } from '@/db/repositories/records';
import { isLiveVisit } from '@/db/repositories/visits';
import { visits } from '@/db/schema';
import type { BundleRecords } from '@/lib/storage/bundle-records';
import type { VisitCounts } from '@/lib/storage/contents';
import { SECOND_MS } from '@/lib/time/durations';
import { fitHistory } from '@/services/history-import/fit-history';
import type { Bundle } from './read-bundle';

type VisitRecord = BundleRecords['visits'][number];
type ClosedVisit = VisitRecord & { end: number };

export interface HistoryPlan {
  /** Includes the tombstones that are new, so that a later import does not restore them either. */
  visits: ClosedVisit[];
  trips: BundleRecords['trips'];
  visitCounts: VisitCounts;
}

/** Selects the visits and trips to insert. It writes nothing, so it also serves the preview. */
export async function planHistory(
  database: Queryable,
  { records, exportedAt }: Bundle,
  now: number,
): Promise<HistoryPlan> {
  const storedIds = await listIds(database, visits);
  const storedLiveVisits = await database.select({ id: visits.id }).from(visits).where(isLiveVisit);
  const liveIds = new Set(storedLiveVisits.map(visit => visit.id));

  const incoming = records.visits.map(visit => closeOpenVisit(visit, records.visits, exportedAt));
  const live = incoming.filter(visit => !visit.deleted);
  const past = live.filter(visit => visit.end <= now || liveIds.has(visit.id));
  const fitted = await fitHistory(database, {
    visits: removeOverlaps(past),
    trips: removeOverlaps(records.trips.filter(trip => trip.end <= now)),
  });
  const known = live.filter(visit => liveIds.has(visit.id)).length;

  for (const visit of fitted.visits) liveIds.add(visit.id);
  const keepIfLive = (id: string | null): string | null => (id && liveIds.has(id) ? id : null);
  return {
    visits: [
      ...fitted.visits,
      ...incoming.filter(({ id, deleted }) => deleted && !storedIds.has(id)),
    ],
    trips: fitted.trips.map(trip => ({
      ...trip,
      fromVisitId: keepIfLive(trip.fromVisitId),
      toVisitId: keepIfLive(trip.toVisitId),
    })),
    visitCounts: {
      added: fitted.visits.length,
      known,
      overlapping: past.length - fitted.visits.length - known - fitted.deletedVisitCount,
      deleted: fitted.deletedVisitCount,
      future: live.length - past.length,
    },
  };
}

/**
 * The export is the last evidence of the visit that was open then. A visit that was deleted while
 * open ends at the next one, because its tombstone blocks later imports for its whole duration.
 */
function closeOpenVisit(
  visit: VisitRecord,
  allVisits: VisitRecord[],
  exportedAt: number,
): ClosedVisit {
  if (visit.end !== null) return { ...visit, end: visit.end };
  const latestEnd = allVisits
    .filter(other => other.start > visit.start)
    .reduce((earliest, other) => Math.min(earliest, other.start), exportedAt);
  const end = Math.max(latestEnd, visit.start + SECOND_MS);
  return { ...visit, end, endOffsetMin: visit.startOffsetMin, isEndEstimated: true };
}

/** Sorts by start and keeps the earlier of two that overlap, as only an altered bundle has them. */
function removeOverlaps<Range extends { start: number; end: number }>(ranges: Range[]): Range[] {
  const kept: Range[] = [];
  for (const range of [...ranges].sort((left, right) => left.start - right.start)) {
    if (range.start >= (kept[kept.length - 1]?.end ?? -Infinity)) kept.push(range);
  }
  return kept;
}
