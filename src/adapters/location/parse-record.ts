import { z } from 'zod';
import type { MotionEvent, Sample } from '@/lib/detection/types';
import type { QueuedSample } from '@/lib/interfaces/location-source';

const timeSchema = z.union([z.string(), z.number()]).pipe(z.coerce.date());
const identitySchema = z.object({ uuid: z.string() });
const recordSchema = z.object({
  timestamp: timeSchema,
  recorded_at: timeSchema.nullish(),
  event: z.string().nullish(),
  is_moving: z.boolean().nullish(),
  coords: z.object({
    latitude: z.number(),
    longitude: z.number(),
    accuracy: z.number().nullish(),
    speed: z.number().nullish(),
  }),
});

/** Validates the library's untyped queue rows. A row without a uuid cannot be used or removed. */
export function parseQueueRecords(records: unknown[]): QueuedSample[] {
  return records.flatMap(record => {
    const identity = identitySchema.safeParse(record);
    return identity.success ? [{ uuid: identity.data.uuid, sample: parseSample(record) }] : [];
  });
}

function parseSample(record: unknown): Sample | null {
  const result = recordSchema.safeParse(record);
  if (!result.success) return null;
  const { coords, timestamp, recorded_at: recordedAt, is_moving: isMoving } = result.data;
  const motionEvent: MotionEvent = isMoving ? 'moving' : 'stationary';
  const event = result.data.event === 'motionchange' ? motionEvent : null;
  // A motion change may carry an old fix; the change itself happened when it was recorded.
  const time = event === null ? timestamp : (recordedAt ?? timestamp);
  return {
    ts: time.getTime(),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? null,
    speedMps: typeof coords.speed === 'number' && coords.speed >= 0 ? coords.speed : null,
    event,
  };
}
