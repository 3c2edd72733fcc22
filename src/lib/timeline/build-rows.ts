import type { DayKey } from '@/lib/time/days';
import { MINUTE_MS } from '@/lib/time/durations';
import { closeSpan, touchesDay } from './spans';
import type { ClosedSpan, Span, TimelineRow, TimelineTrip, TimelineVisit } from './types';

const MINIMUM_GAP_MS = 5 * MINUTE_MS;

/** The visits and trips of a day and their neighbours on other days. */
export interface DayRecords {
  visits: TimelineVisit[];
  trips: TimelineTrip[];
  /** The trip in progress, which is not stored until it ends. */
  currentTrip: Span | null;
}

/** The rows of `day` in time order. A day with no visit or trip has none. */
export function buildTimelineRows(day: DayKey, records: DayRecords, now: number): TimelineRow[] {
  const recordedRows = listRecordedRows(records, now);
  if (!recordedRows.some(row => touchesDay(row.span, day))) return [];
  return recordedRows
    .flatMap((row, index) => {
      const previous = recordedRows[index - 1];
      return previous === undefined ? [row] : [...listRowsBetween(previous.span, row.span), row];
    })
    .filter(row => touchesDay(row.span, day))
    .flatMap(row => [row, ...listOffsetChange(row, day)]);
}

function listRecordedRows({ visits, trips, currentTrip }: DayRecords, now: number): TimelineRow[] {
  const rows: TimelineRow[] = [
    ...visits.map(visit => ({
      type: 'visit' as const,
      key: visit.id,
      span: closeSpan(visit, now),
      visit,
    })),
    ...trips.map(trip => ({
      type: 'trip' as const,
      key: trip.id,
      span: closeSpan(trip, now),
      trip,
    })),
  ];
  if (currentTrip !== null)
    rows.push({ type: 'moving', key: 'moving', span: closeSpan(currentTrip, now) });
  return rows.sort((left, right) => left.span.start - right.span.start);
}

function listRowsBetween(previous: ClosedSpan, next: ClosedSpan): TimelineRow[] {
  if (next.start - previous.end < MINIMUM_GAP_MS) return [];
  const span = {
    start: previous.end,
    startOffsetMin: previous.endOffsetMin,
    end: next.start,
    endOffsetMin: next.startOffsetMin,
  };
  return [{ type: 'gap', key: `gap-${span.start}`, span }];
}

/** A change of offset is shown on the day on which the row that contains it ends. */
function listOffsetChange({ key, span }: TimelineRow, day: DayKey): TimelineRow[] {
  const changeMin = span.endOffsetMin - span.startOffsetMin;
  const moment = { ...span, start: span.end, startOffsetMin: span.endOffsetMin };
  if (changeMin === 0 || !touchesDay(moment, day)) return [];
  return [{ type: 'offsetChange', key: `offset-${key}`, span: moment, changeMin }];
}
