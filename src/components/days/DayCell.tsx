import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/contexts';
import type { DayKey } from '@/lib/time/days';

interface DayCellProps {
  day: DayKey;
  today: DayKey;
  isSelected: boolean;
  /** Between the two selected ends of a range. */
  isInRange?: boolean;
  isRecorded: boolean;
  showsWeekday?: boolean;
  onSelect: (day: DayKey) => void;
}

export function DayCell({
  day,
  today,
  isSelected,
  isInRange = false,
  isRecorded,
  showsWeekday = false,
  onSelect,
}: DayCellProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const date = formatter.formatDay(day, 'weekdayDayMonth');
  const unselectedTone = day === today ? 'primary' : 'default';
  return (
    <Touchable
      aria-label={isRecorded ? t('common.monthPicker.recordedDay', { date }) : date}
      aria-selected={isSelected}
      disabled={day > today && !isSelected}
      haptic="selection"
      className="flex-1 items-center"
      onPress={() => onSelect(day)}
    >
      <View
        className={mergeClasses(
          'min-h-11 w-full max-w-11 items-center justify-center rounded-2xl py-1.5',
          isInRange && 'bg-accent',
          isSelected && 'bg-primary',
        )}
      >
        {showsWeekday && (
          <Text
            variant="caption"
            tone={isSelected ? 'onPrimary' : 'muted'}
            maxFontSizeMultiplier={1.3}
            className="font-semibold"
          >
            {formatter.formatDay(day, 'weekdayNarrow')}
          </Text>
        )}
        <Text
          variant="headline"
          tone={isSelected ? 'onPrimary' : unselectedTone}
          isTabular
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.slice(8))}
        </Text>
        <View
          className={mergeClasses(
            'h-1 w-1 rounded-full',
            isRecorded && (isSelected ? 'bg-primary-foreground' : 'bg-primary'),
          )}
        />
      </View>
    </Touchable>
  );
}
