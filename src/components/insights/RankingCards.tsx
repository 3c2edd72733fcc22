import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TRANSPORT_ICONS } from '@/components/labels/transport-icons';
import { useFormatter } from '@/hooks/contexts';
import type { Overview } from '@/lib/insights/totals';
import { RankingCard } from './RankingCard';

export function RankingCards({ overview }: { overview: Overview }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const openTag = (tagId: string): void => navigation.navigate('TagDetail', { tagId });
  return (
    <>
      <RankingCard
        title={t('insights.places')}
        rows={overview.places.map(place => ({
          ...place,
          name: place.name ?? t('common.unnamedPlace'),
          detail: t('common.visitCount', { count: place.count }),
        }))}
        onOpenRow={placeId => navigation.navigate('PlaceDetail', { placeId })}
      />
      <RankingCard
        title={t('insights.people')}
        rows={overview.people.map(person => ({
          ...person,
          symbol: [...person.name][0]?.toUpperCase(),
          detail: t('common.visitCount', { count: person.count }),
        }))}
        onOpenRow={openTag}
      />
      <RankingCard
        title={t('insights.transport')}
        rows={overview.transports.map(transport => ({
          ...transport,
          icon: TRANSPORT_ICONS[transport.builtInTransport ?? 'custom'],
          detail: `${formatter.formatDistance(transport.distanceM)} · ${t('library.tripCount', { count: transport.count })}`,
        }))}
        onOpenRow={openTag}
      />
    </>
  );
}
