import { type DayKey, getWallMidnight, type TimeRange } from '@/lib/time/days';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import { getUtcOffsetMin } from '@/lib/time/time-zone';

const DEFAULT_START_MS = 12 * HOUR_MS;
const DEFAULT_DURATION_MS = HOUR_MS;

export function floorToMinute(time: number): number {
  return time - (time % MINUTE_MS);
}

/**
 * The instant at which clocks in `timeZone` showed `wallTime`. A time that occurred twice takes
 * `preferredOffsetMin` if it can; a time that the clocks skipped moves forward.
 */
export function resolveWallTime(
  wallTime: number,
  timeZone: string,
  preferredOffsetMin?: number,
): number {
  const offsetBeforeMin = getUtcOffsetMin(timeZone, wallTime - DAY_MS);
  const offsetAfterMin = getUtcOffsetMin(timeZone, wallTime + DAY_MS);
  const offsetMin = [preferredOffsetMin ?? offsetBeforeMin, offsetBeforeMin, offsetAfterMin].find(
    candidate => getUtcOffsetMin(timeZone, wallTime - candidate * MINUTE_MS) === candidate,
  );
  return wallTime - (offsetMin ?? offsetBeforeMin) * MINUTE_MS;
}

/** The times that a new visit on `day` starts with: the hour from noon, or else the past hour. */
export function getDefaultRange(day: DayKey, timeZone: string, now: number): TimeRange {
  const noon = resolveWallTime(getWallMidnight(day) + DEFAULT_START_MS, timeZone);
  const end = Math.min(noon + DEFAULT_DURATION_MS, floorToMinute(now));
  return { start: end - DEFAULT_DURATION_MS, end };
}
