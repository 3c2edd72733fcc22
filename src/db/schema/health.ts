import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { SLEEP_STAGES } from '@/lib/health/sleep';
import { isOneOf } from './constraints';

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
    // Covers the nightly totals, so that they never read the table.
    index('sleep_segments_date').on(table.date, table.start, table.end, table.stage),
    check('sleep_segments_end_after_start', sql`${table.end} > ${table.start}`),
    check('sleep_segments_stage', isOneOf(table.stage, SLEEP_STAGES)),
  ],
);
