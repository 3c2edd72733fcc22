import { and, countDistinct, desc, eq, sql } from 'drizzle-orm';
import { createId } from '@/lib/create-id';
import type { DayRange, Travelogue, TravelogueSummary } from '@/lib/journal/types';
import type { Queryable } from '../database';
import { travelogueBlocks, travelogues, visits } from '../schema';
import { isLiveVisit } from './visits';

const TRAVELOGUE_COLUMNS = {
  id: travelogues.id,
  title: travelogues.title,
  from: travelogues.from,
  to: travelogues.to,
  coverUri: travelogues.coverUri,
};

/** The most recent journey comes first. */
export function listTravelogueSummaries(database: Queryable): Promise<TravelogueSummary[]> {
  return database
    .select({
      ...TRAVELOGUE_COLUMNS,
      placeCount: countDistinct(visits.placeId),
      photoCount: sql<number>`count(${travelogueBlocks.photoUri})`,
    })
    .from(travelogues)
    .leftJoin(travelogueBlocks, eq(travelogueBlocks.travelogueId, travelogues.id))
    .leftJoin(visits, and(eq(visits.id, travelogueBlocks.visitId), isLiveVisit))
    .groupBy(travelogues.id)
    .orderBy(desc(travelogues.from), desc(travelogues.id));
}

export function findTravelogue(database: Queryable, id: string): Promise<Travelogue | undefined> {
  return database.select(TRAVELOGUE_COLUMNS).from(travelogues).where(eq(travelogues.id, id)).get();
}

/** Returns the new travelogue's id. */
export async function createTravelogue(
  database: Queryable,
  fields: DayRange & { title: string },
  now: number,
): Promise<string> {
  const id = createId();
  await database.insert(travelogues).values({ ...fields, id, updatedAt: now });
  return id;
}

export async function updateTravelogue(
  database: Queryable,
  id: string,
  changes: Partial<typeof travelogues.$inferInsert>,
): Promise<void> {
  await database.update(travelogues).set(changes).where(eq(travelogues.id, id));
}

export async function deleteTravelogue(database: Queryable, id: string): Promise<void> {
  await database.delete(travelogues).where(eq(travelogues.id, id));
}
