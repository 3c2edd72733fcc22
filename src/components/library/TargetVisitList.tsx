import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/contexts';
import { useOpenDay } from '@/hooks/use-open-day';
import { useTargetVisits } from '@/hooks/use-target-history';
import type { TrendTarget } from '@/lib/insights/trend-target';
import type { TimelineVisit } from '@/lib/timeline/types';
import { RecentList, useRowLimit } from './RecentList';
import { useSpanDescription } from './use-span-description';

/** The recent visits of an activity, place or tag. Each opens its day. */
export function TargetVisitList({ target }: { target: TrendTarget }): ReactElement {
  const { t } = useTranslation();
  const { formatPlaceName } = useFormatter();
  const describeSpan = useSpanDescription();
  const openDay = useOpenDay();
  const [limit, showMore] = useRowLimit();

  function renderRow(visit: TimelineVisit): ReactElement {
    const { day, date, shortDate, times, duration } = describeSpan(visit);
    const content =
      target.metric === 'place'
        ? { title: date, subtitle: times }
        : {
            title: formatPlaceName(visit.place),
            subtitle: shortDate,
            leading: (
              <Avatar symbol={visit.activity.symbol} color={visit.activity.color} size={36} />
            ),
          };
    return <ListRow key={visit.id} {...content} value={duration} onPress={() => openDay(day)} />;
  }

  return (
    <RecentList
      title={t('library.recentVisits')}
      emptyMessage={t('library.noVisits')}
      query={useTargetVisits(target, limit)}
      renderRow={renderRow}
      onShowMore={showMore}
    />
  );
}
