import type { Formatter } from '@/lib/format/formatter';
import {
  countDays as countRangeDays,
  type DayKey,
  getWallMidnight,
  toWallTime,
} from '@/lib/time/days';
import { getStartDay } from '@/lib/timeline/start-day';
import type { Span } from '@/lib/timeline/types';
import type { DayRange } from './types';

export const MAXIMUM_DAY_COUNT = 366;

export function countDays({ from, to }: DayRange): number {
  return countRangeDays({ firstDay: from, lastDay: to });
}

export function containsDay({ from, to }: DayRange, day: DayKey): boolean {
  return day >= from && day <= to;
}

/** The local day on which `span` began, or the first day of `range` if it lasted into that day. */
export function getDayOfSpan(span: Span, range: DayRange): DayKey {
  const startDay = getStartDay(span);
  const reachesRange =
    span.end === null ||
    toWallTime(span.end, span.endOffsetMin ?? span.startOffsetMin) > getWallMidnight(range.from);
  return startDay < range.from && reachesRange ? range.from : startDay;
}

/** Always includes the year, because a shared travelogue is read later. */
export function formatDayRange({ from, to }: DayRange, formatter: Formatter): string {
  if (from === to) return formatter.formatDay(from, 'dayMonthYear');
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  const firstDay = formatter.formatDay(from, isSameYear ? 'dayMonthShort' : 'dayMonthYearShort');
  return `${firstDay} – ${formatter.formatDay(to, 'dayMonthYearShort')}`;
}
