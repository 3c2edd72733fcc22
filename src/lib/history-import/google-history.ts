import type { YieldIfDue } from '@/lib/async/time-slicer';
import { createId } from '@/lib/create-id';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import type { TimeRange } from '@/lib/time/days';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import { findRangeAfter, findRangeBefore } from '@/lib/time/range-index';
import type { GoogleRecords } from './google-records';
import type { GoogleActivity, GoogleVisit } from './google-schemas';
import { buildGoogleTrip, type Journey } from './google-trip';
import type { ImportedHistory, ImportedSpan, ImportedTrip, ImportedVisit } from './types';

/** Records farther apart are not consecutive: the phone recorded nothing in between. */
const MAXIMUM_GAP_MS = HOUR_MS;
/** A shorter remainder of an overlapping record is a rounding difference. */
const MINIMUM_REMAINDER_MS = MINUTE_MS;

const ACTIVITY_IDS = new Map([
  ['HOME', STARTER_ACTIVITIES.home.id],
  ['INFERRED_HOME', STARTER_ACTIVITIES.home.id],
  ['WORK', STARTER_ACTIVITIES.work.id],
  ['INFERRED_WORK', STARTER_ACTIVITIES.work.id],
]);

/** Keeps one visit for each interval, and joins the activities between visits into trips. */
export async function buildGoogleHistory(
  records: GoogleRecords,
  yieldIfDue: YieldIfDue,
): Promise<ImportedHistory> {
  await yieldIfDue();
  const visits = await selectVisits(records, yieldIfDue);
  const trips: ImportedTrip[] = [];
  for (const journey of await groupJourneys(records, visits, yieldIfDue)) {
    await yieldIfDue();
    trips.push(buildGoogleTrip(journey, records));
  }
  await linkTrips(trips, visits, yieldIfDue);

  for (const points of records.pathPoints.iterateHours()) {
    await yieldIfDue();
    const unassigned = points.filter(
      ({ ts }) => !includesTime(visits, ts) && !includesTime(trips, ts),
    );
    records.skipped.unassignedCount += unassigned.length;
  }
  return { visits, trips };
}

/** Of nested visits the outer one is kept, whichever hierarchy level it has. */
async function selectVisits(
  { visits: candidates, skipped }: GoogleRecords,
  yieldIfDue: YieldIfDue,
): Promise<ImportedVisit[]> {
  candidates.sort(
    (left, right) => compareRanges(left, right) || left.hierarchyLevel - right.hierarchyLevel,
  );
  const visits: ImportedVisit[] = [];
  for (const candidate of candidates) {
    await yieldIfDue();
    const visit = clipSpan(candidate, visits[visits.length - 1]?.end ?? -Infinity, Infinity);
    if (visit === null) skipped.nestedCount += 1;
    else visits.push(toImportedVisit(visit));
  }
  return visits;
}

async function groupJourneys(
  { activities, skipped }: GoogleRecords,
  visits: ImportedVisit[],
  yieldIfDue: YieldIfDue,
): Promise<Journey[]> {
  const journeys: Journey[] = [];
  let previousEnd = -Infinity;
  for (const activity of activities.sort(compareRanges)) {
    await yieldIfDue();
    const leg = clipActivity(activity, previousEnd, visits);
    if (leg === null) {
      skipped.nestedCount += 1;
      continue;
    }
    const followsVisit = (findRangeBefore(visits, leg.start)?.end ?? -Infinity) > previousEnd;
    if (followsVisit || leg.start - previousEnd > MAXIMUM_GAP_MS) journeys.push([leg]);
    else journeys[journeys.length - 1]?.push(leg);
    previousEnd = leg.end;
  }
  return journeys;
}

/** The first part of `activity` after `notBefore` that no visit covers. */
function clipActivity(
  activity: GoogleActivity,
  notBefore: number,
  visits: ImportedVisit[],
): GoogleActivity | null {
  let start = Math.max(activity.start, notBefore);
  let visit = findRangeBefore(visits, start + 1);
  while (visit !== undefined && visit.end > start && start < activity.end) {
    start = visit.end;
    visit = findRangeBefore(visits, start + 1);
  }
  return clipSpan(activity, start, findRangeAfter(visits, start)?.start ?? Infinity);
}

/** The part of `span` between two times, or null if too little of it remains. */
function clipSpan<Span extends ImportedSpan>(span: Span, from: number, to: number): Span | null {
  if (span.start >= from && span.end <= to) return span;
  const [start, end] = [Math.max(span.start, from), Math.min(span.end, to)];
  return end - start < MINIMUM_REMAINDER_MS ? null : { ...span, start, end };
}

/** Links each trip to the visit directly before and after it. */
async function linkTrips(
  trips: ImportedTrip[],
  visits: ImportedVisit[],
  yieldIfDue: YieldIfDue,
): Promise<void> {
  for (const [index, trip] of trips.entries()) {
    await yieldIfDue();
    const earliestEnd = Math.max(trip.start - MAXIMUM_GAP_MS, trips[index - 1]?.end ?? -Infinity);
    const latestStart = Math.min(trip.end + MAXIMUM_GAP_MS, trips[index + 1]?.start ?? Infinity);
    const [from, to] = [findRangeBefore(visits, trip.start), findRangeAfter(visits, trip.end)];
    if (from !== undefined && from.end >= earliestEnd) trip.fromVisitId = from.id;
    if (to !== undefined && to.start <= latestStart) trip.toVisitId = to.id;
  }
}

function toImportedVisit({ hierarchyLevel, semanticType, ...visit }: GoogleVisit): ImportedVisit {
  const activityId = ACTIVITY_IDS.get(semanticType) ?? null;
  return { ...visit, id: createId(), isEndEstimated: false, activityId };
}

/** By start; of two that start together, the longer comes first. */
function compareRanges(left: TimeRange, right: TimeRange): number {
  return left.start - right.start || right.end - left.end;
}

function includesTime(ranges: TimeRange[], time: number): boolean {
  return (findRangeBefore(ranges, time + 1)?.end ?? -Infinity) >= time;
}
