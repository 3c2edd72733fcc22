import type { Coordinate } from '@/lib/geo/coordinate';
import type {
  ActivityLabel,
  PlaceLabel,
  Span,
  TimelineTrip,
  TimelineVisit,
} from '@/lib/timeline/types';

/** A place for a visit. `id` is null for one that is stored only when the visit is saved. */
export interface PlaceChoice extends Coordinate {
  id: string | null;
  name: string | null;
  city: string | null;
  region: string | null;
  countryCode: string | null;
  timeZone: string;
  radiusM: number;
  defaultActivityId: string | null;
}

/** The fields that the user changed. Saving writes no others. */
export interface VisitChanges {
  place?: PlaceChoice;
  start?: number;
  end?: number;
  activityId?: string;
  /** Also makes `activityId` the default of the visit's place. */
  appliesActivityToPlace?: boolean;
  rating?: number | null;
  note?: string;
  tagIds?: string[];
}

/** What an edited time does to another visit. */
export interface VisitConflict {
  visit: Span & { id: string; place: PlaceLabel; activity: ActivityLabel };
  /** None when it is covered entirely, and two when the edited visit lies inside it. */
  remainingSpans: Span[];
}

/** What saving would trim or delete, which the user confirms first. */
export interface EditImpact {
  conflicts: VisitConflict[];
  removedTripCount: number;
}

export interface VisitDetail {
  visit: TimelineVisit;
  place: PlaceChoice;
  isActivityChosen: boolean;
  isDeleted: boolean;
  /** 1 for the first visit to this place. */
  visitNumber: number;
  previous: TimelineVisit | null;
  next: TimelineVisit | null;
}

export interface TripDetail {
  trip: TimelineTrip;
  from: TimelineVisit | null;
  to: TimelineVisit | null;
  /** True when the transport is the one that the speed indicated. */
  isAutomatic: boolean;
}

export interface PlaceSuggestion {
  place: PlaceChoice;
  /** Null when there is no position to measure from. */
  distanceM: number | null;
}
