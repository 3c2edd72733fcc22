import type { z } from 'zod';
import { MINUTE_MS } from '@/lib/time/durations';
import {
  activitySchema,
  type GoogleActivity,
  type GoogleVisit,
  pathPointSchema,
  rawPositionSchema,
  segmentSchema,
  spanSchema,
  visitSchema,
} from './google-schemas';
import { isImportableTime } from './limits';
import { parseTimestamp } from './parse-values';
import { createPointStore, type PointStore } from './point-store';
import { createSkippedCounts, type ImportedSpan, type SkippedCounts } from './types';

/** The valid records of a Google export, in file order. */
export interface GoogleRecords {
  visits: GoogleVisit[];
  activities: GoogleActivity[];
  pathPoints: PointStore;
  rawPositions: PointStore;
  skipped: SkippedCounts;
}

export function createGoogleRecords(): GoogleRecords {
  return {
    visits: [],
    activities: [],
    pathPoints: createPointStore(),
    rawPositions: createPointStore(),
    skipped: createSkippedCounts(),
  };
}

/** Adds the visit, activity and path of `value`. Returns false if it is not a segment at all. */
export function addSegment(records: GoogleRecords, value: unknown, now: number): boolean {
  const segment = segmentSchema.safeParse(value).data;
  if (segment === undefined) {
    records.skipped.incompleteCount += 1;
    return false;
  }

  function addPart<Part extends object>(
    parts: (ImportedSpan & Part)[],
    schema: z.ZodType<Part>,
    input: unknown,
  ): void {
    const span = spanSchema.safeParse(value).data;
    const part = schema.safeParse(input).data;
    if (span === undefined || part === undefined || span.end <= span.start)
      records.skipped.incompleteCount += 1;
    else if (!isImportableTime(span.start, now) || !isImportableTime(span.end, now))
      records.skipped.misdatedCount += 1;
    else parts.push(Object.assign(span, part));
  }

  if (segment.visit) addPart(records.visits, visitSchema, segment.visit);
  if (segment.activity) addPart(records.activities, activitySchema, segment.activity);
  if (segment.timelinePath) {
    const start = parseTimestamp(segment.startTime)?.time ?? NaN;
    for (const point of segment.timelinePath) addPathPoint(records, point, start, now);
  }
  return true;
}

export function addRawSignal({ rawPositions }: GoogleRecords, value: unknown, now: number): void {
  const position = rawPositionSchema.safeParse(value).data?.position;
  if (position === undefined || !isImportableTime(position.timestamp.time, now)) return;
  rawPositions.addPoint(position.LatLng, position.timestamp.time, position.speedMetersPerSecond);
}

function addPathPoint(
  { pathPoints, skipped }: GoogleRecords,
  value: unknown,
  segmentStart: number,
  now: number,
): void {
  const entry = pathPointSchema.safeParse(value).data;
  const offsetMs = Math.round((entry?.durationMinutesOffsetFromStartTime ?? NaN) * MINUTE_MS);
  const ts = entry?.time?.time ?? segmentStart + offsetMs;
  if (entry === undefined || Number.isNaN(ts)) skipped.incompleteCount += 1;
  else if (!isImportableTime(ts, now)) skipped.misdatedCount += 1;
  else pathPoints.addPoint(entry.point, ts);
}
