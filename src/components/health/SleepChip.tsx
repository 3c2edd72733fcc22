import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { useFormatter } from '@/hooks/contexts';
import { useSleepSessions } from '@/hooks/use-health';
import { sumStages } from '@/lib/health/sleep';
import { SLEEP_COLOR } from '@/lib/theme/colors';
import type { DayKey, TimeRange } from '@/lib/time/days';

/** The sleep that ended on `day`. A session belongs to the span that contains its midpoint. */
export function SleepChip({ span, day }: { span: TimeRange; day: DayKey }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sessions = useSleepSessions({ firstDay: day, lastDay: day }).filter(({ start, end }) => {
    const midpoint = (start + end) / 2;
    return span.start <= midpoint && midpoint < span.end;
  });
  if (sessions.length === 0) return null;
  const duration = formatter.formatDuration(
    sumStages(sessions.flatMap(({ intervals }) => intervals)),
  );
  return <Chip icon={Moon} color={SLEEP_COLOR} label={t('health.slept', { duration })} />;
}
