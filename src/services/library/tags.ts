import { and, eq } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { findTag, listTags } from '@/db/repositories/labels';
import { replaceTrip } from '@/db/repositories/trips';
import { type Tag, tags, trips } from '@/db/schema';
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
  for (const transport of AUTOMATIC_TRANSPORTS) {
    const isAffected = and(
      eq(trips.transportTagId, tagId),
      eq(trips.automaticTransport, transport),
    );
    const changes = { transportTagId: TRANSPORT_TAGS[transport].id, isTransportChosen: false };
    if (transport === 'flying') {
      // Only these trips change their cells: a custom transport covers cells, and a flight none.
      for (const trip of await transaction.select().from(trips).where(isAffected)) {
        await replaceTrip(transaction, { ...trip, ...changes });
      }
    } else {
      await transaction.update(trips).set(changes).where(isAffected);
    }
  }
}
