import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiscardSheet } from '@/components/app/DiscardSheet';
import { RouteMap } from '@/components/route-map/RouteMap';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/ListGroup';
import { StatsCard } from '@/components/ui/StatsCard';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useSetTripTransport } from '@/hooks/use-editing';
import { useLeaveScreen } from '@/hooks/use-leave-screen';
import type { TripDetail } from '@/lib/editing/types';
import { HOUR_MS } from '@/lib/time/durations';
import { getStartDay } from '@/lib/timeline/start-day';
import { formatSpanEnds } from './format-span';
import { MapHeaderScreen } from './MapHeaderScreen';
import { TransportOptions } from './TransportOptions';

export function TripEditor({ detail }: { detail: TripDetail }): ReactElement {
  const { trip, from, to, isAutomatic } = detail;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const setTransport = useSetTripTransport(trip.id);
  const { isLeaving, startLeaving } = useLeaveScreen(() => navigation.goBack());
  const [transportId, setTransportId] = useState<string | null>(null);
  const title = getTripTitle(detail, t);
  const day = getStartDay(trip);
  const durationMs = trip.end - trip.start;
  const hints = [
    isAutomatic && transportId === null && t('editing.trip.automatic'),
    from && to && t('editing.trip.carriesOver'),
    trip.path.some(section => !section.isRecorded) && t('editing.trip.unrecorded'),
  ];

  function saveTransport(): void {
    if (transportId === null) startLeaving();
    else setTransport.mutate(transportId, { onSuccess: startLeaving });
  }

  return (
    <MapHeaderScreen
      title={title}
      action={
        <Button
          haptic="success"
          label={t('common.save')}
          isBusy={setTransport.isPending}
          onPress={saveTransport}
        />
      }
      mapHeight={290}
      mapTopMargin={80}
      renderMap={layout => (
        <RouteMap
          visits={[from, to].filter(visit => visit !== null)}
          path={trip.path}
          {...layout}
        />
      )}
    >
      <View className="mb-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="secondary" tone="muted">
          {`${formatter.formatDay(day, 'weekdayDayMonth')} · ${formatSpanEnds(trip, day, formatter, t).join('–')}`}
        </Text>
      </View>
      <StatsCard
        stats={[
          { label: t('editing.trip.distance'), value: formatter.formatDistance(trip.distanceM) },
          { label: t('editing.trip.duration'), value: formatter.formatDuration(durationMs) },
          {
            label: t('editing.trip.average'),
            value: formatter.formatSpeed(trip.distanceM / 1000 / (durationMs / HOUR_MS)),
          },
        ]}
      />
      <SectionTitle>{t('editing.trip.transport')}</SectionTitle>
      <TransportOptions selectedId={transportId ?? trip.transport.id} onSelect={setTransportId} />
      <Text variant="secondary" tone="muted" className="px-1">
        {hints.filter(Boolean).join(' ')}
      </Text>
      <DiscardSheet
        hasUnsavedChanges={transportId !== null && transportId !== trip.transport.id && !isLeaving}
      />
    </MapHeaderScreen>
  );
}

function getTripTitle({ from, to }: TripDetail, t: TFunction): string {
  const [origin, destination] = [from, to].map(
    visit => visit?.place.name ?? t('common.unnamedPlace'),
  );
  if (from && to) return t('editing.trip.title.between', { origin, destination });
  if (from) return t('editing.trip.title.from', { origin });
  return to ? t('editing.trip.title.to', { destination }) : t('editing.trip.title.unlinked');
}
