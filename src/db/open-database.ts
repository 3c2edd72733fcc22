import { sql } from 'drizzle-orm';
import type { SqlDriver } from '@/lib/interfaces/sql-driver';
import { createDatabase, type Database, type Queryable } from './database';
import { MIGRATIONS } from './migrations.generated';
import { seedDatabase } from './seed';
import { createTriggers, dropTriggers } from './triggers';

export const DATABASE_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number) {
    super(
      `Database user_version=${storedVersion} exceeds the supported version ${DATABASE_VERSION}`,
    );
    this.name = 'NewerDatabaseError';
  }
}

/** Migrates the database to the current version. On any failure the stored data is unchanged. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  const database = createDatabase(driver);
  const storedVersion = await getDatabaseVersion(database);
  if (storedVersion > DATABASE_VERSION) throw new NewerDatabaseError(storedVersion);
  if (storedVersion < DATABASE_VERSION) {
    // Foreign keys are still off here: a migration that rebuilds a table must not cascade.
    await database.runTransaction(transaction => migrateDatabase(transaction, storedVersion));
  }
  await database.run(sql`pragma foreign_keys = on`);
  return database;
}

/** Zero for a database that was never migrated. */
export async function getDatabaseVersion(database: Queryable): Promise<number> {
  const [row] = await database.values<[number]>(sql`pragma user_version`);
  return row?.[0] ?? 0;
}

async function migrateDatabase(transaction: Queryable, storedVersion: number): Promise<void> {
  await dropTriggers(transaction);
  for (const statement of MIGRATIONS.slice(storedVersion).flat()) {
    await transaction.run(sql.raw(statement));
  }
  await createTriggers(transaction);
  if (storedVersion === 0) await seedDatabase(transaction);
  await transaction.run(sql.raw(`pragma user_version = ${DATABASE_VERSION}`));
}
