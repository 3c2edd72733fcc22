import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
import { getUtcOffsetMin } from './time-zone';

/** A calendar date as `YYYY-MM-DD`. Keys compare correctly as strings. */
export type DayKey = string;

/** A half-open interval of UTC milliseconds. */
export interface TimeRange {
  start: number;
  end: number;
}

/** Calendar dates, both included. */
export interface DayRange {
  firstDay: DayKey;
  lastDay: DayKey;
}

/** Wall time is what a local clock showed, encoded as if it were UTC milliseconds. */
export function toWallTime(time: number, offsetMin: number): number {
  return time + offsetMin * MINUTE_MS;
}

export function toDayKey(wallTime: number): DayKey {
  return new Date(wallTime).toISOString().slice(0, 10);
}

export function getDayInZone(time: number, timeZone: string): DayKey {
  return toDayKey(toWallTime(time, getUtcOffsetMin(timeZone, time)));
}

/** The wall time of the midnight that starts `day`. */
export function getWallMidnight(day: DayKey): number {
  return Date.parse(day);
}

/** The first instant of `day` in `timeZone`, also where a DST change skips or repeats midnight. */
export function getDayStart(day: DayKey, timeZone: string): number {
  const midnight = getWallMidnight(day);
  const previousOffsetMin = getUtcOffsetMin(timeZone, midnight - DAY_MS);
  const unadjustedStart = midnight - previousOffsetMin * MINUTE_MS;
  const offsetMin = getUtcOffsetMin(timeZone, unadjustedStart);
  if (offsetMin === previousOffsetMin) return unadjustedStart;
  const adjustedStart = midnight - offsetMin * MINUTE_MS;
  return getUtcOffsetMin(timeZone, adjustedStart) === offsetMin ? adjustedStart : unadjustedStart;
}

export function getRangeInZone({ firstDay, lastDay }: DayRange, timeZone: string): TimeRange {
  return {
    start: getDayStart(firstDay, timeZone),
    end: getDayStart(addDays(lastDay, 1), timeZone),
  };
}

export function countDays({ firstDay, lastDay }: DayRange): number {
  return (getWallMidnight(lastDay) - getWallMidnight(firstDay)) / DAY_MS + 1;
}

export function addDays(day: DayKey, dayCount: number): DayKey {
  return toDayKey(getWallMidnight(day) + dayCount * DAY_MS);
}

/** 0 is Sunday. */
export function getWeekday(day: DayKey): number {
  return new Date(getWallMidnight(day)).getUTCDay();
}

export function getWeekStart(day: DayKey, firstWeekday: number): DayKey {
  return addDays(day, -((getWeekday(day) - firstWeekday + 7) % 7));
}

/** The first day of the month that is `monthCount` months after the month of `day`. */
export function getMonthStart(day: DayKey, monthCount = 0): DayKey {
  const date = new Date(getWallMidnight(day));
  return toDayKey(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + monthCount));
}

export function listDays(firstDay: DayKey, dayCount: number): DayKey[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

/** Every instant that falls on one of these days in some time zone (UTC-12 to UTC+14). */
export function getRangeInAnyZone(firstDay: DayKey, lastDay: DayKey): TimeRange {
  return {
    start: getWallMidnight(firstDay) - 14 * HOUR_MS,
    end: getWallMidnight(lastDay) + DAY_MS + 12 * HOUR_MS,
  };
}
