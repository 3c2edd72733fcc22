import type { Coordinate } from '@/lib/geo/coordinate';
import type { PathSection } from '@/lib/geo/path';
import type { AutomaticTransport } from './transport';

export type MotionEvent = 'stationary' | 'moving';

export interface Sample extends Coordinate {
  ts: number;
  accuracyM: number | null;
  speedMps: number | null;
  /** The location library's motion change. It emits almost nothing after `stationary`. */
  event: MotionEvent | null;
}

export interface DetectedTrip {
  start: number;
  end: number;
  distanceM: number;
  transport: AutomaticTransport;
  path: PathSection[];
  /** False when recording began or resumed on the move. */
  startsAtVisit: boolean;
}

export type DetectionEvent =
  | { type: 'visitStarted'; start: number; center: Coordinate; trip: DetectedTrip | null }
  | { type: 'visitEnded'; end: number; isEstimated: boolean }
  /** Recording ended on the move, so the trip leads to no visit. */
  | { type: 'tripInterrupted'; trip: DetectedTrip };

/** A mean position; `weight` is the sum of the inverse variances of its samples. */
export interface Center extends Coordinate {
  weight: number;
}

/** The visit in progress. */
export interface Stay {
  center: Center;
  /** The latest time at which the user was certainly still there. */
  confirmedUntil: number;
  /** The samples since the position left the core radius. */
  exitSamples: Sample[];
  /** The time of the first of `exitSamples` beyond the exit radius. */
  outsideSince: number | null;
}

export interface DraftPoint extends Coordinate {
  /** True when no samples cover the segment that ends at this point. */
  followsGap: boolean;
}

/** The trip in progress. */
export interface TripDraft {
  start: number;
  startsAtVisit: boolean;
  points: DraftPoint[];
  /** The sample up to which `distanceByTransport` is measured. */
  measuredTo: Sample;
  lastSampleAt: number;
  distanceByTransport: Record<AutomaticTransport, number>;
  hasUnrecordedFlight: boolean;
}

/** The state of the stages that consume samples in time order. It is plain JSON. */
export interface Track {
  /** The newest sample that passed the outlier filter. */
  lastSample: Sample | null;
  /** True from a `stationary` event until there is evidence of movement. */
  isStill: boolean;
  /** Samples after a jump, until later samples confirm or refute it. */
  heldSamples: Sample[];
  /** The newest samples that may still become a visit. Empty during a stay. */
  candidate: Sample[];
  stay: Stay | null;
  trip: TripDraft | null;
  /** The end of the previous visit or trip; nothing may start earlier. */
  settledUntil: number;
}

export interface DetectorState {
  track: Track;
  /** A copy of `track` from before `recentSamples`, from which a late sample is replayed. */
  checkpoint: Track;
  /** The sort key of the last sample that `checkpoint` includes. */
  checkpointKey: number;
  recentSamples: Sample[];
  newestSampleAt: number;
}

export interface DetectionResult {
  state: DetectorState;
  events: DetectionEvent[];
}
