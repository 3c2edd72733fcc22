import { and, between, desc, eq, gt, lt, lte, sql } from 'drizzle-orm';
import type { Sample } from '@/lib/detection/types';
import type { CommandOutcome, ShortcutCommand } from '@/lib/shortcuts/commands';
import type { TimeRange } from '@/lib/time/days';
import { DAY_MS } from '@/lib/time/durations';
import type { Queryable } from '../database';
import { locationSamples, shortcutCommands, type Trip, trips, type Visit, visits } from '../schema';
import { isLiveVisit, isVisitAround } from './visits';

const SUGGESTION_WINDOW_MS = 14 * DAY_MS;
const SUGGESTION_COUNT = 12;

export async function findCommandOutcome(
  database: Queryable,
  id: string,
): Promise<CommandOutcome | undefined> {
  const row = await database
    .select()
    .from(shortcutCommands)
    .where(eq(shortcutCommands.id, id))
    .get();
  return row?.outcome;
}

export async function saveCommandOutcome(
  database: Queryable,
  command: ShortcutCommand,
  outcome: CommandOutcome,
): Promise<void> {
  await database
    .insert(shortcutCommands)
    .values({ ...command, outcome })
    .onConflictDoUpdate({ target: shortcutCommands.id, set: { outcome } });
}

export async function pruneCommands(database: Queryable, before: number): Promise<void> {
  await database.delete(shortcutCommands).where(lt(shortcutCommands.timestamp, before));
}

/** Oldest first. */
export function listCommandsNeedingPlace(database: Queryable): Promise<ShortcutCommand[]> {
  const { id, action, timestamp, outcome } = shortcutCommands;
  return database
    .select({ id, action, timestamp })
    .from(shortcutCommands)
    .where(eq(outcome, 'needsPlace'))
    .orderBy(timestamp);
}

export function findEndCommandAfter(
  database: Queryable,
  time: number,
): Promise<ShortcutCommand | undefined> {
  return database
    .select()
    .from(shortcutCommands)
    .where(and(eq(shortcutCommands.action, 'endVisit'), gt(shortcutCommands.timestamp, time)))
    .orderBy(shortcutCommands.timestamp)
    .limit(1)
    .get();
}

/** In delivery order, including both ends of `range`. */
export function listSamplesIn(
  database: Queryable,
  { start, end }: TimeRange,
): Promise<(Sample & { id: number })[]> {
  const { id, ts, lat, lon, accuracyM, speedMps, event } = locationSamples;
  return database
    .select({ id, ts, lat, lon, accuracyM, speedMps, event })
    .from(locationSamples)
    .where(between(ts, start, end))
    .orderBy(id);
}

export async function findVisitAt(database: Queryable, time: number): Promise<Visit | undefined> {
  const visit = await database
    .select()
    .from(visits)
    .where(and(isLiveVisit, lte(visits.start, time)))
    .orderBy(desc(visits.start))
    .limit(1)
    .get();
  return visit !== undefined && (visit.end ?? Infinity) > time ? visit : undefined;
}

export async function findTripAt(database: Queryable, time: number): Promise<Trip | undefined> {
  const trip = await database
    .select()
    .from(trips)
    .where(lte(trips.start, time))
    .orderBy(desc(trips.start))
    .limit(1)
    .get();
  return trip !== undefined && trip.end > time ? trip : undefined;
}

/** The start of the first visit or trip after `time`, or null if there is none. */
export async function findNextStart(database: Queryable, time: number): Promise<number | null> {
  const nextVisits = await database
    .select({ start: visits.start })
    .from(visits)
    .where(and(isLiveVisit, gt(visits.start, time)))
    .orderBy(visits.start)
    .limit(1);
  const nextTrips = await database
    .select({ start: trips.start })
    .from(trips)
    .where(gt(trips.start, time))
    .orderBy(trips.start)
    .limit(1);
  const starts = [...nextVisits, ...nextTrips].map(({ start }) => start);
  return starts.length === 0 ? null : Math.min(...starts);
}

/** The places of the visits near `time`, starting with the nearest. */
export async function listPlaceIdsAround(database: Queryable, time: number): Promise<string[]> {
  const rows = await database
    .select({ placeId: visits.placeId })
    .from(visits)
    .where(isVisitAround({ start: time - SUGGESTION_WINDOW_MS, end: time + SUGGESTION_WINDOW_MS }))
    .groupBy(visits.placeId)
    .orderBy(
      sql`min(max(${visits.start} - ${time}, ${time} - coalesce(${visits.end}, ${time}), 0))`,
    )
    .limit(SUGGESTION_COUNT);
  return rows.map(row => row.placeId);
}
