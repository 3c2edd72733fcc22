import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** See `toWallTime`. The picker changes only the part that `mode` names. */
  wallTime: number;
  uses24HourClock: boolean;
  accentColor: string;
  onChange: (wallTime: number) => void;
  /** Called when a picker that is a dialog closes. The parent must then unmount it. */
  onClose: () => void;
}

export interface EditingDependencies {
  /** Open while it is mounted: inline on iOS, and as a dialog on Android. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
