import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createPlaceChoice, type NewPlaceFields } from '@/lib/editing/place-choices';
import type { PlaceChoice } from '@/lib/editing/types';
import type { Coordinate } from '@/lib/geo/coordinate';
import { estimatePosition, listPlaceChoices } from '@/services/editing/load-places';
import { useDependencies } from './contexts';
import { useDatabaseQuery } from './use-database';

const UNKNOWN_POSITION = { lat: 0, lon: 0 };

export function usePlaceChoices(): UseQueryResult<PlaceChoice[]> {
  return useDatabaseQuery(['placeChoices'], listPlaceChoices);
}

export function useEstimatedPosition(time: number): UseQueryResult<Coordinate | null> {
  return useDatabaseQuery(['estimatedPosition', time], database =>
    estimatePosition(database, time),
  );
}

export function useCreatePlaceChoice(): (fields: NewPlaceFields) => PlaceChoice {
  const { clock } = useDependencies();
  return fields => createPlaceChoice(fields, clock.getTimeZone(), clock.getTime());
}

/** Asks the system geocoder. Commits do not repeat the request. */
export function usePlaceSearch(
  text: string,
  near: Coordinate | null,
): UseQueryResult<PlaceChoice[]> {
  const { geocoder } = useDependencies();
  const createChoice = useCreatePlaceChoice();
  return useQuery({
    queryKey: ['placeSearch', text, near],
    staleTime: 'static',
    async queryFn() {
      const result = await geocoder.searchPlaces(text, near ?? UNKNOWN_POSITION);
      if (result.status === 'not_found') return [];
      if (result.status !== 'found')
        throw new Error(`searchPlaces returned status=${result.status}`);
      return result.value.map(address =>
        createChoice({ ...address, name: address.name ?? address.city }),
      );
    },
  });
}
