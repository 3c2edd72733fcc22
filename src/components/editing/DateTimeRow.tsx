import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { FieldError } from '@/components/ui/FieldError';
import { Text } from '@/components/ui/Text';
import { mergeClasses, useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import { useNow } from '@/hooks/use-now';
import { floorToMinute, resolveWallTime } from '@/lib/editing/visit-times';
import type { DateTimePickerProps } from '@/lib/interfaces/editing';
import { toDayKey, toWallTime } from '@/lib/time/days';
import { getUtcOffsetMin } from '@/lib/time/time-zone';

export type PickerMode = DateTimePickerProps['mode'];

interface DateTimeRowProps {
  label: string;
  detail?: string;
  time: number;
  /** The time is shown and picked as the clocks of this zone showed it. */
  timeZone: string;
  error?: string;
  openPicker: PickerMode | null;
  onOpenPicker: (mode: PickerMode | null) => void;
  onChange: (time: number) => void;
}

/** A date and a time, each of which opens the system's picker. */
export function DateTimeRow(props: DateTimeRowProps): ReactElement {
  const { label, detail, time, timeZone, error, openPicker, onOpenPicker } = props;
  const { t } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const formatter = useFormatter();
  const colors = useThemeColors();
  const { today } = useNow();
  const offsetMin = getUtcOffsetMin(timeZone, time);
  const wallTime = floorToMinute(toWallTime(time, offsetMin));
  const day = toDayKey(wallTime);
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  const values = {
    date: formatter.formatDay(day, isThisYear ? 'dayMonthShort' : 'dayMonthYearShort'),
    time: formatter.formatTime(time, offsetMin),
  };

  function changeWallTime(pickedWallTime: number): void {
    // Confirming the same minute must not drop the seconds of a recorded time.
    if (floorToMinute(pickedWallTime) !== wallTime)
      props.onChange(resolveWallTime(floorToMinute(pickedWallTime), timeZone, offsetMin));
  }

  return (
    <View>
      <View className="min-h-[52px] flex-row flex-wrap items-center justify-end gap-x-1.5 px-3.5 py-1">
        <View className="min-w-16 flex-1 flex-row flex-wrap items-baseline gap-x-2">
          <Text>{label}</Text>
          {detail !== undefined && (
            <Text variant="secondary" tone="muted">
              {detail}
            </Text>
          )}
        </View>
        {(['date', 'time'] as const).map(mode => (
          <ValuePill
            key={mode}
            label={t(`editing.times.${mode}Label`, { field: label, value: values[mode] })}
            value={values[mode]}
            isOpen={openPicker === mode}
            isInvalid={error !== undefined}
            onPress={() => {
              Keyboard.dismiss();
              onOpenPicker(openPicker === mode ? null : mode);
            }}
          />
        ))}
      </View>
      {openPicker !== null && (
        <DateTimePicker
          key={openPicker}
          mode={openPicker}
          wallTime={wallTime}
          uses24HourClock={formatter.locale.uses24HourClock}
          accentColor={colors.primary}
          onChange={changeWallTime}
          onClose={() => onOpenPicker(null)}
        />
      )}
      {error !== undefined && <FieldError message={error} className="px-3.5 pb-2.5" />}
    </View>
  );
}

interface ValuePillProps {
  label: string;
  value: string;
  isOpen: boolean;
  isInvalid: boolean;
  onPress: () => void;
}

function ValuePill({ label, value, isOpen, isInvalid, onPress }: ValuePillProps): ReactElement {
  const tone = isOpen ? 'primary' : 'default';
  return (
    <Touchable
      aria-label={label}
      aria-expanded={isOpen}
      className="min-h-11 justify-center"
      onPress={onPress}
    >
      <View
        className={mergeClasses(
          'rounded-full px-3.5 py-2',
          isOpen && !isInvalid ? 'bg-accent' : 'bg-muted',
        )}
      >
        <Text
          variant="label"
          tone={isInvalid ? 'destructive' : tone}
          isTabular
          className="text-[14px]"
        >
          {value}
        </Text>
      </View>
    </Touchable>
  );
}
