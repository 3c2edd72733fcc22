import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { ParseKeys } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  countChanges,
  countEventRecords,
  countVisitsWithoutEvent,
} from '@/db/repositories/calendar';
import type { DeviceCalendar } from '@/lib/interfaces/calendar';
import { LIGHT_COLORS } from '@/lib/theme/colors';
import type { SyncOptions } from '@/services/calendar/sync-settings';
import { useDependencies, useServices } from './contexts';
import { useDatabaseQuery } from './use-database';

const CALENDARS_KEY = ['deviceCalendars'];
const PROGRESS_KEY = ['calendarProgress'];

/** The user can change these in another app, so they are read again on every mount. */
export function useDeviceCalendars(): UseQueryResult<DeviceCalendar[]> {
  const { calendarSink } = useDependencies();
  return useQuery({
    queryKey: CALENDARS_KEY,
    queryFn: () => calendarSink.listCalendars(),
    staleTime: 0,
  });
}

export function useCalendarProgress(): { eventCount: number; pendingCount: number } {
  const { calendar } = useServices();
  const { data, refetch } = useDatabaseQuery(PROGRESS_KEY, async database => ({
    eventCount: await countEventRecords(database),
    pendingCount: await countChanges(database),
  }));
  useEffect(() => {
    // Batches that ran while no screen was subscribed sent no commit notification.
    void refetch();
    return calendar.subscribeToProgress(() => void refetch());
  }, [calendar, refetch]);
  return data ?? { eventCount: 0, pendingCount: 0 };
}

interface SyncPreparation {
  isPermitted: boolean;
  /** The closed visits that have no event. */
  pastVisitCount: number;
}

/** Asks for permission, and finds out whether there are past visits to offer. */
export function usePrepareCalendarSync(): UseMutationResult<SyncPreparation, Error, void> {
  const { calendarSink } = useDependencies();
  const { database } = useServices();
  return useMutation({
    mutationFn: async () => ({
      isPermitted: await calendarSink.requestPermission(),
      pastVisitCount: await countVisitsWithoutEvent(database),
    }),
    meta: { errorMessageKey: 'calendar.requestFailed' },
  });
}

/** Creates a calendar for visits alone, and resolves with its id. */
export function useCreateCalendar(): UseMutationResult<string, Error, void> {
  const { t } = useTranslation();
  const { calendarSink } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      calendarSink.createCalendar(t('calendar.picker.ownCalendar'), LIGHT_COLORS.primary),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: CALENDARS_KEY }),
    meta: { errorMessageKey: null },
  });
}

export function useTurnOnCalendarSync(): UseMutationResult<void, Error, SyncOptions> {
  const { calendar } = useServices();
  return useMutation({ mutationFn: (options: SyncOptions) => calendar.turnOn(options) });
}

export function useTurnOffCalendarSync(): UseMutationResult<void, Error, void> {
  const { calendar } = useServices();
  return useMutation({ mutationFn: () => calendar.turnOff() });
}

export function useChangeCalendar(): UseMutationResult<void, Error, string> {
  const { calendar } = useServices();
  return useMutation({ mutationFn: (calendarId: string) => calendar.changeCalendar(calendarId) });
}

/** `errorMessageKey` is the toast for a failure, or null when the screen shows it. */
export function useRemoveCalendarEvents(
  errorMessageKey: ParseKeys | null,
): UseMutationResult<void, Error, void> {
  const { calendar } = useServices();
  return useMutation({
    mutationFn: () => calendar.removeAllEvents(),
    meta: { errorMessageKey },
  });
}
