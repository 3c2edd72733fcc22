import type { LucideIcon } from 'lucide-react-native';
import Droplets from 'lucide-react-native/icons/droplets';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { WeatherIcon } from '@/components/weather/WeatherIcon';
import { useFormatter } from '@/hooks/contexts';
import { useMissingWeatherStatus } from '@/hooks/use-timeline';
import { HOUR_MS } from '@/lib/time/durations';
import type { TimelineVisit } from '@/lib/timeline/types';

export function WeatherCard({ visit }: { visit: TimelineVisit }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const missingStatus = useMissingWeatherStatus(visit.weatherStatus);
  const { weather } = visit;
  if (weather === null) {
    return (
      missingStatus && (
        <Card>
          <ListRow
            leading={<WeatherIcon condition="unknown" size={26} />}
            title={t(`editing.weather.${missingStatus}.title`)}
            subtitle={t(`editing.weather.${missingStatus}.message`)}
          />
        </Card>
      )
    );
  }
  const hour = formatter.formatTime(visit.start - (visit.start % HOUR_MS), visit.startOffsetMin);
  const humidity = t('editing.weather.percent', {
    value: formatter.formatNumber(weather.humidityPct),
  });
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <WeatherIcon condition={weather.condition} size={30} />
      <View className="flex-1">
        <Text variant="headline">
          {`${formatter.formatTemperature(weather.tempC)} ${t(`common.weather.${weather.condition}`)}`}
        </Text>
        <Text variant="secondary" tone="muted">
          {t('editing.weather.at', { time: hour })}
        </Text>
      </View>
      <View className="gap-0.5">
        <Reading icon={Droplets} label={t('editing.weather.humidity')} value={humidity} />
        <Reading
          icon={Wind}
          label={t('editing.weather.wind')}
          value={formatter.formatSpeed(weather.windKph)}
        />
      </View>
    </Card>
  );
}

function Reading({
  icon: Icon,
  label,
  value,
}: {
  icon: LucideIcon;
  label: string;
  value: string;
}): ReactElement {
  const colors = useThemeColors();
  return (
    <View accessible aria-label={`${label}: ${value}`} className="flex-row items-center gap-1.5">
      <Icon size={14} color={colors.mutedForeground} />
      <Text variant="secondary" tone="muted" isTabular>
        {value}
      </Text>
    </View>
  );
}
