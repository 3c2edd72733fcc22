import type { Database as SqlJsDatabase } from 'sql.js';
import type { SqlDriver } from '@/lib/interfaces/sql-driver';

/** Real SQLite, compiled to WebAssembly. The data outlives `close`, as a file would. */
export function createSqlJsDriver(connection: SqlJsDatabase): SqlDriver {
  return {
    async executeStatement(sql, params) {
      const statement = connection.prepare(sql, params);
      try {
        const rows: unknown[][] = [];
        while (statement.step()) rows.push(statement.get());
        return rows;
      } finally {
        statement.free();
      }
    },
    async close() {},
  };
}

/** The bytes of the database file. Call it outside a transaction: sql.js reopens the connection. */
export function exportConnection(connection: SqlJsDatabase): Uint8Array {
  const bytes = connection.export();
  connection.run('pragma foreign_keys = on');
  return bytes;
}
