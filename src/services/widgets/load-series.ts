import type { Queryable } from '@/db/database';
import { findOpenVisit } from '@/db/repositories/visits';
import { listWidgetConfigs } from '@/db/repositories/widget-configs';
import type { SnapshotSource } from '@/lib/widgets/build-snapshot';
import { BAR_COUNTS, type DaySeries, type Forecast, type WidgetSeries } from '@/lib/widgets/series';
import { getWidgetTarget, type WidgetConfig } from '@/lib/widgets/widget-config';
import { loadTimeAllocation } from '@/services/insights/load-allocation';
import { loadTargetLabel } from '@/services/insights/load-target';
import { loadTrend } from '@/services/insights/load-trend';

export async function loadWidgetSeries(
  database: Queryable,
  config: WidgetConfig,
  { days, lastTime, timeZone }: Forecast,
  firstWeekday: number,
): Promise<WidgetSeries> {
  const target = getWidgetTarget(config);
  const label = await loadTargetLabel(database, target);
  if (label === null) return { config, label, buckets: [], lastTime, isGrowing: false };

  const context = { target, now: lastTime, timeZone, firstWeekday };
  const futureBucketCount = config.range === 'day' ? days.length - 1 : 1;
  const bucketCount = BAR_COUNTS[config.range] + futureBucketCount;
  const buckets = await loadTrend(database, { ...context, scale: config.range, bucketCount });
  // Only the open visit has time on a day that is still to come.
  const [lastDay] = await loadTrend(database, { ...context, scale: 'day', bucketCount: 1 });
  return { config, label, buckets, lastTime, isGrowing: (lastDay?.durationMs ?? 0) > 0 };
}

export async function loadSnapshotSource(
  database: Queryable,
  forecast: Forecast,
  firstWeekday: number,
): Promise<SnapshotSource> {
  const widgets: WidgetSeries[] = [];
  for (const config of await listWidgetConfigs(database))
    widgets.push(await loadWidgetSeries(database, config, forecast, firstWeekday));

  const growingActivityId = (await findOpenVisit(database))?.activityId ?? null;
  const days: DaySeries[] = [];
  for (const day of forecast.days)
    days.push({
      ...day,
      growingActivityId,
      activities: await loadTimeAllocation(database, day, day.end),
    });
  return { forecast, widgets, days };
}
