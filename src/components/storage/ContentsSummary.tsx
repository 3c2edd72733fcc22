import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { StatsCard } from '@/components/ui/StatsCard';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import type { DataContents } from '@/lib/storage/contents';
import { getDayInZone } from '@/lib/time/days';

export function ContentsStats({ contents }: { contents: DataContents }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const counts = [
    ['visits', contents.visitCount],
    ['trips', contents.tripCount],
    ['photos', contents.photoCount],
  ] as const;
  return (
    <StatsCard
      stats={counts.map(([name, count]) => ({
        value: formatNumber(count),
        label: t(`storage.stats.${name}`, { count }),
      }))}
    />
  );
}

export function ContentsSummary({ contents }: { contents: DataContents }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormatter();
  const { clock } = useDependencies();
  const { visitRange, travelogueCount } = contents;
  const formatDate = (time: number): string =>
    formatDay(getDayInZone(time, clock.getTimeZone()), 'dayMonthYearShort');
  return (
    <>
      <ContentsStats contents={contents} />
      <ListGroup>
        {visitRange !== null && (
          <ListRow title={t('storage.stats.firstVisit')} value={formatDate(visitRange.start)} />
        )}
        {visitRange !== null && (
          <ListRow title={t('storage.stats.lastVisit')} value={formatDate(visitRange.end)} />
        )}
        <ListRow title={t('storage.stats.travelogues')} value={formatNumber(travelogueCount)} />
      </ListGroup>
    </>
  );
}
