import type { TimeRange } from '@/lib/time/days';

/** What this phone or a bundle holds. */
export interface DataContents {
  visitCount: number;
  tripCount: number;
  travelogueCount: number;
  photoCount: number;
  /** From the start of the first visit to the start of the last. */
  visitRange: TimeRange | null;
  isEmpty: boolean;
}

/** What becomes of the live visits of a bundle. */
export interface VisitCounts {
  added: number;
  /** Stored already, under the same id. */
  known: number;
  overlapping: number;
  /** Deleted on this phone. */
  deleted: number;
  /** Ending after this phone's current time. */
  future: number;
}

export interface BundlePreview {
  exportedAt: number;
  contents: DataContents;
  visitCounts: VisitCounts;
}

/** What an import added. */
export interface BundleSummary {
  visitCounts: VisitCounts;
  tripCount: number;
  travelogueCount: number;
  photoCount: number;
  /** Days of steps and segments of sleep. */
  healthRecordCount: number;
}
