import type { TFunction } from 'i18next';
import type { CalendarDependencies } from '@/lib/interfaces/calendar';

export function createCalendarAdapters(_t: TFunction): CalendarDependencies {
  return {};
}
