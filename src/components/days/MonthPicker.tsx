import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useRecordedDays } from '@/hooks/use-timeline';
import { type DayKey, getMonthStart, getWeekStart, listDays } from '@/lib/time/days';
import { DayCell } from './DayCell';

/** Every month gets six rows, so that the sheet keeps its height. */
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

interface MonthPickerProps {
  selectedDay: DayKey;
  /** Highlights the range from `selectedDay` to this day. */
  lastSelectedDay?: DayKey;
  today: DayKey;
  onSelect: (day: DayKey) => void;
}

/** A calendar that marks recorded days. Days after today cannot be chosen. */
export function MonthPicker({
  selectedDay,
  lastSelectedDay = selectedDay,
  today,
  onSelect,
}: MonthPickerProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [month, setMonth] = useState(getMonthStart(selectedDay));
  const days = listDays(getWeekStart(month, formatter.firstWeekday), WEEK_INDEXES.length * 7);
  const recordedDays = useRecordedDays(days, today);
  const currentMonth = getMonthStart(today);
  const moveBy = (monthCount: number): void => {
    const nextMonth = getMonthStart(month, monthCount);
    setMonth(nextMonth < currentMonth ? nextMonth : currentMonth);
  };

  return (
    <View>
      <View className="flex-row items-center">
        <IconButton
          variant="plain"
          icon={ChevronsLeft}
          label={t('common.monthPicker.previousYear')}
          onPress={() => moveBy(-12)}
        />
        <IconButton
          variant="plain"
          icon={ChevronLeft}
          label={t('common.monthPicker.previous')}
          onPress={() => moveBy(-1)}
        />
        <Text role="heading" variant="headline" className="flex-1 text-center">
          {formatter.formatDay(month, 'monthYear')}
        </Text>
        <IconButton
          variant="plain"
          icon={ChevronRight}
          label={t('common.monthPicker.next')}
          disabled={month >= currentMonth}
          onPress={() => moveBy(1)}
        />
        <IconButton
          variant="plain"
          icon={ChevronsRight}
          label={t('common.monthPicker.nextYear')}
          disabled={month >= currentMonth}
          onPress={() => moveBy(12)}
        />
      </View>
      <View aria-hidden className="flex-row py-2">
        {days.slice(0, 7).map(day => (
          <Text
            key={day}
            variant="caption"
            tone="muted"
            className="flex-1 text-center font-semibold"
          >
            {formatter.formatDay(day, 'weekdayNarrow')}
          </Text>
        ))}
      </View>
      {WEEK_INDEXES.map(weekIndex => (
        <View key={weekIndex} className="min-h-[46px] flex-row">
          {days
            .slice(weekIndex * 7, weekIndex * 7 + 7)
            .map(day =>
              getMonthStart(day) === month ? (
                <DayCell
                  key={day}
                  day={day}
                  today={today}
                  isSelected={day === selectedDay || day === lastSelectedDay}
                  isInRange={day > selectedDay && day < lastSelectedDay}
                  isRecorded={recordedDays.includes(day)}
                  onSelect={onSelect}
                />
              ) : (
                <View key={day} className="flex-1" />
              ),
            )}
        </View>
      ))}
    </View>
  );
}
