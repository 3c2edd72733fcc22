import { getTableColumns, getTableName, gt, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { RECORD_KINDS, RECORD_SCHEMAS, type RecordKind } from '@/lib/storage/bundle-records';
import type { Queryable } from '../database';
import * as schema from '../schema';

const INSERT_BATCH_SIZE = 500;

/** Each kind of bundle record has the name of its table, and its fields those of the columns. */
const RECORD_TABLES: Record<RecordKind, SQLiteTable> = schema;

/** Up to `limit` records in insertion order. Pass `lastRowId` back to read the next page. */
export async function listRecordPage(
  database: Queryable,
  kind: RecordKind,
  afterRowId: number,
  limit: number,
): Promise<{ records: object[]; lastRowId: number }> {
  const table = RECORD_TABLES[kind];
  const columns = Object.entries(getTableColumns(table)).filter(
    ([field]) => field in RECORD_SCHEMAS[kind].shape,
  );
  const rowId = sql<number>`rowid`;
  const rows = await database
    .select({ ...Object.fromEntries(columns), rowId })
    .from(table)
    .where(gt(rowId, afterRowId))
    .orderBy(rowId)
    .limit(limit);
  return {
    records: rows.map(({ rowId: _rowId, ...record }) => record),
    lastRowId: rows[rows.length - 1]?.rowId ?? afterRowId,
  };
}

export async function countRows(database: Queryable, kind: RecordKind): Promise<number> {
  const [row] = await database.values<[number]>(sql`select count(*) from ${RECORD_TABLES[kind]}`);
  return row?.[0] ?? 0;
}

/**
 * Inserts the rows whose key is new, and returns their number. All rows must have the same fields.
 * Each batch is bound as one JSON value, because Drizzle's builder is too slow for whole tables.
 */
export async function insertNewRows<Table extends SQLiteTable>(
  database: Queryable,
  table: Table,
  rows: Table['$inferInsert'][],
): Promise<number> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([field]) => field in (rows[0] ?? {}),
  );
  const columnNames = sql.raw(columns.map(([, column]) => `"${column.name}"`).join());
  const columnValues = sql.raw(columns.map((_, index) => `value ->> ${index}`).join());
  let insertedCount = 0;
  for (let index = 0; index < rows.length; index += INSERT_BATCH_SIZE) {
    const batch = rows
      .slice(index, index + INSERT_BATCH_SIZE)
      .map((row: Record<string, unknown>) => columns.map(([field]) => row[field]));
    const inserted = await database.values(sql`
      insert into ${table} (${columnNames})
      select ${columnValues} from json_each(${JSON.stringify(batch)}) where true
      on conflict do nothing returning 1`);
    insertedCount += inserted.length;
  }
  return insertedCount;
}

/** Empties every table but `keptTables`, including those that no bundle contains. */
export async function clearTables(
  database: Queryable,
  keptTables: SQLiteTable[] = [],
): Promise<void> {
  // Children go first for the foreign keys, and the remaining tables last: triggers add to them.
  const childrenFirst = RECORD_KINDS.map(kind => getTableName(RECORD_TABLES[kind])).reverse();
  const allTables = await database.values<[string]>(
    sql`select name from sqlite_schema where type = 'table'`,
  );
  const keptNames = keptTables.map(getTableName);
  for (const name of new Set([...childrenFirst, ...allTables.flat()])) {
    if (!keptNames.includes(name)) await database.run(sql`delete from ${sql.identifier(name)}`);
  }
}

export async function hasHistory(database: Queryable): Promise<boolean> {
  const rows = await database.values(sql`
    select 1 from visits union all select 1 from trips union all select 1 from travelogues limit 1`);
  return rows.length > 0;
}

export async function listPhotoNames(database: Queryable): Promise<string[]> {
  const rows = await database.values<[string]>(sql`
    select cover_uri from travelogues where cover_uri is not null
    union select photo_uri from travelogue_blocks where photo_uri is not null`);
  return rows.flat();
}

export async function listIds(database: Queryable, table: SQLiteTable): Promise<Set<string>> {
  return new Set((await database.values<[string]>(sql`select id from ${table}`)).flat());
}
