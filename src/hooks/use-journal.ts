import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  createTravelogue,
  deleteTravelogue,
  listTravelogueSummaries,
} from '@/db/repositories/travelogues';
import type { DayRange, TravelogueContent, TravelogueSummary } from '@/lib/journal/types';
import type { TimelineVisit } from '@/lib/timeline/types';
import { loadTravelogue, loadVisitsInRange } from '@/services/journal/load-travelogue';
import { useDependencies, useServices } from './contexts';
import { useDatabaseMutation, useDatabaseQuery } from './use-database';

export function useTravelogues(): UseQueryResult<TravelogueSummary[]> {
  return useDatabaseQuery(['travelogues'], listTravelogueSummaries);
}

export function getTravelogueQueryKey(travelogueId: string): string[] {
  return ['travelogue', travelogueId];
}

export function useTravelogue(travelogueId: string): UseQueryResult<TravelogueContent | null> {
  return useDatabaseQuery(getTravelogueQueryKey(travelogueId), database =>
    loadTravelogue(database, travelogueId),
  );
}

export function useVisitsInRange(
  { from, to }: DayRange,
  isEnabled = true,
): UseQueryResult<TimelineVisit[]> {
  return useDatabaseQuery(
    ['travelogueVisits', from, to],
    database => loadVisitsInRange(database, { from, to }),
    { isEnabled },
  );
}

/** Resolves to the new travelogue's id. */
export function useCreateTravelogue(): UseMutationResult<
  string,
  Error,
  DayRange & { title: string }
> {
  const { clock } = useDependencies();
  return useDatabaseMutation((transaction, fields) =>
    createTravelogue(transaction, fields, clock.getTime()),
  );
}

export function useDeleteTravelogue(): UseMutationResult<void, Error, string> {
  const { journal } = useServices();
  return useDatabaseMutation((transaction, travelogueId) => {
    journal.scheduleCleanUp();
    return deleteTravelogue(transaction, travelogueId);
  });
}
