import type { TimeRange } from '@/lib/time/days';
import { MINUTE_MS } from '@/lib/time/durations';
import { getUtcOffsetMin } from '@/lib/time/time-zone';
import { createAppNotice, createFaceBuilder, getWidgetName, type Wording } from './faces';
import { type DaySeries, type Forecast, getActivitiesAt, type WidgetSeries } from './series';
import {
  SNAPSHOT_VERSION,
  type TimelineEntry,
  type WidgetSnapshot,
  type WidgetTimeline,
} from './snapshot';

/** A total that includes the open visit advances in these steps. */
const GROWTH_INTERVAL_MS = 30 * MINUTE_MS;

/** All that a snapshot is built from. It stays equal for as long as history and the date do. */
export interface SnapshotSource {
  forecast: Forecast;
  widgets: WidgetSeries[];
  days: DaySeries[];
}

export function buildSnapshot(
  source: SnapshotSource,
  now: number,
  wording: Wording,
): WidgetSnapshot {
  const { forecast } = source;
  return {
    version: SNAPSHOT_VERSION,
    createdAt: now,
    widgets: source.widgets.map(series => buildTimeline(series, forecast, now, wording)),
    unconfiguredFace: createAppNotice('unconfigured', wording.t),
    todayEntries: [
      ...source.days.flatMap(day => buildTodayEntries(day, forecast.timeZone, now, wording)),
      { time: forecast.lastTime + 1, value: wording.t('shortcuts.today.staleAnswer') },
    ],
  };
}

function buildTimeline(
  series: WidgetSeries,
  forecast: Forecast,
  now: number,
  wording: Wording,
): WidgetTimeline {
  const buildFace = createFaceBuilder(series, wording);
  const times = forecast.days.flatMap(day => listEntryTimes(day, now, series.isGrowing));
  return {
    id: series.config.id,
    name: getWidgetName(series, wording.t),
    entries: [...times, forecast.lastTime + 1].map(time => ({ time, value: buildFace(time) })),
  };
}

function buildTodayEntries(
  day: DaySeries,
  timeZone: string,
  now: number,
  { t, formatter }: Wording,
): TimelineEntry<string>[] {
  const isGrowing = day.growingActivityId !== null;
  function formatAnswer(time: number): string {
    const items = getActivitiesAt(day, time)
      .map(({ name, durationMs }) =>
        t('shortcuts.today.item', { name, duration: formatter.formatDuration(durationMs) }),
      )
      .join(', ');
    if (items === '') return t('shortcuts.today.emptyAnswer');
    if (!isGrowing) return t('shortcuts.today.finishedAnswer', { items });
    return t('shortcuts.today.answer', {
      items,
      time: formatter.formatTime(time, getUtcOffsetMin(timeZone, time)),
    });
  }
  return listEntryTimes(day, now, isGrowing).map(time => ({ time, value: formatAnswer(time) }));
}

/** The times of `day`, from `now` on, at which the figures change. */
function listEntryTimes(day: TimeRange, now: number, isGrowing: boolean): number[] {
  const firstTime = Math.max(day.start, now);
  const stepCount = isGrowing ? Math.ceil((day.end - day.start) / GROWTH_INTERVAL_MS) : 0;
  const steps = Array.from(
    { length: stepCount },
    (_, index) => day.start + index * GROWTH_INTERVAL_MS,
  );
  return [firstTime, ...steps.filter(time => time > firstTime)];
}
