import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { DetectorState } from '@/lib/detection/types';

export const locationSamples = sqliteTable(
  'location_samples',
  {
    /** Delivery order. Never reused, so the detector can resume after the last id it read. */
    id: integer('id').primaryKey({ autoIncrement: true }),
    uuid: text('uuid').notNull().unique(),
    ts: integer('ts').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
    accuracyM: real('accuracy_m'),
    speedMps: real('speed_mps'),
    event: text('event', { enum: ['stationary', 'moving'] }),
  },
  table => [index('location_samples_ts').on(table.ts)],
);

export const detectorState = sqliteTable(
  'detector_state',
  {
    id: integer('id').primaryKey(),
    lastSampleId: integer('last_sample_id').notNull(),
    state: text('state_json', { mode: 'json' }).$type<DetectorState>().notNull(),
  },
  table => [check('detector_state_single_row', sql`${table.id} = 1`)],
);
