import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// These tables describe this phone's calendar, so they are never restored or imported.
// `visitId` is not a foreign key: the event of a deleted row must still be found and removed.

/** The event that was written for each visit. */
export const calendarEvents = sqliteTable('calendar_events', {
  visitId: text('visit_id').primaryKey(),
  /** Null from just before the event is created until the calendar has returned its id. */
  eventId: text('event_id'),
  /** Where to search for the event when `eventId` is null or no longer valid. */
  start: integer('start_at').notNull(),
  end: integer('end_at').notNull(),
  /** The serialized content of the event. Null while a write to the calendar is unconfirmed. */
  signature: text('signature'),
});

/** The queue of visits whose event may be out of date. The triggers in `triggers.ts` fill it. */
export const calendarChanges = sqliteTable('calendar_changes', {
  id: integer('id').primaryKey(),
  visitId: text('visit_id').notNull(),
  retryAt: integer('retry_at').notNull().default(0),
});

/** A visit gets an event if it ends in one of these periods. */
export const calendarPeriods = sqliteTable('calendar_periods', {
  id: integer('id').primaryKey(),
  start: integer('start_at').notNull(),
  /** Null while sync is on. */
  end: integer('end_at'),
});

export type CalendarEventRecord = typeof calendarEvents.$inferSelect;
