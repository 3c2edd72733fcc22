import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../database';
import { transportRules } from '../schema';

type PlacePair = [string, string];

export async function findRuleTagId(
  database: Queryable,
  placeIds: PlacePair,
): Promise<string | undefined> {
  const { firstPlaceId, secondPlaceId } = orderPair(placeIds);
  const rule = await database
    .select({ tagId: transportRules.tagId })
    .from(transportRules)
    .where(
      and(
        eq(transportRules.firstPlaceId, firstPlaceId),
        eq(transportRules.secondPlaceId, secondPlaceId),
      ),
    )
    .get();
  return rule?.tagId;
}

export async function saveTransportRule(
  database: Queryable,
  placeIds: PlacePair,
  tagId: string,
): Promise<void> {
  await database
    .insert(transportRules)
    .values({ ...orderPair(placeIds), tagId })
    .onConflictDoUpdate({
      target: [transportRules.firstPlaceId, transportRules.secondPlaceId],
      set: { tagId },
    });
}

function orderPair([left, right]: PlacePair): { firstPlaceId: string; secondPlaceId: string } {
  return left <= right
    ? { firstPlaceId: left, secondPlaceId: right }
    : { firstPlaceId: right, secondPlaceId: left };
}
