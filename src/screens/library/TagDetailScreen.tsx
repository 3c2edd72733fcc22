import { useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TrendCard } from '@/components/charts/TrendCard';
import { getTagIcon } from '@/components/labels/tag-icons';
import { TagEditorSheet } from '@/components/labels/TagEditorSheet';
import { DetailHeader } from '@/components/library/DetailHeader';
import { formatStatDuration } from '@/components/library/format-figures';
import { TagTripList } from '@/components/library/TagTripList';
import { TargetVisitList } from '@/components/library/TargetVisitList';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { StatsCard } from '@/components/ui/StatsCard';
import { useThemeColors } from '@/components/ui/theme';
import { useFormatter } from '@/hooks/contexts';
import { type TagDetail, useTagDetail } from '@/hooks/use-label-usage';
import { useDeleteTag } from '@/hooks/use-labels';
import { useOpenDay } from '@/hooks/use-open-day';
import { getUsageUnit } from '@/lib/labels/usage';
import type { RootStackParams } from '@/lib/navigation/routes';

export function TagDetailScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'TagDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useTagDetail(route.params.tagId);
  return (
    <Screen actions={query.data && <TagActions detail={query.data} />}>
      <QueryState query={query} skeletonHeights={[70, 66, 270, 200]}>
        {detail =>
          detail === null ? (
            <EmptyState
              title={t('library.tags.missingTitle')}
              message={t('library.tags.missingMessage')}
            />
          ) : (
            <TagContent detail={detail} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function TagContent({ detail }: { detail: TagDetail }): ReactElement {
  const { tag, usage, placeCount, firstStart } = detail;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatDistance, formatNumber } = formatter;
  const openDay = useOpenDay();
  const unit = getUsageUnit(tag.kind);
  const target = { metric: 'tag', id: tag.id } as const;
  const stats = [
    { value: formatNumber(usage.count), label: t(`library.stats.${unit}`, { count: usage.count }) },
    { value: formatStatDuration(usage.durationMs, formatter), label: t('library.stats.totalTime') },
    unit === 'trips'
      ? { value: formatDistance(usage.distanceM), label: t('library.stats.distance') }
      : {
          value: formatNumber(placeCount),
          label: t('library.stats.places', { count: placeCount }),
        },
  ];
  return (
    <>
      <DetailHeader
        avatar={<Avatar icon={getTagIcon(tag)} color={tag.color} size={64} />}
        title={tag.name}
        description={t(`library.tags.description.${tag.builtInTransport ? 'builtIn' : tag.kind}`)}
        firstStart={firstStart}
      />
      {usage.count === 0 ? (
        <EmptyState
          title={t(unit === 'trips' ? 'library.noTrips' : 'library.noVisits')}
          message={t(`library.tags.unused.${unit}`)}
        >
          <Button
            variant="secondary"
            label={t('library.tags.unused.action')}
            onPress={() => openDay(null)}
          />
        </EmptyState>
      ) : (
        <>
          <StatsCard stats={stats} />
          <TrendCard target={target} color={tag.color} initialScale="month" />
          {unit === 'trips' ? <TagTripList tagId={tag.id} /> : <TargetVisitList target={target} />}
        </>
      )}
    </>
  );
}

function TagActions({ detail: { tag, usage } }: { detail: TagDetail }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const navigation = useNavigation();
  const deleteTag = useDeleteTag();
  const [sheet, setSheet] = useState<'editor' | 'deletion' | null>(null);
  const closeSheet = (): void => setSheet(null);

  function confirmDeletion(): void {
    // Leaves first, so that the screen does not show the deleted tag as missing.
    closeSheet();
    navigation.goBack();
    deleteTag.mutate(tag.id);
  }

  return (
    <>
      {tag.builtInTransport === null && (
        <IconButton
          icon={Trash}
          color={colors.destructive}
          label={t('library.tags.delete')}
          onPress={() => setSheet('deletion')}
        />
      )}
      <IconButton icon={Pencil} label={t('library.tags.edit')} onPress={() => setSheet('editor')} />
      <TagEditorSheet isOpen={sheet === 'editor'} tag={tag} onClose={closeSheet} />
      <ConfirmSheet
        isDestructive
        isOpen={sheet === 'deletion'}
        title={t('library.deleteTitle', { name: tag.name })}
        message={t(`library.tags.deleteMessage.${getUsageUnit(tag.kind)}`, { count: usage.count })}
        confirmLabel={t('common.delete')}
        onConfirm={confirmDeletion}
        onCancel={closeSheet}
      />
    </>
  );
}
