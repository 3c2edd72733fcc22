import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  deleteWidgetConfig,
  listWidgetConfigs,
  saveWidgetConfig,
} from '@/db/repositories/widget-configs';
import { createForecast, type WidgetSeries } from '@/lib/widgets/series';
import type { WidgetConfig } from '@/lib/widgets/widget-config';
import { loadWidgetSeries } from '@/services/widgets/load-series';
import { useFormatter } from './contexts';
import { useDatabaseMutation, useDatabaseQuery } from './use-database';
import { useNow } from './use-now';

export function useWidgetConfigs(): UseQueryResult<WidgetConfig[]> {
  return useDatabaseQuery(['widgetConfigs'], listWidgetConfigs);
}

/** `config` need not be saved. */
export function useWidgetSeries(config: WidgetConfig): UseQueryResult<WidgetSeries> {
  const { today, timeZone } = useNow();
  const { firstWeekday } = useFormatter();
  return useDatabaseQuery(
    ['widgetSeries', config, today, timeZone, firstWeekday],
    database => loadWidgetSeries(database, config, createForecast(today, timeZone), firstWeekday),
    { keepsPreviousData: true },
  );
}

export function useSaveWidget(): UseMutationResult<void, Error, WidgetConfig> {
  return useDatabaseMutation(saveWidgetConfig);
}

export function useRemoveWidget(): UseMutationResult<void, Error, string> {
  return useDatabaseMutation(deleteWidgetConfig);
}
