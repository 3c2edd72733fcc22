import { type DayKey, getWallMidnight, type TimeRange, toWallTime } from '@/lib/time/days';
import { DAY_MS } from '@/lib/time/durations';
import type { ClosedSpan, Span } from './types';

export function closeSpan(
  { start, end, startOffsetMin, endOffsetMin }: Span,
  now: number,
): ClosedSpan {
  return {
    start,
    startOffsetMin,
    end: end ?? Math.max(start, now),
    endOffsetMin: endOffsetMin ?? startOffsetMin,
  };
}

/** What local clocks showed at each end. `end` precedes `start` across the date line. */
export function getWallRange(span: ClosedSpan): TimeRange {
  return {
    start: toWallTime(span.start, span.startOffsetMin),
    end: toWallTime(span.end, span.endOffsetMin),
  };
}

/** True when part of `span` happened on `day`, in local time where it happened. */
export function touchesDay(span: ClosedSpan, day: DayKey): boolean {
  const { start, end } = getWallRange(span);
  const midnight = getWallMidnight(day);
  const [earliest, latest] = [Math.min(start, end), Math.max(start, end)];
  return earliest < midnight + DAY_MS && (latest > midnight || earliest >= midnight);
}

export function filterRecordedDays(days: DayKey[], spans: Span[], now: number): DayKey[] {
  const closedSpans = spans.map(span => closeSpan(span, now));
  return days.filter(day => closedSpans.some(span => touchesDay(span, day)));
}
