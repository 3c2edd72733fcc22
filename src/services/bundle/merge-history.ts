import { sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { insertNewRows, listIds } from '@/db/repositories/records';
import { places, transportRules, tripCells, trips, visits, visitTags, weather } from '@/db/schema';
import type { BundleRecords } from '@/lib/storage/bundle-records';
import { type IdResolver, mergeActivities, mergeTags } from './merge-labels';
import { mergePlaces } from './merge-places';
import type { HistoryPlan } from './plan-history';

export type IdResolvers = Record<'activity' | 'tag' | 'place', IdResolver>;

/** Stores the labels, the places, and the planned visits and trips with what belongs to them. */
export async function mergeHistory(
  database: Queryable,
  records: BundleRecords,
  plan: HistoryPlan,
): Promise<IdResolvers> {
  const activity = await mergeActivities(database, records.activities);
  const tag = await mergeTags(database, records.tags);
  const incomingPlaces = listNeededPlaces(records, plan).map(record => ({
    ...record,
    defaultActivityId: record.defaultActivityId && activity(record.defaultActivityId),
  }));
  const place = await mergePlaces(database, incomingPlaces, collectIds(records.places));
  const resolvers = { activity, tag, place };
  await insertVisits(database, records, plan, resolvers);
  await insertTrips(database, records, plan, resolvers);
  await insertTransportRules(database, records, resolvers);
  await coverAllCells(database);
  return resolvers;
}

export function collectIds(rows: { id: string }[]): Set<string> {
  return new Set(rows.map(row => row.id));
}

/** Leaves out a place whose visits were all skipped, such as one since merged into another. */
function listNeededPlaces(records: BundleRecords, plan: HistoryPlan): BundleRecords['places'] {
  const visitedIds = new Set(records.visits.map(visit => visit.placeId));
  const plannedIds = new Set(plan.visits.map(visit => visit.placeId));
  return records.places.filter(({ id }) => plannedIds.has(id) || !visitedIds.has(id));
}

async function insertVisits(
  database: Queryable,
  records: BundleRecords,
  plan: HistoryPlan,
  resolve: IdResolvers,
): Promise<void> {
  const visitIds = collectIds(plan.visits);
  const weatherIds = new Set(plan.visits.map(visit => visit.weatherId));
  const weatherRows = records.weather.filter(({ id }) => weatherIds.has(id));
  const visitRows = plan.visits.map(visit => ({
    ...visit,
    placeId: resolve.place(visit.placeId),
    activityId: resolve.activity(visit.activityId),
  }));
  const tagRows = records.visitTags
    .filter(({ visitId }) => visitIds.has(visitId))
    .map(({ visitId, tagId }) => ({ visitId, tagId: resolve.tag(tagId) }));
  await insertNewRows(database, weather, weatherRows);
  await insertNewRows(database, visits, visitRows);
  await insertNewRows(database, visitTags, tagRows);
}

async function insertTrips(
  database: Queryable,
  records: BundleRecords,
  plan: HistoryPlan,
  resolve: IdResolvers,
): Promise<void> {
  const tripIds = collectIds(plan.trips);
  const tripRows = plan.trips.map(trip => ({
    ...trip,
    transportTagId: resolve.tag(trip.transportTagId),
  }));
  const cellRows = records.tripCells.filter(({ tripId }) => tripIds.has(tripId));
  await insertNewRows(database, trips, tripRows);
  await insertNewRows(database, tripCells, cellRows);
}

async function insertTransportRules(
  database: Queryable,
  records: BundleRecords,
  resolve: IdResolvers,
): Promise<void> {
  const placeIds = await listIds(database, places);
  const rows = records.transportRules.flatMap(rule => {
    const [from, to] = [resolve.place(rule.firstPlaceId), resolve.place(rule.secondPlaceId)];
    if (!placeIds.has(from) || !placeIds.has(to)) return [];
    const [firstPlaceId, secondPlaceId] = from <= to ? [from, to] : [to, from];
    return [{ firstPlaceId, secondPlaceId, tagId: resolve.tag(rule.tagId) }];
  });
  await insertNewRows(database, transportRules, rows);
}

async function coverAllCells(database: Queryable): Promise<void> {
  await database.run(sql`
    insert into covered_cells (cell_id, first_visit)
    select cell_id, min(start_at) from (
      select cell_id, start_at from visits join places on places.id = place_id where deleted = 0
      union all
      select cell_id, start_at from trip_cells
    ) where true group by cell_id
    on conflict do update set first_visit = min(first_visit, excluded.first_visit)`);
}
