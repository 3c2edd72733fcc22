import { type SQL, sql } from 'drizzle-orm';
import { createId } from '@/lib/create-id';
import { listPathCells } from '@/lib/explorer/cells';
import { encodePath, type PathSection } from '@/lib/geo/path';
import { TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import type { TimeRange } from '@/lib/time/days';
import type { Queryable } from '../database';
import { type Trip, tripCells, trips } from '../schema';
import { coverCells } from './covered-cells';

export interface NewTrip extends Omit<Trip, 'id' | 'pathJson' | 'transportTagId'> {
  path: PathSection[];
  /** Defaults to the built-in tag of `automaticTransport`. */
  transportTagId?: string;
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

/** Stores a trip and covers the cells of its recorded ground travel. Returns its id. */
export async function createTrip(database: Queryable, { path, ...trip }: NewTrip): Promise<string> {
  const id = createId();
  const transportTagId = trip.transportTagId ?? TRANSPORT_TAGS[trip.automaticTransport].id;
  await database.insert(trips).values({ ...trip, id, transportTagId, pathJson: encodePath(path) });

  const cellIds = transportTagId === TRANSPORT_TAGS.flying.id ? [] : listPathCells(path);
  if (cellIds.length > 0) {
    await database.insert(tripCells).values(cellIds.map(cellId => ({ tripId: id, cellId })));
    await coverCells(database, cellIds, trip.start);
  }
  return id;
}
