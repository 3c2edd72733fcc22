import type { Queryable } from '@/db/database';
import type { TimeRange } from '@/lib/time/days';
import { overlapsRange } from '@/lib/time/range-index';
import { loadRecords, type Records, toRange } from './records';
import { listChanged, writeRecords } from './write-records';

export interface AppliedEdit {
  before: Records;
  after: Records;
}

export async function applyEdit(
  transaction: Queryable,
  before: Records,
  after: Records,
): Promise<AppliedEdit> {
  await writeRecords(transaction, before, after);
  return { before, after };
}

/** Reverts an edit. Returns false, and changes nothing, if that time has changed again since. */
export async function undoEdit(transaction: Queryable, edit: AppliedEdit): Promise<boolean> {
  const range = getEditedRange(edit);
  const current = await loadRecords(transaction, [range]);
  if (getFingerprint(current, range) !== getFingerprint(edit.after, range)) return false;
  await writeRecords(transaction, edit.after, edit.before);
  return true;
}

function getEditedRange({ before, after }: AppliedEdit): TimeRange {
  const ranges = [
    ...listChanged(before.visits, after.visits),
    ...listChanged(after.visits, before.visits),
    ...listChanged(before.trips, after.trips),
    ...listChanged(after.trips, before.trips),
  ].map(toRange);
  return {
    start: Math.min(...ranges.map(range => range.start)),
    end: Math.max(...ranges.map(range => range.end)),
  };
}

/** Leaves out the weather, which is filled in without the user. */
function getFingerprint({ visits, trips }: Records, range: TimeRange): string {
  return JSON.stringify([
    visits
      .filter(visit => overlapsRange(toRange(visit), range))
      .map(visit => [
        visit.id,
        visit.placeId,
        visit.start,
        visit.end,
        visit.note,
        visit.rating,
        visit.tagIds,
      ]),
    trips
      .filter(trip => overlapsRange(trip, range))
      .map(trip => [
        trip.id,
        trip.start,
        trip.end,
        trip.fromVisitId,
        trip.toVisitId,
        trip.transportTagId,
      ]),
  ]);
}
