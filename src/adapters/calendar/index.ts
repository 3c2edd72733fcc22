import type { CalendarDependencies } from '@/lib/interfaces/calendar';
import { calendarSink } from './calendar-sink';

export function createCalendarAdapters(): CalendarDependencies {
  return { calendarSink };
}
