import { sql } from 'drizzle-orm';
import type { Queryable } from './database';

const IS_SYNC_ON = '(select calendar_sync from settings)';
const ENQUEUE = 'insert into calendar_changes (visit_id)';

/**
 * Each write that can change a visit's calendar event enqueues that visit in the same transaction.
 * drizzle-kit does not generate triggers, so the migration runner creates them.
 */
const TRIGGERS = {
  calendar_visit_insert: `after insert on visits when ${IS_SYNC_ON}
    begin ${ENQUEUE} values (new.id); end`,
  calendar_visit_update: `after update of place_id, activity_id, start_at, end_at, deleted on visits
    when ${IS_SYNC_ON}
    begin ${ENQUEUE} values (new.id); end`,
  calendar_visit_delete: `after delete on visits when ${IS_SYNC_ON}
    begin ${ENQUEUE} values (old.id); end`,
  // This includes visits without a record, because their event may be about to be created.
  calendar_place_update: `after update of name, time_zone on places
    when ${IS_SYNC_ON} and (new.name is not old.name or new.time_zone is not old.time_zone)
    begin ${ENQUEUE} select id from visits where place_id = new.id; end`,
  calendar_activity_update: `after update of symbol on activities
    when ${IS_SYNC_ON} and new.symbol is not old.symbol
    begin ${ENQUEUE} select id from visits where activity_id = new.id; end`,
};

export async function createTriggers(transaction: Queryable): Promise<void> {
  for (const [name, definition] of Object.entries(TRIGGERS)) {
    await transaction.run(sql.raw(`create trigger ${name} ${definition}`));
  }
}

/** Must precede migrations: SQLite refuses to rebuild a table that a trigger refers to. */
export async function dropTriggers(transaction: Queryable): Promise<void> {
  for (const name of Object.keys(TRIGGERS)) {
    await transaction.run(sql.raw(`drop trigger if exists ${name}`));
  }
}
