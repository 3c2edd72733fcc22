import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthPicker } from '@/components/days/MonthPicker';
import { useRangeSelection } from '@/components/days/use-range-selection';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { formatDayRange } from '@/lib/insights/describe-period';
import { addDays, type DayKey, type DayRange } from '@/lib/time/days';

interface RangePickerProps {
  initialRange: DayRange;
  today: DayKey;
  firstRecordedDay: DayKey;
  onSelect: (range: DayRange) => void;
}

/** Two presses on the calendar, in either order, choose a range. */
export function RangePicker(props: RangePickerProps): ReactElement {
  const { initialRange, today, onSelect } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { range, step, selectDay } = useRangeSelection({
    firstDay: initialRange.firstDay,
    lastDay: initialRange.lastDay < today ? initialRange.lastDay : today,
  });
  const presets = [
    { label: t('insights.range.last30Days'), firstDay: addDays(today, -29) },
    { label: t('insights.range.last90Days'), firstDay: addDays(today, -89) },
    { label: t('insights.range.allTime'), firstDay: props.firstRecordedDay },
  ];

  return (
    <>
      <View className="flex-row gap-2">
        {presets.map(({ label, firstDay }) => (
          <Button
            key={label}
            variant="secondary"
            label={label}
            className="flex-1 px-2"
            onPress={() => onSelect({ firstDay, lastDay: today })}
          />
        ))}
      </View>
      <MonthPicker
        selectedDay={range.firstDay}
        lastSelectedDay={range.lastDay}
        today={today}
        onSelect={selectDay}
      />
      <Text aria-live="polite" variant="secondary" tone="muted" className="text-center">
        {t(step === 'chooseFirst' ? 'insights.range.chooseFirst' : 'insights.range.chooseLast')}
      </Text>
      <Button
        size="large"
        label={t('insights.range.apply', { range: formatDayRange(range, today, formatter) })}
        haptic="selection"
        onPress={() => onSelect(range)}
      />
    </>
  );
}
