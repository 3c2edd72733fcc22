import { z } from 'zod';
import { AUTOMATIC_TRANSPORTS } from '@/lib/detection/transport';
import { decodePath } from '@/lib/geo/path';
import { TAG_KINDS } from '@/lib/labels/tags';
import { isSupportedTimeZone } from '@/lib/time/time-zone';
import { WEATHER_CONDITIONS } from '@/lib/weather/conditions';

// The records of bundle format version 1; docs/data-formats.md describes them. A field that is
// added later needs a `.default()`, so that older bundles still parse. Lengths, ranges and
// references are left to the database's constraints.

const LATEST_INSTANT = Date.UTC(2200, 0);
const MAXIMUM_OFFSET_MIN = 18 * 60;

export const PHOTO_NAME_PATTERN = /^[\w-][\w.-]{0,99}$/;

const id = z.string().min(1).max(100);
export const instant = z.number().min(-LATEST_INSTANT).max(LATEST_INSTANT);
const offsetMin = z.number().min(-MAXIMUM_OFFSET_MIN).max(MAXIMUM_OFFSET_MIN);
const day = z.iso.date();
const color = z.string().regex(/^#[\da-f]{6}$/i);
const photoName = z.string().regex(PHOTO_NAME_PATTERN);
const lookupStatus = z.enum(['pending', 'done', 'unavailable']);

/** A record's parents come before it. */
export const RECORD_SCHEMAS = {
  settings: z.object({
    nameLookup: z.boolean(),
    weatherLookup: z.boolean(),
    distanceUnit: z.enum(['km', 'mi']).nullable(),
    temperatureUnit: z.enum(['celsius', 'fahrenheit']).nullable(),
  }),
  activities: z.object({ id, name: z.string(), symbol: z.string(), color }),
  tags: z.object({ id, name: z.string(), kind: z.enum(TAG_KINDS), color }),
  places: z.object({
    id,
    name: z.string().nullable(),
    lat: z.number(),
    lon: z.number(),
    radiusM: z.number(),
    countryCode: z.string().nullable(),
    region: z.string().nullable(),
    city: z.string().nullable(),
    geoRef: z.string().nullable(),
    timeZone: z.string().refine(isSupportedTimeZone),
    cellId: id,
    defaultActivityId: id.nullable(),
    lastChosenAt: instant.nullable(),
    lookupStatus,
    createdAt: instant,
  }),
  weather: z.object({
    id,
    condition: z.enum(WEATHER_CONDITIONS),
    tempC: z.number(),
    humidityPct: z.number(),
    windKph: z.number(),
    fetchedAt: instant,
  }),
  visits: z.object({
    id,
    placeId: id,
    start: instant,
    end: instant.nullable(),
    startOffsetMin: offsetMin,
    endOffsetMin: offsetMin.nullable(),
    isEndEstimated: z.boolean(),
    activityId: id,
    isActivityChosen: z.boolean(),
    rating: z.int().nullable(),
    note: z.string(),
    source: z.enum(['auto', 'manual']),
    weatherId: id.nullable(),
    weatherStatus: lookupStatus,
    deleted: z.boolean(),
  }),
  visitTags: z.object({ visitId: id, tagId: id }),
  trips: z.object({
    id,
    start: instant,
    end: instant,
    startOffsetMin: offsetMin,
    endOffsetMin: offsetMin,
    fromVisitId: id.nullable(),
    toVisitId: id.nullable(),
    distanceM: z.number(),
    transportTagId: id,
    isTransportChosen: z.boolean(),
    automaticTransport: z.enum(AUTOMATIC_TRANSPORTS),
    pathJson: z.string().refine(isEncodedPath),
  }),
  tripCells: z.object({ tripId: id, cellId: id, start: instant }),
  transportRules: z.object({ firstPlaceId: id, secondPlaceId: id, tagId: id }),
  travelogues: z.object({
    id,
    title: z.string(),
    from: day,
    to: day,
    coverUri: photoName.nullable(),
    updatedAt: instant,
  }),
  travelogueBlocks: z.object({
    id,
    travelogueId: id,
    order: z.int(),
    type: z.enum(['text', 'photo', 'visit']),
    text: z.string().nullable(),
    photoUri: photoName.nullable(),
    photoAspectRatio: z.number().positive().nullable(),
    visitId: id.nullable(),
  }),
  widgetConfigs: z.object({
    id,
    metric: z.enum(['activity', 'place', 'tag']),
    targetId: id,
    range: z.enum(['day', 'week', 'month', 'year']),
  }),
  healthDays: z.object({
    date: day,
    steps: z.number().nullable(),
    activeKcal: z.number().nullable(),
  }),
  sleepSegments: z.object({
    id: z.string(),
    start: instant,
    end: instant,
    stage: z.enum(['awake', 'rem', 'core', 'deep', 'asleep', 'inBed']),
    date: day,
  }),
  locationSamples: z.object({
    uuid: id,
    ts: instant,
    lat: z.number(),
    lon: z.number(),
    accuracyM: z.number().nullable(),
    speedMps: z.number().nullable(),
    event: z.enum(['stationary', 'moving']).nullable(),
  }),
};

export type RecordKind = keyof typeof RECORD_SCHEMAS;
export type BundleRecords = { [Kind in RecordKind]: z.infer<(typeof RECORD_SCHEMAS)[Kind]>[] };

export const RECORD_KINDS = Object.keys(RECORD_SCHEMAS) as RecordKind[];

function isEncodedPath(pathJson: string): boolean {
  try {
    decodePath(pathJson);
    return true;
  } catch {
    return false;
  }
}
