import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DayCell } from '@/components/days/DayCell';
import { SwipeArea } from '@/components/ui/SwipeArea';
import { useFormatter } from '@/hooks/contexts';
import { useRecordedDays } from '@/hooks/use-timeline';
import { addDays, type DayKey, getWeekStart, listDays } from '@/lib/time/days';

interface WeekStripProps {
  selectedDay: DayKey;
  today: DayKey;
  onSelect: (day: DayKey) => void;
}

export function WeekStrip({ selectedDay, today, onSelect }: WeekStripProps): ReactElement {
  const { firstWeekday } = useFormatter();
  const days = listDays(getWeekStart(selectedDay, firstWeekday), 7);
  const recordedDays = useRecordedDays(days, today);
  return (
    <SwipeArea onSwipe={direction => onSelect(addDays(selectedDay, direction * 7))}>
      <View className="flex-row px-3 pb-2.5">
        {days.map(day => (
          <DayCell
            key={day}
            showsWeekday
            day={day}
            today={today}
            isSelected={day === selectedDay}
            isRecorded={recordedDays.includes(day)}
            onSelect={onSelect}
          />
        ))}
      </View>
    </SwipeArea>
  );
}
