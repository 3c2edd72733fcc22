import type { Formatter } from '@/lib/format/formatter';
import { type DayKey, getWallMidnight, toDayKey, toWallTime } from '@/lib/time/days';
import { DAY_MS } from '@/lib/time/durations';
import type { Span } from '@/lib/timeline/types';
import type { DayRange } from './types';

export const MAXIMUM_DAY_COUNT = 366;

export function countDays({ from, to }: DayRange): number {
  return (getWallMidnight(to) - getWallMidnight(from)) / DAY_MS + 1;
}

export function containsDay({ from, to }: DayRange, day: DayKey): boolean {
  return day >= from && day <= to;
}

export function getStartDay(span: Span): DayKey {
  return toDayKey(toWallTime(span.start, span.startOffsetMin));
}

/** The local day on which `span` began, or the first day of `range` if it lasted into that day. */
export function getDayOfSpan(span: Span, range: DayRange): DayKey {
  const startDay = getStartDay(span);
  const reachesRange =
    span.end === null ||
    toWallTime(span.end, span.endOffsetMin ?? span.startOffsetMin) > getWallMidnight(range.from);
  return startDay < range.from && reachesRange ? range.from : startDay;
}

export function formatDayRange({ from, to }: DayRange, formatter: Formatter): string {
  if (from === to) return formatter.formatDay(from, 'dayMonthYear');
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  const firstDay = formatter.formatDay(from, isSameYear ? 'dayMonthShort' : 'dayMonthYearShort');
  return `${firstDay} – ${formatter.formatDay(to, 'dayMonthYearShort')}`;
}
