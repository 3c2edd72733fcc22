import { z } from 'zod';
import { MAXIMUM_ACCURACY_M } from '@/lib/detection/thresholds';
import { isValidCoordinate } from '@/lib/geo/coordinate';
import { findTransport } from './google-transport';
import { MAXIMUM_OFFSET_MIN, parseDecimal, parseTimestamp } from './parse-values';
import type { ImportedSpan } from './types';

// Each schema accepts both the Android and the iOS spelling, because real files mix them.

/** `48.85°, 2.35°` or `geo:48.85,2.35`. The degree sign may be missing or mis-encoded. */
const COORDINATE_PATTERN =
  /^\s*(?:geo:)?([+-]?\d+(?:\.\d+)?)[^\d,]*,\s*([+-]?\d+(?:\.\d+)?)[^\d,]*$/;

function rejectValue(context: z.RefinementCtx, input: string): never {
  context.issues.push({ code: 'custom', input });
  return z.NEVER;
}

/** A field whose absence or bad value does not make its record unusable. */
function makeLenient<Output>(schema: z.ZodType<Output>): z.ZodType<Output | undefined> {
  return schema.optional().catch(undefined);
}

const numberSchema = z.union([z.number(), z.string().transform(parseDecimal).pipe(z.number())]);
const offsetSchema = numberSchema.pipe(z.int().min(-MAXIMUM_OFFSET_MIN).max(MAXIMUM_OFFSET_MIN));
const enumSchema = z.string().transform(text => text.toUpperCase().replace(/ /g, '_'));

const timestampSchema = z
  .string()
  .transform((text, context) => parseTimestamp(text) ?? rejectValue(context, text));

const coordinateTextSchema = z.string().transform((text, context) => {
  const match = COORDINATE_PATTERN.exec(text);
  const coordinate = { lat: Number(match?.[1]), lon: Number(match?.[2]) };
  return isValidCoordinate(coordinate) ? coordinate : rejectValue(context, text);
});

const coordinateSchema = z.union([
  z.object({ latLng: coordinateTextSchema }).transform(({ latLng }) => latLng),
  coordinateTextSchema,
]);

/** Tells which parts a segment has; each part is validated by its own schema. */
export const segmentSchema = z.object({
  startTime: z.string(),
  visit: z.unknown().optional(),
  activity: z.unknown().optional(),
  timelinePath: makeLenient(z.array(z.unknown())),
});

export const spanSchema = z
  .object({
    startTime: timestampSchema,
    endTime: timestampSchema,
    startTimeTimezoneUtcOffsetMinutes: makeLenient(offsetSchema),
    endTimeTimezoneUtcOffsetMinutes: makeLenient(offsetSchema),
  })
  .transform(segment => ({
    start: segment.startTime.time,
    end: segment.endTime.time,
    startOffsetMin: segment.startTimeTimezoneUtcOffsetMinutes ?? segment.startTime.offsetMin,
    endOffsetMin: segment.endTimeTimezoneUtcOffsetMinutes ?? segment.endTime.offsetMin,
  }));

export const visitSchema = z
  .object({
    hierarchyLevel: makeLenient(numberSchema),
    topCandidate: z.object({
      placeLocation: coordinateSchema,
      placeId: makeLenient(z.string()),
      placeID: makeLenient(z.string()),
      semanticType: makeLenient(enumSchema),
    }),
  })
  .transform(({ hierarchyLevel, topCandidate }) => ({
    lat: topCandidate.placeLocation.lat,
    lon: topCandidate.placeLocation.lon,
    hierarchyLevel: hierarchyLevel ?? 0,
    googlePlaceId: topCandidate.placeId || topCandidate.placeID || null,
    semanticType: topCandidate.semanticType ?? '',
  }));

/** Twice round the Earth. */
const MAXIMUM_DISTANCE_M = 80_000_000;

export const activitySchema = z
  .object({
    start: coordinateSchema,
    end: coordinateSchema,
    distanceMeters: makeLenient(numberSchema.pipe(z.number().positive().max(MAXIMUM_DISTANCE_M))),
    topCandidate: makeLenient(z.object({ type: enumSchema })),
  })
  .transform(activity => ({
    origin: activity.start,
    destination: activity.end,
    distanceM: activity.distanceMeters ?? null,
    transport: findTransport(activity.topCandidate?.type ?? ''),
  }));

export const pathPointSchema = z.object({
  point: coordinateTextSchema,
  time: timestampSchema.optional(),
  durationMinutesOffsetFromStartTime: numberSchema.optional(),
});

/** An entry of `rawSignals`. Those without a position, such as Wi-Fi scans, do not match. */
export const rawPositionSchema = z.object({
  position: z.object({
    LatLng: coordinateTextSchema,
    timestamp: timestampSchema,
    accuracyMeters: numberSchema.pipe(z.number().max(MAXIMUM_ACCURACY_M)).optional(),
    speedMetersPerSecond: makeLenient(numberSchema),
  }),
});

export type GoogleVisit = ImportedSpan & z.output<typeof visitSchema>;
export type GoogleActivity = ImportedSpan & z.output<typeof activitySchema>;
