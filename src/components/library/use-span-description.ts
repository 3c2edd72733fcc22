import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/contexts';
import { useNow } from '@/hooks/use-now';
import { type DayKey, toDayKey } from '@/lib/time/days';
import { closeSpan, getWallRange } from '@/lib/timeline/spans';
import type { Span } from '@/lib/timeline/types';

export interface SpanDescription {
  /** The local day on which the span started. */
  day: DayKey;
  /** Includes the year unless it is the current one. */
  date: string;
  shortDate: string;
  times: string;
  duration: string;
}

/** Returns a function that formats a visit or trip in local time where it happened. */
export function useSpanDescription(): (span: Span) => SpanDescription {
  const { t } = useTranslation();
  const { formatDay, formatTime, formatDuration } = useFormatter();
  const { now, today } = useNow();
  return span => {
    const closedSpan = closeSpan(span, now);
    const day = toDayKey(getWallRange(closedSpan).start);
    const isCurrentYear = day.slice(0, 4) === today.slice(0, 4);
    const endTime =
      span.end === null ? t('common.now') : formatTime(closedSpan.end, closedSpan.endOffsetMin);
    return {
      day,
      date: formatDay(day, isCurrentYear ? 'weekdayDayMonth' : 'dayMonthYear'),
      shortDate: formatDay(day, isCurrentYear ? 'weekdayDayMonthShort' : 'dayMonthYearShort'),
      times: `${formatTime(span.start, span.startOffsetMin)}–${endTime}`,
      duration: formatDuration(closedSpan.end - span.start),
    };
  };
}
