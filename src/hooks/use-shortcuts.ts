import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import {
  listCommandsNeedingPlace,
  listPlaceIdsAround,
  saveCommandOutcome,
} from '@/db/repositories/shortcut-commands';
import { createId } from '@/lib/create-id';
import type { ActivityTotal } from '@/lib/insights/totals';
import type { TargetLabel } from '@/lib/insights/trend-target';
import type { CommandAction, CommandOutcome, ShortcutCommand } from '@/lib/shortcuts/commands';
import { getRangeInZone } from '@/lib/time/days';
import { applyCommandAtPlace } from '@/location/shortcuts/apply-commands';
import { loadTimeAllocation } from '@/services/insights/load-allocation';
import { loadTargetLabel } from '@/services/insights/load-target';
import { useDependencies, useServices } from './contexts';
import { useDatabaseMutation, useDatabaseQuery } from './use-database';
import { useNow } from './use-now';

export function useRunCommand(): UseMutationResult<CommandOutcome, Error, CommandAction> {
  const { clock } = useDependencies();
  const { recorder } = useServices();
  return useMutation({
    mutationFn: (action: CommandAction) =>
      recorder.runCommand({ id: createId(), action, timestamp: clock.getTime() }),
  });
}

export function useTodayActivities(): UseQueryResult<ActivityTotal[]> {
  const { now, today, timeZone } = useNow();
  return useDatabaseQuery(
    ['todayActivities', now, timeZone],
    database =>
      loadTimeAllocation(
        database,
        getRangeInZone({ firstDay: today, lastDay: today }, timeZone),
        now,
      ),
    { keepsPreviousData: true },
  );
}

export function useCommandsNeedingPlace(): UseQueryResult<ShortcutCommand[]> {
  return useDatabaseQuery(['commandsNeedingPlace'], listCommandsNeedingPlace);
}

/** The places that the user visited closest to `time`. */
export function usePlacesAround(time: number): UseQueryResult<TargetLabel[]> {
  return useDatabaseQuery(['placesAround', time], async database => {
    const ids = await listPlaceIdsAround(database, time);
    const labels = await Promise.all(
      ids.map(id => loadTargetLabel(database, { metric: 'place', id })),
    );
    return labels.filter(label => label !== null);
  });
}

export function useApplyCommandAtPlace(
  command: ShortcutCommand,
): UseMutationResult<void, Error, string> {
  const { clock } = useDependencies();
  const { database, recorder } = useServices();
  return useMutation({
    mutationFn: (placeId: string) =>
      recorder.runExclusive(() => applyCommandAtPlace(database, clock, command, placeId)),
  });
}

export function useDiscardCommand(): UseMutationResult<void, Error, ShortcutCommand> {
  return useDatabaseMutation((transaction, command: ShortcutCommand) =>
    saveCommandOutcome(transaction, command, 'discarded'),
  );
}
