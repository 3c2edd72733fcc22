import type { Queryable } from '@/db/database';
import { listDailyTotals, listSleepIntervals, listSleepTotals } from '@/db/repositories/health';
import { listSpansAround } from '@/db/repositories/timeline';
import { getLocalOffsetMin } from '@/lib/health/local-offset';
import { groupSessions, type LocalSleepSession } from '@/lib/health/sleep';
import type { DailyTotal, HealthMetric } from '@/lib/interfaces/health';
import { type DayRange, getRangeInAnyZone } from '@/lib/time/days';

/** The days of `range` that have data. Sleep is in milliseconds, by date of waking. */
export function loadHealthTotals(
  database: Queryable,
  metric: HealthMetric,
  range: DayRange,
): Promise<DailyTotal[]> {
  return metric === 'sleep'
    ? listSleepTotals(database, range)
    : listDailyTotals(database, metric, range);
}

/** The sessions dated in `range`, with the UTC offsets of where they happened. */
export async function loadSleepSessions(
  database: Queryable,
  range: DayRange,
  timeZone: string,
): Promise<LocalSleepSession[]> {
  const sessions = groupSessions(await listSleepIntervals(database, range));
  if (sessions.length === 0) return [];
  const spans = await listSpansAround(database, getRangeInAnyZone(range.firstDay, range.lastDay));
  return sessions.map(session => ({
    ...session,
    startOffsetMin: getLocalOffsetMin(spans, session.start, timeZone),
    endOffsetMin: getLocalOffsetMin(spans, session.end, timeZone),
  }));
}
