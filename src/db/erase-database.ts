import { sql } from 'drizzle-orm';
import type { Database } from './database';
import { clearTables } from './repositories/records';
import { seedDatabase } from './seed';

/** Returns the database to the state of a new install, with no deleted row left in its files. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.runTransaction(async transaction => {
    await clearTables(transaction);
    await seedDatabase(transaction);
  });
  // Deleted rows stay in the free pages and in the write-ahead log until both are rewritten.
  await database.run(sql`vacuum`);
  await database.run(sql`pragma wal_checkpoint(truncate)`);
}
