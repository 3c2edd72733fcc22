import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/components/charts/BarChart';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/contexts';
import type { HealthSeries } from '@/lib/health/daily-series';
import { describePeriod, formatDayRange } from '@/lib/insights/describe-period';
import type { Period } from '@/lib/insights/periods';
import type { DailyMetric } from '@/lib/interfaces/health';
import { PALETTE } from '@/lib/theme/colors';
import type { DayKey } from '@/lib/time/days';
import { MetricHeader } from './MetricHeader';

const METRIC_STYLES = {
  steps: { icon: Footprints, color: PALETTE.green },
  activeKcal: { icon: Flame, color: PALETTE.red },
};

interface DailyMetricCardProps {
  metric: DailyMetric;
  series: HealthSeries;
  period: Period;
  today: DayKey;
}

export function DailyMetricCard({
  metric,
  series,
  period,
  today,
}: DailyMetricCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const { buckets } = series;
  const selected = selectedIndex === null ? undefined : buckets[selectedIndex];
  const isSingleDay = period.scale === 'day';

  function getCaption(): string {
    if (selected === undefined)
      return isSingleDay ? describePeriod(period, today, formatter, t) : t('health.dailyAverage');
    const range = formatDayRange(selected, today, formatter);
    return series.scale === 'day' ? range : t('health.dailyAverageIn', { range });
  }

  return (
    <Card className="flex-1 justify-between gap-2.5 p-3.5">
      <MetricHeader
        {...METRIC_STYLES[metric]}
        title={t(`health.${metric}.title`)}
        value={t(`health.${metric}.value`, {
          value: formatter.formatNumber((selected ?? series).average),
        })}
        caption={getCaption()}
      />
      <BarChart
        bars={buckets.map(bucket => ({
          value: bucket.average,
          description: t(`health.${metric}.bar`, {
            range: formatDayRange(bucket, today, formatter),
            value: formatter.formatNumber(bucket.average),
          }),
        }))}
        color={METRIC_STYLES[metric].color}
        height={44}
        maximum={Math.max(...buckets.map(bucket => bucket.average))}
        highlightedIndex={selectedIndex ?? (isSingleDay ? buckets.length - 1 : null)}
        onPressBar={index => setSelectedIndex(index === selectedIndex ? null : index)}
      />
    </Card>
  );
}
