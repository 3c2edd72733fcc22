import { MINUTE_MS } from '@/lib/time/durations';

const TIMESTAMP_PATTERN =
  /^(\d{4}-\d\d-(\d\d))[T ](\d\d:\d\d)(?::(\d\d)(?:[.,](\d+))?)?\s*(?:Z|([+-])(\d\d):?(\d\d)?)?$/i;
export const MAXIMUM_OFFSET_MIN = 14 * 60;

export interface Timestamp {
  time: number;
  /** Null for `Z` and for no offset: neither says what the local time was. */
  offsetMin: number | null;
}

/** Parses ISO 8601. Unlike `Date.parse`, it takes no offset as UTC and rejects 30 February. */
export function parseTimestamp(text: string): Timestamp | null {
  const match = TIMESTAMP_PATTERN.exec(text.trim());
  if (match === null) return null;
  const [, date, day, clock, seconds = '00', fraction = '', sign, hours, minutes = '0'] = match;
  const milliseconds = fraction.padEnd(3, '0').slice(0, 3);
  const wallDate = new Date(`${date}T${clock}:${seconds}.${milliseconds}Z`);
  const offsetSize = sign === undefined ? 0 : Number(hours) * 60 + Number(minutes);
  if (wallDate.getUTCDate() !== Number(day) || offsetSize > MAXIMUM_OFFSET_MIN) return null;
  const offsetMin = sign === '-' ? 0 - offsetSize : offsetSize;
  return {
    time: wallDate.getTime() - offsetMin * MINUTE_MS,
    offsetMin: sign === undefined ? null : offsetMin,
  };
}

/** NaN unless all of `text` is a number: `Number` reads '' as 0, and `parseFloat` '4,5' as 4. */
export function parseDecimal(text: string | undefined): number {
  return text === undefined || text.trim() === '' ? NaN : Number(text);
}
