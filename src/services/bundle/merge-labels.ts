import { eq } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { insertNewRows } from '@/db/repositories/records';
import { activities, tags } from '@/db/schema';
import { STARTER_ACTIVITIES, TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import { getTagNameKey } from '@/lib/labels/tags';
import type { BundleRecords } from '@/lib/storage/bundle-records';

/** Gives the id under which an incoming record is stored. */
export type IdResolver = (incomingId: string) => string;

interface Label {
  id: string;
  name: string;
  color: string;
  symbol?: string;
  kind?: string;
}

const STARTER_LABELS: Label[] = [
  ...Object.values(STARTER_ACTIVITIES),
  ...Object.values(TRANSPORT_TAGS),
];

export function createIdResolver(replacedIds: Map<string, string>): IdResolver {
  return incomingId => replacedIds.get(incomingId) ?? incomingId;
}

export async function mergeActivities(
  database: Queryable,
  incoming: BundleRecords['activities'],
): Promise<IdResolver> {
  const plan = planLabels(await database.select().from(activities), incoming);
  for (const activity of plan.updated)
    await database.update(activities).set(activity).where(eq(activities.id, activity.id));
  await insertNewRows(database, activities, plan.added);
  return plan.resolveId;
}

export async function mergeTags(
  database: Queryable,
  incoming: BundleRecords['tags'],
): Promise<IdResolver> {
  const rows = incoming.map(tag => ({ ...tag, nameKey: getTagNameKey(tag.name) }));
  const plan = planLabels(await database.select().from(tags), rows);
  for (const { id, name, nameKey, color } of plan.updated)
    await database.update(tags).set({ name, nameKey, color }).where(eq(tags.id, id));
  await insertNewRows(database, tags, plan.added);
  return plan.resolveId;
}

/**
 * An incoming label is a stored one if it has the same id, or else the same kind and name. The
 * stored one wins, unless it is a starter label that the user has never changed.
 */
function planLabels<Incoming extends Label>(
  stored: Label[],
  incoming: Incoming[],
): { added: Incoming[]; updated: Incoming[]; resolveId: IdResolver } {
  const storedById = new Map(stored.map(label => [label.id, label]));
  const idsByKey = new Map(stored.map(label => [getLabelKey(label), label.id]));

  const updated: Incoming[] = [];
  for (const label of incoming) {
    const storedLabel = storedById.get(label.id);
    const isNameFree = (idsByKey.get(getLabelKey(label)) ?? label.id) === label.id;
    if (storedLabel === undefined || !isUnchangedStarter(storedLabel) || !isNameFree) continue;
    idsByKey.delete(getLabelKey(storedLabel));
    idsByKey.set(getLabelKey(label), label.id);
    updated.push(label);
  }

  const added: Incoming[] = [];
  const replacedIds = new Map<string, string>();
  for (const label of incoming.filter(({ id }) => !storedById.has(id))) {
    const storedId = idsByKey.get(getLabelKey(label));
    if (storedId === undefined) added.push(label);
    else replacedIds.set(label.id, storedId);
  }
  return { added, updated, resolveId: createIdResolver(replacedIds) };
}

function getLabelKey({ kind = 'activity', name }: Label): string {
  return `${kind}:${getTagNameKey(name)}`;
}

function isUnchangedStarter(label: Label): boolean {
  const starter = STARTER_LABELS.find(({ id }) => id === label.id);
  return (
    starter?.name === label.name && starter.color === label.color && starter.symbol === label.symbol
  );
}
