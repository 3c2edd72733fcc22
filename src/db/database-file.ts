import { sql } from 'drizzle-orm';
import type { SqlDriver } from '@/lib/interfaces/sql-driver';
import type { DatabaseFiles } from '@/lib/interfaces/storage';
import { createDatabase, type Database, type Queryable } from './database';

/** Runs `callback` on a database other than the live one, and closes it afterwards. */
export async function runOnDatabaseFile<T>(
  databaseFiles: DatabaseFiles,
  path: string,
  callback: (database: Database, driver: SqlDriver) => Promise<T>,
): Promise<T> {
  const driver = await databaseFiles.openFile(path);
  try {
    return await callback(createDatabase(driver), driver);
  } finally {
    await driver.close();
  }
}

/** May also reject with an error for which `isCorruptDatabaseError` is true. */
export async function isDatabaseIntact(database: Queryable): Promise<boolean> {
  const [row] = await database.values<[string]>(sql`pragma integrity_check(1)`);
  return row?.[0] === 'ok';
}
