import { Mutex } from 'async-mutex';
import type { Database, Queryable } from '@/db/database';
import {
  type CalendarChange,
  deleteChanges,
  deleteSyncPeriods,
  listDueChanges,
  listEventRecords,
  postponeChanges,
} from '@/db/repositories/calendar';
import { getSettings } from '@/db/repositories/settings';
import { createEmitter, type Unsubscribe } from '@/lib/async/emitter';
import type { CalendarSink } from '@/lib/interfaces/calendar';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { MINUTE_MS } from '@/lib/time/durations';
import { createEventWriter, type EventTexts } from './event-writer';
import {
  type CalendarNotice,
  disableSync,
  enableSync,
  setTargetCalendar,
  type SyncOptions,
} from './sync-settings';

/** A change of settings waits for at most one batch. */
const BATCH_SIZE = 25;
export const RETRY_DELAY_MS = MINUTE_MS;

export interface CalendarSync {
  turnOn(options: SyncOptions): Promise<void>;
  /** Keeps the events. No write to the calendar is in progress once this resolves. */
  turnOff(): Promise<void>;
  /** Moves the existing events too. */
  changeCalendar(calendarId: string): Promise<void>;
  /** Turns sync off and removes its events. Rejects if the calendar refuses; it can be repeated. */
  removeAllEvents(): Promise<void>;
  /** Turns sync off with a notice if the permission or the target calendar is gone. */
  verifyAccess(): Promise<void>;
  /** Syncs the newest queued changes. Resolves with false when none was due. */
  syncBatch(): Promise<boolean>;
  /** Syncs until no queued change is due. */
  syncChanges(): Promise<void>;
  /** `listener` is called after each batch, whose writes send no commit notification. */
  subscribeToProgress(listener: () => void): Unsubscribe;
}

export function createCalendarSync(
  database: Database,
  { calendarSink: sink, clock }: Pick<Dependencies, 'calendarSink' | 'clock'>,
  texts: EventTexts,
): CalendarSync {
  const mutex = new Mutex();
  const progress = createEmitter();
  const writer = createEventWriter(database, sink, texts);

  const runExclusiveTransaction = (write: (transaction: Queryable) => Promise<void>) =>
    mutex.runExclusive(() => database.runTransaction(write));

  /** The target calendar, or null when sync is off or this call has turned it off. */
  async function findUsableCalendarId(): Promise<string | null> {
    const { calendarSync, calendarId } = await getSettings(database);
    if (!calendarSync) return null;
    const notice = await findAccessProblem(sink, calendarId);
    if (notice === null) return calendarId;
    await database.runTransaction(transaction => disableSync(transaction, notice, clock.getTime()));
    return null;
  }

  /** A change that fails is postponed, so that it does not block the others. */
  async function applyChanges(changes: CalendarChange[], calendarId: string): Promise<void> {
    const [appliedIds, failedIds]: [number[], number[]] = [[], []];
    for (const { id, visitId } of changes) {
      try {
        await writer.syncEvent(visitId, calendarId);
        appliedIds.push(id);
      } catch {
        failedIds.push(id);
      }
    }
    await database.runTransaction(
      async transaction => {
        await deleteChanges(transaction, appliedIds);
        await postponeChanges(transaction, failedIds, clock.getTime() + RETRY_DELAY_MS);
      },
      { isSilent: true },
    );
    progress.emit();
  }

  const syncBatch = (): Promise<boolean> =>
    mutex.runExclusive(async () => {
      const changes = await listDueChanges(database, clock.getTime(), BATCH_SIZE);
      const calendarId = changes.length > 0 ? await findUsableCalendarId() : null;
      if (calendarId === null) return false;
      await applyChanges(changes, calendarId);
      return true;
    });

  // One loop drains the queue and at most one waits, however many commits arrive meanwhile.
  const loopMutex = new Mutex();
  let waitingLoop: Promise<void> | null = null;
  async function drainChanges(): Promise<void> {
    waitingLoop = null;
    let hasSyncedBatch = true;
    while (hasSyncedBatch) hasSyncedBatch = await syncBatch();
  }

  return {
    turnOn: options =>
      runExclusiveTransaction(transaction => enableSync(transaction, options, clock.getTime())),
    turnOff: () =>
      runExclusiveTransaction(transaction => disableSync(transaction, null, clock.getTime())),
    changeCalendar: calendarId =>
      runExclusiveTransaction(transaction => setTargetCalendar(transaction, calendarId)),
    removeAllEvents: () =>
      mutex.runExclusive(async () => {
        await database.runTransaction(async transaction => {
          await disableSync(transaction, null, clock.getTime());
          await deleteSyncPeriods(transaction);
        });
        for (const record of await listEventRecords(database)) await writer.removeEvent(record);
        progress.emit();
      }),
    async verifyAccess() {
      await mutex.runExclusive(findUsableCalendarId);
    },
    syncBatch,
    syncChanges: () => (waitingLoop ??= loopMutex.runExclusive(drainChanges)),
    subscribeToProgress: progress.subscribe,
  };
}

async function findAccessProblem(
  sink: CalendarSink,
  calendarId: string | null,
): Promise<CalendarNotice | null> {
  if (!(await sink.hasPermission())) return 'permissionRevoked';
  const calendars = await sink.listCalendars();
  return calendars.some(calendar => calendar.id === calendarId) ? null : 'calendarMissing';
}
