import type { Queryable } from '@/db/database';
import { getDetectorProgress } from '@/db/repositories/detector-state';
import { listSpansAround, listTimelineTrips, listTimelineVisits } from '@/db/repositories/timeline';
import { isTripAround } from '@/db/repositories/trips';
import { findLatestVisit, isVisitAround } from '@/db/repositories/visits';
import { type DayKey, getRangeInAnyZone } from '@/lib/time/days';
import { getUtcOffsetMin, resolveTimeZone } from '@/lib/time/time-zone';
import type { DayRecords } from '@/lib/timeline/build-rows';
import { filterRecordedDays } from '@/lib/timeline/spans';
import type { Span } from '@/lib/timeline/types';

export async function loadDayRecords(
  database: Queryable,
  day: DayKey,
  deviceTimeZone: string,
): Promise<DayRecords> {
  const range = getRangeInAnyZone(day, day);
  return {
    visits: await listTimelineVisits(database, isVisitAround(range)),
    trips: await listTimelineTrips(database, isTripAround(range)),
    currentTrip: await loadCurrentTrip(database, range.end, deviceTimeZone),
  };
}

/** Those of `days`, which are in ascending order, that have a visit or a trip. */
export async function loadRecordedDays(
  database: Queryable,
  days: DayKey[],
  now: number,
): Promise<DayKey[]> {
  const [firstDay, lastDay] = [days[0], days[days.length - 1]];
  if (firstDay === undefined || lastDay === undefined) return [];
  const spans = await listSpansAround(database, getRangeInAnyZone(firstDay, lastDay));
  return filterRecordedDays(days, spans, now);
}

async function loadCurrentTrip(
  database: Queryable,
  startsBefore: number,
  deviceTimeZone: string,
): Promise<Span | null> {
  const latestVisit = await findLatestVisit(database);
  const earliestStart = latestVisit === undefined ? 0 : latestVisit.end;
  if (earliestStart === null || earliestStart >= startsBefore) return null;
  const { trip } = (await getDetectorProgress(database)).state.track;
  const origin = trip?.points[0];
  if (trip === null || origin === undefined) return null;
  const start = Math.max(trip.start, earliestStart);
  const startOffsetMin = getUtcOffsetMin(resolveTimeZone(origin, deviceTimeZone, start), start);
  return { start, startOffsetMin, end: null, endOffsetMin: null };
}
