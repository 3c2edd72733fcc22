import { eq } from 'drizzle-orm';
import type { WidgetConfig } from '@/lib/widgets/widget-config';
import type { Queryable } from '../database';
import { widgetConfigs } from '../schema';

/** In the order of creation, because ids are time-ordered. */
export function listWidgetConfigs(database: Queryable): Promise<WidgetConfig[]> {
  return database.select().from(widgetConfigs).orderBy(widgetConfigs.id);
}

export async function saveWidgetConfig(database: Queryable, config: WidgetConfig): Promise<void> {
  await database
    .insert(widgetConfigs)
    .values(config)
    .onConflictDoUpdate({ target: widgetConfigs.id, set: config });
}

export async function deleteWidgetConfig(database: Queryable, id: string): Promise<void> {
  await database.delete(widgetConfigs).where(eq(widgetConfigs.id, id));
}
