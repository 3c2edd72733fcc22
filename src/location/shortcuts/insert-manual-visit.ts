import { eq } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { findOrCreatePlace } from '@/db/repositories/places';
import { listSamplesIn } from '@/db/repositories/shortcut-commands';
import { createTrip, deleteTrip } from '@/db/repositories/trips';
import { closeVisit, createVisit } from '@/db/repositories/visits';
import { type Trip, trips, type Visit, visits } from '@/db/schema';
import type { DetectedTrip, DetectionEvent } from '@/lib/detection/types';
import { decodePath } from '@/lib/geo/path';
import { type Fix, replayManualStay, startManualStay } from '@/lib/shortcuts/manual-stay';
import { SECOND_MS } from '@/lib/time/durations';

// These fit a manual visit into stored history, for a command that is handled after later events.

/** Ends the closed `visit` at `fix`, and gives the rest of its time to a manual visit. */
export async function splitVisitAt(
  transaction: Queryable,
  visit: Visit & { end: number },
  fix: Fix,
  timeZone: string,
): Promise<void> {
  const start = Math.max(fix.ts, visit.start + SECOND_MS);
  if (start >= visit.end) {
    await transaction.update(visits).set({ source: 'manual' }).where(eq(visits.id, visit.id));
    return;
  }
  await closeVisit(transaction, visit, start, false);
  const manualVisit = await createManualVisit(transaction, { ...fix, ts: start }, timeZone, visit);
  await transaction
    .update(trips)
    .set({ fromVisitId: manualVisit.id })
    .where(eq(trips.fromVisitId, visit.id));
}

/** Replaces `trip` with a trip to a manual visit at `fix`, and a trip from it. */
export async function splitTripAt(
  transaction: Queryable,
  trip: Trip,
  fix: Fix,
  timeZone: string,
): Promise<void> {
  const points = decodePath(trip.pathJson).flatMap(section => section.points);
  const { arrival, remainder } = replayManualStay(fix, {
    origin: { ...(points[0] ?? fix), ts: trip.start },
    samples: await listSamplesIn(transaction, trip),
    until: 0,
  });
  const destination = { ...(points.at(-1) ?? fix), ts: trip.end };
  const laterEvents = [
    ...remainder.events,
    ...startManualStay(remainder.state, destination).events,
  ];

  await deleteTrip(transaction, trip.id);
  const departure = findDeparture(laterEvents, fix, trip.end);
  const visit = await createManualVisit(transaction, fix, timeZone, departure);
  const { id: _id, pathJson: _pathJson, ...tripFields } = trip;
  const inbound = findTripIn(arrival.events);
  if (inbound !== undefined) {
    await createTrip(transaction, {
      ...tripFields,
      ...pickRoute(inbound),
      end: visit.start,
      endOffsetMin: visit.startOffsetMin,
      toVisitId: visit.id,
    });
  }
  const outbound = findTripIn(laterEvents);
  if (outbound !== undefined && departure.end < trip.end) {
    await createTrip(transaction, {
      ...tripFields,
      ...pickRoute(outbound),
      start: departure.end,
      startOffsetMin: visit.endOffsetMin ?? visit.startOffsetMin,
      fromVisitId: visit.id,
    });
  }
}

/** Stores a manual visit from `fix` until the departure, or else until `gapEnd`. */
export async function fillGapAt(
  transaction: Queryable,
  gapEnd: number,
  fix: Fix,
  timeZone: string,
): Promise<void> {
  const samples = await listSamplesIn(transaction, { start: fix.ts, end: gapEnd - 1 });
  const { remainder } = replayManualStay(fix, { origin: null, samples, until: gapEnd });
  await createManualVisit(transaction, fix, timeZone, findDeparture(remainder.events, fix, gapEnd));
}

interface Departure {
  end: number;
  isEndEstimated: boolean;
}

async function createManualVisit(
  transaction: Queryable,
  { lat, lon, ts }: Fix,
  timeZone: string,
  { end, isEndEstimated }: Departure,
): Promise<Visit> {
  const place = await findOrCreatePlace(transaction, { lat, lon, createdAt: ts }, timeZone);
  return createVisit(transaction, place, { start: ts, end, isEndEstimated, source: 'manual' });
}

function findDeparture(events: DetectionEvent[], fix: Fix, latestEnd: number): Departure {
  const event = events.find(({ type }) => type === 'visitEnded');
  if (event?.type !== 'visitEnded') return { end: latestEnd, isEndEstimated: true };
  const end = Math.min(latestEnd, Math.max(event.end, fix.ts + SECOND_MS));
  return { end, isEndEstimated: event.isEstimated };
}

function findTripIn(events: DetectionEvent[]): DetectedTrip | undefined {
  return events.flatMap(event => (event.type === 'visitEnded' ? [] : (event.trip ?? [])))[0];
}

function pickRoute({ distanceM, path }: DetectedTrip): Pick<DetectedTrip, 'distanceM' | 'path'> {
  return { distanceM, path };
}
