import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { WeatherBadge } from '@/components/weather/WeatherBadge';
import { useFormatter } from '@/hooks/contexts';
import { describeVisitBlock, getVisitName } from '@/lib/journal/describe-visit-block';
import { PALETTE } from '@/lib/theme/colors';
import { getStartDay } from '@/lib/timeline/start-day';
import type { TimelineVisit } from '@/lib/timeline/types';

const AVATAR_SIZE = 40;

interface VisitCardProps {
  name: string;
  details: string;
  symbol: string;
  color: string;
  weather: TimelineVisit['weather'];
}

export function VisitCard({ symbol, color, weather, ...texts }: VisitCardProps): ReactElement {
  return (
    <CardLayout {...texts} avatar={<Avatar symbol={symbol} color={color} size={AVATAR_SIZE} />}>
      {weather && <WeatherBadge visit={{ weather, weatherStatus: 'done' }} />}
    </CardLayout>
  );
}

/** A visit block in the editor. `visit` is null when it has been deleted. */
export function VisitBlockCard({ visit }: { visit: TimelineVisit | null }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (visit === null) {
    return (
      <CardLayout
        name={t('journal.block.deletedVisit')}
        details={t('journal.block.deletedVisitDetails')}
        avatar={<Avatar icon={MapPinOff} color={PALETTE.grey} size={AVATAR_SIZE} />}
      />
    );
  }
  const date = formatter.formatDay(getStartDay(visit), 'weekdayDayMonthShort');
  return (
    <VisitCard
      name={getVisitName(visit, t)}
      details={describeVisitBlock(visit, date, formatter)}
      symbol={visit.activity.symbol}
      color={visit.activity.color}
      weather={visit.weather}
    />
  );
}

interface CardLayoutProps {
  name: string;
  details: string;
  avatar: ReactElement;
  /** Shown beside the name. */
  children?: ReactNode;
}

function CardLayout({ name, details, avatar, children }: CardLayoutProps): ReactElement {
  return (
    <Card accessible className="flex-row items-center gap-3 py-2.5 pl-2.5 pr-3.5">
      {avatar}
      <View className="flex-1">
        <View className="flex-row items-start gap-2">
          <Text variant="label" className="flex-1">
            {name}
          </Text>
          {children}
        </View>
        <Text variant="secondary" tone="muted">
          {details}
        </Text>
      </View>
    </Card>
  );
}
