import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { isOneOf } from './constraints';

const SLEEP_STAGES = ['awake', 'rem', 'core', 'deep', 'asleep', 'inBed'] as const;

export const healthDays = sqliteTable('health_days', {
  /** `YYYY-MM-DD`. */
  date: text('date').primaryKey(),
  steps: integer('steps'),
  activeKcal: real('active_kcal'),
});

export const sleepSegments = sqliteTable(
  'sleep_segments',
  {
    id: text('id').primaryKey(),
    start: integer('start_at').notNull(),
    end: integer('end_at').notNull(),
    stage: text('stage', { enum: SLEEP_STAGES }).notNull(),
    /** The date of waking, as `YYYY-MM-DD`. */
    date: text('date').notNull(),
  },
  table => [
    index('sleep_segments_date').on(table.date, table.start),
    check('sleep_segments_end_after_start', sql`${table.end} > ${table.start}`),
    check('sleep_segments_stage', isOneOf(table.stage, SLEEP_STAGES)),
  ],
);
