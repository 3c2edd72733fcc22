import { and, eq, inArray, max, notInArray, type SQL } from 'drizzle-orm';
import { createId } from '@/lib/create-id';
import type { Queryable } from '../database';
import { travelogueBlocks, visits } from '../schema';

/** Keeps a statement below SQLite's limit on bound parameters. */
const INSERT_BATCH_SIZE = 500;

export type BlockRow = typeof travelogueBlocks.$inferSelect;
export type NewBlock = Pick<BlockRow, 'type'> & Partial<Omit<BlockRow, 'travelogueId' | 'order'>>;

export function listBlockRows(database: Queryable, travelogueId: string): Promise<BlockRow[]> {
  return database
    .select()
    .from(travelogueBlocks)
    .where(isInTravelogue(travelogueId))
    .orderBy(travelogueBlocks.order);
}

/** Matches the visits, deleted ones included, that have a block in the travelogue. */
export function isVisitInTravelogue(database: Queryable, travelogueId: string): SQL {
  const visitIds = database
    .select({ id: travelogueBlocks.visitId })
    .from(travelogueBlocks)
    .where(isInTravelogue(travelogueId));
  return inArray(visits.id, visitIds);
}

export async function appendBlocks(
  database: Queryable,
  travelogueId: string,
  blocks: NewBlock[],
): Promise<void> {
  const [last] = await database
    .select({ order: max(travelogueBlocks.order) })
    .from(travelogueBlocks)
    .where(isInTravelogue(travelogueId));
  const firstOrder = (last?.order ?? -1) + 1;
  const rows = blocks.map((block, index) => ({
    id: createId(),
    ...block,
    travelogueId,
    order: firstOrder + index,
  }));
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    await database.insert(travelogueBlocks).values(rows.slice(start, start + INSERT_BATCH_SIZE));
  }
}

/** Moves a block so that it has `toIndex` blocks before it. */
export async function moveBlock(
  database: Queryable,
  travelogueId: string,
  blockId: string,
  toIndex: number,
): Promise<void> {
  const rows = await listBlockRows(database, travelogueId);
  const ids = rows.map(row => row.id).filter(id => id !== blockId);
  ids.splice(toIndex, 0, blockId);
  // The blocks exchange the existing `order` values, so only those that moved are written.
  for (const [index, row] of rows.entries()) {
    const id = ids[index];
    if (id !== undefined && id !== row.id) await updateBlock(database, id, { order: row.order });
  }
}

export async function updateBlock(
  database: Queryable,
  blockId: string,
  changes: Partial<BlockRow>,
): Promise<void> {
  await database.update(travelogueBlocks).set(changes).where(eq(travelogueBlocks.id, blockId));
}

/**
 * Points the blocks of `fromVisitId` at `toVisitId`, except in a travelogue that already has that
 * visit. Returns the changed rows as they were before.
 */
export async function reassignVisitBlocks(
  database: Queryable,
  fromVisitId: string,
  toVisitId: string,
): Promise<BlockRow[]> {
  const { travelogueId, visitId } = travelogueBlocks;
  const excludedIds = database
    .select({ travelogueId })
    .from(travelogueBlocks)
    .where(eq(visitId, toVisitId));
  const rows = await database
    .select()
    .from(travelogueBlocks)
    .where(and(eq(visitId, fromVisitId), notInArray(travelogueId, excludedIds)));
  for (const row of rows) await updateBlock(database, row.id, { visitId: toVisitId });
  return rows;
}

export async function deleteBlock(database: Queryable, blockId: string): Promise<void> {
  await database.delete(travelogueBlocks).where(eq(travelogueBlocks.id, blockId));
}

export async function deleteEmptyTextBlocks(
  database: Queryable,
  travelogueId: string,
): Promise<void> {
  const isEmptyText = and(eq(travelogueBlocks.type, 'text'), eq(travelogueBlocks.text, ''));
  await database.delete(travelogueBlocks).where(and(isInTravelogue(travelogueId), isEmptyText));
}

function isInTravelogue(travelogueId: string): SQL {
  return eq(travelogueBlocks.travelogueId, travelogueId);
}
