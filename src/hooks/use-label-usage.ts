import type { UseQueryResult } from '@tanstack/react-query';
import {
  type ActivityWithUsage,
  loadActivityUsage,
  loadTagDetail,
  loadTagUsage,
  type TagDetail,
  type TagWithUsage,
} from '@/services/library/load-stats';
import { useDependencies } from './contexts';
import { useDatabaseQuery } from './use-database';

export type { ActivityWithUsage, TagDetail, TagWithUsage };

export function useActivityUsage(): UseQueryResult<ActivityWithUsage[]> {
  const { clock } = useDependencies();
  return useDatabaseQuery(['activityUsage'], database =>
    loadActivityUsage(database, clock.getTime()),
  );
}

export function useTagUsage(): UseQueryResult<TagWithUsage[]> {
  const { clock } = useDependencies();
  return useDatabaseQuery(['tagUsage'], database => loadTagUsage(database, clock.getTime()));
}

export function useTagDetail(tagId: string): UseQueryResult<TagDetail | null> {
  const { clock } = useDependencies();
  return useDatabaseQuery(['tagDetail', tagId], database =>
    loadTagDetail(database, tagId, clock.getTime()),
  );
}
