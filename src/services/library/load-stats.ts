import { and, count, countDistinct, eq, min, type SQL, sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { findTag, listActivities, listTags } from '@/db/repositories/labels';
import { isLiveVisit } from '@/db/repositories/visits';
import { type Activity, type Tag, trips, visits, visitTags } from '@/db/schema';
import type { Usage } from '@/lib/labels/usage';
import { isTargetVisit } from './load-target-history';

export interface TagWithUsage extends Tag {
  usage: Usage;
}

export interface ActivityWithUsage extends Activity {
  usage: Usage;
}

export const NO_USAGE: Usage = { count: 0, durationMs: 0, distanceM: 0 };

const TRIP_USAGE = {
  count: count(),
  durationMs: sql<number>`total(${trips.end} - ${trips.start})`,
  distanceM: sql<number>`total(${trips.distanceM})`,
};

/** The aggregate columns of a `Usage` over visits. The open visit counts up to `now`. */
export function selectVisitUsage(now: number): Record<keyof Usage, SQL<number>> {
  return {
    count: count(),
    durationMs: sql<number>`total(max(0, coalesce(${visits.end}, ${now}) - ${visits.start}))`,
    distanceM: sql<number>`0`,
  };
}

export async function loadActivityUsage(
  database: Queryable,
  now: number,
): Promise<ActivityWithUsage[]> {
  const rows = await database
    .select({ id: visits.activityId, usage: selectVisitUsage(now) })
    .from(visits)
    .where(isLiveVisit)
    .groupBy(visits.activityId);
  return attachUsage(await listActivities(database), rows);
}

export async function loadTagUsage(database: Queryable, now: number): Promise<TagWithUsage[]> {
  const visitRows = await database
    .select({ id: visitTags.tagId, usage: selectVisitUsage(now) })
    .from(visitTags)
    .innerJoin(visits, eq(visits.id, visitTags.visitId))
    .where(isLiveVisit)
    // The unary plus makes SQLite read the links in storage order, which is that of their visits.
    .groupBy(sql`+${visitTags.tagId}`);
  const tripRows = await database
    .select({ id: trips.transportTagId, usage: TRIP_USAGE })
    .from(trips)
    .groupBy(trips.transportTagId);
  return attachUsage(await listTags(database), [...visitRows, ...tripRows]);
}

function attachUsage<Label extends { id: string }>(
  labels: Label[],
  rows: { id: string; usage: Usage }[],
): (Label & { usage: Usage })[] {
  const usageById = new Map(rows.map(row => [row.id, row.usage]));
  return labels.map(label => ({ ...label, usage: usageById.get(label.id) ?? NO_USAGE }));
}

export interface TagDetail {
  tag: Tag;
  usage: Usage;
  placeCount: number;
  /** The start of the first visit or trip, or null without any. */
  firstStart: number | null;
}

/** Resolves to null if the tag was deleted. */
export async function loadTagDetail(
  database: Queryable,
  tagId: string,
  now: number,
): Promise<TagDetail | null> {
  const tag = await findTag(database, tagId);
  if (tag === undefined) return null;
  const [stats] =
    tag.kind === 'transport'
      ? await database
          .select({ usage: TRIP_USAGE, placeCount: sql<number>`0`, firstStart: min(trips.start) })
          .from(trips)
          .where(eq(trips.transportTagId, tagId))
      : await database
          .select({
            usage: selectVisitUsage(now),
            placeCount: countDistinct(visits.placeId),
            firstStart: min(visits.start),
          })
          .from(visits)
          .where(and(isLiveVisit, isTargetVisit({ metric: 'tag', id: tagId })));
  return { tag, usage: NO_USAGE, placeCount: 0, firstStart: null, ...stats };
}
