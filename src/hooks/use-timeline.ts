import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type DayKey, getRangeInAnyZone } from '@/lib/time/days';
import type { DayRecords } from '@/lib/timeline/build-rows';
import { loadDayRecords, loadRecordedDays } from '@/services/timeline/load-day';
import { useDependencies, useServices } from './contexts';
import { useDatabaseQuery } from './use-database';
import { useSettings } from './use-settings';

/** The previous day's records stay until those of `day` have loaded, so the result names its day. */
export function useDayRecords(day: DayKey): UseQueryResult<{ day: DayKey; records: DayRecords }> {
  const { clock } = useDependencies();
  const { lookups } = useServices();
  useEffect(() => lookups.prioritizeRange(getRangeInAnyZone(day, day)), [lookups, day]);
  return useDatabaseQuery(
    ['dayRecords', day],
    async database => ({ day, records: await loadDayRecords(database, day, clock.getTimeZone()) }),
    { keepsPreviousData: true },
  );
}

/** Those of `days` (ascending) that have a visit or a trip. */
export function useRecordedDays(days: DayKey[], today: DayKey): DayKey[] {
  const { clock } = useDependencies();
  const query = useDatabaseQuery(['recordedDays', days, today], database =>
    loadRecordedDays(database, days, clock.getTime()),
  );
  return query.data ?? [];
}

/** What a visit without weather shows: nothing when the user has switched weather off. */
export function useMissingWeatherStatus(
  weatherStatus: 'pending' | 'done' | 'unavailable',
): 'pending' | 'unavailable' | null {
  const { weatherSource } = useDependencies();
  const { data: settings } = useSettings();
  if (!settings?.weatherLookup) return null;
  return weatherStatus === 'pending' && weatherSource !== null ? 'pending' : 'unavailable';
}
