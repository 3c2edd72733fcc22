import type { Queryable } from '@/db/database';
import { createTimeSlicer, type YieldIfDue } from '@/lib/async/time-slicer';
import type { TimeRange } from '@/lib/time/days';
import {
  findRangeAfter,
  findRangeBefore,
  overlapsAnyRange,
  overlapsRange,
} from '@/lib/time/range-index';
import { loadStoredHistory, type StoredHistory, type StoredRange } from './stored-history';

interface IncomingVisit {
  id: string;
  start: number;
  end: number | null;
}

interface IncomingTrip extends TimeRange {
  id: string;
  fromVisitId: string | null;
  toVisitId: string | null;
}

export interface FittedHistory<Visit, Trip> {
  visits: Visit[];
  /** Each end is one of `visits`, a stored visit, or null. */
  trips: Trip[];
  /** Visits whose id or time is taken by a stored visit, a stored trip or live recording. */
  overlappingVisitCount: number;
  /** Visits whose id or time is that of a deleted one. */
  deletedVisitCount: number;
  skippedTripCount: number;
}

interface RejectedVisit extends TimeRange {
  isDeleted: boolean;
}

/**
 * Selects the incoming visits and trips that fit between the stored ones, which always win. It
 * writes nothing. The incoming records must not overlap each other.
 */
export async function fitHistory<Visit extends IncomingVisit, Trip extends IncomingTrip>(
  database: Queryable,
  incoming: { visits: Visit[]; trips: Trip[] },
  yieldIfDue: YieldIfDue = createTimeSlicer(),
): Promise<FittedHistory<Visit, Trip>> {
  const stored = await loadStoredHistory(database, yieldIfDue);
  const visitIds = collectIds(stored.visits);
  const deletedIds = collectIds(stored.deletedVisits);
  const tripIds = collectIds(stored.trips);

  const visits: Visit[] = [];
  const rejectedVisits = new Map<string, RejectedVisit>();
  for (const visit of incoming.visits) {
    await yieldIfDue();
    const range = { start: visit.start, end: visit.end ?? Infinity };
    const matchesLiveVisit = visitIds.has(visit.id) || overlapsAnyRange(stored.visits, range);
    const isDeleted =
      deletedIds.has(visit.id) ||
      (!matchesLiveVisit && overlapsAnyRange(stored.deletedVisits, range));
    if (matchesLiveVisit || isDeleted || isTimeTaken(stored, range))
      rejectedVisits.set(visit.id, { ...range, isDeleted });
    else visits.push(visit);
  }

  const trips: Trip[] = [];
  for (const trip of incoming.trips) {
    await yieldIfDue();
    if (tripIds.has(trip.id) || isTimeTaken(stored, trip)) continue;
    const from = rejectedVisits.get(trip.fromVisitId ?? '');
    const to = rejectedVisits.get(trip.toVisitId ?? '');
    // The route to a deleted visit would show where it was.
    if (from?.isDeleted || to?.isDeleted) continue;
    trips.push({
      ...trip,
      fromVisitId: from ? findStoredOrigin(stored, trip, from) : trip.fromVisitId,
      toVisitId: to ? findStoredDestination(stored, trip, to) : trip.toVisitId,
    });
  }

  const deletedVisitCount = [...rejectedVisits.values()].filter(visit => visit.isDeleted).length;
  return {
    visits,
    trips,
    overlappingVisitCount: rejectedVisits.size - deletedVisitCount,
    deletedVisitCount,
    skippedTripCount: incoming.trips.length - trips.length,
  };
}

function collectIds(ranges: StoredRange[]): Set<string> {
  return new Set(ranges.map(range => range.id));
}

function isTimeTaken(stored: StoredHistory, range: TimeRange): boolean {
  return (
    range.end > stored.recordingSince ||
    overlapsAnyRange(stored.visits, range) ||
    overlapsAnyRange(stored.trips, range)
  );
}

/** The id of the stored visit that won over `rejected`, if it directly precedes `trip`. */
function findStoredOrigin(
  stored: StoredHistory,
  trip: TimeRange,
  rejected: TimeRange,
): string | null {
  const visit = findRangeBefore(stored.visits, trip.start);
  if (visit === undefined || !overlapsRange(visit, rejected)) return null;
  return overlapsAnyRange(stored.trips, { start: visit.end, end: trip.start }) ? null : visit.id;
}

/** The id of the stored visit that won over `rejected`, if it directly follows `trip`. */
function findStoredDestination(
  stored: StoredHistory,
  trip: TimeRange,
  rejected: TimeRange,
): string | null {
  const visit = findRangeAfter(stored.visits, trip.end);
  if (visit === undefined || !overlapsRange(visit, rejected)) return null;
  return overlapsAnyRange(stored.trips, { start: trip.end, end: visit.start }) ? null : visit.id;
}
