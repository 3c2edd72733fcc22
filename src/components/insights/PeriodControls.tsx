import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pager } from '@/components/charts/Pager';
import { ScaleTabs } from '@/components/charts/ScaleTabs';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/contexts';
import { formatDayRange } from '@/lib/insights/describe-period';
import { containsDay, type Period, shiftPeriod } from '@/lib/insights/periods';
import type { DayKey } from '@/lib/time/days';
import { useInsightsStore } from '@/stores/insights-store';
import { RangePicker } from './RangePicker';

interface PeriodControlsProps {
  period: Period;
  today: DayKey;
  firstRecordedDay: DayKey;
}

export function PeriodControls(props: PeriodControlsProps): ReactElement {
  const { period, today, firstRecordedDay } = props;
  const { t } = useTranslation();
  const colors = useThemeColors();
  const selectPeriod = useInsightsStore(state => state.selectPeriod);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = formatDayRange(period, today, useFormatter());

  function stepPeriod(direction: -1 | 1): void {
    const next = shiftPeriod(period, direction);
    selectPeriod(next.scale !== 'custom' && containsDay(next, today) ? next.scale : next);
  }

  return (
    <View className="px-4">
      <ScaleTabs scale={period.scale === 'custom' ? null : period.scale} onChange={selectPeriod} />
      <Pager
        previousLabel={t('insights.period.showPrevious')}
        nextLabel={t('insights.period.showNext')}
        hasPrevious={firstRecordedDay < period.firstDay}
        hasNext={period.lastDay < today}
        onStep={stepPeriod}
      >
        <Touchable
          aria-label={t('insights.period.choose', { period: label })}
          className="min-h-11 shrink flex-row items-center gap-2"
          onPress={() => setIsPickerOpen(true)}
        >
          <Text variant="label" maxFontSizeMultiplier={1.4} className="shrink text-center">
            {label}
          </Text>
          <View>
            <CalendarRange size={17} color={colors.primary} />
          </View>
        </Touchable>
      </Pager>
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <RangePicker
          initialRange={period}
          today={today}
          firstRecordedDay={firstRecordedDay}
          onSelect={range => {
            setIsPickerOpen(false);
            selectPeriod({ ...range, scale: 'custom' });
          }}
        />
      </Sheet>
    </View>
  );
}
