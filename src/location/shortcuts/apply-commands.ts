import { eq } from 'drizzle-orm';
import type { Database, Queryable } from '@/db/database';
import { getDetectorProgress } from '@/db/repositories/detector-state';
import { getPlace } from '@/db/repositories/places';
import {
  findCommandOutcome,
  listSamplesIn,
  pruneCommands,
  saveCommandOutcome,
} from '@/db/repositories/shortcut-commands';
import { places } from '@/db/schema';
import { hasUsablePosition } from '@/lib/detection/sample-filter';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { Clock } from '@/lib/interfaces/clock';
import type { LocationSource } from '@/lib/interfaces/location-source';
import type { CommandQueue } from '@/lib/interfaces/widgets';
import { getAccessStatus, isRecording } from '@/lib/recording/recording-status';
import type { CommandOutcome, ShortcutCommand } from '@/lib/shortcuts/commands';
import { MINUTE_MS } from '@/lib/time/durations';
import { runDetectionThrough, SAMPLE_RETENTION_MS } from '../run-detection';
import { endVisitAt, startVisitAt } from './manual-visits';

/** A sample this close to a command's timestamp says where "here" was. */
const FIX_TOLERANCE_MS = 2 * MINUTE_MS;
/** A new fix may take 20 seconds, and must still lie within the tolerance. */
const MAXIMUM_FRESH_AGE_MS = MINUTE_MS;

export interface CommandContext {
  database: Database;
  source: LocationSource;
  clock: Clock;
  /** False while recording is paused or has no access. */
  isDetecting: boolean;
}

/**
 * Applies the queued commands in timestamp order, and returns their count. Each leaves the queue
 * only after its commit.
 */
export async function applyQueuedCommands(
  context: CommandContext,
  queue: CommandQueue,
): Promise<number> {
  // An unreadable queue must not stop recording; its commands apply late once it can be read.
  const commands = await queue.readCommands().catch(() => []);
  for (const command of commands.sort((left, right) => left.timestamp - right.timestamp)) {
    await applyCommand(context, command);
    // A command that stays behind is recognized by its id, and its removal is tried again.
    await queue.removeCommand(command.id).catch(() => undefined);
  }
  return commands.length;
}

/** Detects up to the command's timestamp, then applies the command unless it was already handled. */
export async function applyCommand(
  context: CommandContext,
  queuedCommand: ShortcutCommand,
): Promise<CommandOutcome> {
  const { database, clock, isDetecting } = context;
  const earlierOutcome = await findCommandOutcome(database, queuedCommand.id);
  if (earlierOutcome !== undefined) return earlierOutcome;

  const now = clock.getTime();
  const timestamp = Math.min(queuedCommand.timestamp, now);
  const command = { ...queuedCommand, timestamp };
  const position = command.action === 'startVisit' ? await findPosition(context, timestamp) : null;
  if (isDetecting) await runDetectionThrough(database, clock, timestamp);

  return database.runTransaction(async transaction => {
    const outcome = await writeCommand(transaction, context, command, position);
    await pruneCommands(transaction, now - SAMPLE_RETENTION_MS);
    await saveCommandOutcome(transaction, command, outcome);
    return outcome;
  });
}

/** Applies a start that had no position, at the place that the user has now chosen. */
export function applyCommandAtPlace(
  database: Database,
  clock: Clock,
  command: ShortcutCommand,
  placeId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    if ((await findCommandOutcome(transaction, command.id)) !== 'needsPlace') return;
    const { lat, lon } = await getPlace(transaction, placeId);
    // Of overlapping places, the one last chosen receives the visit.
    await transaction
      .update(places)
      .set({ lastChosenAt: clock.getTime() })
      .where(eq(places.id, placeId));
    const isDetecting = (await getDetectorProgress(transaction)).state.track.lastSample !== null;
    await startVisitAt(transaction, clock, { lat, lon, ts: command.timestamp }, isDetecting);
    await saveCommandOutcome(transaction, command, 'applied');
  });
}

async function writeCommand(
  transaction: Queryable,
  { clock, isDetecting }: CommandContext,
  { action, timestamp }: ShortcutCommand,
  position: Coordinate | null,
): Promise<CommandOutcome> {
  if (action === 'endVisit')
    return (await endVisitAt(transaction, timestamp)) ? 'applied' : 'noOpenVisit';
  if (position === null) return 'needsPlace';
  const fix = { lat: position.lat, lon: position.lon, ts: timestamp };
  await startVisitAt(transaction, clock, fix, isDetecting);
  return 'applied';
}

/** Where the phone was at `time`. The current position counts only if `time` was a moment ago. */
async function findPosition(
  { database, source, clock }: CommandContext,
  time: number,
): Promise<Coordinate | null> {
  const isFresh = clock.getTime() - time <= MAXIMUM_FRESH_AGE_MS;
  if (isFresh && isRecording(getAccessStatus(await source.getAccess(), false))) {
    const position = await source.requestPosition();
    // The process may have been suspended while it waited.
    if (position !== null && clock.getTime() - time <= FIX_TOLERANCE_MS) return position;
  }
  const range = { start: time - FIX_TOLERANCE_MS, end: time + FIX_TOLERANCE_MS };
  const samples = (await listSamplesIn(database, range)).filter(hasUsablePosition);
  samples.sort((left, right) => Math.abs(left.ts - time) - Math.abs(right.ts - time));
  return samples[0] ?? null;
}
