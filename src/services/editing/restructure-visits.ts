import type { Queryable } from '@/db/database';
import { reassignVisitBlocks } from '@/db/repositories/travelogue-blocks';
import { findOpenVisit } from '@/db/repositories/visits';
import { getNoteLength, validateSplit } from '@/lib/editing/validation';
import { MAXIMUM_NOTE_LENGTH } from '@/lib/labels/limits';
import { SECOND_MS } from '@/lib/time/durations';
import { planInsertion, planRemoval, planSplit, withEnd, withStart } from './plan-visits';
import { getVisitRecord, loadRecords, upsertItem, type VisitRecord } from './records';
import { type AppliedEdit, applyEdit } from './undo';

export type MergeResult = { status: 'merged'; edit: AppliedEdit } | { status: 'notesTooLong' };

export async function deleteVisit(transaction: Queryable, visitId: string): Promise<AppliedEdit> {
  const visit = await getVisitRecord(transaction, visitId);
  const records = await loadRecords(transaction, [visit]);
  return applyEdit(transaction, records, planRemoval(records, visit));
}

export async function splitVisit(
  transaction: Queryable,
  visitId: string,
  time: number,
  now: number,
): Promise<AppliedEdit> {
  const visit = await getVisitRecord(transaction, visitId);
  const error = validateSplit(visit, time, now);
  if (error !== null) throw new Error(`Cannot split visitId=${visitId} at time=${time}: ${error}`);
  const records = await loadRecords(transaction, [visit]);
  return applyEdit(transaction, records, planSplit(records, visit, time));
}

/** Extends the visit over its neighbour and the trips between. It keeps its place and activity. */
export async function mergeVisits(
  transaction: Queryable,
  visitId: string,
  neighborId: string,
): Promise<MergeResult> {
  const visit = await getVisitRecord(transaction, visitId);
  const neighbor = await getVisitRecord(transaction, neighborId);
  const [first, second] = visit.start < neighbor.start ? [visit, neighbor] : [neighbor, visit];
  const records = await loadRecords(transaction, [{ start: first.start, end: second.end }]);
  if (records.visits.find(({ start }) => start > first.start)?.id !== second.id)
    throw new Error(`neighborId=${neighborId} is not adjacent to visitId=${visitId}`);

  const merged = combineVisits(visit, first, second);
  if (getNoteLength(merged.note) > MAXIMUM_NOTE_LENGTH) return { status: 'notesTooLong' };
  const otherVisits = records.visits.filter(({ id }) => id !== visitId && id !== neighborId);
  const planned = planInsertion({ visits: otherVisits, trips: records.trips }, merged);
  const edit = await applyEdit(transaction, records, planned);
  const reassignedBlocks = await reassignVisitBlocks(transaction, neighborId, visitId);
  return { status: 'merged', edit: { ...edit, reassignedBlocks } };
}

/**
 * Closes the open visit at `now`, or returns null if there is none. The detector still holds the
 * stay, so it opens no visit until the user has left.
 */
export async function endOpenVisit(
  transaction: Queryable,
  now: number,
): Promise<AppliedEdit | null> {
  const openVisit = await findOpenVisit(transaction);
  if (openVisit === undefined) return null;
  const visit = await getVisitRecord(transaction, openVisit.id);
  const records = await loadRecords(transaction, [visit]);
  const closedVisit = withEnd(visit, Math.max(now, visit.start + SECOND_MS));
  return applyEdit(transaction, records, {
    ...records,
    visits: upsertItem(records.visits, closedVisit),
  });
}

function combineVisits(visit: VisitRecord, first: VisitRecord, second: VisitRecord): VisitRecord {
  return {
    ...withEnd(withStart(visit, first.start), second.end),
    isEndEstimated: second.isEndEstimated,
    note: [first.note, second.note].filter(note => note !== '').join('\n\n'),
    rating: Math.max(first.rating ?? 0, second.rating ?? 0) || null,
    tagIds: [...new Set([...first.tagIds, ...second.tagIds])].sort(),
  };
}
