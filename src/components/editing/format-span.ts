import type { TFunction } from 'i18next';
import type { Formatter } from '@/lib/format/formatter';
import { type DayKey, toDayKey, toWallTime } from '@/lib/time/days';
import type { Span } from '@/lib/timeline/types';

/** The clock times at both ends of `span`, each with its date unless that is `day`. */
export function formatSpanEnds(
  span: Span,
  day: DayKey,
  formatter: Formatter,
  t: TFunction,
): [string, string] {
  function formatEnd(time: number, offsetMin: number): string {
    const endDay = toDayKey(toWallTime(time, offsetMin));
    const clockTime = formatter.formatTime(time, offsetMin);
    return endDay === day
      ? clockTime
      : `${formatter.formatDay(endDay, 'dayMonthShort')} ${clockTime}`;
  }
  return [
    formatEnd(span.start, span.startOffsetMin),
    span.end === null
      ? t('common.now')
      : formatEnd(span.end, span.endOffsetMin ?? span.startOffsetMin),
  ];
}
