import { useNavigation } from '@react-navigation/native';
import Shapes from 'lucide-react-native/icons/shapes';
import Tags from 'lucide-react-native/icons/tags';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { HealthCards } from '@/components/health/HealthCards';
import { HubHeader } from '@/components/hub/HubHeader';
import { useHubInset } from '@/components/hub/HubSwitcher';
import { AllocationCard } from '@/components/insights/AllocationCard';
import { PeriodControls } from '@/components/insights/PeriodControls';
import { RankingCards } from '@/components/insights/RankingCards';
import { TargetTrendCard } from '@/components/insights/TargetTrendCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { useFormatter } from '@/hooks/contexts';
import { useFirstRecordedDay, useOverview } from '@/hooks/use-insights';
import { useNow } from '@/hooks/use-now';
import { getPeriod } from '@/lib/insights/periods';
import { useHomeStore } from '@/stores/home-store';
import { useInsightsStore } from '@/stores/insights-store';

export function InsightsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hubInset = useHubInset();
  const { firstWeekday } = useFormatter();
  const { today, timeZone } = useNow();
  const selection = useInsightsStore(state => state.selection);
  const period =
    typeof selection === 'string' ? getPeriod(today, selection, firstWeekday) : selection;
  const firstRecordedDay = useFirstRecordedDay(timeZone).data;
  const overviewQuery = useOverview(period);

  function openActivity(id: string): void {
    const scale = period.scale === 'custom' ? undefined : period.scale;
    navigation.navigate('Trend', {
      target: { metric: 'activity', id },
      scale,
      day: period.lastDay,
    });
  }

  return (
    <View className="flex-1 bg-background">
      <HubHeader title={t('common.hub.insights')}>
        <IconButton
          icon={Tags}
          label={t('insights.tags')}
          onPress={() => navigation.navigate('Tags')}
        />
        <IconButton
          icon={Shapes}
          label={t('insights.activities')}
          onPress={() => navigation.navigate('Activities')}
        />
      </HubHeader>
      <PeriodControls period={period} today={today} firstRecordedDay={firstRecordedDay ?? today} />
      <ScrollView showsVerticalScrollIndicator={false}>
        <View className="gap-2.5 px-4" style={{ paddingBottom: hubInset }}>
          <QueryState query={overviewQuery} skeletonHeights={[240, 272, 140]}>
            {overview => (
              <>
                {firstRecordedDay === null ? (
                  <EmptyHistory />
                ) : (
                  <AllocationCard activities={overview.activities} onOpenActivity={openActivity} />
                )}
                <TargetTrendCard
                  defaultTarget={overview.defaultTarget}
                  period={period}
                  today={today}
                />
                <HealthCards period={period} today={today} />
                <RankingCards overview={overview} />
              </>
            )}
          </QueryState>
        </View>
      </ScrollView>
    </View>
  );
}

function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  const selectDay = useHomeStore(state => state.selectDay);
  return (
    <EmptyState title={t('insights.empty.title')} message={t('insights.empty.message')}>
      <Button
        variant="secondary"
        label={t('insights.empty.action')}
        onPress={() => selectDay(null)}
      />
    </EmptyState>
  );
}
