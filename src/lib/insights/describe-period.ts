import type { TFunction } from 'i18next';
import type { Formatter } from '@/lib/format/formatter';
import type { DayKey, DayRange } from '@/lib/time/days';
import { containsDay, getPeriod, type Period, shiftPeriod } from './periods';
import type { TrendScale } from './trend-target';

/** The shortest unambiguous name of `range`, such as "2025", "May 2026" or "4 May – 10 May". */
export function formatDayRange(range: DayRange, today: DayKey, formatter: Formatter): string {
  const { firstDay, lastDay } = range;
  const isThisYear = [firstDay, lastDay].every(day => getYear(day) === getYear(today));
  const style = isThisYear ? 'dayMonthShort' : 'dayMonthYearShort';
  const isWhole = (scale: TrendScale): boolean => {
    const period = getPeriod(firstDay, scale, formatter.firstWeekday);
    return period.firstDay === firstDay && period.lastDay === lastDay;
  };
  if (isWhole('year')) return getYear(firstDay);
  if (isWhole('month')) return formatter.formatDay(firstDay, 'monthYear');
  if (isWhole('day'))
    return formatter.formatDay(firstDay, isThisYear ? 'weekdayDayMonthShort' : style);
  const firstStyle = getYear(firstDay) === getYear(lastDay) ? 'dayMonthShort' : style;
  return `${formatter.formatDay(firstDay, firstStyle)} – ${formatter.formatDay(lastDay, style)}`;
}

/** "This week" or "Last week" where that applies, and otherwise the dates. */
export function describePeriod(
  period: Period,
  today: DayKey,
  formatter: Formatter,
  t: TFunction,
): string {
  if (period.scale !== 'custom') {
    if (containsDay(period, today)) return t(`insights.period.current.${period.scale}`);
    if (containsDay(shiftPeriod(period, 1), today))
      return t(`insights.period.previous.${period.scale}`);
  }
  return formatDayRange(period, today, formatter);
}

/** The axis label of each bar. */
export function listAxisLabels(
  ranges: DayRange[],
  scale: TrendScale,
  formatter: Formatter,
): string[] {
  const styles = {
    day: ranges.length <= 7 ? 'weekdayShort' : 'dayMonthShort',
    week: 'dayMonthShort',
    month: 'monthShort',
  } as const;
  return ranges.map(({ firstDay }) =>
    scale === 'year' ? getYear(firstDay) : formatter.formatDay(firstDay, styles[scale]),
  );
}

function getYear(day: DayKey): string {
  return day.slice(0, 4);
}
