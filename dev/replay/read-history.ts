import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { listTimelineTrips } from '@/db/repositories/timeline';
import { isLiveVisit } from '@/db/repositories/visits';
import { places, visits as visitsTable } from '@/db/schema';

export interface DetectedHistory {
  visits: {
    start: string;
    end: string | null;
    latitude: number;
    longitude: number;
    placeId: string;
  }[];
  trips: { start: string; end: string; transport: string; distanceM: number }[];
}

/** The stored visits and trips in the replay command's output format. */
export async function readHistory(database: Queryable): Promise<DetectedHistory> {
  const visits = await database
    .select({
      start: visitsTable.start,
      end: visitsTable.end,
      latitude: places.lat,
      longitude: places.lon,
      placeId: places.id,
    })
    .from(visitsTable)
    .innerJoin(places, eq(places.id, visitsTable.placeId))
    .where(isLiveVisit)
    .orderBy(visitsTable.start);
  const trips = await listTimelineTrips(database, sql`true`);
  // Numbering places by first visit makes the outputs of two runs comparable.
  const placeIds = [...new Set(visits.map(visit => visit.placeId))];
  return {
    visits: visits.map(visit => ({
      ...visit,
      start: formatInstant(visit.start),
      end: visit.end === null ? null : formatInstant(visit.end),
      placeId: `place-${placeIds.indexOf(visit.placeId) + 1}`,
    })),
    trips: trips.map(({ start, end, transport, distanceM }) => ({
      start: formatInstant(start),
      end: formatInstant(end),
      transport: transport.builtInTransport ?? transport.name,
      distanceM,
    })),
  };
}

function formatInstant(time: number): string {
  return new Date(time).toISOString();
}
