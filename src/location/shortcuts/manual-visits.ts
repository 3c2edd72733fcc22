import { eq } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import {
  type DetectorProgress,
  getDetectorProgress,
  saveDetectorProgress,
} from '@/db/repositories/detector-state';
import {
  findEndCommandAfter,
  findNextStart,
  findTripAt,
  findVisitAt,
  listSamplesIn,
} from '@/db/repositories/shortcut-commands';
import { closeVisit, findOpenVisit } from '@/db/repositories/visits';
import { visits } from '@/db/schema';
import type { DetectionEvent } from '@/lib/detection/types';
import type { Clock } from '@/lib/interfaces/clock';
import {
  type Fix,
  type ManualStayResult,
  replayManualStay,
  startManualStay,
} from '@/lib/shortcuts/manual-stay';
import { writeDetectionEvents } from '../write-events';
import { fillGapAt, splitTripAt, splitVisitAt } from './insert-manual-visit';

/**
 * Ends the visit that covers `time`, and returns false if there is none. The detector keeps its
 * stay, so no visit opens until the user has left.
 */
export async function endVisitAt(transaction: Queryable, time: number): Promise<boolean> {
  const visit = await findVisitAt(transaction, time);
  if (visit === undefined) return false;
  await closeVisit(transaction, visit, time, false);
  return true;
}

/** Starts a manual visit at `fix`. Unless `isDetecting`, only a command or a later visit ends it. */
export async function startVisitAt(
  transaction: Queryable,
  clock: Clock,
  fix: Fix,
  isDetecting: boolean,
): Promise<void> {
  const timeZone = clock.getTimeZone();
  const visit = await findVisitAt(transaction, fix.ts);
  const trip = await findTripAt(transaction, fix.ts);
  const nextStart = await findNextStart(transaction, fix.ts);

  if (visit !== undefined && visit.end !== null)
    await splitVisitAt(transaction, { ...visit, end: visit.end }, fix, timeZone);
  else if (trip !== undefined) await splitTripAt(transaction, trip, fix, timeZone);
  else if (nextStart !== null) await fillGapAt(transaction, nextStart, fix, timeZone);
  else if (isDetecting) await appendDetectedVisit(transaction, clock, fix);
  else await appendUndetectedVisit(transaction, fix, timeZone);

  // A start that waited for its place may be older than the command that ends it.
  const endCommand = await findEndCommandAfter(transaction, fix.ts);
  if (endCommand === undefined) return;
  const visitAtEnd = await findVisitAt(transaction, endCommand.timestamp);
  if (visitAtEnd?.start === fix.ts) await endVisitAt(transaction, endCommand.timestamp);
}

async function appendDetectedVisit(transaction: Queryable, clock: Clock, fix: Fix): Promise<void> {
  const progress = await getDetectorProgress(transaction);
  const { arrival, remainder } = await detectManualStay(transaction, progress, fix);
  await writeManualArrival(transaction, arrival.events, fix, clock.getTimeZone());
  await writeDetectionEvents(transaction, remainder.events, clock.getTimeZone());
  await saveDetectorProgress(transaction, { ...progress, state: remainder.state });
}

function appendUndetectedVisit(transaction: Queryable, fix: Fix, timeZone: string): Promise<void> {
  const center = { lat: fix.lat, lon: fix.lon };
  const start: DetectionEvent = { type: 'visitStarted', start: fix.ts, center, trip: null };
  return writeManualArrival(transaction, [start], fix, timeZone);
}

async function detectManualStay(
  transaction: Queryable,
  { state, lastSampleId }: DetectorProgress,
  fix: Fix,
): Promise<ManualStayResult> {
  if (state.newestSampleAt <= fix.ts) {
    const arrival = startManualStay(state, fix);
    return { arrival, remainder: { state: arrival.state, events: [] } };
  }
  const { trip } = state.track;
  const tripOrigin = trip?.points[0];
  const origin =
    trip && tripOrigin && trip.start < fix.ts ? { ...tripOrigin, ts: trip.start } : null;
  const range = { start: (origin ?? fix).ts, end: state.newestSampleAt };
  const samples = (await listSamplesIn(transaction, range)).filter(({ id }) => id <= lastSampleId);
  return replayManualStay(fix, { origin, samples, until: 0 });
}

/** Writes `events`, of which the last starts the manual visit. */
async function writeManualArrival(
  transaction: Queryable,
  events: DetectionEvent[],
  fix: Fix,
  timeZone: string,
): Promise<void> {
  const start = events.slice(-1);
  const hasTrip = start.some(event => event.type === 'visitStarted' && event.trip !== null);
  const end: DetectionEvent[] = hasTrip
    ? []
    : [{ type: 'visitEnded', end: fix.ts, isEstimated: false }];
  await writeDetectionEvents(transaction, [...events.slice(0, -1), ...end, ...start], timeZone);

  const visit = await findOpenVisit(transaction);
  if (visit === undefined) throw new Error(`No visit is open after a start at ts=${fix.ts}`);
  await transaction.update(visits).set({ source: 'manual' }).where(eq(visits.id, visit.id));
}
