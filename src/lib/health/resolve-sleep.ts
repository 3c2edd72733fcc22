import type { SleepSample } from '@/lib/interfaces/health';
import {
  groupSessions,
  SLEEP_STAGES,
  type SleepInterval,
  type SleepSession,
  sumStages,
} from './sleep';

/** A source with stages is preferred only if it recorded this share of the longest source's sleep. */
const MINIMUM_STAGED_COVERAGE = 0.5;

/** Turns overlapping samples into sessions, each from one source and without overlaps. */
export function resolveSleepSessions(samples: SleepSample[]): SleepSession[] {
  return groupSessions(samples).flatMap(session => groupSessions(chooseSource(session.intervals)));
}

function chooseSource(samples: SleepSample[]): SleepInterval[] {
  const candidates = [...new Set(samples.map(sample => sample.sourceId))]
    .sort()
    .map(sourceId => flattenIntervals(samples.filter(sample => sample.sourceId === sourceId)))
    .sort((left, right) => sumStages(right) - sumStages(left));
  const longest = candidates[0] ?? [];
  const staged = candidates.find(
    intervals =>
      sumStages(intervals, ['deep', 'rem', 'core']) > 0 &&
      sumStages(intervals) >= sumStages(longest) * MINIMUM_STAGED_COVERAGE,
  );
  return staged ?? longest;
}

/** Gives each instant the stage of highest precedence among the intervals that cover it. */
function flattenIntervals(intervals: SleepInterval[]): SleepInterval[] {
  const boundaries = [...new Set(intervals.flatMap(({ start, end }) => [start, end]))].sort(
    (left, right) => left - right,
  );
  const flattened: SleepInterval[] = [];
  boundaries.forEach((start, index) => {
    const end = boundaries[index + 1];
    const covering = intervals.filter(interval => interval.start <= start && start < interval.end);
    const stage = SLEEP_STAGES.find(name => covering.some(interval => interval.stage === name));
    if (end === undefined || stage === undefined) return;
    const previous = flattened[flattened.length - 1];
    if (previous?.stage === stage && previous.end === start) previous.end = end;
    else flattened.push({ start, end, stage });
  });
  return flattened;
}
