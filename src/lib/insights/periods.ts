import {
  addDays,
  countDays,
  type DayKey,
  type DayRange,
  getMonthStart,
  getWeekStart,
} from '@/lib/time/days';
import type { TrendScale } from './trend-target';

/** A calendar day, week, month or year, or any other range of days. */
export interface Period extends DayRange {
  scale: TrendScale | 'custom';
}

/** The consecutive ranges of days that the bars of a chart stand for. */
export interface BucketPlan {
  scale: TrendScale;
  ranges: DayRange[];
}

/** Seven days that end today always include the current week. */
export const TREND_BUCKET_COUNTS: Record<TrendScale, number> = {
  day: 7,
  week: 8,
  month: 12,
  year: 5,
};

/** The calendar period that contains `day`. */
export function getPeriod(day: DayKey, scale: TrendScale, firstWeekday: number): Period {
  const firstDay = {
    day,
    week: getWeekStart(day, firstWeekday),
    month: getMonthStart(day),
    year: `${day.slice(0, 4)}-01-01`,
  }[scale];
  return shiftPeriod({ scale, firstDay, lastDay: firstDay }, 0);
}

/** The period `offset` periods later. A custom period moves by its own length. */
export function shiftPeriod(period: Period, offset: number): Period {
  return {
    scale: period.scale,
    firstDay: getShiftedFirstDay(period, offset),
    lastDay: addDays(getShiftedFirstDay(period, offset + 1), -1),
  };
}

function getShiftedFirstDay(period: Period, offset: number): DayKey {
  switch (period.scale) {
    case 'day':
      return addDays(period.firstDay, offset);
    case 'week':
      return addDays(period.firstDay, offset * 7);
    case 'month':
      return getMonthStart(period.firstDay, offset);
    case 'year':
      return getMonthStart(period.firstDay, offset * 12);
    case 'custom':
      return addDays(period.firstDay, offset * countDays(period));
  }
}

/** The `periodCount` consecutive periods that end with `lastPeriod`. */
export function listPeriodsUntil(lastPeriod: Period, periodCount: number): Period[] {
  return Array.from({ length: periodCount }, (_, index) =>
    shiftPeriod(lastPeriod, index + 1 - periodCount),
  );
}

/** Divides `range` at each boundary of `scale`. The first and last parts may be partial. */
export function splitRange(range: DayRange, scale: TrendScale, firstWeekday: number): DayRange[] {
  const parts: DayRange[] = [];
  let firstDay = range.firstDay;
  while (firstDay <= range.lastDay) {
    const { lastDay } = getPeriod(firstDay, scale, firstWeekday);
    parts.push({ firstDay, lastDay: lastDay < range.lastDay ? lastDay : range.lastDay });
    firstDay = addDays(lastDay, 1);
  }
  return parts;
}

/** A calendar period is the last bar of its trend; a custom period is divided into bars. */
export function planTrendBuckets(period: Period, firstWeekday: number): BucketPlan {
  const { scale } = period;
  if (scale === 'custom') return planDetailBuckets(period, firstWeekday);
  return { scale, ranges: listPeriodsUntil(period, TREND_BUCKET_COUNTS[scale]) };
}

/** Divides `range` at the finest scale that gives a readable number of bars. */
export function planDetailBuckets(range: DayRange, firstWeekday: number): BucketPlan {
  const scale = chooseDetailScale(countDays(range));
  return { scale, ranges: splitRange(range, scale, firstWeekday) };
}

function chooseDetailScale(dayCount: number): TrendScale {
  if (dayCount <= 31) return 'day';
  if (dayCount <= 182) return 'week';
  return dayCount <= 731 ? 'month' : 'year';
}

export function containsDay({ firstDay, lastDay }: DayRange, day: DayKey): boolean {
  return firstDay <= day && day <= lastDay;
}
