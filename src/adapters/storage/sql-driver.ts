import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '@/lib/interfaces/sql-driver';
import { prepareDataDirectory } from './directories';

export const DATABASE_FILE_NAME = 'roamleaf.sqlite';

// `synchronous = full`: samples leave the location queue right after their commit.
const PRAGMAS = ['busy_timeout = 5000', 'journal_mode = wal', 'synchronous = full'];

export async function openSqlDriver(): Promise<SqlDriver> {
  const connection = open({ name: DATABASE_FILE_NAME, location: await prepareDataDirectory() });
  try {
    for (const pragma of PRAGMAS) await connection.executeRaw(`pragma ${pragma}`);
  } catch (error) {
    connection.close();
    throw error;
  }
  return {
    executeStatement: async (sql, params) => (await connection.executeRaw(sql, params)).rawRows,
    close: async () => connection.close(),
  };
}
