import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useFirstRecordedDay } from '@/hooks/use-insights';
import { useNow } from '@/hooks/use-now';
import { formatDayRange } from '@/lib/insights/describe-period';
import { getPeriod, shiftPeriod, TREND_BUCKET_COUNTS } from '@/lib/insights/periods';
import type { TrendScale, TrendTarget } from '@/lib/insights/trend-target';
import type { DayKey } from '@/lib/time/days';
import { Pager } from './Pager';
import { ScaleTabs } from './ScaleTabs';
import { TrendChart } from './TrendChart';

interface TrendCardProps {
  target: TrendTarget;
  color: string;
  initialScale?: TrendScale;
  /** The last bar first contains this day, or else today. */
  initialDay?: DayKey;
}

/** The trend of `target`, with day, week, month and year tabs and paging into the past. */
export function TrendCard({
  target,
  color,
  initialScale = 'week',
  initialDay,
}: TrendCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today, timeZone } = useNow();
  const firstRecordedDay = useFirstRecordedDay(timeZone).data ?? today;
  const [scale, setScale] = useState(initialScale);
  const [day = today, setDay] = useState(initialDay);
  const bucketCount = TREND_BUCKET_COUNTS[scale];
  const period = getPeriod(day < today ? day : today, scale, formatter.firstWeekday);
  const { firstDay } = shiftPeriod(period, 1 - bucketCount);
  return (
    <Card className="gap-3 px-3.5 pt-3.5">
      <ScaleTabs
        scale={scale}
        onChange={nextScale => {
          setScale(nextScale);
          setDay(undefined);
        }}
      />
      <TrendChart target={target} color={color} period={period} today={today} />
      <View className="-mx-3.5 border-t border-border">
        <Pager
          previousLabel={t('insights.trend.earlier')}
          nextLabel={t('insights.trend.later')}
          hasPrevious={firstRecordedDay < firstDay}
          hasNext={period.lastDay < today}
          onStep={direction => setDay(shiftPeriod(period, direction * bucketCount).lastDay)}
        >
          <Text variant="secondary" tone="muted" className="shrink text-center">
            {formatDayRange({ firstDay, lastDay: period.lastDay }, today, formatter)}
          </Text>
        </Pager>
      </View>
    </Card>
  );
}
