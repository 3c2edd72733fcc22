import type { TFunction } from 'i18next';
import type { Formatter } from '@/lib/format/formatter';
import { addDays, type DayKey, getWallMidnight, toDayKey } from '@/lib/time/days';
import { getWallRange } from '@/lib/timeline/spans';
import type { ClosedSpan, TimelineVisit } from '@/lib/timeline/types';

interface VisitDescription {
  startTime: string;
  endTime: string;
  /** True when the visit is open and `day` is the day that it has reached. */
  isCurrent: boolean;
  details: string;
}

/** The texts of a visit's row on `day`. A visit across midnight is clipped to that day. */
export function describeVisit(
  visit: TimelineVisit,
  span: ClosedSpan,
  day: DayKey,
  formatter: Formatter,
  t: TFunction,
): VisitDescription {
  const wallRange = getWallRange(span);
  const [startDay, endDay] = [toDayKey(wallRange.start), toDayKey(wallRange.end)];
  const arrivalTime = formatter.formatTime(span.start, span.startOffsetMin);
  const departureTime = `${visit.isEndEstimated ? '~' : ''}${formatter.formatTime(span.end, span.endOffsetMin)}`;
  const midnight = formatter.formatTime(getWallMidnight(day), 0);
  const isOpen = visit.end === null;
  const duration = formatter.formatDuration(span.end - span.start);

  let context = visit.activity.isDefault ? null : visit.activity.name;
  if (startDay === addDays(day, -1))
    context = t('timeline.visit.sinceYesterday', { time: arrivalTime });
  else if (startDay < day)
    context = t('timeline.visit.sinceDate', {
      date: formatter.formatDay(startDay, 'dayMonthShort'),
    });
  else if (!isOpen && endDay === addDays(day, 1))
    context = t('timeline.visit.untilTomorrow', { time: departureTime });
  else if (!isOpen && endDay > day)
    context = t('timeline.visit.untilDate', { date: formatter.formatDay(endDay, 'dayMonthShort') });

  const details = [
    visit.place.name === null && formatter.formatCoordinate(visit.place),
    context,
    isOpen ? t('timeline.visit.soFar', { duration }) : duration,
    visit.rating !== null && `★ ${visit.rating}`,
  ];
  const sameDayEnd = isOpen ? t('common.now') : departureTime;
  return {
    startTime: startDay < day ? midnight : arrivalTime,
    endTime: endDay > day ? midnight : sameDayEnd,
    isCurrent: isOpen && endDay <= day,
    details: details.filter(Boolean).join(' · '),
  };
}
