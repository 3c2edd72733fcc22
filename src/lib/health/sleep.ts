import type { TimeRange } from '@/lib/time/days';
import { HOUR_MS } from '@/lib/time/durations';
import type { ClosedSpan } from '@/lib/timeline/types';

/** In order of precedence where samples overlap. `asleep` is for sources that report no stages. */
export const SLEEP_STAGES = ['awake', 'deep', 'rem', 'core', 'asleep', 'inBed'] as const;
export type SleepStage = (typeof SLEEP_STAGES)[number];

/** The stages that do not count as sleep. */
export const WAKING_STAGES: SleepStage[] = ['awake', 'inBed'];
const ASLEEP_STAGES = SLEEP_STAGES.filter(stage => !WAKING_STAGES.includes(stage));

/** A longer interruption starts a new session. */
const MAXIMUM_SESSION_GAP_MS = 3 * HOUR_MS;

export interface SleepInterval extends TimeRange {
  stage: SleepStage;
}

/** A night's sleep or a nap. */
export interface SleepSession<Interval = SleepInterval> extends TimeRange {
  intervals: Interval[];
}

export type LocalSleepSession = SleepSession & ClosedSpan;

/** The duration of `stages`, by default the time asleep. */
export function sumStages(
  intervals: SleepInterval[],
  stages: SleepStage[] = ASLEEP_STAGES,
): number {
  return intervals
    .filter(({ stage }) => stages.includes(stage))
    .reduce((sum, { start, end }) => sum + end - start, 0);
}

/** Groups `intervals` into sessions in time order. Time in bed belongs to no session. */
export function groupSessions<Interval extends SleepInterval>(
  intervals: Interval[],
): SleepSession<Interval>[] {
  const sessions: SleepSession<Interval>[] = [];
  const ordered = intervals
    .filter(({ stage, start, end }) => stage !== 'inBed' && end > start)
    .sort((left, right) => left.start - right.start);
  for (const interval of ordered) {
    const session = sessions[sessions.length - 1];
    if (session === undefined || interval.start - session.end > MAXIMUM_SESSION_GAP_MS) {
      sessions.push({ start: interval.start, end: interval.end, intervals: [interval] });
    } else {
      session.intervals.push(interval);
      session.end = Math.max(session.end, interval.end);
    }
  }
  return sessions.filter(session => sumStages(session.intervals) > 0);
}
