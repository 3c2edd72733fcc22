import type { Queryable } from '@/db/database';
import { findOrCreatePlace } from '@/db/repositories/places';
import { findRuleTagId } from '@/db/repositories/transport-rules';
import { createTrip } from '@/db/repositories/trips';
import { closeVisit, createVisit, findLatestVisit, findOpenVisit } from '@/db/repositories/visits';
import type { Visit } from '@/db/schema';
import type { DetectedTrip, DetectionEvent } from '@/lib/detection/types';
import type { Coordinate } from '@/lib/geo/coordinate';
import { getUtcOffsetMin, resolveTimeZone } from '@/lib/time/time-zone';

type VisitStarted = Extract<DetectionEvent, { type: 'visitStarted' }>;

/**
 * Appends visits and trips and closes the open visit. The detector does not know about the user's
 * edits, so each event is fitted after the latest stored visit, and no closed visit changes.
 */
export async function writeDetectionEvents(
  database: Queryable,
  events: DetectionEvent[],
  deviceTimeZone: string,
): Promise<void> {
  for (const event of events) {
    if (event.type === 'visitStarted') {
      await writeVisitStart(database, event, deviceTimeZone);
    } else if (event.type === 'visitEnded') {
      const openVisit = await findOpenVisit(database);
      if (openVisit !== undefined)
        await closeVisit(database, openVisit, event.end, event.isEstimated);
    } else {
      const from = await closeLatestVisit(database, event.trip.start);
      await writeTrip(database, event.trip, { from, to: undefined }, deviceTimeZone);
    }
  }
}

async function writeVisitStart(
  database: Queryable,
  event: VisitStarted,
  deviceTimeZone: string,
): Promise<void> {
  const from = await closeLatestVisit(database, event.trip?.start ?? event.start);
  const start = Math.max(event.start, from?.end ?? 0);
  const place = await findOrCreatePlace(
    database,
    { ...event.center, createdAt: start },
    deviceTimeZone,
  );
  const to = await createVisit(database, place, { start, source: 'auto' });
  if (event.trip !== null) await writeTrip(database, event.trip, { from, to }, deviceTimeZone);
}

/** Returns the latest visit, after closing it at `departedAt` if it is still open. */
async function closeLatestVisit(
  database: Queryable,
  departedAt: number,
): Promise<Visit | undefined> {
  const visit = await findLatestVisit(database);
  return visit?.end === null ? closeVisit(database, visit, departedAt, true) : visit;
}

async function writeTrip(
  database: Queryable,
  trip: DetectedTrip,
  { from: latestVisit, to }: { from: Visit | undefined; to: Visit | undefined },
  deviceTimeZone: string,
): Promise<void> {
  const start = Math.max(trip.start, latestVisit?.end ?? 0);
  const points = trip.path.flatMap(section => section.points);
  const [origin, destination] = [points[0], points[points.length - 1]];
  if (start >= trip.end || origin === undefined || destination === undefined) return;

  const from = trip.startsAtVisit || start > trip.start ? latestVisit : undefined;
  const getOffsetMin = (coordinate: Coordinate, time: number): number =>
    getUtcOffsetMin(resolveTimeZone(coordinate, deviceTimeZone, time), time);
  await createTrip(database, {
    start,
    end: trip.end,
    startOffsetMin: from?.endOffsetMin ?? getOffsetMin(origin, start),
    endOffsetMin: to?.startOffsetMin ?? getOffsetMin(destination, trip.end),
    fromVisitId: from?.id ?? null,
    toVisitId: to?.id ?? null,
    distanceM: trip.distanceM,
    automaticTransport: trip.transport,
    transportTagId: from && to && (await findRuleTagId(database, [from.placeId, to.placeId])),
    path: trip.path,
  });
}
