import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/contexts';
import { useOpenDay } from '@/hooks/use-open-day';
import { type ListedTrip, useTagTrips } from '@/hooks/use-target-history';
import { RecentList, useRowLimit } from './RecentList';
import { useSpanDescription } from './use-span-description';

/** The recent trips of a transport tag. Each opens its day. */
export function TagTripList({ tagId }: { tagId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const describeSpan = useSpanDescription();
  const openDay = useOpenDay();
  const [limit, showMore] = useRowLimit();

  function renderRow(trip: ListedTrip): ReactElement {
    const { day, shortDate, duration } = describeSpan(trip);
    return (
      <ListRow
        key={trip.id}
        title={t('library.tripRoute', {
          from: trip.originName ?? t('common.unnamedPlace'),
          to: trip.destinationName ?? t('common.unnamedPlace'),
        })}
        subtitle={`${shortDate} · ${duration}`}
        value={formatDistance(trip.distanceM)}
        onPress={() => openDay(day)}
      />
    );
  }

  return (
    <RecentList
      title={t('library.recentTrips')}
      emptyMessage={t('library.noTrips')}
      query={useTagTrips(tagId, limit)}
      renderRow={renderRow}
      onShowMore={showMore}
    />
  );
}
