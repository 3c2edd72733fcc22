import { getUtcOffsetMin } from '@/lib/time/time-zone';
import type { Span } from '@/lib/timeline/types';

/** The UTC offset where the user was at `time`, or that of `timeZone` if no span contains it. */
export function getLocalOffsetMin(spans: Span[], time: number, timeZone: string): number {
  const span = spans.find(({ start, end }) => start <= time && time <= (end ?? Infinity));
  if (span === undefined) return getUtcOffsetMin(timeZone, time);
  const isNearerEnd = span.end !== null && span.end - time < time - span.start;
  return (isNearerEnd ? span.endOffsetMin : null) ?? span.startOffsetMin;
}
