import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/contexts';
import type { Usage, UsageUnit } from '@/lib/labels/usage';

/** Below this width, in points at the default text size, the totals move under the name. */
const MINIMUM_SINGLE_LINE_WIDTH = 360;

interface UsageRowProps extends Pick<ListRowProps, 'title' | 'leading' | 'onPress'> {
  usage: Usage;
  unit: UsageUnit;
}

/** A tag or activity with totals such as "48 visits · 96 h" or "74 trips · 3,420 km". */
export function UsageRow({ usage, unit, ...rowProps }: UsageRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatRoundedDuration } = useFormatter();
  const { width, fontScale } = useWindowDimensions();

  function describeUsage({ count, durationMs, distanceM }: Usage): string {
    if (count === 0) return t(unit === 'trips' ? 'library.noTrips' : 'library.noVisits');
    return unit === 'trips'
      ? `${t('library.tripCount', { count })} · ${formatDistance(distanceM)}`
      : `${t('common.visitCount', { count })} · ${formatRoundedDuration(durationMs)}`;
  }

  return width / fontScale < MINIMUM_SINGLE_LINE_WIDTH ? (
    <ListRow {...rowProps} subtitle={describeUsage(usage)} />
  ) : (
    <ListRow {...rowProps} value={describeUsage(usage)} />
  );
}
