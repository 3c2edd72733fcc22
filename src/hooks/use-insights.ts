import type { UseQueryResult } from '@tanstack/react-query';
import type { Period } from '@/lib/insights/periods';
import type { Overview, Total, Trend } from '@/lib/insights/totals';
import type { TargetLabel, TrendTarget } from '@/lib/insights/trend-target';
import { type DayKey, getRangeInZone } from '@/lib/time/days';
import { MINUTE_MS } from '@/lib/time/durations';
import { loadFirstRecordedDay, loadOverview } from '@/services/insights/load-overview';
import { listTargetLabels, loadTargetLabel } from '@/services/insights/load-target';
import { loadOverallTotal, loadPeriodTrend } from '@/services/insights/load-trend';
import { useDependencies, useFormatter } from './contexts';
import { useDatabaseQuery } from './use-database';
import { useNow } from './use-now';

/** The clock for a query that counts the open visit. `clockKey` changes once a minute. */
function useQueryClock(): { clockKey: unknown; timeZone: string; getTime: () => number } {
  const { clock } = useDependencies();
  const { now, timeZone } = useNow();
  return {
    clockKey: [Math.floor(now / MINUTE_MS), timeZone],
    timeZone,
    getTime: () => clock.getTime(),
  };
}

export function useOverview(period: Period): UseQueryResult<Overview> {
  const { clockKey, timeZone, getTime } = useQueryClock();
  return useDatabaseQuery(
    ['overview', period, clockKey],
    database => loadOverview(database, getRangeInZone(period, timeZone), getTime()),
    { keepsPreviousData: true },
  );
}

/** The previous trend stays until the new one has loaded, so the result names its period. */
export function useTrend(
  target: TrendTarget,
  period: Period,
): UseQueryResult<{ period: Period; trend: Trend }> {
  const { clockKey, timeZone, getTime } = useQueryClock();
  const { firstWeekday } = useFormatter();
  return useDatabaseQuery(
    ['trend', target.metric, target.id, period, firstWeekday, clockKey],
    async database => {
      const context = { target, now: getTime(), timeZone, firstWeekday };
      return { period, trend: await loadPeriodTrend(database, period, context) };
    },
    { keepsPreviousData: true },
  );
}

export function useOverallTotal(
  target: TrendTarget,
): UseQueryResult<Total & { countsTrips: boolean }> {
  const { clockKey, getTime } = useQueryClock();
  return useDatabaseQuery(
    ['overallTotal', target.metric, target.id, clockKey],
    database => loadOverallTotal(database, target, getTime()),
    { keepsPreviousData: true },
  );
}

export function useFirstRecordedDay(timeZone: string): UseQueryResult<DayKey | null> {
  return useDatabaseQuery(['firstRecordedDay', timeZone], database =>
    loadFirstRecordedDay(database, timeZone),
  );
}

/** The label of `target`; of `fallback` if `target` is null or was deleted; or else null. */
export function useTargetLabel(
  target: TrendTarget | null,
  fallback: TrendTarget | null = null,
): UseQueryResult<TargetLabel | null> {
  return useDatabaseQuery(
    ['targetLabel', target, fallback],
    async database =>
      (target && (await loadTargetLabel(database, target))) ??
      (fallback && (await loadTargetLabel(database, fallback))),
    { keepsPreviousData: true },
  );
}

export function useTargetLabels(metric: TrendTarget['metric']): UseQueryResult<TargetLabel[]> {
  return useDatabaseQuery(['targetLabels', metric], database => listTargetLabels(database, metric));
}
