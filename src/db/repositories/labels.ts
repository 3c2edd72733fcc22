import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../database';
import { activities, type Activity, type Tag, tags } from '../schema';

/** In creation order, with the default activity last. */
export function listActivities(database: Queryable): Promise<Activity[]> {
  return database.select().from(activities).orderBy(activities.isDefault, activities.id);
}

/** Built-in transport tags in their fixed order, then the other tags by name. */
export function listTags(database: Queryable): Promise<Tag[]> {
  const isCustom = sql`${tags.builtInTransport} is null`;
  return database
    .select()
    .from(tags)
    .orderBy(isCustom, sql`iif(${isCustom}, ${tags.nameKey}, ${tags.id})`);
}

export function findTag(database: Queryable, id: string): Promise<Tag | undefined> {
  return database.select().from(tags).where(eq(tags.id, id)).get();
}
