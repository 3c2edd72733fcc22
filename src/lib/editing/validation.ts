import { MAXIMUM_NOTE_LENGTH } from '@/lib/labels/limits';

export interface VisitErrors {
  start?: 'future';
  end?: 'future' | 'notAfterStart';
  note?: 'tooLong';
}

export type SplitError = 'outsideVisit' | 'future';

interface VisitTimes {
  start: number;
  end: number | null;
}

/** Counts code points, as SQLite's `length` does. */
export function getNoteLength(note: string): number {
  return [...note].length;
}

export function validateVisit(
  { start, end, note }: VisitTimes & { note: string },
  now: number,
): VisitErrors {
  const errors: VisitErrors = {};
  if (start > now) errors.start = 'future';
  if (end !== null && end > now) errors.end = 'future';
  else if (end !== null && end <= start) errors.end = 'notAfterStart';
  if (getNoteLength(note) > MAXIMUM_NOTE_LENGTH) errors.note = 'tooLong';
  return errors;
}

export function hasErrors(errors: VisitErrors): boolean {
  return Object.keys(errors).length > 0;
}

export function validateSplit(visit: VisitTimes, time: number, now: number): SplitError | null {
  if (time <= visit.start || (visit.end !== null && time >= visit.end)) return 'outsideVisit';
  return time > now ? 'future' : null;
}
