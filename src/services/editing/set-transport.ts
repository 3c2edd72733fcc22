import { and, eq, getTableColumns, gt, inArray, ne } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import type { Queryable } from '@/db/database';
import { saveTransportRule } from '@/db/repositories/transport-rules';
import { findTrip, replaceTrip } from '@/db/repositories/trips';
import { type Trip, trips, visits } from '@/db/schema';
import { TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import { getVisitRecord } from './records';

/**
 * Sets the transport of a trip, and of later trips between the same two places in either
 * direction: those still to be recorded, and stored ones that the user has not set.
 */
export async function setTripTransport(
  transaction: Queryable,
  tripId: string,
  transportTagId: string,
): Promise<void> {
  const trip = await findTrip(transaction, tripId);
  if (trip === undefined) throw new Error(`No trip with id=${tripId}`);
  await replaceTrip(transaction, { ...trip, transportTagId, isTransportChosen: true });
  if (trip.fromVisitId === null || trip.toVisitId === null) return;

  const { placeId: fromPlaceId } = await getVisitRecord(transaction, trip.fromVisitId);
  const { placeId: toPlaceId } = await getVisitRecord(transaction, trip.toVisitId);
  await saveTransportRule(transaction, [fromPlaceId, toPlaceId], transportTagId);
  await updateLaterTrips(transaction, [fromPlaceId, toPlaceId], trip.start, transportTagId);
  await updateLaterTrips(transaction, [toPlaceId, fromPlaceId], trip.start, transportTagId);
}

async function updateLaterTrips(
  transaction: Queryable,
  [fromPlaceId, toPlaceId]: [string, string],
  after: number,
  transportTagId: string,
): Promise<void> {
  const [from, to] = [alias(visits, 'origin'), alias(visits, 'destination')];
  const laterTrips = await transaction
    .select(getTableColumns(trips))
    .from(to)
    .innerJoin(trips, eq(trips.toVisitId, to.id))
    .innerJoin(from, eq(from.id, trips.fromVisitId))
    .where(
      and(
        eq(to.placeId, toPlaceId),
        gt(to.start, after),
        eq(from.placeId, fromPlaceId),
        eq(trips.isTransportChosen, false),
        ne(trips.transportTagId, transportTagId),
      ),
    );
  // Only a change to or from Flying changes the cells that a trip covers.
  const changesCells = (trip: Trip): boolean =>
    [trip.transportTagId, transportTagId].includes(TRANSPORT_TAGS.flying.id);
  for (const trip of laterTrips.filter(changesCells))
    await replaceTrip(transaction, { ...trip, transportTagId });
  await transaction
    .update(trips)
    .set({ transportTagId })
    .where(
      inArray(
        trips.id,
        laterTrips.map(trip => trip.id),
      ),
    );
}
