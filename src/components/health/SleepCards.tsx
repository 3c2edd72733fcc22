import BedDouble from 'lucide-react-native/icons/bed-double';
import Moon from 'lucide-react-native/icons/moon';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DurationBarChart } from '@/components/charts/DurationBarChart';
import { Pager } from '@/components/charts/Pager';
import { Card } from '@/components/ui/Card';
import { useFormatter } from '@/hooks/contexts';
import { useSleepSessions } from '@/hooks/use-health';
import type { HealthSeries } from '@/lib/health/daily-series';
import { sumStages } from '@/lib/health/sleep';
import { formatDayRange } from '@/lib/insights/describe-period';
import { containsDay } from '@/lib/insights/periods';
import { SLEEP_COLOR } from '@/lib/theme/colors';
import type { DayKey } from '@/lib/time/days';
import { MetricHeader } from './MetricHeader';
import { SleepStageGraph } from './SleepStageGraph';

interface SleepCardsProps {
  series: HealthSeries;
  today: DayKey;
}

interface NightProps extends SleepCardsProps {
  /** The date of waking. */
  date: DayKey;
  onSelectDate: (date: DayKey | undefined) => void;
}

/** One night's stages, and the nights of the whole period if there are several. */
export function SleepCards(props: SleepCardsProps): ReactElement | null {
  const { dates } = props.series;
  const [selectedDate, setSelectedDate] = useState<DayKey>();
  const date = dates.find(day => day === selectedDate) ?? dates[dates.length - 1];
  if (date === undefined) return null;
  return (
    <>
      <NightCard {...props} date={date} onSelectDate={setSelectedDate} />
      {dates.length > 1 && <SleepRangeCard {...props} date={date} onSelectDate={setSelectedDate} />}
    </>
  );
}

function NightCard({ series, today, date, onSelectDate }: NightProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const day = { firstDay: date, lastDay: date };
  const [night, ...naps] = [...useSleepSessions(day)].sort(
    (left, right) => sumStages(right.intervals) - sumStages(left.intervals),
  );
  if (night === undefined) return null;
  const napMs = sumStages(naps.flatMap(nap => nap.intervals));
  const dateIndex = series.dates.indexOf(date);
  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row items-start justify-between">
        <MetricHeader
          icon={Moon}
          color={SLEEP_COLOR}
          title={t('health.sleep.night', {
            night:
              date === today ? t('health.sleep.lastNight') : formatDayRange(day, today, formatter),
          })}
          value={formatter.formatDuration(sumStages(night.intervals))}
          caption={
            napMs > 0
              ? t('health.sleep.naps', { duration: formatter.formatDuration(napMs) })
              : undefined
          }
        />
        {series.dates.length > 1 && (
          <View className="-mr-2.5 -mt-1">
            <Pager
              previousLabel={t('health.sleep.previousNight')}
              nextLabel={t('health.sleep.nextNight')}
              hasPrevious={dateIndex > 0}
              hasNext={dateIndex < series.dates.length - 1}
              onStep={direction => onSelectDate(series.dates[dateIndex + direction])}
            />
          </View>
        )}
      </View>
      <SleepStageGraph session={night} />
    </Card>
  );
}

/** A pressed bar shows its latest night in the card above. */
function SleepRangeCard({ series, today, date, onSelectDate }: NightProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { buckets, scale } = series;
  const highlightedIndex = buckets.findIndex(bucket => containsDay(bucket, date));
  const highlighted = scale === 'day' ? undefined : buckets[highlightedIndex];
  return (
    <Card className="gap-4 p-3.5">
      <MetricHeader
        icon={BedDouble}
        color={SLEEP_COLOR}
        title={t('health.sleep.average')}
        value={formatter.formatDuration(series.average)}
        caption={
          highlighted
            ? t('health.sleep.averageIn', {
                duration: formatter.formatDuration(highlighted.average),
                range: formatDayRange(highlighted, today, formatter),
              })
            : t('health.sleep.nightCount', { count: series.dates.length })
        }
      />
      <DurationBarChart
        buckets={buckets.map(bucket => ({ ...bucket, durationMs: bucket.average }))}
        scale={scale}
        today={today}
        color={SLEEP_COLOR}
        height={88}
        highlightedIndex={highlightedIndex}
        onPressBar={index => onSelectDate(buckets[index]?.latestDate)}
      />
    </Card>
  );
}
