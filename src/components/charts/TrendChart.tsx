import type { LucideIcon } from 'lucide-react-native';
import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { useFormatter } from '@/hooks/contexts';
import { useTrend } from '@/hooks/use-insights';
import { describePeriod, formatDayRange } from '@/lib/insights/describe-period';
import type { Period } from '@/lib/insights/periods';
import { sumDurations, type Trend } from '@/lib/insights/totals';
import type { TrendTarget } from '@/lib/insights/trend-target';
import type { DayKey } from '@/lib/time/days';
import { MINUTE_MS } from '@/lib/time/durations';
import { DurationBarChart } from './DurationBarChart';

const PLOT_HEIGHT = 120;
const TOTAL_HEIGHT = 208;
const CHANGE_ICONS = { more: TrendingUp, less: TrendingDown, same: Equal };

interface TrendChartProps {
  target: TrendTarget;
  color: string;
  period: Period;
  today: DayKey;
}

/** The total of `period` against the one before, above its bars. A pressed bar shows its value. */
export function TrendChart({ target, period, ...props }: TrendChartProps): ReactElement {
  return (
    <QueryState query={useTrend(target, period)} skeletonHeights={[TOTAL_HEIGHT]}>
      {data => <LoadedTrend key={JSON.stringify(data.period)} {...data} {...props} />}
    </QueryState>
  );
}

function LoadedTrend({
  trend,
  period,
  color,
  today,
}: Omit<TrendChartProps, 'target'> & { trend: Trend }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { buckets } = trend;
  const bucket = selectedIndex === null ? undefined : buckets[selectedIndex];
  const periodIndex = period.scale === 'custom' ? null : buckets.length - 1;
  return (
    <View className="gap-4">
      <View accessible aria-live="polite">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="title" isTabular>
            {formatter.formatDuration((bucket ?? trend).durationMs)}
          </Text>
          <Text variant="secondary" tone="muted" className="font-semibold">
            {bucket
              ? formatDayRange(bucket, today, formatter)
              : describePeriod(period, today, formatter, t)}
          </Text>
        </View>
        {bucket ? (
          <Caption>
            {t(trend.countsTrips ? 'library.tripCount' : 'common.visitCount', {
              count: bucket.count,
            })}
          </Caption>
        ) : (
          <Comparison trend={trend} scale={period.scale} />
        )}
      </View>
      <View>
        <DurationBarChart
          buckets={buckets}
          scale={trend.scale}
          today={today}
          color={color}
          height={PLOT_HEIGHT}
          highlightedIndex={selectedIndex ?? periodIndex}
          onPressBar={index => setSelectedIndex(index === selectedIndex ? null : index)}
        />
        {sumDurations(buckets) === 0 && (
          <Text variant="secondary" tone="muted" className="absolute inset-x-0 top-5 text-center">
            {t('insights.trend.empty')}
          </Text>
        )}
      </View>
    </View>
  );
}

function Comparison({ trend, scale }: { trend: Trend; scale: Period['scale'] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reference = t(`insights.trend.${trend.isInProgress ? 'partial' : 'whole'}.${scale}`);
  if (trend.previousDurationMs === 0)
    return <Caption>{t('insights.trend.none', { reference })}</Caption>;
  const changeMs = trend.durationMs - trend.previousDurationMs;
  const direction = changeMs > 0 ? 'more' : 'less';
  const change = Math.abs(changeMs) < MINUTE_MS ? 'same' : direction;
  return (
    <Caption icon={CHANGE_ICONS[change]}>
      {t(`insights.trend.${change}`, {
        duration: formatter.formatDuration(Math.abs(changeMs)),
        reference,
      })}
    </Caption>
  );
}

function Caption({
  icon: Icon,
  children,
}: {
  icon?: LucideIcon;
  children: ReactNode;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center gap-1.5">
      {Icon && <Icon size={14} color={colors.mutedForeground} />}
      <Text variant="secondary" tone="muted" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
