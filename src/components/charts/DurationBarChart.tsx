import type { ReactElement } from 'react';
import { useFormatter } from '@/hooks/contexts';
import { getDurationAxisStep } from '@/lib/insights/chart-geometry';
import { formatDayRange, listAxisLabels } from '@/lib/insights/describe-period';
import type { TrendScale } from '@/lib/insights/trend-target';
import type { DayKey, DayRange } from '@/lib/time/days';
import { BarChart } from './BarChart';

interface DurationBarChartProps {
  buckets: (DayRange & { durationMs: number })[];
  scale: TrendScale;
  today: DayKey;
  color: string;
  height: number;
  highlightedIndex: number | null;
  onPressBar: (index: number) => void;
}

/** Durations by date, with both axes. */
export function DurationBarChart({
  buckets,
  scale,
  today,
  ...props
}: DurationBarChartProps): ReactElement {
  const formatter = useFormatter();
  const stepMs = getDurationAxisStep(Math.max(...buckets.map(bucket => bucket.durationMs)));
  return (
    <BarChart
      {...props}
      bars={buckets.map(bucket => ({
        value: bucket.durationMs,
        description: `${formatDayRange(bucket, today, formatter)}: ${formatter.formatDuration(bucket.durationMs)}`,
      }))}
      maximum={2 * stepMs}
      axes={{
        categoryLabels: listAxisLabels(buckets, scale, formatter),
        valueLabels: [formatter.formatDuration(2 * stepMs), formatter.formatDuration(stepMs), '0'],
      }}
    />
  );
}
