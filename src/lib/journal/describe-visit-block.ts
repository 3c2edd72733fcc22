import type { TFunction } from 'i18next';
import type { Formatter } from '@/lib/format/formatter';
import type { TimelineVisit } from '@/lib/timeline/types';

/** Unlike the Timeline, a travelogue never shows the coordinates of an unnamed place. */
export function getVisitName(visit: TimelineVisit, t: TFunction): string {
  return visit.place.name ?? t('common.unnamedPlace');
}

/** `context`, such as the day or the city, followed by the visit's duration and rating. */
export function describeVisitBlock(
  visit: TimelineVisit,
  context: string | null,
  formatter: Formatter,
): string {
  const details = [
    context,
    visit.end !== null && formatter.formatDuration(visit.end - visit.start),
    visit.rating !== null && `★\u00A0${visit.rating}`,
  ];
  return details.filter(Boolean).join(' · ');
}
