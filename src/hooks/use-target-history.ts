import type { UseQueryResult } from '@tanstack/react-query';
import type { TrendTarget } from '@/lib/insights/trend-target';
import type { TimelineVisit } from '@/lib/timeline/types';
import {
  isTargetVisit,
  type ListedTrip,
  loadRecentTrips,
  loadRecentVisits,
  type Page,
} from '@/services/library/load-target-history';
import { useDatabaseQuery } from './use-database';

export type { ListedTrip };

export function useTargetVisits(
  target: TrendTarget,
  limit: number,
): UseQueryResult<Page<TimelineVisit>> {
  return useDatabaseQuery(
    ['targetVisits', target, limit],
    database => loadRecentVisits(database, isTargetVisit(target), limit),
    { keepsPreviousData: true },
  );
}

export function useTagTrips(tagId: string, limit: number): UseQueryResult<Page<ListedTrip>> {
  return useDatabaseQuery(
    ['tagTrips', tagId, limit],
    database => loadRecentTrips(database, tagId, limit),
    { keepsPreviousData: true },
  );
}
