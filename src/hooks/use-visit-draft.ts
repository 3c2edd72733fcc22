import { useState } from 'react';
import type { PlaceChoice, VisitChanges } from '@/lib/editing/types';
import { validateVisit, type VisitErrors } from '@/lib/editing/validation';
import { applyDraftChanges, omitUnchanged, type VisitDraft } from '@/lib/editing/visit-draft';
import { useDependencies } from './contexts';
import { useActivities } from './use-labels';

export interface VisitDraftState {
  draft: VisitDraft;
  changes: VisitChanges;
  errors: VisitErrors;
  changeDraft: (changes: VisitChanges) => void;
  /** True when the user chose an activity at a place that has no default. */
  canLabelPlace: boolean;
}

/**
 * Holds only what the user changed, so the other fields keep following `base` while the recorder
 * changes it. Each new `pickedPlace` becomes the draft's place.
 */
export function useVisitDraft(
  base: VisitDraft,
  isActivityChosen: boolean,
  pickedPlace: PlaceChoice | undefined,
): VisitDraftState {
  const { clock } = useDependencies();
  const { data: activities } = useActivities();
  const [input, setInput] = useState<VisitChanges>({});
  const [changedAt, setChangedAt] = useState(0);

  function changeDraft(changes: VisitChanges): void {
    setInput(current => ({ ...current, ...changes }));
    setChangedAt(clock.getTime());
  }

  const [appliedPlace, setAppliedPlace] = useState(pickedPlace);
  if (pickedPlace !== appliedPlace) {
    setAppliedPlace(pickedPlace);
    changeDraft({ place: pickedPlace });
  }

  const { activityId, appliesActivityToPlace, ...otherChanges } = omitUnchanged(base, input);
  // The activity may have been deleted from the picker's "Manage" screen since it was chosen.
  const activity = activities?.find(({ id }) => id === activityId);
  const { defaultActivityId } = otherChanges.place ?? base.place;
  const canLabelPlace = activity !== undefined && !activity.isDefault && defaultActivityId === null;
  const changes = {
    ...otherChanges,
    ...(activity !== undefined && { activityId: activity.id }),
    ...(canLabelPlace && appliesActivityToPlace && { appliesActivityToPlace }),
  };
  const draft = applyDraftChanges(base, changes, isActivityChosen);
  const errors = validateVisit(draft, Math.max(changedAt, base.end ?? base.start));
  return { draft, changes, errors, changeDraft, canLabelPlace };
}
