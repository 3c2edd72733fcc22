import { min } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import {
  listPersonTotals,
  listPlaceTotals,
  listTransportTotals,
} from '@/db/repositories/time-totals';
import { findLatestVisit, isLiveVisit } from '@/db/repositories/visits';
import { trips, visits } from '@/db/schema';
import type { Overview, TargetTotal } from '@/lib/insights/totals';
import { type DayKey, getDayInZone, type TimeRange } from '@/lib/time/days';
import { loadTimeAllocation } from './load-allocation';
import { loadTargetLabel } from './load-target';

const TOP_PLACE_COUNT = 5;

export async function loadOverview(
  database: Queryable,
  range: TimeRange,
  now: number,
): Promise<Overview> {
  const activities = await loadTimeAllocation(database, range, now);
  const activityId = activities[0]?.id ?? (await findLatestVisit(database))?.activityId;
  return {
    activities,
    places: await loadTopPlaces(database, range, now),
    people: await listPersonTotals(database, range, now),
    transports: await listTransportTotals(database, range),
    defaultTarget: activityId === undefined ? null : { metric: 'activity', id: activityId },
  };
}

/** The day of the earliest visit or trip; null for an empty history. */
export async function loadFirstRecordedDay(
  database: Queryable,
  timeZone: string,
): Promise<DayKey | null> {
  const rows = [
    ...(await database
      .select({ start: min(visits.start) })
      .from(visits)
      .where(isLiveVisit)),
    ...(await database.select({ start: min(trips.start) }).from(trips)),
  ];
  const starts = rows.flatMap(({ start }) => start ?? []);
  return starts.length === 0 ? null : getDayInZone(Math.min(...starts), timeZone);
}

async function loadTopPlaces(
  database: Queryable,
  range: TimeRange,
  now: number,
): Promise<TargetTotal[]> {
  const places: TargetTotal[] = [];
  for (const total of await listPlaceTotals(database, range, now, TOP_PLACE_COUNT)) {
    const label = await loadTargetLabel(database, { metric: 'place', id: total.id });
    if (label !== null) places.push({ ...label, ...total });
  }
  return places;
}
