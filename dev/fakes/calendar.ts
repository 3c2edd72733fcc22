import type { CalendarDependencies } from '@/lib/interfaces/calendar';
import type { FakeContext } from './context';

export type CalendarFakes = CalendarDependencies;

export function createCalendarFakes(_context: FakeContext): CalendarFakes {
  return {};
}
