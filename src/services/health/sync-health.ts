import type { Database, Queryable } from '@/db/database';
import { findLatestDate, replaceSleep, saveDailyTotals } from '@/db/repositories/health';
import { getSettings } from '@/db/repositories/settings';
import { listSpansAround } from '@/db/repositories/timeline';
import { getLocalOffsetMin } from '@/lib/health/local-offset';
import { resolveSleepSessions } from '@/lib/health/resolve-sleep';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import type { DailyMetric, HealthMetric } from '@/lib/interfaces/health';
import {
  addDays,
  type DayKey,
  getDayInZone,
  getDayStart,
  toDayKey,
  toWallTime,
} from '@/lib/time/days';

/** Watches deliver late and users correct entries, so this many stored days are read again. */
const REFRESH_DAY_COUNT = 7;
/** Sleep is read from earlier, so that no session dated in the window is truncated. */
const SLEEP_MARGIN_DAY_COUNT = 2;

export type HealthSyncDependencies = Pick<Dependencies, 'healthSource' | 'clock'>;

type Write = (transaction: Queryable) => Promise<void>;

/**
 * Copies new and recently changed data from the health store, if health sync is on. A day is
 * replaced only by data for that day, so a failed or empty read erases nothing.
 */
export async function syncHealth(
  database: Database,
  dependencies: HealthSyncDependencies,
): Promise<void> {
  if (!(await getSettings(database)).healthSync) return;
  const metrics = await dependencies.healthSource.listReadableMetrics();
  const reads = await Promise.allSettled(
    metrics.map(async metric => {
      const firstDay = await findFirstDayToRead(database, metric, dependencies);
      return metric === 'sleep'
        ? readSleep(database, firstDay, dependencies)
        : readDailyMetric(metric, firstDay, dependencies);
    }),
  );
  const writes = reads.flatMap(read => (read.status === 'fulfilled' ? [read.value] : []));
  if (writes.length === 0) return;
  await database.runTransaction(async transaction => {
    // The user may have switched sync off, or deleted all data, during the reads.
    if (!(await getSettings(transaction)).healthSync) return;
    for (const write of writes) await write(transaction);
  });
}

async function findFirstDayToRead(
  database: Queryable,
  metric: HealthMetric,
  { healthSource, clock }: HealthSyncDependencies,
): Promise<DayKey> {
  const today = getDayInZone(clock.getTime(), clock.getTimeZone());
  const backfillDay = addDays(today, 1 - healthSource.backfillDayCount);
  const latestDate = await findLatestDate(database, metric);
  if (latestDate === null) return backfillDay;
  const refreshDay = addDays(latestDate < today ? latestDate : today, -REFRESH_DAY_COUNT);
  return refreshDay > backfillDay ? refreshDay : backfillDay;
}

async function readDailyMetric(
  metric: DailyMetric,
  firstDay: DayKey,
  { healthSource, clock }: HealthSyncDependencies,
): Promise<Write> {
  const timeZone = clock.getTimeZone();
  const range = { start: getDayStart(firstDay, timeZone), end: clock.getTime() };
  const totals = (await healthSource.readDailyTotals(metric, range, timeZone))
    .map(({ date, value }) => ({ date, value: Math.round(value) }))
    // Health Connect reports a day without data as 0.
    .filter(({ date, value }) => date >= firstDay && value > 0);
  return transaction => saveDailyTotals(transaction, metric, totals);
}

/** Dates each session by the local time where the user woke, as the Timeline dates visits. */
async function readSleep(
  database: Queryable,
  firstDay: DayKey,
  { healthSource, clock }: HealthSyncDependencies,
): Promise<Write> {
  const timeZone = clock.getTimeZone();
  const range = {
    start: getDayStart(addDays(firstDay, -SLEEP_MARGIN_DAY_COUNT), timeZone),
    end: clock.getTime(),
  };
  const samples = await healthSource.readSleepSamples(range);
  const spans = await listSpansAround(database, range);
  const sessions = resolveSleepSessions(samples)
    .map(session => {
      const offsetMin = getLocalOffsetMin(spans, session.end, timeZone);
      return { ...session, date: toDayKey(toWallTime(session.end, offsetMin)) };
    })
    .filter(({ date }) => date >= firstDay);
  return transaction => replaceSleep(transaction, sessions);
}
