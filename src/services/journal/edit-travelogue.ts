import type { Queryable } from '@/db/database';
import {
  appendBlocks,
  listBlockRows,
  moveBlock,
  updateBlock,
} from '@/db/repositories/travelogue-blocks';
import { updateTravelogue } from '@/db/repositories/travelogues';
import { normalizeTitle } from '@/lib/journal/text-edits';
import type { Block, TextEdits } from '@/lib/journal/types';

/** A blank title is stored as `untitledTitle`. */
export async function saveTextEdits(
  transaction: Queryable,
  travelogueId: string,
  edits: TextEdits,
  untitledTitle: string,
): Promise<void> {
  if (edits.title !== undefined) {
    const title = normalizeTitle(edits.title) || untitledTitle;
    await updateTravelogue(transaction, travelogueId, { title });
  }
  for (const [blockId, text] of Object.entries(edits.blockTexts)) {
    await updateBlock(transaction, blockId, { text });
  }
}

/** Appends a block for each of `visitIds` that the travelogue does not have yet. */
export async function addVisitBlocks(
  transaction: Queryable,
  travelogueId: string,
  visitIds: string[],
): Promise<void> {
  const rows = await listBlockRows(transaction, travelogueId);
  const addedIds = new Set(rows.map(row => row.visitId));
  const newIds = visitIds.filter(visitId => !addedIds.has(visitId));
  await appendBlocks(
    transaction,
    travelogueId,
    newIds.map(visitId => ({ type: 'visit', visitId })),
  );
}

/** Puts a removed block back at `index`. */
export async function restoreBlock(
  transaction: Queryable,
  travelogueId: string,
  block: Block,
  index: number,
): Promise<void> {
  await appendBlocks(transaction, travelogueId, [block]);
  await moveBlock(transaction, travelogueId, block.id, index);
}
