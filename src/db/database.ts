import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createEmitter, type Unsubscribe } from '@/lib/async/emitter';
import type { SqlDriver } from '@/lib/interfaces/sql-driver';

/** What repositories take: the database, or the handle of a transaction. */
export type Queryable = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values'
>;

export interface TransactionOptions {
  /** Skips the commit notification, for writes that no screen shows. */
  isSilent?: boolean;
}

export interface Database extends Queryable {
  /**
   * Runs `callback` atomically and exclusively, then notifies subscribers. The callback must use
   * only its `transaction` argument: a statement on the database itself would deadlock.
   */
  runTransaction<T>(
    callback: (transaction: Queryable) => Promise<T>,
    options?: TransactionOptions,
  ): Promise<T>;
  subscribe(listener: () => void): Unsubscribe;
}

export function createDatabase(driver: SqlDriver): Database {
  const mutex = new Mutex();
  const commits = createEmitter();
  const transaction = createQueryable((sql, params) => driver.executeStatement(sql, params));
  const queryable = createQueryable((sql, params) =>
    mutex.runExclusive(() => driver.executeStatement(sql, params)),
  );

  const runTransaction: Database['runTransaction'] = async (callback, options) => {
    const result = await mutex.runExclusive(() =>
      runAtomically(driver, () => callback(transaction)),
    );
    if (!options?.isSilent) commits.emit();
    return result;
  };
  return Object.assign(queryable, { runTransaction, subscribe: commits.subscribe });
}

async function runAtomically<T>(driver: SqlDriver, callback: () => Promise<T>): Promise<T> {
  await driver.executeStatement('begin immediate', []);
  try {
    const result = await callback();
    await driver.executeStatement('commit', []);
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as a full disk; `rollback` then fails.
    await driver.executeStatement('rollback', []).catch(() => undefined);
    throw error;
  }
}

// drizzle-orm/op-sqlite does not roll back transactions, so the proxy driver is used instead.
function createQueryable(executeStatement: SqlDriver['executeStatement']): Queryable {
  return drizzle(async (sql, params, method) => {
    const rows = await executeStatement(sql, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
}
