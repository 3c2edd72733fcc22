import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TrendChart } from '@/components/charts/TrendChart';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useTargetLabel } from '@/hooks/use-insights';
import type { Period } from '@/lib/insights/periods';
import type { TargetLabel, TrendTarget } from '@/lib/insights/trend-target';
import type { DayKey } from '@/lib/time/days';
import { useInsightsStore } from '@/stores/insights-store';
import { InsightCard } from './InsightCard';
import { TargetPickerSheet } from './TargetPickerSheet';

interface TargetTrendCardProps {
  defaultTarget: TrendTarget | null;
  period: Period;
  today: DayKey;
}

/** The trend of the activity, place or tag that the user chooses. */
export function TargetTrendCard({ defaultTarget, ...props }: TargetTrendCardProps): ReactElement {
  const { t } = useTranslation();
  const chosenTarget = useInsightsStore(state => state.target);
  return (
    <QueryState query={useTargetLabel(chosenTarget, defaultTarget)} skeletonHeights={[272]}>
      {label =>
        label && (
          <InsightCard title={t('insights.trend.title')} accessory={<TargetButton label={label} />}>
            <TrendChart target={label} color={label.color} {...props} />
          </InsightCard>
        )
      }
    </QueryState>
  );
}

function TargetButton({ label }: { label: TargetLabel }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const selectTarget = useInsightsStore(state => state.selectTarget);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const name = label.name ?? t('common.unnamedPlace');
  return (
    <>
      <Touchable
        aria-label={t('insights.trend.choose', { name })}
        className="-my-1.5 min-h-11 shrink justify-center"
        onPress={() => setIsPickerOpen(true)}
      >
        <View className="flex-row items-center gap-1 rounded-full bg-muted py-2 pl-3 pr-2.5">
          <Text variant="secondary" numberOfLines={1} className="shrink font-semibold">
            {label.symbol} {name}
          </Text>
          <View>
            <ChevronDown size={16} color={colors.foreground} />
          </View>
        </View>
      </Touchable>
      <TargetPickerSheet
        isOpen={isPickerOpen}
        selected={label}
        onSelect={selectTarget}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
