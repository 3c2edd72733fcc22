import type { Queryable } from '@/db/database';
import { findOrCreatePlace, getPlace } from '@/db/repositories/places';
import { findRuleTagId } from '@/db/repositories/transport-rules';
import { continueTrip, createTrip, findLatestTrip, type NewTrip } from '@/db/repositories/trips';
import { closeVisit, createVisit, findLatestVisit, findOpenVisit } from '@/db/repositories/visits';
import type { Trip, Visit } from '@/db/schema';
import { EXIT_RADIUS_M } from '@/lib/detection/thresholds';
import type { DetectedTrip, DetectionEvent } from '@/lib/detection/types';
import { endsNear } from '@/lib/editing/trip-routes';
import { type Coordinate, getDistanceM } from '@/lib/geo/coordinate';
import { getUtcOffsetMin, resolveTimeZone } from '@/lib/time/time-zone';

type VisitStarted = Extract<DetectionEvent, { type: 'visitStarted' }>;

/**
 * Appends visits and trips and closes the open visit. The detector does not know about the user's
 * edits, so each event is fitted after the latest visit and trip, and no closed visit changes.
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
  const unfinishedTrip = await findUnfinishedTrip(database, from);
  const start = Math.max(event.start, (unfinishedTrip ?? from)?.end ?? 0);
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

/** A trip after `latestVisit`: recording stopped on the move, or the user deleted its destination. */
async function findUnfinishedTrip(
  database: Queryable,
  latestVisit: Visit | undefined,
): Promise<Trip | undefined> {
  const trip = await findLatestTrip(database);
  return trip !== undefined && trip.start >= (latestVisit?.end ?? 0) ? trip : undefined;
}

/** False when `trip` started at a later visit, which the user has deleted. */
async function startsFromVisit(
  database: Queryable,
  trip: DetectedTrip,
  origin: Coordinate,
  visit: Visit,
): Promise<boolean> {
  if (visit.end !== null && visit.end > trip.start) return true;
  if (!trip.startsAtVisit) return false;
  if (visit.end === trip.start) return true;
  const place = await getPlace(database, visit.placeId);
  return getDistanceM(place, origin) <= place.radiusM + EXIT_RADIUS_M;
}

async function writeTrip(
  database: Queryable,
  trip: DetectedTrip,
  { from: latestVisit, to }: { from: Visit | undefined; to: Visit | undefined },
  deviceTimeZone: string,
): Promise<void> {
  const unfinishedTrip = await findUnfinishedTrip(database, latestVisit);
  const start = Math.max(trip.start, (unfinishedTrip ?? latestVisit)?.end ?? 0);
  const points = trip.path.flatMap(section => section.points);
  const [origin, destination] = [points[0], points[points.length - 1]];
  if (start >= trip.end || origin === undefined || destination === undefined) return;

  const isLinked =
    unfinishedTrip === undefined &&
    latestVisit !== undefined &&
    (await startsFromVisit(database, trip, origin, latestVisit));
  const from = isLinked ? latestVisit : undefined;
  const getOffsetMin = (coordinate: Coordinate, time: number): number =>
    getUtcOffsetMin(resolveTimeZone(coordinate, deviceTimeZone, time), time);
  const newTrip: NewTrip = {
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
  };
  if (unfinishedTrip !== undefined && trip.startsAtVisit && endsNear(unfinishedTrip, origin))
    await continueTrip(database, unfinishedTrip, newTrip);
  else await createTrip(database, newTrip);
}
