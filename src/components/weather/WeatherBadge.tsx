import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useMissingWeatherStatus } from '@/hooks/use-timeline';
import type { TimelineVisit } from '@/lib/timeline/types';
import { WeatherIcon } from './WeatherIcon';

/** A visit's weather icon and temperature, or why there is none. */
export function WeatherBadge({
  visit,
}: {
  visit: Pick<TimelineVisit, 'weather' | 'weatherStatus'>;
}): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const missingStatus = useMissingWeatherStatus(visit.weatherStatus);
  if (visit.weather === null) {
    return (
      missingStatus && (
        <Text variant="secondary" tone="muted">
          {t(`common.weather.${missingStatus}`)}
        </Text>
      )
    );
  }
  return (
    <View className="flex-row items-center gap-1">
      <WeatherIcon condition={visit.weather.condition} size={15} />
      <Text variant="secondary" tone="muted" isTabular>
        {formatter.formatTemperature(visit.weather.tempC)}
      </Text>
    </View>
  );
}
