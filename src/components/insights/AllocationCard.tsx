import ChartPie from 'lucide-react-native/icons/chart-pie';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DonutChart } from '@/components/charts/DonutChart';
import { useMeasuredWidth } from '@/components/charts/use-measured-width';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/contexts';
import { type ActivityTotal, sumDurations } from '@/lib/insights/totals';
import { PALETTE } from '@/lib/theme/colors';
import { ExpandButton, InsightCard } from './InsightCard';

const MAXIMUM_DONUT_SIZE = 164;
const DONUT_MARGIN = 12;
/** This many legend items are beside the donut; the rest are beneath it in two columns. */
const SIDE_ITEM_COUNT = 4;
const COLLAPSED_ITEM_COUNT = 8;

interface AllocationCardProps {
  activities: ActivityTotal[];
  onOpenActivity: (id: string) => void;
}

export function AllocationCard(props: AllocationCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InsightCard title={t('insights.allocation.title')}>
      {props.activities.length > 0 ? (
        <Allocation {...props} />
      ) : (
        <View className="items-center gap-1 py-6">
          <Avatar icon={ChartPie} color={PALETTE.grey} size={64} />
          <Text variant="label" className="mt-2 text-center">
            {t('insights.allocation.emptyTitle')}
          </Text>
          <Text variant="secondary" tone="muted" className="text-center">
            {t('insights.allocation.emptyMessage')}
          </Text>
        </View>
      )}
    </InsightCard>
  );
}

function Allocation({ activities, onOpenActivity }: AllocationCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [columnWidth, onLayout] = useMeasuredWidth(MAXIMUM_DONUT_SIZE);
  const [isExpanded, setIsExpanded] = useState(false);
  const totalMs = sumDurations(activities);
  const total = formatter.formatRoundedDuration(totalMs);
  const items = activities
    .slice(0, isExpanded ? undefined : COLLAPSED_ITEM_COUNT)
    .map(activity => (
      <LegendItem
        key={activity.id}
        activity={activity}
        percent={(100 * activity.durationMs) / totalMs}
        onPress={() => onOpenActivity(activity.id)}
      />
    ));
  return (
    <View>
      <View className="flex-row items-center">
        <View className="w-1/2 items-start py-1" onLayout={onLayout}>
          <DonutChart
            size={Math.min(MAXIMUM_DONUT_SIZE, columnWidth - DONUT_MARGIN)}
            slices={activities.map(({ durationMs, color }) => ({ value: durationMs, color }))}
            summary={t('insights.allocation.summary', { duration: total })}
            onPressSlice={index => activities[index] && onOpenActivity(activities[index].id)}
          >
            <Text variant={total.length > 5 ? 'label' : 'title'} allowFontScaling={false}>
              {total}
            </Text>
            <Text variant="secondary" tone="muted" allowFontScaling={false}>
              {t('insights.allocation.recorded')}
            </Text>
          </DonutChart>
        </View>
        <View className="w-1/2">{items.slice(0, SIDE_ITEM_COUNT)}</View>
      </View>
      <View className="flex-row flex-wrap">
        {items.slice(SIDE_ITEM_COUNT).map(item => (
          <View key={item.key} className="w-1/2">
            {item}
          </View>
        ))}
      </View>
      {activities.length > COLLAPSED_ITEM_COUNT && (
        <ExpandButton
          itemCount={activities.length}
          isExpanded={isExpanded}
          onChange={setIsExpanded}
        />
      )}
    </View>
  );
}

interface LegendItemProps {
  activity: ActivityTotal;
  percent: number;
  onPress: () => void;
}

function LegendItem({ activity, percent, onPress }: LegendItemProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const share = t(percent < 1 ? 'insights.allocation.smallShare' : 'insights.allocation.share', {
    duration: formatter.formatRoundedDuration(activity.durationMs),
    percent: Math.round(percent),
  });
  return (
    <Touchable
      aria-label={`${activity.name}, ${formatter.formatDuration(activity.durationMs)}`}
      className="min-h-11 flex-row items-center gap-2 pl-1.5"
      onPress={onPress}
    >
      <View className="h-[30px] w-[5px] rounded-full" style={{ backgroundColor: activity.color }} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={1} className="text-[14px] leading-[18px]">
          {activity.symbol} {activity.name}
        </Text>
        <Text variant="secondary" tone="muted">
          {share}
        </Text>
      </View>
    </Touchable>
  );
}
