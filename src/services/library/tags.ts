import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { refreshCells } from '@/db/repositories/covered-cells';
import { findTag, listTags } from '@/db/repositories/labels';
import { type Tag, tags, tripCells, trips } from '@/db/schema';
import { createId } from '@/lib/create-id';
import { AUTOMATIC_TRANSPORTS } from '@/lib/detection/transport';
import { getTagNameRule, parseName } from '@/lib/labels/names';
import { TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import { getTagNameKey, type TagDraft } from '@/lib/labels/tags';

/** Creates a tag, or updates the one with `draft.id`. */
export async function saveTag(transaction: Queryable, draft: TagDraft): Promise<Tag> {
  const { id = createId(), kind, color } = draft;
  const allTags = await listTags(transaction);
  const storedKind = allTags.find(tag => tag.id === id)?.kind ?? kind;
  if ((storedKind === 'transport') !== (kind === 'transport')) {
    throw new Error(`Tag id=${id} cannot change from kind=${storedKind} to kind=${kind}`);
  }
  const name = parseName(draft.name, getTagNameRule(allTags, kind, id));
  const fields = { name, nameKey: getTagNameKey(name), kind, color };
  return transaction
    .insert(tags)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: tags.id, set: fields })
    .returning()
    .get();
}

/** Deletes a tag. Its visit links and transport rules cascade; its visits and trips stay. */
export async function deleteTag(transaction: Queryable, tagId: string): Promise<void> {
  const tag = await findTag(transaction, tagId);
  if (tag?.builtInTransport) throw new Error(`Built-in tag id=${tagId} cannot be deleted`);
  if (tag?.kind === 'transport') await restoreAutomaticTransport(transaction, tagId);
  await transaction.delete(tags).where(eq(tags.id, tagId));
}

async function restoreAutomaticTransport(transaction: Queryable, tagId: string): Promise<void> {
  const hasTag = eq(trips.transportTagId, tagId);
  // A trip with a custom tag covers cells as ground travel does. A flight covers none.
  const flightIds = transaction
    .select({ id: trips.id })
    .from(trips)
    .where(and(hasTag, eq(trips.automaticTransport, 'flying')));
  const removedCells = await transaction
    .delete(tripCells)
    .where(inArray(tripCells.tripId, flightIds))
    .returning({ cellId: tripCells.cellId });
  await refreshCells(transaction, [...new Set(removedCells.map(({ cellId }) => cellId))]);

  for (const transport of AUTOMATIC_TRANSPORTS) {
    await transaction
      .update(trips)
      .set({ transportTagId: TRANSPORT_TAGS[transport].id })
      .where(and(hasTag, eq(trips.automaticTransport, transport)));
  }
}
