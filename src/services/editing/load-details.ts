import { and, count, eq, lte } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { getPlace } from '@/db/repositories/places';
import { listTimelineTrips, listTimelineVisits } from '@/db/repositories/timeline';
import { findTrip } from '@/db/repositories/trips';
import { isLiveVisit, isVisitAround } from '@/db/repositories/visits';
import { trips, visits } from '@/db/schema';
import type { TripDetail, VisitDetail } from '@/lib/editing/types';
import { TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import type { TimelineVisit } from '@/lib/timeline/types';

export async function loadVisitDetail(
  database: Queryable,
  visitId: string,
): Promise<VisitDetail | null> {
  const row = await database.select().from(visits).where(eq(visits.id, visitId)).get();
  const visit = await findTimelineVisit(database, visitId);
  if (row === undefined || visit === null) return null;
  const neighbors = await listTimelineVisits(
    database,
    isVisitAround({ start: row.start - 1, end: row.start + 1 }),
  );
  const earlierVisits = await database
    .select({ count: count() })
    .from(visits)
    .where(and(eq(visits.placeId, row.placeId), lte(visits.start, row.start), isLiveVisit))
    .get();
  return {
    visit,
    place: await getPlace(database, row.placeId),
    isActivityChosen: row.isActivityChosen,
    isDeleted: row.deleted,
    visitNumber: earlierVisits?.count ?? 1,
    previous: neighbors.find(({ start }) => start < row.start) ?? null,
    next: neighbors.find(({ start }) => start > row.start) ?? null,
  };
}

export async function loadTripDetail(
  database: Queryable,
  tripId: string,
): Promise<TripDetail | null> {
  const row = await findTrip(database, tripId);
  const [trip] = await listTimelineTrips(database, eq(trips.id, tripId));
  if (row === undefined || trip === undefined) return null;
  return {
    trip,
    from: await findTimelineVisit(database, row.fromVisitId),
    to: await findTimelineVisit(database, row.toVisitId),
    isAutomatic:
      !row.isTransportChosen && row.transportTagId === TRANSPORT_TAGS[row.automaticTransport].id,
  };
}

async function findTimelineVisit(
  database: Queryable,
  id: string | null,
): Promise<TimelineVisit | null> {
  if (id === null) return null;
  const [visit] = await listTimelineVisits(database, eq(visits.id, id));
  return visit ?? null;
}
