import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useNow } from '@/hooks/use-now';
import { useOpenDay } from '@/hooks/use-open-day';
import { useTodayActivities } from '@/hooks/use-shortcuts';
import { type ActivityTotal, sumDurations } from '@/lib/insights/totals';

export function TodaySummaryScreen(): ReactElement {
  const { t } = useTranslation();
  const { today } = useNow();
  const openDay = useOpenDay();
  const timelineButton = (
    <Button
      variant="secondary"
      label={t('shortcuts.today.openTimeline')}
      onPress={() => openDay(today)}
    />
  );
  return (
    <Screen title={t('shortcuts.today.title')}>
      <QueryState query={useTodayActivities()} skeletonHeights={[112, 208]}>
        {activities =>
          activities.length > 0 ? (
            <>
              <TotalCard activities={activities} />
              <ActivityList activities={activities} />
              {timelineButton}
            </>
          ) : (
            <EmptyState
              title={t('shortcuts.today.emptyTitle')}
              message={t('shortcuts.today.emptyMessage')}
            >
              {timelineButton}
            </EmptyState>
          )
        }
      </QueryState>
    </Screen>
  );
}

function TotalCard({ activities }: { activities: ActivityTotal[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const totalMs = sumDurations(activities);
  return (
    <Card className="p-4">
      <Text variant="secondary" tone="muted">
        {t('shortcuts.today.total')}
      </Text>
      <Text isTabular variant="display">
        {formatter.formatDuration(totalMs)}
      </Text>
      <View aria-hidden className="mt-3 h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {activities.map(({ id, color, durationMs }) => (
          <View key={id} style={{ flex: durationMs / totalMs, backgroundColor: color }} />
        ))}
      </View>
    </Card>
  );
}

function ActivityList({ activities }: { activities: ActivityTotal[] }): ReactElement {
  const formatter = useFormatter();
  const navigation = useNavigation();
  return (
    <ListGroup>
      {activities.map(({ id, name, symbol, color, durationMs }) => (
        <ListRow
          key={id}
          title={name}
          value={formatter.formatDuration(durationMs)}
          leading={<Avatar symbol={symbol} color={color} size={34} />}
          onPress={() =>
            navigation.navigate('Trend', { target: { metric: 'activity', id }, scale: 'day' })
          }
        />
      ))}
    </ListGroup>
  );
}
