import { eq } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { listActivities } from '@/db/repositories/labels';
import { activities, type Activity, visits } from '@/db/schema';
import { createId } from '@/lib/create-id';
import type { ActivityDraft } from '@/lib/labels/activities';
import { getActivityNameRule, parseName } from '@/lib/labels/names';
import { DEFAULT_ACTIVITY_ID } from '@/lib/labels/starter-labels';
import { isSingleSymbol } from '@/lib/labels/symbols';

/** Creates an activity, or updates the one with `draft.id`. */
export async function saveActivity(
  transaction: Queryable,
  draft: ActivityDraft,
): Promise<Activity> {
  const { id = createId(), symbol, color } = draft;
  if (!isSingleSymbol(symbol)) {
    throw new Error(`Invalid symbol=${JSON.stringify(symbol)}: expected one character`);
  }
  const name = parseName(draft.name, getActivityNameRule(await listActivities(transaction), id));
  const fields = { name, symbol: symbol.trim(), color };
  return transaction
    .insert(activities)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: activities.id, set: fields })
    .returning()
    .get();
}

/** Moves the activity's visits to the default activity. Places that had it lose their default. */
export async function deleteActivity(transaction: Queryable, activityId: string): Promise<void> {
  if (activityId === DEFAULT_ACTIVITY_ID) {
    throw new Error(`Default activity id=${activityId} cannot be deleted`);
  }
  await transaction
    .update(visits)
    .set({ activityId: DEFAULT_ACTIVITY_ID, isActivityChosen: false })
    .where(eq(visits.activityId, activityId));
  await transaction.delete(activities).where(eq(activities.id, activityId));
}
