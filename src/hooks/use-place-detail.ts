import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { PlaceLabel } from '@/lib/timeline/types';
import {
  listMergeCandidates,
  loadPlaceDetail,
  type MergeCandidate,
  type PlaceDetail,
} from '@/services/library/load-place';
import { mergePlaces } from '@/services/library/merge-places';
import { type PlaceChanges, setPlaceDefaultActivity, updatePlace } from '@/services/library/places';
import { useDependencies } from './contexts';
import { useDatabaseMutation, useDatabaseQuery } from './use-database';

export type { MergeCandidate, PlaceChanges, PlaceDetail };

export function usePlaceDetail(placeId: string): UseQueryResult<PlaceDetail | null> {
  const { clock } = useDependencies();
  return useDatabaseQuery(['placeDetail', placeId], database =>
    loadPlaceDetail(database, placeId, clock.getTime()),
  );
}

export function useUpdatePlace(placeId: string): UseMutationResult<void, Error, PlaceChanges> {
  return useDatabaseMutation((transaction, changes: PlaceChanges) =>
    updatePlace(transaction, placeId, changes),
  );
}

export function useSetDefaultActivity(
  placeId: string,
): UseMutationResult<void, Error, string | null> {
  return useDatabaseMutation((transaction, activityId: string | null) =>
    setPlaceDefaultActivity(transaction, placeId, activityId),
  );
}

export function useMergeCandidates(place: PlaceLabel): UseQueryResult<MergeCandidate[]> {
  return useDatabaseQuery(['mergeCandidates', place.id], database =>
    listMergeCandidates(database, place),
  );
}

/** The mutation takes the id of the duplicate. */
export function useMergePlaces(placeId: string): UseMutationResult<void, Error, string> {
  return useDatabaseMutation((transaction, duplicateId: string) =>
    mergePlaces(transaction, placeId, duplicateId),
  );
}
