import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TRANSPORT_ICONS } from '@/components/labels/transport-icons';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/contexts';
import { TRIP_COLOR } from '@/lib/theme/colors';
import type { ClosedSpan, TimelineTrip } from '@/lib/timeline/types';
import { RailDots, RowLayout } from './RowLayout';

export function TripRow({ trip }: { trip: TimelineTrip }): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const distance = formatter.formatDistance(trip.distanceM);
  const times = `${formatter.formatTime(trip.start, trip.startOffsetMin)}–${formatter.formatTime(trip.end, trip.endOffsetMin)}`;
  return (
    <Touchable
      aria-label={[trip.transport.name, distance, times].join(', ')}
      onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
    >
      <TravelRow icon={TRANSPORT_ICONS[trip.transport.builtInTransport ?? 'custom']}>
        <Text variant="secondary" tone="muted">
          <Text variant="secondary" className="font-semibold">
            {trip.transport.name}
          </Text>
          {` · ${distance} · ${times}`}
        </Text>
      </TravelRow>
    </Touchable>
  );
}

export function MovingRow({ span }: { span: ClosedSpan }): ReactElement {
  const { t } = useTranslation();
  const time = useFormatter().formatTime(span.start, span.startOffsetMin);
  return (
    <TravelRow icon={Navigation}>
      <Text variant="secondary" tone="primary" className="font-semibold">
        {t('timeline.moving', { time })}
      </Text>
    </TravelRow>
  );
}

function TravelRow({
  icon: Icon,
  children,
}: {
  icon: LucideIcon;
  children: ReactNode;
}): ReactElement {
  const rail = (
    <>
      <RailDots color={TRIP_COLOR} />
      <Icon size={17} color={TRIP_COLOR} />
      <RailDots color={TRIP_COLOR} />
    </>
  );
  return (
    <RowLayout rail={rail}>
      <View className="min-h-11 justify-center py-1">{children}</View>
    </RowLayout>
  );
}
