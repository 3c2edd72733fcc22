import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteMap } from '@/components/route-map/RouteMap';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useHealthTotals, useSleepSessions } from '@/hooks/use-health';
import { SLEEP_COLOR } from '@/lib/theme/colors';
import { addDays, type DayKey } from '@/lib/time/days';
import { type DaySummary, getDayFractions } from '@/lib/timeline/summarize-day';
import { DayBar } from './DayBar';

/** The day's menu button covers the top right corner. */
const MAP_INSETS = { top: 24, right: 68, bottom: 24, left: 32 };

interface DaySummaryCardProps {
  day: DayKey;
  summary: DaySummary;
}

export function DaySummaryCard({ day, summary }: DaySummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const steps = useHealthTotals('steps', { firstDay: day, lastDay: day })[0]?.value;
  // The night that begins on `day` is dated the next day.
  const sleepSegments = useSleepSessions({ firstDay: day, lastDay: addDays(day, 1) })
    .map(session => ({
      key: `sleep-${session.start}`,
      color: SLEEP_COLOR,
      ...getDayFractions(session, day),
    }))
    .filter(({ start, end }) => end > start);
  const totals = [
    {
      value: formatter.formatNumber(summary.placeCount),
      label: t('timeline.summary.places', { count: summary.placeCount }),
    },
    { value: formatter.formatDistance(summary.distanceM), label: t('timeline.summary.travelled') },
    steps === undefined
      ? { value: formatter.formatDuration(summary.travelMs), label: t('timeline.summary.moving') }
      : { value: formatter.formatNumber(steps), label: t('health.stepsUnit', { count: steps }) },
  ];
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={t('timeline.summary.route')}
        className="pointer-events-none h-[140px]"
      >
        <RouteMap
          visits={summary.visits}
          path={summary.trips.flatMap(trip => trip.path)}
          insets={MAP_INSETS}
        />
      </View>
      <View className="gap-2 px-3.5 pb-2.5 pt-2.5">
        <View className="flex-row flex-wrap justify-between gap-x-2">
          {totals.map(({ value, label }) => (
            <Text key={label} variant="secondary" tone="muted">
              <Text variant="secondary" className="font-bold">
                {value}
              </Text>{' '}
              {label}
            </Text>
          ))}
        </View>
        <DayBar segments={[...summary.segments, ...sleepSegments]} />
      </View>
    </Card>
  );
}
