import { CLOCK_TOLERANCE_MS } from '@/lib/detection/sample-filter';

export const BYTES_PER_MB = 1_000_000;
export const MAXIMUM_FILE_MB = 500;
/** A record is held in memory whole. The largest real ones are a few kilobytes. */
export const MAXIMUM_RECORD_MB = 16;
/** Earlier dates come from a receiver whose clock was reset. */
export const EARLIEST_YEAR = 1995;

const EARLIEST_TIME = Date.UTC(EARLIEST_YEAR, 0);

export function isImportableTime(time: number, now: number): boolean {
  return time >= EARLIEST_TIME && time <= now + CLOCK_TOLERANCE_MS;
}
