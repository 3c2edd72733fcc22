import type { DayKey } from '@/lib/time/days';
import type { RefusalReason } from './import-error';
import type { SkippedCounts } from './types';

export interface ImportProgress {
  stage: 'reading' | 'analyzing' | 'saving';
  /** A whole number, for the whole import. */
  percent: number;
}

/** `storageFailed` is any error in reading the file or writing the database. */
export type ImportFailure = RefusalReason | 'storageFailed';

export interface ImportSummary {
  visitCount: number;
  tripCount: number;
  placeCount: number;
  /** Null when nothing was added. */
  days: { first: DayKey; last: DayKey } | null;
  skipped: SkippedCounts & {
    overlappingVisitCount: number;
    deletedVisitCount: number;
    skippedTripCount: number;
  };
}
