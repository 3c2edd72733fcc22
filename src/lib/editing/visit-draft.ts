import { DEFAULT_ACTIVITY_ID } from '@/lib/labels/starter-labels';
import type { PlaceChoice, VisitChanges, VisitDetail } from './types';

/** The values that the visit editor shows. */
export interface VisitDraft {
  place: PlaceChoice;
  start: number;
  end: number | null;
  activityId: string;
  rating: number | null;
  note: string;
  tagIds: string[];
}

export function createStoredDraft({ visit, place }: VisitDetail): VisitDraft {
  const { start, end, rating, note } = visit;
  const tagIds = visit.tags.map(tag => tag.id);
  return { place, start, end, rating, note, tagIds, activityId: visit.activity.id };
}

export function createNewDraft(place: PlaceChoice, start: number, end: number): VisitDraft {
  const activityId = place.defaultActivityId ?? DEFAULT_ACTIVITY_ID;
  return { place, start, end, activityId, rating: null, note: '', tagIds: [] };
}

/** `base` with `changes`. An activity that the user has not chosen follows the place. */
export function applyDraftChanges(
  base: VisitDraft,
  changes: VisitChanges,
  isActivityChosen: boolean,
): VisitDraft {
  const placeActivityId =
    changes.place && !isActivityChosen
      ? (changes.place.defaultActivityId ?? DEFAULT_ACTIVITY_ID)
      : base.activityId;
  return { ...base, ...changes, activityId: changes.activityId ?? placeActivityId };
}

/** Leaves out the fields that the user has changed back. A chosen activity is always kept. */
export function omitUnchanged(base: VisitDraft, changes: VisitChanges): VisitChanges {
  const { place, start, end, rating, note, tagIds, ...activityChanges } = changes;
  const toKey = (ids: string[]): string => [...ids].sort().join();
  return {
    ...activityChanges,
    ...(place !== undefined && (place.id === null || place.id !== base.place.id) && { place }),
    ...(start !== undefined && start !== base.start && { start }),
    ...(end !== undefined && end !== base.end && { end }),
    ...(rating !== undefined && rating !== base.rating && { rating }),
    ...(note !== undefined && note !== base.note && { note }),
    ...(tagIds !== undefined && toKey(tagIds) !== toKey(base.tagIds) && { tagIds }),
  };
}
