import { and, type Column, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { Queryable } from '@/db/database';
import { listTimelineVisits } from '@/db/repositories/timeline';
import { isLiveVisit } from '@/db/repositories/visits';
import { trips, visits } from '@/db/schema';
import type { TrendTarget } from '@/lib/insights/trend-target';
import type { ClosedSpan, TimelineVisit } from '@/lib/timeline/types';

export interface Page<Item> {
  items: Item[];
  hasMore: boolean;
}

export function isTargetVisit({ metric, id }: TrendTarget): SQL {
  if (metric === 'activity') return eq(visits.activityId, id);
  if (metric === 'place') return eq(visits.placeId, id);
  return sql`${visits.id} in (select visit_id from visit_tags where tag_id = ${id})`;
}

/** The newest `limit` live visits that match `condition`, newest first. */
export async function loadRecentVisits(
  database: Queryable,
  condition: SQL | undefined,
  limit: number,
): Promise<Page<TimelineVisit>> {
  const rows = await database
    .select({ id: visits.id })
    .from(visits)
    .where(and(isLiveVisit, condition))
    .orderBy(desc(visits.start))
    .limit(limit + 1);
  const ids = rows.slice(0, limit).map(row => row.id);
  const items = await listTimelineVisits(database, inArray(visits.id, ids));
  return { items: items.reverse(), hasMore: rows.length > limit };
}

export interface ListedTrip extends ClosedSpan {
  id: string;
  distanceM: number;
  /** Null where the place has no name, or the trip has no visit at that end. */
  originName: string | null;
  destinationName: string | null;
}

/** The newest `limit` trips that have the transport tag, newest first. */
export async function loadRecentTrips(
  database: Queryable,
  tagId: string,
  limit: number,
): Promise<Page<ListedTrip>> {
  const { id, start, end, startOffsetMin, endOffsetMin, distanceM } = trips;
  const rows = await database
    .select({
      id,
      start,
      end,
      startOffsetMin,
      endOffsetMin,
      distanceM,
      originName: selectPlaceName(trips.fromVisitId),
      destinationName: selectPlaceName(trips.toVisitId),
    })
    .from(trips)
    .where(eq(trips.transportTagId, tagId))
    .orderBy(desc(start))
    .limit(limit + 1);
  return { items: rows.slice(0, limit), hasMore: rows.length > limit };
}

function selectPlaceName(visitId: Column): SQL<string | null> {
  return sql`(select name from places join visits on place_id = places.id where visits.id = ${visitId})`;
}
