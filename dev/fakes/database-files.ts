import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { DatabaseFiles, FileSystem } from '@/lib/interfaces/storage';
import { createSqlJsDriver, exportConnection } from './sql-driver';

/** sql.js has no files: `live` stands for the live one, and the others are bytes in `fileSystem`. */
export function createFakeDatabaseFiles(
  live: SqlJsDatabase,
  fileSystem: FileSystem,
): DatabaseFiles {
  const openConnection = async (path: string): Promise<SqlJsDatabase> =>
    new (await initSqlJs()).Database(await fileSystem.readBytes(path));

  return {
    hasLiveDatabase: async () => listRows(live, 'select 1 from sqlite_schema').length > 0,
    async copyLiveDatabase(path) {
      while (isInTransaction(live)) await new Promise(resolve => setTimeout(resolve, 0));
      await fileSystem.writeBytes(path, exportConnection(live));
    },
    async installLiveDatabase(path) {
      const source = await openConnection(path);
      await fileSystem.remove(path);
      copyDatabase(source, live);
      source.close();
    },
    async openFile(path) {
      const connection = await openConnection(path);
      // sql.js cannot export a file whose schema is unreadable, so that is reported here.
      connection.run('select 1 from sqlite_schema');
      return {
        ...createSqlJsDriver(connection),
        async close() {
          const bytes = connection.export();
          connection.close();
          await fileSystem.writeBytes(path, bytes);
        },
      };
    },
  };
}

function listRows(connection: SqlJsDatabase, sql: string): initSqlJs.SqlValue[][] {
  return connection.exec(sql)[0]?.values ?? [];
}

function isInTransaction(connection: SqlJsDatabase): boolean {
  try {
    connection.run('begin; rollback');
    return false;
  } catch {
    return true;
  }
}

function copyDatabase(source: SqlJsDatabase, target: SqlJsDatabase): void {
  const schemaQuery = "select type, name, sql from sqlite_schema where name not like 'sqlite_%'";
  for (const [type, name, createStatement] of listRows(source, schemaQuery)) {
    target.run(String(createStatement));
    if (type !== 'table') continue;
    for (const row of listRows(source, `select * from ${name}`))
      target.run(`insert into ${name} values (${row.map(() => '?').join()})`, row);
  }
  target.run(`pragma user_version = ${listRows(source, 'pragma user_version')[0]?.[0]}`);
}
