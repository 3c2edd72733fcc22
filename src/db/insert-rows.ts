import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Queryable } from './database';

/**
 * Inserts `rows`, which must all have the same keys, with one bound JSON parameter. For thousands
 * of rows this is several times faster than Drizzle's `insert`, which builds a node per value.
 */
export async function insertRows<Table extends SQLiteTable>(
  database: Queryable,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) return;
  const columns = Object.entries(getTableColumns(table)).filter(([key]) => key in firstRow);
  const names = columns.map(([, column]) => sql.identifier(column.name));
  const values = columns.map(([key]) => sql`json_extract(value, ${`$.${key}`})`);
  await database.run(sql`
    insert into ${table} (${sql.join(names, sql`, `)})
    select ${sql.join(values, sql`, `)} from json_each(${JSON.stringify(rows)})`);
}
