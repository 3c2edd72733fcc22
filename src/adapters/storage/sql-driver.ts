import { open } from '@op-engineering/op-sqlite';
import type { SqlDriver } from '@/lib/interfaces/sql-driver';
import { splitPath } from '@/lib/storage/paths';
import { DATA_DIRECTORY, prepareDataDirectory } from './directories';

export const LIVE_DATABASE_PATH = `${DATA_DIRECTORY}/roamleaf.sqlite`;

// `temp_store`: up to Android 12, SQLite finds no directory for temporary files, so `vacuum` and
// large sorts or transactions would fail with a disk I/O error.
const COMMON_PRAGMAS = ['busy_timeout = 5000', 'temp_store = memory'];
// `synchronous = full`: samples leave the location queue right after their commit.
const LIVE_PRAGMAS = ['journal_mode = wal', 'synchronous = full'];

export async function openSqlDriver(): Promise<SqlDriver> {
  await prepareDataDirectory();
  return openSqlFile(LIVE_DATABASE_PATH, LIVE_PRAGMAS);
}

export async function openSqlFile(path: string, pragmas: string[] = []): Promise<SqlDriver> {
  const { directory, name } = splitPath(path);
  const connection = open({ name, location: directory });
  try {
    for (const pragma of [...COMMON_PRAGMAS, ...pragmas])
      await connection.executeRaw(`pragma ${pragma}`);
  } catch (error) {
    connection.close();
    throw error;
  }
  return {
    executeStatement: async (sql, params) => (await connection.executeRaw(sql, params)).rawRows,
    close: async () => connection.close(),
  };
}
