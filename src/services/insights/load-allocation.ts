import type { Queryable } from '@/db/database';
import { listActivityTotals } from '@/db/repositories/time-totals';
import type { ActivityTotal } from '@/lib/insights/totals';
import type { TimeRange } from '@/lib/time/days';

/** Visit time inside `range` by activity, longest first. The open visit counts up to `now`. */
export function loadTimeAllocation(
  database: Queryable,
  range: TimeRange,
  now: number,
): Promise<ActivityTotal[]> {
  return listActivityTotals(database, range, now);
}
