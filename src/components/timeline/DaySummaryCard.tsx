import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RouteMap } from '@/components/route-map/RouteMap';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import type { DaySummary } from '@/lib/timeline/summarize-day';
import { DayBar } from './DayBar';

const MAP_INSETS = { top: 24, right: 32, bottom: 24, left: 32 };

export function DaySummaryCard({ summary }: { summary: DaySummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const totals = [
    {
      value: formatter.formatNumber(summary.placeCount),
      label: t('timeline.summary.places', { count: summary.placeCount }),
    },
    { value: formatter.formatDistance(summary.distanceM), label: t('timeline.summary.travelled') },
    { value: formatter.formatDuration(summary.travelMs), label: t('timeline.summary.moving') },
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
        <DayBar segments={summary.segments} />
      </View>
    </Card>
  );
}
