import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { TimelineVisit } from '@/lib/timeline/types';
import type { Page } from '@/services/library/load-target-history';
import { loadSearchIndex, searchVisits } from '@/services/library/search';
import { useServices } from './contexts';
import { useDatabaseQuery } from './use-database';

/** The previous results stay until the new ones have loaded, so they name their own terms. */
export interface SearchResults extends Page<TimelineVisit> {
  terms: string[];
}

interface SearchQuery {
  data: SearchResults | undefined;
  isError: boolean;
  refetch: () => unknown;
}

export function useSearch(terms: string[], limit: number): SearchQuery {
  const { database } = useServices();
  const indexQuery = useDatabaseQuery(['searchIndex'], loadSearchIndex);
  const index = indexQuery.data;
  const resultQuery = useQuery({
    queryKey: ['search', terms, limit, indexQuery.dataUpdatedAt],
    queryFn: index
      ? async () => ({ terms, ...(await searchVisits(database, index, terms, limit)) })
      : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return {
    data: resultQuery.data,
    isError: indexQuery.isError || resultQuery.isError,
    refetch: indexQuery.refetch,
  };
}
