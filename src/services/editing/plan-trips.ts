import type { Trip } from '@/db/schema';
import { createId } from '@/lib/create-id';
import { joinTrips, splitRoute } from '@/lib/editing/trip-routes';
import { overlapsRange } from '@/lib/time/range-index';
import { sortByStart, toRange, type VisitRecord } from './records';

/** Joins the trips to and from `visit`. If there is only one, it ends or begins on the move. */
export function joinTripsAround(trips: Trip[], visit: VisitRecord): Trip[] {
  const arrival = trips.find(trip => trip.toVisitId === visit.id);
  const departure = trips.find(trip => trip.fromVisitId === visit.id);
  return trips.flatMap(trip => {
    if (trip === arrival)
      return [departure ? joinTrips(trip, departure) : { ...trip, toVisitId: null }];
    if (trip === departure) return arrival ? [] : [{ ...trip, fromVisitId: null }];
    return [trip];
  });
}

/** Makes the trip that leaves `from` leave `to` instead. */
export function moveDeparture(trips: Trip[], from: VisitRecord, to: VisitRecord): Trip[] {
  return trips.map(trip => (trip.fromVisitId === from.id ? { ...trip, fromVisitId: to.id } : trip));
}

/**
 * Moves the ends of the visit's trips to its times in `after`, except across a gap in the
 * recording. A trip left with no time is removed.
 */
export function followVisit(trips: Trip[], before: VisitRecord, after: VisitRecord): Trip[] {
  return trips
    .map(trip => {
      if (trip.toVisitId === before.id && trip.end >= Math.min(before.start, after.start))
        return endAtVisit(trip, after);
      if (
        trip.fromVisitId === before.id &&
        trip.start <= Math.max(toRange(before).end, toRange(after).end)
      )
        return startAtVisit(trip, after);
      return trip;
    })
    .filter(trip => trip.end > trip.start);
}

/** Removes the time of `visit` from `trips`. A trip that contains it becomes two. */
export function clipTrips(trips: Trip[], visit: VisitRecord): Trip[] {
  const range = toRange(visit);
  return trips.flatMap(trip => {
    if (!overlapsRange(trip, range)) return [trip];
    const [startsEarlier, endsLater] = [trip.start < range.start, trip.end > range.end];
    if (startsEarlier && endsLater) {
      const [firstRoute, secondRoute] = splitRoute(trip, visit.place);
      return [
        endAtVisit({ ...trip, ...firstRoute }, visit),
        startAtVisit({ ...trip, ...secondRoute, id: createId() }, visit),
      ];
    }
    if (startsEarlier) return [endAtVisit(trip, visit)];
    return endsLater ? [startAtVisit(trip, visit)] : [];
  });
}

/** Links the trips on either side of `visit` to it, unless they end or begin on the move. */
export function linkTrips(trips: Trip[], visits: VisitRecord[], visit: VisitRecord): Trip[] {
  const items = sortByStart([...visits, ...trips]);
  const index = items.indexOf(visit);
  return trips.map(trip => {
    if (trip === items[index - 1] && (trip.toVisitId !== null || trip.end === visit.start))
      return { ...trip, toVisitId: visit.id };
    if (trip === items[index + 1] && (trip.fromVisitId !== null || trip.start === visit.end))
      return { ...trip, fromVisitId: visit.id };
    return trip;
  });
}

function endAtVisit(trip: Trip, visit: VisitRecord): Trip {
  return { ...trip, end: visit.start, endOffsetMin: visit.startOffsetMin, toVisitId: visit.id };
}

function startAtVisit(trip: Trip, visit: VisitRecord): Trip {
  const startOffsetMin = visit.endOffsetMin ?? visit.startOffsetMin;
  return { ...trip, start: toRange(visit).end, startOffsetMin, fromVisitId: visit.id };
}
