import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthPicker } from '@/components/days/MonthPicker';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useNow } from '@/hooks/use-now';
import { countDays, formatDayRange, MAXIMUM_DAY_COUNT } from '@/lib/journal/day-range';
import type { DayRange } from '@/lib/journal/types';
import type { DayKey } from '@/lib/time/days';

interface DayRangePickerProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

/** One tap selects a single day, and the next extends the selection in either direction. */
export function DayRangePicker({ range, onChange }: DayRangePickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { today } = useNow();
  const [step, setStep] = useState<'chooseFirst' | 'chooseLast' | 'tooLong'>('chooseFirst');

  function selectDay(day: DayKey): void {
    const extended = day < range.from ? { from: day, to: range.to } : { from: range.from, to: day };
    if (step === 'chooseFirst') {
      onChange({ from: day, to: day });
      setStep('chooseLast');
    } else if (countDays(extended) > MAXIMUM_DAY_COUNT) {
      setStep('tooLong');
    } else {
      onChange(extended);
      setStep('chooseFirst');
    }
  }

  return (
    <View className="gap-1">
      <View aria-live="polite" className="px-1">
        <Text variant="label" tone="primary">
          {formatDayRange(range, formatter)}
        </Text>
        <Text variant="secondary" tone={step === 'tooLong' ? 'destructive' : 'muted'}>
          {t(`journal.dates.${step}`)}
        </Text>
      </View>
      <MonthPicker
        selectedDay={range.from}
        lastSelectedDay={range.to}
        today={today}
        onSelect={selectDay}
      />
    </View>
  );
}
