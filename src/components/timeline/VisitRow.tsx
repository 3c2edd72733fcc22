import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SleepChip } from '@/components/health/SleepChip';
import { TagChip } from '@/components/labels/TagChip';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { WeatherBadge } from '@/components/weather/WeatherBadge';
import { useFormatter } from '@/hooks/contexts';
import type { DayKey } from '@/lib/time/days';
import type { ClosedSpan, TimelineVisit } from '@/lib/timeline/types';
import { describeVisit } from './describe-visit';
import { RailLine, RowLayout, TIME_FONT_SCALE_LIMIT } from './RowLayout';

interface VisitRowProps {
  visit: TimelineVisit;
  span: ClosedSpan;
  day: DayKey;
}

export function VisitRow({ visit, span, day }: VisitRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { startTime, endTime, isCurrent, details } = describeVisit(
    visit,
    span,
    day,
    useFormatter(),
    t,
  );
  const placeName = visit.place.name ?? t('common.unnamedPlace');
  const timeProps = {
    variant: 'secondary',
    isTabular: true,
    maxFontSizeMultiplier: TIME_FONT_SCALE_LIMIT,
  } as const;

  const times = (
    <>
      <Text {...timeProps} className="font-semibold">
        {startTime}
      </Text>
      <Text
        {...timeProps}
        tone={isCurrent ? 'primary' : 'muted'}
        className={isCurrent ? 'font-semibold' : ''}
      >
        {endTime}
      </Text>
    </>
  );
  const rail = (
    <>
      <Avatar symbol={visit.activity.symbol} color={visit.activity.color} />
      {isCurrent ? (
        <View className="absolute -top-1 h-[52px] w-[52px] rounded-full border-2 border-primary" />
      ) : (
        <RailLine />
      )}
    </>
  );
  return (
    <Touchable
      aria-label={t('timeline.visit.label', {
        place: placeName,
        start: startTime,
        end: endTime,
        details,
      })}
      className="pt-1"
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
    >
      <RowLayout times={times} rail={rail}>
        <View className="gap-1.5">
          <View>
            <View className="flex-row items-start gap-2 pt-0.5">
              <Text
                variant="headline"
                numberOfLines={2}
                className="flex-1 text-[16px] leading-[21px]"
              >
                {placeName}
              </Text>
              <WeatherBadge visit={visit} />
            </View>
            <Text variant="secondary" tone="muted">
              {details}
            </Text>
            {visit.note !== '' && (
              <Text variant="secondary" numberOfLines={2} className="mt-1">
                {visit.note}
              </Text>
            )}
          </View>
          <SleepChip span={span} day={day} />
          {visit.tags.length > 0 && (
            <View className="flex-row flex-wrap gap-1.5">
              {visit.tags.map(tag => (
                <TagChip key={tag.id} tag={tag} />
              ))}
            </View>
          )}
        </View>
      </RowLayout>
    </Touchable>
  );
}
