import { eq, inArray, sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { coverCells, uncoverCells } from '@/db/repositories/covered-cells';
import { deleteTrip, insertTrip, replaceTrip } from '@/db/repositories/trips';
import { tags, type Trip, trips, type Visit, visits, visitTags } from '@/db/schema';
import type { Records, VisitRecord } from './records';

/** Makes the database, which holds `before`, hold `after`. Only changed fields are written. */
export async function writeRecords(
  transaction: Queryable,
  before: Records,
  after: Records,
): Promise<void> {
  // The order keeps the unique index of the open visit satisfied after every statement.
  for (const visit of before.visits) {
    if (!after.visits.some(({ id }) => id === visit.id)) await markDeleted(transaction, visit);
  }
  for (const visit of after.visits) {
    const stored = before.visits.find(({ id }) => id === visit.id);
    if (stored !== undefined) await updateVisit(transaction, stored, visit);
  }
  for (const visit of after.visits) {
    if (!before.visits.some(({ id }) => id === visit.id)) await insertVisit(transaction, visit);
  }
  for (const trip of before.trips) {
    if (!after.trips.some(({ id }) => id === trip.id)) await deleteTrip(transaction, trip.id);
  }
  for (const trip of listChanged(after.trips, before.trips)) {
    const stored = before.trips.find(({ id }) => id === trip.id);
    await (stored ? updateTrip(transaction, stored, trip) : insertTrip(transaction, trip));
  }
}

/** The `items` that have no equal among `others`. */
export function listChanged<Item extends { id: string }>(items: Item[], others: Item[]): Item[] {
  return items.filter(item => {
    const other = others.find(({ id }) => id === item.id);
    return other === undefined || Object.keys(getChangedFields(other, item)).length > 0;
  });
}

function getChangedFields<Item extends object>(before: Item, after: Item): Partial<Item> {
  const entries = Object.entries(after).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key as keyof Item]),
  );
  return Object.fromEntries(entries) as Partial<Item>;
}

function toVisitRow({ place, tagIds, ...row }: VisitRecord): Visit {
  return row;
}

async function markDeleted(transaction: Queryable, visit: VisitRecord): Promise<void> {
  await transaction.update(visits).set({ deleted: true }).where(eq(visits.id, visit.id));
  await uncoverCells(transaction, [visit.place.cellId], visit.start);
}

/** Stores a new visit, or restores a deleted one, whose row and tags have remained. */
async function insertVisit(transaction: Queryable, visit: VisitRecord): Promise<void> {
  await transaction
    .insert(visits)
    .values(toVisitRow(visit))
    .onConflictDoUpdate({ target: visits.id, set: { deleted: false } });
  await replaceTags(transaction, visit);
  await coverCells(transaction, [visit.place.cellId], visit.start);
}

async function updateVisit(
  transaction: Queryable,
  before: VisitRecord,
  after: VisitRecord,
): Promise<void> {
  const changes = getChangedFields(toVisitRow(before), toVisitRow(after));
  const isMoved = before.placeId !== after.placeId || before.start !== after.start;
  // Weather that arrived between an edit and its undo is for the wrong place or hour.
  const { weatherId, weatherStatus } = after;
  if (Object.keys(changes).length > 0) {
    await transaction
      .update(visits)
      .set(isMoved ? { ...changes, weatherId, weatherStatus } : changes)
      .where(eq(visits.id, after.id));
  }
  if (before.tagIds.join() !== after.tagIds.join()) await replaceTags(transaction, after);
  if (isMoved) {
    await uncoverCells(transaction, [before.place.cellId], before.start);
    await coverCells(transaction, [after.place.cellId], after.start);
  }
}

async function updateTrip(transaction: Queryable, before: Trip, after: Trip): Promise<void> {
  const changes = getChangedFields(before, after);
  const changesCells = 'start' in changes || 'pathJson' in changes || 'transportTagId' in changes;
  if (changesCells) await replaceTrip(transaction, after);
  else await transaction.update(trips).set(changes).where(eq(trips.id, after.id));
}

/** Skips a tag that has been deleted since the user chose it. */
async function replaceTags(transaction: Queryable, { id, tagIds }: VisitRecord): Promise<void> {
  await transaction.delete(visitTags).where(eq(visitTags.visitId, id));
  await transaction.insert(visitTags).select(
    transaction
      .select({ visitId: sql<string>`${id}`.as('visit_id'), tagId: tags.id })
      .from(tags)
      .where(inArray(tags.id, tagIds)),
  );
}
