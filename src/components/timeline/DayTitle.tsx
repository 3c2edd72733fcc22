import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthPicker } from '@/components/days/MonthPicker';
import { RecordingIndicator } from '@/components/recording/RecordingIndicator';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/contexts';
import { addDays, type DayKey } from '@/lib/time/days';

interface DayTitleProps {
  day: DayKey;
  today: DayKey;
  onSelect: (day: DayKey) => void;
}

/** The name and date of the day, which opens the month picker, and the recording status. */
export function DayTitle({ day, today, onSelect }: DayTitleProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const formatter = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const relativeNames = { [today]: t('common.today'), [addDays(today, -1)]: t('common.yesterday') };
  const title = relativeNames[day] ?? formatter.formatDay(day, 'weekday');
  const date = formatter.formatDay(
    day,
    day in relativeNames ? 'weekdayDayMonthShort' : 'dayMonthYearShort',
  );

  return (
    <>
      <Touchable
        aria-label={`${title}, ${date}. ${t('timeline.chooseDay')}`}
        hitSlop={8}
        className="max-w-full flex-row items-center gap-1"
        onPress={() => setIsPickerOpen(true)}
      >
        <Text variant="display" numberOfLines={1} maxFontSizeMultiplier={1.2} className="shrink">
          {title}
        </Text>
        <ChevronDown size={20} color={colors.mutedForeground} />
      </Touchable>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="secondary" tone="muted" maxFontSizeMultiplier={1.4}>
          {date}
        </Text>
        <RecordingIndicator />
      </View>
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)}>
        <MonthPicker
          selectedDay={day}
          today={today}
          onSelect={selectedDay => {
            setIsPickerOpen(false);
            onSelect(selectedDay);
          }}
        />
      </Sheet>
    </>
  );
}
