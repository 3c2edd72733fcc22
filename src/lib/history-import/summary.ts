import type { DayKey } from '@/lib/time/days';
import type { SkippedCounts } from './types';

export interface ImportProgress {
  stage: 'reading' | 'analyzing' | 'saving';
  /** Of the whole import, from 0 to 1. */
  fraction: number;
}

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
