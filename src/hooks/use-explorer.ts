import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  type CountryStay,
  getCoverage,
  listCountryStays,
  listCoveredCellIds,
  listPins,
} from '@/db/repositories/explorer';
import type { Pin, VisitFilter } from '@/lib/explorer/pins';
import type { Coverage, ScoreTable } from '@/lib/explorer/score';
import type { Coordinate } from '@/lib/geo/coordinate';
import { loadScoreTable, refreshScoreTable } from '@/services/explorer/score-table';
import { useDependencies, useServices } from './contexts';
import { useIsOnline } from './use-app-state';
import { useDatabaseQuery } from './use-database';

export function usePins({ activityId, minimumRating }: VisitFilter): UseQueryResult<Pin[]> {
  return useDatabaseQuery(
    ['pins', activityId, minimumRating],
    database => listPins(database, { activityId, minimumRating }),
    { keepsPreviousData: true },
  );
}

export function useCoveredCellIds(): UseQueryResult<string[]> {
  return useDatabaseQuery(['coveredCellIds'], listCoveredCellIds);
}

export function useCoverage(): UseQueryResult<Coverage> {
  return useDatabaseQuery(['coverage'], getCoverage);
}

export function useCountryStays(): UseQueryResult<CountryStay[]> {
  const { clock } = useDependencies();
  return useDatabaseQuery(['countryStays'], database =>
    listCountryStays(database, clock.getTime()),
  );
}

/** The last downloaded table, which is refreshed in the background when it is due. */
export function useScoreTable(): UseQueryResult<ScoreTable | null> {
  const dependencies = useDependencies();
  const { database } = useServices();
  const isOnline = useIsOnline();
  useEffect(() => {
    // A failed download keeps the last copy, and is repeated when the map is next opened.
    if (isOnline) refreshScoreTable(database, dependencies).catch(() => undefined);
  }, [database, dependencies, isOnline]);
  return useQuery({ queryKey: ['scoreTable'], queryFn: () => loadScoreTable(dependencies) });
}

export function useLocateUser(): UseMutationResult<Coordinate, Error, void> {
  const { locationSource } = useDependencies();
  return useMutation({
    async mutationFn() {
      const position = await locationSource.requestPosition();
      if (position === null) throw new Error('locationSource.requestPosition returned no position');
      return position;
    },
    meta: { errorMessageKey: 'explorer.noPosition' },
  });
}
