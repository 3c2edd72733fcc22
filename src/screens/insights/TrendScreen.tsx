import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TrendCard } from '@/components/charts/TrendCard';
import { TargetVisitList } from '@/components/library/TargetVisitList';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StatsCard } from '@/components/ui/StatsCard';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useOverallTotal, useTargetLabel } from '@/hooks/use-insights';
import type { TrendTarget } from '@/lib/insights/trend-target';
import type { RootStackParams } from '@/lib/navigation/routes';

export function TrendScreen({
  route,
  navigation,
}: NativeStackScreenProps<RootStackParams, 'Trend'>): ReactElement {
  const { t } = useTranslation();
  const { target, scale, day } = route.params;
  return (
    <Screen title={t('insights.trend.title')}>
      <QueryState query={useTargetLabel(target)} skeletonHeights={[64, 68, 320]}>
        {label =>
          label === null ? (
            <EmptyState
              title={t('insights.trend.deletedTitle')}
              message={t('insights.trend.deletedMessage')}
            >
              <Button variant="secondary" label={t('common.close')} onPress={navigation.goBack} />
            </EmptyState>
          ) : (
            <>
              <View className="flex-row items-center gap-3 pb-1">
                <Avatar symbol={label.symbol} color={label.color} size={56} />
                <Text role="heading" variant="title" className="flex-1">
                  {label.name ?? t('common.unnamedPlace')}
                </Text>
              </View>
              <OverallStats target={target} />
              <TrendCard
                target={target}
                color={label.color}
                initialScale={scale}
                initialDay={day}
              />
              <TargetVisitList target={target} />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function OverallStats({ target }: { target: TrendTarget }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <QueryState query={useOverallTotal(target)} skeletonHeights={[68]}>
      {({ durationMs, count, countsTrips }) => (
        <StatsCard
          stats={[
            {
              value: formatter.formatNumber(count),
              label: t(countsTrips ? 'insights.trend.trips' : 'insights.trend.visits', { count }),
            },
            {
              value: formatter.formatRoundedDuration(durationMs),
              label: t('insights.trend.totalTime'),
            },
            {
              value: formatter.formatDuration(durationMs / Math.max(1, count)),
              label: t('insights.trend.average'),
            },
          ]}
        />
      )}
    </QueryState>
  );
}
