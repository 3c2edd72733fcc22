import type { AutomaticTransport } from '@/lib/detection/transport';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { PathSection } from '@/lib/geo/path';
import type { YieldIfDue } from '@/lib/async/time-slicer';
import type { TimeRange } from '@/lib/time/days';
import type { ImportedTransport } from './google-transport';

/** An offset is null when the file states none; it then comes from the coordinates. */
export interface ImportedSpan extends TimeRange {
  startOffsetMin: number | null;
  endOffsetMin: number | null;
}

export interface ImportedVisit extends ImportedSpan, Coordinate {
  id: string;
  isEndEstimated: boolean;
  /** Visits with the same Google place id share a place. */
  googlePlaceId: string | null;
  /** The starter activity that Google's label for the place corresponds to. */
  activityId: string | null;
}

export interface ImportedTrip extends ImportedSpan {
  id: string;
  fromVisitId: string | null;
  toVisitId: string | null;
  origin: Coordinate;
  destination: Coordinate;
  distanceM: number;
  transport: ImportedTransport;
  automaticTransport: AutomaticTransport;
  path: PathSection[];
}

/** In time order and without overlaps. */
export interface ImportedHistory {
  visits: ImportedVisit[];
  trips: ImportedTrip[];
}

/** How many of the file's records were left out, by reason. */
export interface SkippedCounts {
  /** A time or position is missing or unreadable. */
  incompleteCount: number;
  /** Dated in the future or before `EARLIEST_YEAR`. */
  misdatedCount: number;
  /** A Google visit or activity whose time another one covers. */
  nestedCount: number;
  /** Google route points outside every visit and activity. */
  unassignedCount: number;
  /** GPX track points without a time. */
  untimedCount: number;
  /** GPX waypoints and points of planned routes. */
  plannedCount: number;
}

export function createSkippedCounts(): SkippedCounts {
  return {
    incompleteCount: 0,
    misdatedCount: 0,
    nestedCount: 0,
    unassignedCount: 0,
    untimedCount: 0,
    plannedCount: 0,
  };
}

/** A streaming parser for one format. Its methods throw `ImportError` to refuse the file. */
export interface HistoryReader {
  skipped: SkippedCounts;
  /** How many of the format's records have been read, including skipped ones. */
  getRecordCount(): number;
  write(text: string): void;
  /** Ends the input. The result has at least one visit or trip. */
  finish(yieldIfDue: YieldIfDue): Promise<ImportedHistory>;
}
