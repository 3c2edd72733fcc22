import type { TFunction } from 'i18next';
import type { CalendarDependencies } from '@/lib/interfaces/calendar';
import { calendarSink } from './calendar-sink';

export function createCalendarAdapters(_t: TFunction): CalendarDependencies {
  return { calendarSink };
}
