import { eq } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { createPlace } from '@/db/repositories/places';
import { places } from '@/db/schema';
import { createId } from '@/lib/create-id';
import type { EditImpact, PlaceChoice, VisitChanges } from '@/lib/editing/types';
import { hasErrors, validateVisit, type VisitErrors } from '@/lib/editing/validation';
import { getCellId } from '@/lib/explorer/cells';
import { DEFAULT_ACTIVITY_ID } from '@/lib/labels/starter-labels';
import type { TimeRange } from '@/lib/time/days';
import { overlapsRange } from '@/lib/time/range-index';
import { getUtcOffsetMin } from '@/lib/time/time-zone';
import { setPlaceDefaultActivity } from '@/services/library/places';
import { loadImpact } from './load-impact';
import { PENDING_WEATHER, planInsertion, planMove, withEnd, withStart } from './plan-visits';
import { getVisitRecord, loadRecords, type Records, toRange, type VisitRecord } from './records';
import { writeRecords } from './write-records';

export interface SaveRequest {
  /** Null adds a visit; `changes` must then have its place, start and end. */
  visitId: string | null;
  changes: VisitChanges;
  /** What the user has agreed to trim or delete. */
  confirmedImpact?: EditImpact;
}

export type SaveResult =
  | { status: 'saved'; visitId: string }
  | { status: 'invalid'; errors: VisitErrors }
  | { status: 'needsConfirmation'; impact: EditImpact };

/** Applies `changes` to the visit as it is now stored. Only a `saved` result has written anything. */
export async function saveVisit(
  transaction: Queryable,
  { visitId, changes, confirmedImpact }: SaveRequest,
  now: number,
): Promise<SaveResult> {
  const stored = visitId === null ? null : await getVisitRecord(transaction, visitId);
  const visit = applyChanges(stored ?? createManualVisit(changes), changes);
  // A stored time is not in the future just because the clock has been set back.
  const errors = validateVisit(visit, Math.max(now, stored?.end ?? stored?.start ?? now));
  if (hasErrors(errors)) return { status: 'invalid', errors };

  const { before, after } = await planSave(transaction, stored, visit);
  const impact = await loadImpact(transaction, before, after, visit);
  if (
    impact !== null &&
    getImpactKey(impact) !== (confirmedImpact && getImpactKey(confirmedImpact))
  )
    return { status: 'needsConfirmation', impact };

  if (changes.place) await saveChosenPlace(transaction, changes.place, visit.placeId, now);
  await writeRecords(transaction, before, after);
  if (changes.appliesActivityToPlace)
    await setPlaceDefaultActivity(transaction, visit.placeId, visit.activityId);
  return { status: 'saved', visitId: visit.id };
}

async function planSave(
  database: Queryable,
  stored: VisitRecord | null,
  visit: VisitRecord,
): Promise<{ before: Records; after: Records }> {
  if (stored === null) {
    const before = await loadRecords(database, [visit]);
    return { before, after: planInsertion(before, visit) };
  }
  if (stored.start === visit.start && stored.end === visit.end && stored.placeId === visit.placeId)
    return { before: { visits: [stored], trips: [] }, after: { visits: [visit], trips: [] } };
  const before = await loadRecords(database, uniteRanges(toRange(stored), toRange(visit)));
  return { before, after: planMove(before, stored, visit) };
}

function uniteRanges(left: TimeRange, right: TimeRange): TimeRange[] {
  if (!overlapsRange(left, right)) return [left, right];
  return [{ start: Math.min(left.start, right.start), end: Math.max(left.end, right.end) }];
}

/** Leaves out names, which a look-up may fill in while the prompt is open. */
function getImpactKey({ conflicts, removedTripCount }: EditImpact): string {
  const spans = conflicts.map(({ visit, remainingSpans }) => [visit.id, remainingSpans]);
  return JSON.stringify([spans, removedTripCount]);
}

function applyChanges(stored: VisitRecord, changes: VisitChanges): VisitRecord {
  const { place, start, end, activityId, rating, note, tagIds } = changes;
  const placed =
    place === undefined || place.id === stored.placeId ? stored : withPlace(stored, place);
  return {
    ...withEnd(withStart(placed, start ?? stored.start), end ?? stored.end),
    ...(activityId !== undefined && { activityId, isActivityChosen: true }),
    ...(rating !== undefined && { rating }),
    ...(note !== undefined && { note }),
    ...(tagIds !== undefined && { tagIds: [...tagIds].sort() }),
  };
}

function withPlace(visit: VisitRecord, place: PlaceChoice): VisitRecord {
  return {
    ...visit,
    ...getPlaceFields(place, visit.start, visit.end),
    ...(visit.isActivityChosen && { activityId: visit.activityId }),
  };
}

function createManualVisit({ place, start, end }: VisitChanges): VisitRecord {
  if (place === undefined || start === undefined || end === undefined)
    throw new Error('changes.place, changes.start and changes.end are required when visitId=null');
  return {
    ...getPlaceFields(place, start, end),
    id: createId(),
    start,
    end,
    isEndEstimated: false,
    isActivityChosen: false,
    rating: null,
    note: '',
    tagIds: [],
    source: 'manual',
    deleted: false,
  };
}

/** The fields of a visit that depend on its place. */
function getPlaceFields(place: PlaceChoice, start: number, end: number | null) {
  const { lat, lon, timeZone } = place;
  return {
    ...PENDING_WEATHER,
    placeId: place.id ?? createId(),
    place: { lat, lon, timeZone, cellId: getCellId(place) },
    activityId: place.defaultActivityId ?? DEFAULT_ACTIVITY_ID,
    startOffsetMin: getUtcOffsetMin(timeZone, start),
    endOffsetMin: end === null ? null : getUtcOffsetMin(timeZone, end),
  };
}

/** `lastChosenAt` makes the detector prefer this place where several overlap. */
async function saveChosenPlace(
  transaction: Queryable,
  place: PlaceChoice,
  id: string,
  now: number,
): Promise<void> {
  if (place.id !== null) {
    await transaction.update(places).set({ lastChosenAt: now }).where(eq(places.id, id));
    return;
  }
  const lookupStatus = place.name !== null && place.city !== null ? 'done' : 'pending';
  await createPlace(
    transaction,
    { ...place, id, lookupStatus, lastChosenAt: now, createdAt: now },
    place.timeZone,
  );
}
