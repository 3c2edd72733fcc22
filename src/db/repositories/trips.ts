import { desc, eq, type SQL, sql } from 'drizzle-orm';
import { createId } from '@/lib/create-id';
import { joinTrips } from '@/lib/editing/trip-routes';
import { listPathCells } from '@/lib/explorer/cells';
import { decodePath, encodePath, type PathSection } from '@/lib/geo/path';
import { TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import type { TimeRange } from '@/lib/time/days';
import type { Queryable } from '../database';
import { type Trip, tripCells, trips } from '../schema';
import { coverCells, uncoverCells } from './covered-cells';

export interface NewTrip extends Omit<
  Trip,
  'id' | 'pathJson' | 'transportTagId' | 'isTransportChosen'
> {
  path: PathSection[];
  /** Defaults to the built-in tag of `automaticTransport`. */
  transportTagId?: string;
  isTransportChosen?: boolean;
}

/** Matches the trips that start in `range`, and the nearest one on each side. */
export function isTripAround({ start, end }: TimeRange): SQL {
  return sql`${trips.start} between
    coalesce((select max(start_at) from trips where start_at <= ${start}), ${start}) and
    coalesce((select min(start_at) from trips where start_at >= ${end}), ${end})`;
}

export function listTrips(database: Queryable): Promise<Trip[]> {
  return database.select().from(trips).orderBy(trips.start);
}

export function findTrip(database: Queryable, id: string): Promise<Trip | undefined> {
  return database.select().from(trips).where(eq(trips.id, id)).get();
}

export function findLatestTrip(database: Queryable): Promise<Trip | undefined> {
  return database.select().from(trips).orderBy(desc(trips.start)).limit(1).get();
}

/** Stores a trip and covers the cells of its recorded ground travel. Returns its id. */
export async function createTrip(database: Queryable, newTrip: NewTrip): Promise<string> {
  const trip = toTripRow(newTrip);
  await insertTrip(database, trip);
  return trip.id;
}

export async function insertTrip(database: Queryable, trip: Trip): Promise<void> {
  await database.insert(trips).values(trip);
  const cellIds =
    trip.transportTagId === TRANSPORT_TAGS.flying.id
      ? []
      : listPathCells(decodePath(trip.pathJson));
  if (cellIds.length === 0) return;
  await database
    .insert(tripCells)
    .values(cellIds.map(cellId => ({ tripId: trip.id, cellId, start: trip.start })));
  await coverCells(database, cellIds, trip.start);
}

/** Deletes a trip, and uncovers the cells that nothing else covers. */
export async function deleteTrip(database: Queryable, id: string): Promise<void> {
  const cells = await database.delete(tripCells).where(eq(tripCells.tripId, id)).returning();
  await database.delete(trips).where(eq(trips.id, id));
  const [firstCell] = cells;
  if (firstCell !== undefined)
    await uncoverCells(
      database,
      cells.map(cell => cell.cellId),
      firstCell.start,
    );
}

/** Replaces the stored trip that has `trip.id`. Its cells follow its route, start and transport. */
export async function replaceTrip(database: Queryable, trip: Trip): Promise<void> {
  await deleteTrip(database, trip.id);
  await insertTrip(database, trip);
}

/** Appends `continuation` to the stored `trip`. */
export function continueTrip(
  database: Queryable,
  trip: Trip,
  continuation: NewTrip,
): Promise<void> {
  return replaceTrip(database, joinTrips(trip, toTripRow(continuation)));
}

function toTripRow({ path, ...trip }: NewTrip): Trip {
  return {
    ...trip,
    id: createId(),
    transportTagId: trip.transportTagId ?? TRANSPORT_TAGS[trip.automaticTransport].id,
    isTransportChosen: trip.isTransportChosen ?? false,
    pathJson: encodePath(path),
  };
}
