import Check from 'lucide-react-native/icons/check';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { StatsCard } from '@/components/ui/StatsCard';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useOpenDay } from '@/hooks/use-open-day';
import { EARLIEST_YEAR } from '@/lib/history-import/limits';
import type { ImportSummary } from '@/lib/history-import/summary';
import { PALETTE } from '@/lib/theme/colors';
import { ImportHeading } from './ImportHeading';

const ADDED_COUNTS = ['visitCount', 'tripCount', 'placeCount'] as const;

interface ImportSummaryViewProps {
  summary: ImportSummary;
  /** The secondary action. */
  children: ReactNode;
}

export function ImportSummaryView({ summary, children }: ImportSummaryViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatNumber } = useFormatter();
  const openDay = useOpenDay();
  const { days, skipped } = summary;

  if (days === null) {
    return (
      <>
        <ImportHeading
          artwork={<Avatar icon={CopyCheck} color={PALETTE.blue} size={88} />}
          title={t('historyImport.summary.nothingNew')}
          message={t('historyImport.summary.nothingNewMessage')}
        />
        <SkippedGroup skipped={skipped} />
        {children}
      </>
    );
  }

  const first = formatDay(days.first, 'dayMonthYear');
  const last = formatDay(days.last, 'dayMonthYear');
  return (
    <>
      <ImportHeading
        artwork={<Avatar icon={Check} color={PALETTE.green} size={88} />}
        title={t('historyImport.summary.title')}
        message={first === last ? first : t('historyImport.summary.range', { first, last })}
      />
      <StatsCard
        stats={ADDED_COUNTS.map(key => ({
          value: formatNumber(summary[key]),
          label: t(`historyImport.summary.${key}`, { count: summary[key] }),
        }))}
      />
      {summary.visitCount > 0 && (
        <Text variant="secondary" tone="muted" className="px-1">
          {t('historyImport.summary.lookups')}
        </Text>
      )}
      <SkippedGroup skipped={skipped} />
      <Button
        size="large"
        className="mt-2"
        label={t('historyImport.summary.showTimeline')}
        onPress={() => openDay(days.last)}
      />
      {children}
    </>
  );
}

function SkippedGroup({ skipped }: Pick<ImportSummary, 'skipped'>): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const keys = (Object.keys(skipped) as (keyof typeof skipped)[]).filter(key => skipped[key] > 0);
  if (keys.length === 0) return null;
  return (
    <ListGroup title={t('historyImport.skipped.title')}>
      {keys.map(key => (
        <ListRow
          key={key}
          title={t(`historyImport.skipped.${key}.title`)}
          subtitle={t(`historyImport.skipped.${key}.reason`, { year: EARLIEST_YEAR })}
          value={formatNumber(skipped[key])}
        />
      ))}
    </ListGroup>
  );
}
