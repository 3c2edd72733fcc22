import { and, between, eq, gt, lt, max, notInArray, sql } from 'drizzle-orm';
import { createId } from '@/lib/create-id';
import { type SleepInterval, type SleepSession, WAKING_STAGES } from '@/lib/health/sleep';
import type { DailyMetric, DailyTotal } from '@/lib/interfaces/health';
import { addDays, type DayKey, type DayRange } from '@/lib/time/days';
import type { Queryable } from '../database';
import { healthDays, sleepSegments } from '../schema';

export interface DatedSleepSession extends SleepSession {
  /** The date of waking. */
  date: DayKey;
}

export function listDailyTotals(
  database: Queryable,
  metric: DailyMetric,
  { firstDay, lastDay }: DayRange,
): Promise<DailyTotal[]> {
  return database
    .select({ date: healthDays.date, value: sql<number>`${healthDays[metric]}` })
    .from(healthDays)
    .where(and(between(healthDays.date, firstDay, lastDay), gt(healthDays[metric], 0)))
    .orderBy(healthDays.date);
}

/** Milliseconds asleep by date of waking. */
export function listSleepTotals(
  database: Queryable,
  { firstDay, lastDay }: DayRange,
): Promise<DailyTotal[]> {
  const { date, start, end, stage } = sleepSegments;
  return database
    .select({ date, value: sql<number>`sum(${end} - ${start})` })
    .from(sleepSegments)
    .where(and(between(date, firstDay, lastDay), notInArray(stage, WAKING_STAGES)))
    .groupBy(date)
    .orderBy(date);
}

export function listSleepIntervals(
  database: Queryable,
  { firstDay, lastDay }: DayRange,
): Promise<SleepInterval[]> {
  const { date, start, end, stage } = sleepSegments;
  return database
    .select({ start, end, stage })
    .from(sleepSegments)
    .where(between(date, firstDay, lastDay));
}

export async function findLatestDate(
  database: Queryable,
  metric: DailyMetric | 'sleep',
): Promise<DayKey | null> {
  const [row] = await (metric === 'sleep'
    ? database.select({ date: max(sleepSegments.date) }).from(sleepSegments)
    : database
        .select({ date: max(healthDays.date) })
        .from(healthDays)
        .where(gt(healthDays[metric], 0)));
  return row?.date ?? null;
}

/** Sets `metric` on each day of `totals`, and leaves other days and metrics unchanged. */
export async function saveDailyTotals(
  database: Queryable,
  metric: DailyMetric,
  totals: DailyTotal[],
): Promise<void> {
  if (totals.length === 0) return;
  await database
    .insert(healthDays)
    .values(totals.map(({ date, value }) => ({ date, [metric]: value })))
    .onConflictDoUpdate({
      target: healthDays.date,
      set: { [metric]: sql`excluded.${sql.identifier(healthDays[metric].name)}` },
    });
}

/** Stores `sessions` in place of the sleep that has their dates or overlaps them. */
export async function replaceSleep(
  database: Queryable,
  sessions: DatedSleepSession[],
): Promise<void> {
  for (const { date, start, end } of sessions) {
    await database.delete(sleepSegments).where(eq(sleepSegments.date, date));
    // A session stored before it ended, or in another time zone, can have an adjacent date.
    await database
      .delete(sleepSegments)
      .where(
        and(
          between(sleepSegments.date, addDays(date, -1), addDays(date, 1)),
          lt(sleepSegments.start, end),
          gt(sleepSegments.end, start),
        ),
      );
  }
  for (const { date, intervals } of sessions) {
    await database
      .insert(sleepSegments)
      .values(intervals.map(interval => ({ ...interval, id: createId(), date })));
  }
}
