import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '@/lib/interfaces/editing';

/** Wall time is encoded as UTC, so the device's own zone must not shift it. */
const TIME_ZONE_NAME = 'UTC';

/** iOS: a calendar or wheels, which follow the system's 12- or 24-hour setting. */
export function InlinePicker({
  mode,
  wallTime,
  accentColor,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <NativePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={new Date(wallTime)}
      timeZoneName={TIME_ZONE_NAME}
      accentColor={accentColor}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}

/** Android. The library's component would reset its dialog on every render, so it is opened once. */
export function DialogPicker(props: DateTimePickerProps): null {
  const { mode } = props;
  const finishPicking = useEffectEvent((date?: Date) => {
    if (date !== undefined) props.onChange(date.getTime());
    props.onClose();
  });
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(props.wallTime),
      timeZoneName: TIME_ZONE_NAME,
      is24Hour: props.uses24HourClock,
      onValueChange: (_event, date) => finishPicking(date),
      onDismiss: () => finishPicking(),
      onError: () => finishPicking(),
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}
