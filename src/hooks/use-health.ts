import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { buildHealthSeries, getChartRange, type HealthSeries } from '@/lib/health/daily-series';
import type { LocalSleepSession } from '@/lib/health/sleep';
import type { Period } from '@/lib/insights/periods';
import type { DailyTotal, HealthMetric } from '@/lib/interfaces/health';
import type { DayRange } from '@/lib/time/days';
import type { HealthConnection } from '@/runtime/health';
import { loadHealthTotals, loadSleepSessions } from '@/services/health/load-health';
import { useDependencies, useFormatter, useServices } from './contexts';
import { useIsForeground } from './use-app-state';
import { useDatabaseQuery } from './use-database';
import { useSettings } from './use-settings';

/** None while health sync is off; undefined until the permissions have been read. */
export function useReadableMetrics(): HealthMetric[] | undefined {
  const { healthSource } = useDependencies();
  const isSyncOn = useSettings().data?.healthSync ?? false;
  const isForeground = useIsForeground();
  // Permissions change in the system settings, so they are read again on each return to the app.
  const { data } = useQuery({
    queryKey: ['readableHealthMetrics'],
    queryFn: () => healthSource.listReadableMetrics(),
    enabled: isSyncOn && isForeground,
    staleTime: 0,
    refetchOnMount: false,
  });
  return isSyncOn ? data : [];
}

export function useConnectHealth(): UseMutationResult<HealthConnection, Error, void> {
  const { health } = useServices();
  return useMutation({
    mutationFn: () => health.connect(),
    meta: { errorMessageKey: 'health.sync.failed' },
  });
}

/** The days of `range` that have data; none without permission for `metric`. */
export function useHealthTotals(
  metric: HealthMetric,
  { firstDay, lastDay }: DayRange,
): DailyTotal[] {
  const isEnabled = useReadableMetrics()?.includes(metric) ?? false;
  const { data } = useDatabaseQuery(
    ['healthTotals', metric, firstDay, lastDay],
    database => loadHealthTotals(database, metric, { firstDay, lastDay }),
    { isEnabled },
  );
  return (isEnabled && data) || [];
}

/** Null without permission or without data in `period`. */
export function useHealthSeries(metric: HealthMetric, period: Period): HealthSeries | null {
  const { firstWeekday } = useFormatter();
  const isEnabled = useReadableMetrics()?.includes(metric) ?? false;
  const { data } = useDatabaseQuery(
    ['healthSeries', metric, period, firstWeekday],
    async database => {
      const totals = await loadHealthTotals(database, metric, getChartRange(period));
      return buildHealthSeries(totals, period, firstWeekday);
    },
    { isEnabled, keepsPreviousData: true },
  );
  return isEnabled && data?.dates.length ? data : null;
}

/** The sessions that ended on a day of `range`; none without permission. */
export function useSleepSessions({ firstDay, lastDay }: DayRange): LocalSleepSession[] {
  const { clock } = useDependencies();
  const isEnabled = useReadableMetrics()?.includes('sleep') ?? false;
  const { data } = useDatabaseQuery(
    ['sleepSessions', firstDay, lastDay],
    database => loadSleepSessions(database, { firstDay, lastDay }, clock.getTimeZone()),
    { isEnabled, keepsPreviousData: true },
  );
  return (isEnabled && data) || [];
}
