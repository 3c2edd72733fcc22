import type { UseQueryResult } from '@tanstack/react-query';
import { listWidgetConfigs } from '@/db/repositories/widget-configs';
import type { WidgetConfig } from '@/lib/widgets/widget-config';
import { useDatabaseQuery } from './use-database';

export function useWidgetConfigs(): UseQueryResult<WidgetConfig[]> {
  return useDatabaseQuery(['widgetConfigs'], listWidgetConfigs);
}
