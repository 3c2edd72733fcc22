import type { Queryable } from '@/db/database';
import { type BlockRow, updateBlock } from '@/db/repositories/travelogue-blocks';
import type { TimeRange } from '@/lib/time/days';
import { overlapsRange } from '@/lib/time/range-index';
import { loadRecords, type Records, toRange } from './records';
import { listChanged, writeRecords } from './write-records';

export interface AppliedEdit {
  before: Records;
  after: Records;
  /** The time that the changed records span. */
  range: TimeRange;
  /** The stored state of `range` right after the edit. */
  fingerprint: string;
  /** The travelogue blocks that the edit pointed at another visit, as they were before. */
  reassignedBlocks?: BlockRow[];
}

export async function applyEdit(
  transaction: Queryable,
  before: Records,
  after: Records,
): Promise<AppliedEdit> {
  await writeRecords(transaction, before, after);
  const range = getEditedRange(before, after);
  return { before, after, range, fingerprint: await loadFingerprint(transaction, range) };
}

/** Reverts an edit. Returns false, and changes nothing, if that time has changed again since. */
export async function undoEdit(transaction: Queryable, edit: AppliedEdit): Promise<boolean> {
  if ((await loadFingerprint(transaction, edit.range)) !== edit.fingerprint) return false;
  await writeRecords(transaction, edit.after, edit.before);
  for (const { id, visitId } of edit.reassignedBlocks ?? [])
    await updateBlock(transaction, id, { visitId });
  return true;
}

function getEditedRange(before: Records, after: Records): TimeRange {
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

/**
 * Includes the nearest trip on each side, which may link to an edited visit. Leaves out the
 * weather, which is filled in without the user.
 */
async function loadFingerprint(database: Queryable, range: TimeRange): Promise<string> {
  const { visits, trips } = await loadRecords(database, [range]);
  const editedVisits = visits
    .filter(visit => overlapsRange(toRange(visit), range))
    .map(({ weatherId, weatherStatus, weatherAttemptCount, ...fields }) => fields);
  return JSON.stringify([editedVisits, trips]);
}
