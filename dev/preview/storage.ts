import { delMany, get, set } from 'idb-keyval';
import type { Database as SqlJsDatabase } from 'sql.js';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { SqlDriver } from '@/lib/interfaces/sql-driver';
import { MIGRATIONS } from '@/db/migrations.generated';
import type { FakeDependencies } from '../fakes/dependencies';
import { createSqlJsDriver, exportConnection } from '../fakes/sql-driver';

const STORAGE_KEY = 'roamleaf-preview';
const FILES_KEY = 'roamleaf-preview-files';
const SAVE_DELAY_MS = 400;

/** The simulated phone, kept in IndexedDB so that a reload loses nothing. */
export interface SavedPhone {
  schema: string;
  database: Uint8Array;
  time: number;
  timeZone: string;
  position: Coordinate;
}

export async function loadSavedPhone(): Promise<SavedPhone | undefined> {
  const saved = await get<SavedPhone>(STORAGE_KEY);
  return saved?.schema === JSON.stringify(MIGRATIONS) ? saved : undefined;
}

export async function deleteSavedPhone(): Promise<void> {
  localStorage.clear();
  await delMany([STORAGE_KEY, FILES_KEY]);
}

type SavedFiles = [path: string, bytes: Uint8Array][];

export async function loadSavedFiles(): Promise<SavedFiles> {
  return (await get<SavedFiles>(FILES_KEY)) ?? [];
}

/** Returns a function that saves the result of `listFiles` shortly after its last call. */
export function createFileSaver(listFiles: () => SavedFiles): () => void {
  let saveTimer: number | undefined;
  return () => {
    clearTimeout(saveTimer);
    saveTimer = window.setTimeout(() => void set(FILES_KEY, listFiles()), SAVE_DELAY_MS);
  };
}

/** A driver that saves the phone shortly after each commit. */
export function createSavingDriver(
  connection: SqlJsDatabase,
  { clock, locationSource }: FakeDependencies,
): SqlDriver {
  const driver = createSqlJsDriver(connection);
  let saveTimer: number | undefined;

  function savePhone(): void {
    const { lat, lon } = locationSource.getPosition();
    const phone: SavedPhone = {
      schema: JSON.stringify(MIGRATIONS),
      database: exportConnection(connection),
      time: clock.getTime(),
      timeZone: clock.getTimeZone(),
      position: { lat, lon },
    };
    void set(STORAGE_KEY, phone);
  }

  return {
    ...driver,
    executeStatement(sql, params) {
      if (sql.startsWith('begin')) clearTimeout(saveTimer);
      if (sql === 'commit' || sql === 'rollback')
        saveTimer = window.setTimeout(savePhone, SAVE_DELAY_MS);
      return driver.executeStatement(sql, params);
    },
  };
}
