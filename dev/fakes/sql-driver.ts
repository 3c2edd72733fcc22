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
