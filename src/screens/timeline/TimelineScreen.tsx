import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HubHeader } from '@/components/hub/HubHeader';
import { useHubInset } from '@/components/hub/HubSwitcher';
import { DayList } from '@/components/timeline/DayList';
import { DayTitle } from '@/components/timeline/DayTitle';
import { WeekStrip } from '@/components/timeline/WeekStrip';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { SwipeArea } from '@/components/ui/SwipeArea';
import { FLOATING_SHADOW } from '@/components/ui/theme';
import { useNow } from '@/hooks/use-now';
import { useDayRecords } from '@/hooks/use-timeline';
import { addDays, type DayKey } from '@/lib/time/days';
import { useHomeStore } from '@/stores/home-store';

export function TimelineScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { now, today } = useNow();
  const hubInset = useHubInset();
  const day = useHomeStore(state => state.selectedDay) ?? today;
  const selectDay = useHomeStore(state => state.selectDay);
  const query = useDayRecords(day);
  const showDay = (nextDay: DayKey): void => selectDay(nextDay < today ? nextDay : null);

  return (
    <View className="flex-1 bg-background">
      <HubHeader title={<DayTitle day={day} today={today} onSelect={showDay} />}>
        <IconButton
          icon={Search}
          label={t('timeline.search')}
          onPress={() => navigation.navigate('Search')}
        />
        <IconButton
          icon={Settings}
          label={t('timeline.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </HubHeader>
      <WeekStrip selectedDay={day} today={today} onSelect={showDay} />
      <SwipeArea style={{ flex: 1 }} onSwipe={direction => showDay(addDays(day, direction))}>
        {query.data ? (
          <DayList {...query.data} now={now} today={today} />
        ) : (
          <View className="px-4">
            {query.isError ? (
              <ErrorState onRetry={query.refetch} />
            ) : (
              <Skeleton heights={[216, 64, 64, 64]} />
            )}
          </View>
        )}
      </SwipeArea>
      {day !== today && (
        <Button
          icon={CalendarCheck}
          label={t('timeline.backToToday')}
          haptic="selection"
          className="absolute self-center"
          style={{ ...FLOATING_SHADOW, bottom: hubInset }}
          onPress={() => selectDay(null)}
        />
      )}
    </View>
  );
}
