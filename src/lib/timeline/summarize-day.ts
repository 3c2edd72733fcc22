import { TRIP_COLOR } from '@/lib/theme/colors';
import { type DayKey, getWallMidnight } from '@/lib/time/days';
import { DAY_MS } from '@/lib/time/durations';
import { getWallRange } from './spans';
import type { ClosedSpan, TimelineRow, TimelineTrip, TimelineVisit } from './types';

/** A part of the 24-hour bar; `start` and `end` are fractions of the day. */
export interface DayBarSegment {
  key: string;
  color: string;
  start: number;
  end: number;
}

export interface DaySummary {
  visits: TimelineVisit[];
  trips: TimelineTrip[];
  placeCount: number;
  /** A trip across midnight counts on each day in proportion to its time there. */
  distanceM: number;
  travelMs: number;
  segments: DayBarSegment[];
}

export function summarizeDay(day: DayKey, rows: TimelineRow[]): DaySummary {
  const visits = rows.flatMap(row => (row.type === 'visit' ? [row.visit] : []));
  const trips = rows.flatMap(row => (row.type === 'trip' ? [row.trip] : []));
  const sumTrips = (getValue: (trip: TimelineTrip) => number): number =>
    trips.reduce((sum, trip) => sum + getValue(trip) * getShareOnDay(trip, day), 0);
  return {
    visits,
    trips,
    placeCount: new Set(visits.map(visit => visit.place.id)).size,
    distanceM: sumTrips(trip => trip.distanceM),
    travelMs: sumTrips(trip => trip.end - trip.start),
    segments: rows.flatMap(row => {
      if (row.type === 'gap' || row.type === 'offsetChange') return [];
      const color = row.type === 'visit' ? row.visit.activity.color : TRIP_COLOR;
      return [{ key: row.key, color, ...getDayFractions(row.span, day) }];
    }),
  };
}

/** Where `span` lies on the 24-hour bar of `day`. */
export function getDayFractions(span: ClosedSpan, day: DayKey): { start: number; end: number } {
  const wallRange = getWallRange(span);
  const toFraction = (wallTime: number): number =>
    Math.min(1, Math.max(0, (wallTime - getWallMidnight(day)) / DAY_MS));
  const [start, end] = [toFraction(wallRange.start), toFraction(wallRange.end)];
  return { start: Math.min(start, end), end: Math.max(start, end) };
}

function getShareOnDay(span: ClosedSpan, day: DayKey): number {
  const wallRange = getWallRange(span);
  const wallDurationMs = Math.abs(wallRange.end - wallRange.start);
  const { start, end } = getDayFractions(span, day);
  return wallDurationMs === 0 ? 1 : ((end - start) * DAY_MS) / wallDurationMs;
}
