import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TrendCard } from '@/components/charts/TrendCard';
import { DefaultActivityRow } from '@/components/library/DefaultActivityRow';
import { DetailHeader } from '@/components/library/DetailHeader';
import { formatRadius, formatStatDuration } from '@/components/library/format-figures';
import { MergePlaceRow } from '@/components/library/MergePlaceRow';
import { PlaceEditorSheet } from '@/components/library/PlaceEditorSheet';
import { TargetVisitList } from '@/components/library/TargetVisitList';
import { Avatar } from '@/components/ui/Avatar';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StatsCard } from '@/components/ui/StatsCard';
import { useFormatter } from '@/hooks/contexts';
import { type PlaceDetail, usePlaceDetail } from '@/hooks/use-place-detail';
import { getCountryName } from '@/lib/geo/country';
import type { RootStackParams } from '@/lib/navigation/routes';

export function PlaceDetailScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'PlaceDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = usePlaceDetail(route.params.placeId);
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = (): void => setIsEditing(true);
  return (
    <Screen
      actions={
        query.data && (
          <IconButton icon={Pencil} label={t('library.place.edit')} onPress={startEditing} />
        )
      }
    >
      <QueryState query={query} skeletonHeights={[70, 66, 270, 160]}>
        {detail =>
          detail === null ? (
            <EmptyState
              title={t('library.place.missingTitle')}
              message={t('library.place.missingMessage')}
            />
          ) : (
            <>
              <PlaceContent detail={detail} onEdit={startEditing} />
              <PlaceEditorSheet
                isOpen={isEditing}
                detail={detail}
                onClose={() => setIsEditing(false)}
              />
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}

function PlaceContent({
  detail,
  onEdit,
}: {
  detail: PlaceDetail;
  onEdit: () => void;
}): ReactElement {
  const { place, activity, firstStart } = detail;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const target = { metric: 'place', id: place.id } as const;
  const address = [place.city, place.countryCode && getCountryName(place.countryCode)]
    .filter(Boolean)
    .join(', ');
  return (
    <>
      <DetailHeader
        avatar={<Avatar symbol={activity.symbol} color={activity.color} size={64} />}
        title={place.name ?? t('common.unnamedPlace')}
        description={place.name === null ? formatter.formatCoordinate(place) : address}
        firstStart={firstStart}
        timeZone={place.timeZone}
      />
      <PlaceStats detail={detail} />
      <TrendCard target={target} color={activity.color} initialScale="month" />
      <ListGroup>
        <DefaultActivityRow detail={detail} />
        <ListRow
          title={t('library.place.radius')}
          value={formatRadius(place.radiusM, formatter, t)}
          onPress={onEdit}
        />
        <MergePlaceRow place={place} />
      </ListGroup>
      <TargetVisitList target={target} />
    </>
  );
}

function PlaceStats({ detail: { usage, averageRating } }: { detail: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const averageStayMs = usage.count === 0 ? 0 : usage.durationMs / usage.count;
  return (
    <StatsCard
      stats={[
        {
          value: formatter.formatNumber(usage.count),
          label: t('library.stats.visits', { count: usage.count }),
        },
        {
          value: formatStatDuration(usage.durationMs, formatter),
          label: t('library.stats.totalTime'),
        },
        averageRating === null
          ? {
              value: formatStatDuration(averageStayMs, formatter),
              label: t('library.stats.averageStay'),
            }
          : {
              value: `★ ${formatter.formatNumber(averageRating, 1)}`,
              label: t('library.stats.rating'),
            },
      ]}
    />
  );
}
