import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { TripDetail, VisitDetail } from '@/lib/editing/types';
import { loadTripDetail, loadVisitDetail } from '@/services/editing/load-details';
import {
  deleteVisit,
  endOpenVisit,
  type MergeResult,
  mergeVisits,
  splitVisit,
} from '@/services/editing/restructure-visits';
import { type SaveRequest, type SaveResult, saveVisit } from '@/services/editing/save-visit';
import { setTripTransport } from '@/services/editing/set-transport';
import { type AppliedEdit, undoEdit } from '@/services/editing/undo';
import { useDependencies } from './contexts';
import { useDatabaseMutation, useDatabaseQuery } from './use-database';

export type { AppliedEdit };

export function useVisitDetail(visitId: string): UseQueryResult<VisitDetail | null> {
  return useDatabaseQuery(['visitDetail', visitId], database => loadVisitDetail(database, visitId));
}

export function useTripDetail(tripId: string): UseQueryResult<TripDetail | null> {
  return useDatabaseQuery(['tripDetail', tripId], database => loadTripDetail(database, tripId));
}

export function useSaveVisit(): UseMutationResult<SaveResult, Error, SaveRequest> {
  const { clock } = useDependencies();
  return useDatabaseMutation((transaction, request: SaveRequest) =>
    saveVisit(transaction, request, clock.getTime()),
  );
}

export function useDeleteVisit(visitId: string): UseMutationResult<AppliedEdit, Error, void> {
  return useDatabaseMutation(transaction => deleteVisit(transaction, visitId));
}

/** The input is the id of the neighbour. */
export function useMergeVisits(visitId: string): UseMutationResult<MergeResult, Error, string> {
  return useDatabaseMutation((transaction, neighborId: string) =>
    mergeVisits(transaction, visitId, neighborId),
  );
}

/** The input is the time of the split. */
export function useSplitVisit(visitId: string): UseMutationResult<AppliedEdit, Error, number> {
  const { clock } = useDependencies();
  return useDatabaseMutation((transaction, time: number) =>
    splitVisit(transaction, visitId, time, clock.getTime()),
  );
}

export function useEndOpenVisit(): UseMutationResult<AppliedEdit | null, Error, void> {
  const { clock } = useDependencies();
  return useDatabaseMutation(transaction => endOpenVisit(transaction, clock.getTime()));
}

export function useUndoEdit(): UseMutationResult<boolean, Error, AppliedEdit> {
  return useDatabaseMutation(undoEdit);
}

/** The input is the id of the transport tag. */
export function useSetTripTransport(tripId: string): UseMutationResult<void, Error, string> {
  return useDatabaseMutation((transaction, tagId: string) =>
    setTripTransport(transaction, tripId, tagId),
  );
}
