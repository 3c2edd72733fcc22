import { createId } from '@/lib/create-id';
import { HOUR_MS } from '@/lib/time/durations';
import { overlapsRange } from '@/lib/time/range-index';
import { getUtcOffsetMin } from '@/lib/time/time-zone';
import { clipTrips, followVisit, joinTripsAround, linkTrips, moveDeparture } from './plan-trips';
import { type Records, sortByStart, toRange, upsertItem, type VisitRecord } from './records';

export const PENDING_WEATHER = {
  weatherId: null,
  weatherStatus: 'pending',
  weatherAttemptCount: 0,
} as const;

/** A visit that starts in another hour needs new weather. */
export function withStart(visit: VisitRecord, start: number): VisitRecord {
  if (start === visit.start) return visit;
  const isSameHour = Math.floor(start / HOUR_MS) === Math.floor(visit.start / HOUR_MS);
  return {
    ...visit,
    ...(!isSameHour && PENDING_WEATHER),
    start,
    startOffsetMin: getUtcOffsetMin(visit.place.timeZone, start),
  };
}

export function withEnd(visit: VisitRecord, end: number | null): VisitRecord {
  if (end === visit.end) return visit;
  const endOffsetMin = end === null ? null : getUtcOffsetMin(visit.place.timeZone, end);
  return { ...visit, end, endOffsetMin, isEndEstimated: false };
}

/** Removes `visit`. The trips to and from it become one. */
export function planRemoval(records: Records, visit: VisitRecord): Records {
  return {
    visits: records.visits.filter(({ id }) => id !== visit.id),
    trips: joinTripsAround(records.trips, visit),
  };
}

/** Ends `visit` at `end` and continues it from `resumeAt` as a new visit without note or rating. */
export function planSplit(
  records: Records,
  visit: VisitRecord,
  end: number,
  resumeAt = end,
): Records {
  const secondPart = {
    ...withStart(visit, resumeAt),
    ...PENDING_WEATHER,
    id: createId(),
    note: '',
    rating: null,
  };
  return {
    visits: [withEnd(visit, end), secondPart].reduce(upsertItem, records.visits),
    trips: moveDeparture(records.trips, visit, secondPart),
  };
}

/** Adds `visit`, and trims, splits or removes whatever it overlaps. */
export function planInsertion(records: Records, visit: VisitRecord): Records {
  const range = toRange(visit);
  const container = records.visits.find(
    other => other.start < range.start && toRange(other).end > range.end,
  );
  const { visits, trips } = container
    ? planSplit(records, container, range.start, range.end)
    : records;
  const trimmedVisits = visits.flatMap(other => {
    if (!overlapsRange(toRange(other), range)) return [other];
    if (other.start < range.start) return [withEnd(other, range.start)];
    return toRange(other).end > range.end ? [withStart(other, range.end)] : [];
  });
  const allVisits = sortByStart([...trimmedVisits, visit]);
  return { visits: allVisits, trips: linkTrips(clipTrips(trips, visit), allVisits, visit) };
}

/** Replaces `before` with `after`, which has other times or another place. */
export function planMove(records: Records, before: VisitRecord, after: VisitRecord): Records {
  const remainder = planRemoval(records, before);
  // Its trips follow a visit that stays between them; they do not follow it to another day.
  const trips = staysBetweenTrips(records, before, after)
    ? followVisit(records.trips, before, after)
    : remainder.trips;
  return planInsertion({ visits: remainder.visits, trips }, after);
}

function staysBetweenTrips({ trips }: Records, before: VisitRecord, after: VisitRecord): boolean {
  const arrival = trips.find(trip => trip.toVisitId === before.id);
  const departure = trips.find(trip => trip.fromVisitId === before.id);
  const range = { start: (arrival ?? before).start, end: toRange(departure ?? before).end };
  return overlapsRange(range, toRange(after));
}
