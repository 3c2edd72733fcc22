import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/contexts';
import { useScoreTable } from '@/hooks/use-explorer';
import {
  type Coverage,
  findPercentile,
  getCoveredAreaKm2,
  getExplorerScore,
} from '@/lib/explorer/score';

const KM2_PER_SQUARE_MILE = 2.589988;

export interface ScoreSummary extends Coverage {
  score: number;
  /** Null without a table. */
  percentile: number | null;
  rank: string;
  area: string;
}

export function useScoreSummary(coverage: Coverage): ScoreSummary {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: table, isPending } = useScoreTable();
  const score = getExplorerScore(coverage);
  const percentile = table ? findPercentile(table, score) : null;
  const { distanceUnit } = formatter.locale;
  const area =
    getCoveredAreaKm2(coverage.cellCount) / (distanceUnit === 'km' ? 1 : KM2_PER_SQUARE_MILE);

  function describeRank(): string {
    if (percentile === null) return isPending ? '' : t('explorer.rankUnavailable');
    if (percentile === 0) return t('explorer.justStarted');
    return t('explorer.topPercent', {
      percent: formatter.formatNumber(Math.max(0.1, 100 - percentile), 1),
    });
  }

  return {
    ...coverage,
    score,
    percentile,
    rank: describeRank(),
    area: t(`explorer.area.${distanceUnit}`, { value: formatter.formatNumber(area) }),
  };
}
