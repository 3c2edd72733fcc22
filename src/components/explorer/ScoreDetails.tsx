import Flag from 'lucide-react-native/icons/flag';
import Grid2x2 from 'lucide-react-native/icons/grid-2x2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { StatsCard } from '@/components/ui/StatsCard';
import { useFormatter } from '@/hooks/contexts';
import { useCountryStays } from '@/hooks/use-explorer';
import { CELL_SIZE_M } from '@/lib/explorer/cells';
import { getGroundPoints, getWorldPercentage, POINTS_PER_COUNTRY } from '@/lib/explorer/score';
import { getCountryFlag, getCountryName } from '@/lib/geo/country';
import { PALETTE } from '@/lib/theme/colors';
import type { ScoreSummary } from './use-score';

export function ScoreDetails({ summary }: { summary: ScoreSummary }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const countryStays = useCountryStays();
  const percentage = getWorldPercentage(summary.cellCount);
  // The share is tiny, so it is shown to two significant digits.
  const digitCount = percentage === 0 ? 0 : Math.max(0, 1 - Math.floor(Math.log10(percentage)));
  const stats = [
    { value: formatter.formatNumber(summary.score), label: t('explorer.details.score') },
    { value: summary.area, label: t('explorer.details.area') },
    {
      value: `${formatter.formatNumber(percentage, digitCount)}%`,
      label: t('explorer.details.share'),
    },
  ];

  return (
    <>
      <StatsCard stats={stats} />
      <ListGroup
        title={t('explorer.details.howTitle')}
        footer={`${t('explorer.details.groundHint', { size: formatter.formatDistance(CELL_SIZE_M) })} ${t('explorer.details.privacy')}`}
      >
        <ListRow
          leading={<IconTile icon={Grid2x2} color={PALETTE.green} />}
          title={t('explorer.details.ground')}
          value={formatter.formatNumber(getGroundPoints(summary.cellCount))}
        />
        <ListRow
          leading={<IconTile icon={Flag} color={PALETTE.blue} />}
          title={t('explorer.details.countries')}
          subtitle={t('explorer.details.countriesHint', { points: POINTS_PER_COUNTRY })}
          value={formatter.formatNumber(POINTS_PER_COUNTRY * summary.countryCount)}
        />
      </ListGroup>
      <QueryState query={countryStays} skeletonHeights={[160]}>
        {stays =>
          stays.length > 0 && (
            <ListGroup title={t('explorer.countryCount', { count: stays.length })}>
              {stays.map(({ countryCode, firstDay, dayCount }) => (
                <ListRow
                  key={countryCode}
                  leading={
                    <Avatar symbol={getCountryFlag(countryCode)} color={PALETTE.grey} size={40} />
                  }
                  title={getCountryName(countryCode)}
                  subtitle={t('explorer.details.firstVisit', {
                    date: formatter.formatDay(firstDay, 'dayMonthYearShort'),
                  })}
                  value={t('explorer.dayCount', { count: dayCount })}
                />
              ))}
            </ListGroup>
          )
        }
      </QueryState>
    </>
  );
}
