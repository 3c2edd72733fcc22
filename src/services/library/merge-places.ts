import { and, eq, or } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { refreshCells } from '@/db/repositories/covered-cells';
import { getPlace } from '@/db/repositories/places';
import { findRuleTagId, saveTransportRule } from '@/db/repositories/transport-rules';
import { places, transportRules, visits, widgetConfigs } from '@/db/schema';
import { getMergedRadius } from '@/lib/labels/place-radius';
import { setPlaceDefaultActivity } from './places';

/**
 * Moves everything that refers to `duplicateId` to `placeId`, and deletes the duplicate. The place
 * keeps its position and its own values, and takes the duplicate's where it has none.
 */
export async function mergePlaces(
  transaction: Queryable,
  placeId: string,
  duplicateId: string,
): Promise<void> {
  if (placeId === duplicateId) throw new Error(`Place id=${placeId} cannot merge with itself`);
  const place = await getPlace(transaction, placeId);
  const duplicate = await getPlace(transaction, duplicateId);

  await transaction.update(visits).set({ placeId }).where(eq(visits.placeId, duplicateId));
  await transaction
    .update(widgetConfigs)
    .set({ targetId: placeId })
    .where(and(eq(widgetConfigs.metric, 'place'), eq(widgetConfigs.targetId, duplicateId)));
  await copyTransportRules(transaction, placeId, duplicateId);
  await transaction.delete(places).where(eq(places.id, duplicateId));
  await refreshCells(transaction, [place.cellId, duplicate.cellId]);

  await transaction
    .update(places)
    .set({
      name: place.name ?? duplicate.name,
      city: place.city ?? duplicate.city,
      region: place.region ?? duplicate.region,
      countryCode: place.countryCode ?? duplicate.countryCode,
      lastChosenAt: Math.max(place.lastChosenAt ?? 0, duplicate.lastChosenAt ?? 0) || null,
      radiusM: getMergedRadius(place, duplicate),
    })
    .where(eq(places.id, placeId));
  const activityId = place.defaultActivityId ?? duplicate.defaultActivityId;
  if (activityId !== null) await setPlaceDefaultActivity(transaction, placeId, activityId);
}

/** Where both places have a rule for the same destination, the rule of `placeId` stays. */
async function copyTransportRules(
  transaction: Queryable,
  placeId: string,
  duplicateId: string,
): Promise<void> {
  const { firstPlaceId, secondPlaceId } = transportRules;
  const rules = await transaction
    .select()
    .from(transportRules)
    .where(or(eq(firstPlaceId, duplicateId), eq(secondPlaceId, duplicateId)));
  for (const rule of rules) {
    const otherId = rule.firstPlaceId === duplicateId ? rule.secondPlaceId : rule.firstPlaceId;
    // A rule between the two merged places would otherwise apply to every round trip.
    if (otherId === placeId) continue;
    const pair: [string, string] = [placeId, otherId === duplicateId ? placeId : otherId];
    if ((await findRuleTagId(transaction, pair)) === undefined) {
      await saveTransportRule(transaction, pair, rule.tagId);
    }
  }
}
