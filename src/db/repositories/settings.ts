import type { Queryable } from '../database';
import { type Settings, settings } from '../schema';

export async function getSettings(database: Queryable): Promise<Settings> {
  const row = await database.select().from(settings).get();
  if (row === undefined) throw new Error('The settings table has no row');
  return row;
}

export async function updateSettings(
  database: Queryable,
  changes: Partial<Omit<Settings, 'id'>>,
): Promise<void> {
  await database.update(settings).set(changes);
}
