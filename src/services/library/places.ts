import { and, eq } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { places, visits } from '@/db/schema';
import { parseName, PLACE_NAME_RULE } from '@/lib/labels/names';
import { DEFAULT_ACTIVITY_ID } from '@/lib/labels/starter-labels';

export async function renamePlace(
  transaction: Queryable,
  placeId: string,
  name: string,
): Promise<void> {
  await transaction
    .update(places)
    .set({ name: parseName(name, PLACE_NAME_RULE) })
    .where(eq(places.id, placeId));
}

/** Applies to later visits, and to past ones whose activity the user has not chosen. */
export async function setPlaceDefaultActivity(
  transaction: Queryable,
  placeId: string,
  activityId: string | null,
): Promise<void> {
  await transaction
    .update(places)
    .set({ defaultActivityId: activityId })
    .where(eq(places.id, placeId));
  await transaction
    .update(visits)
    .set({ activityId: activityId ?? DEFAULT_ACTIVITY_ID })
    .where(and(eq(visits.placeId, placeId), eq(visits.isActivityChosen, false)));
}

export interface PlaceChanges {
  name?: string;
  radiusM?: number;
}

/** Writes only the given fields. A new radius applies to later stops; stored visits stay. */
export async function updatePlace(
  transaction: Queryable,
  placeId: string,
  { name, radiusM }: PlaceChanges,
): Promise<void> {
  if (name !== undefined) await renamePlace(transaction, placeId, name);
  if (radiusM !== undefined) {
    await transaction.update(places).set({ radiusM }).where(eq(places.id, placeId));
  }
}
