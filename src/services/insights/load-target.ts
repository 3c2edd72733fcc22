import { desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { activities, places, tags } from '@/db/schema';
import type { BuiltInTransport } from '@/lib/detection/transport';
import type { TargetLabel, TrendTarget } from '@/lib/insights/trend-target';
import type { TagKind } from '@/lib/labels/tags';

const TAG_SYMBOLS: Record<TagKind | BuiltInTransport, string> = {
  general: '🏷️',
  person: '👤',
  transport: '🧭',
  walking: '🚶',
  cycling: '🚲',
  driving: '🚗',
  bus: '🚌',
  train: '🚆',
  flying: '✈️',
};

const LATEST_ACTIVITY_ID = sql`(select activity_id from visits where place_id = places.id and deleted = 0 order by start_at desc limit 1)`;
const VISIT_COUNT = sql`(select count(*) from visits where place_id = places.id and deleted = 0)`;

/** Null when `target` was deleted, or is a place with no visit left. */
export async function loadTargetLabel(
  database: Queryable,
  target: TrendTarget,
): Promise<TargetLabel | null> {
  const table = { activity: activities, place: places, tag: tags }[target.metric];
  const [label] = await listTargetLabels(database, target.metric, eq(table.id, target.id));
  return label ?? null;
}

/** Activities and tags are ordered by name, and places by visit count. */
export async function listTargetLabels(
  database: Queryable,
  metric: TrendTarget['metric'],
  condition?: SQL,
): Promise<TargetLabel[]> {
  const listLabels = { activity: listActivityLabels, place: listPlaceLabels, tag: listTagLabels };
  const labels = await listLabels[metric](database, condition);
  return labels.map(({ id, name, symbol, color }) => ({ metric, id, name, symbol, color }));
}

type Label = Omit<TargetLabel, 'metric'>;

function listActivityLabels(database: Queryable, condition?: SQL): Promise<Label[]> {
  return database
    .select()
    .from(activities)
    .where(condition)
    .orderBy(activities.isDefault, sql`${activities.name} collate nocase`);
}

/** A place has the symbol and colour of its latest visit's activity. */
function listPlaceLabels(database: Queryable, condition?: SQL): Promise<Label[]> {
  return database
    .select({
      id: places.id,
      name: places.name,
      symbol: activities.symbol,
      color: activities.color,
    })
    .from(places)
    .innerJoin(activities, eq(activities.id, LATEST_ACTIVITY_ID))
    .where(condition)
    .orderBy(desc(VISIT_COUNT));
}

async function listTagLabels(database: Queryable, condition?: SQL): Promise<Label[]> {
  const rows = await database.select().from(tags).where(condition).orderBy(tags.kind, tags.nameKey);
  return rows.map(tag => ({ ...tag, symbol: TAG_SYMBOLS[tag.builtInTransport ?? tag.kind] }));
}
