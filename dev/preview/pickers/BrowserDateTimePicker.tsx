import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MonthPicker } from '@/components/days/MonthPicker';
import { useNow } from '@/hooks/use-now';
import type { DateTimePickerProps } from '@/lib/interfaces/editing';
import { getWallMidnight, toDayKey } from '@/lib/time/days';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import { Wheel, WheelGroup } from './Wheel';

const listNumbers = (count: number): string[] =>
  Array.from({ length: count }, (_, index) => String(index).padStart(2, '0'));
const HOURS_24 = listNumbers(24);
const HOURS_12 = listNumbers(12).map(hour => String(Number(hour) || 12));
const MINUTES = listNumbers(60);
const PERIODS = ['AM', 'PM'];

/** The preview's stand-in for the inline pickers of iOS: a calendar, or wheels. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  return props.mode === 'date' ? <Calendar {...props} /> : <TimeWheels {...props} />;
}

function Calendar({ wallTime, onChange }: DateTimePickerProps): ReactElement {
  return (
    <View style={{ paddingHorizontal: 4 }}>
      <MonthPicker
        selectedDay={toDayKey(wallTime)}
        today={useNow().today}
        onSelect={day => onChange(getWallMidnight(day) + (wallTime % DAY_MS))}
      />
    </View>
  );
}

function TimeWheels({ wallTime, uses24HourClock, onChange }: DateTimePickerProps): ReactElement {
  const date = new Date(wallTime);
  const hours = uses24HourClock ? HOURS_24 : HOURS_12;
  const wheels = [
    { label: 'Hour', options: hours, index: date.getUTCHours() % hours.length, stepMs: HOUR_MS },
    { label: 'Minute', options: MINUTES, index: date.getUTCMinutes(), stepMs: MINUTE_MS },
    {
      label: 'AM or PM',
      options: PERIODS,
      index: Math.floor(date.getUTCHours() / 12),
      stepMs: 12 * HOUR_MS,
    },
  ];
  return (
    <WheelGroup>
      {wheels.slice(0, uses24HourClock ? 2 : 3).map(({ label, options, index, stepMs }) => (
        <Wheel
          key={label}
          label={label}
          options={options}
          selectedIndex={index}
          onSelect={nextIndex => onChange(wallTime + (nextIndex - index) * stepMs)}
        />
      ))}
    </WheelGroup>
  );
}
