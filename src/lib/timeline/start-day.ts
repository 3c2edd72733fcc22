import { type DayKey, toDayKey, toWallTime } from '@/lib/time/days';
import type { Span } from './types';

/** The local day on which `span` began. */
export function getStartDay(span: Pick<Span, 'start' | 'startOffsetMin'>): DayKey {
  return toDayKey(toWallTime(span.start, span.startOffsetMin));
}
