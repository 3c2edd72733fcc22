import type { TFunction } from 'i18next';
import type { Formatter } from '@/lib/format/formatter';
import type { TrendScale } from '@/lib/insights/trend-target';
import { createTrendLink, WIDGETS_LINK } from '@/lib/navigation/links';
import { PALETTE } from '@/lib/theme/colors';
import type { DayKey } from '@/lib/time/days';
import { getBucketsAt, type WidgetSeries } from './series';
import type { WidgetFace } from './snapshot';

export interface Wording {
  t: TFunction;
  formatter: Formatter;
}

type Heading = Pick<WidgetFace, 'symbol' | 'color' | 'title' | 'url'>;

const BAR_LABEL_STYLES = {
  day: 'weekdayNarrow',
  week: 'dayOfMonth',
  month: 'monthShort',
} as const;

/** Returns a function that gives the face at any time of the forecast, and the stale face after it. */
export function createFaceBuilder(
  series: WidgetSeries,
  { t, formatter }: Wording,
): (time: number) => WidgetFace {
  const { config, label } = series;
  const heading = getHeading(series, t);
  if (label === null)
    return () => createNotice(heading, t(`widgets.face.deleted.${config.metric}`), t);

  const barLabels = new Map(
    series.buckets.map(({ firstDay }) => [
      firstDay,
      formatBarLabel(firstDay, config.range, formatter),
    ]),
  );
  return time => {
    if (time > series.lastTime) return createNotice(heading, t('widgets.face.stale'), t);
    const buckets = getBucketsAt(series, time);
    const durations = buckets.map(bucket => bucket.durationMs);
    const [previousMs = 0, currentMs = 0] = durations.slice(-2);
    const tallestMs = Math.max(1, ...durations);
    const figures = {
      total: formatter.formatDuration(currentMs),
      caption: t(
        `${currentMs > 0 ? 'insights.period.current' : 'widgets.face.nothingYet'}.${config.range}`,
      ),
      detail: t('widgets.face.previous', {
        period: t(`insights.period.previous.${config.range}`),
        total: formatter.formatRoundedDuration(previousMs),
      }),
    };
    return {
      ...heading,
      ...figures,
      bars: buckets.map(({ durationMs, firstDay }) => ({
        height: Math.ceil((durationMs / tallestMs) * 100) / 100,
        label: barLabels.get(firstDay) ?? '',
      })),
      accessibilityLabel: t('widgets.face.summary', { title: heading.title, ...figures }),
    };
  };
}

/** The name that tells a widget from the others, such as "Work · This week". */
export function getWidgetName(series: WidgetSeries, t: TFunction): string {
  const period = t(`insights.period.current.${series.config.range}`);
  return t('widgets.name', { title: getHeading(series, t).title, period });
}

/** A notice that is about no target in particular. */
export function createAppNotice(kind: 'stale' | 'unconfigured', t: TFunction): WidgetFace {
  const heading = {
    symbol: '🍃',
    color: PALETTE.green,
    title: t('widgets.face.appName'),
    url: WIDGETS_LINK,
  };
  return createNotice(heading, t(`widgets.face.${kind}`), t);
}

function getHeading({ config, label }: WidgetSeries, t: TFunction): Heading {
  if (label === null)
    return {
      symbol: '🔍',
      color: PALETTE.grey,
      title: t('widgets.face.deletedTitle'),
      url: WIDGETS_LINK,
    };
  const title = label.name ?? t('common.unnamedPlace');
  return {
    symbol: label.symbol,
    color: label.color,
    title,
    url: createTrendLink(label, config.range),
  };
}

function createNotice(heading: Heading, message: string, t: TFunction): WidgetFace {
  const accessibilityLabel = t('widgets.face.notice', { title: heading.title, message });
  return { ...heading, total: null, caption: message, detail: '', bars: [], accessibilityLabel };
}

function formatBarLabel(firstDay: DayKey, range: TrendScale, formatter: Formatter): string {
  return range === 'year'
    ? firstDay.slice(0, 4)
    : formatter.formatDay(firstDay, BAR_LABEL_STYLES[range]);
}
