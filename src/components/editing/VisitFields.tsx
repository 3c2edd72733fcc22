import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityPickerSheet } from '@/components/labels/ActivityPickerSheet';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import { useNow } from '@/hooks/use-now';
import type { VisitDraftState } from '@/hooks/use-visit-draft';
import type { ActivityLabel } from '@/lib/timeline/types';
import { ActivityRow } from './ActivityRow';
import { DateTimeRow, type PickerMode } from './DateTimeRow';
import { RatingRow } from './RatingRow';

interface VisitFieldsProps extends VisitDraftState {
  activity: ActivityLabel;
}

/** The times, the activity and the rating. At most one date or time picker is open. */
export function VisitFields(props: VisitFieldsProps): ReactElement {
  const { draft, changes, changeDraft, canLabelPlace, activity, errors } = props;
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const formatter = useFormatter();
  const { now } = useNow();
  const [picker, setPicker] = useState<{ field: 'start' | 'end'; mode: PickerMode } | null>(null);
  const [isActivityPickerOpen, setIsActivityPickerOpen] = useState(false);
  const durationMs = (draft.end ?? now) - draft.start;
  const duration = durationMs > 0 ? formatter.formatDuration(durationMs) : undefined;

  function renderTimeRow(field: 'start' | 'end', time: number, detail?: string): ReactElement {
    const error = errors[field];
    return (
      <DateTimeRow
        label={t(`editing.times.${field}`)}
        detail={detail}
        time={time}
        timeZone={draft.place.timeZone}
        error={error && t(`editing.errors.${error}`)}
        openPicker={picker?.field === field ? picker.mode : null}
        onOpenPicker={mode => setPicker(mode && { field, mode })}
        onChange={nextTime => changeDraft({ [field]: nextTime })}
      />
    );
  }

  return (
    <>
      <ListGroup>
        {renderTimeRow('start', draft.start)}
        {draft.end === null ? (
          <ListRow
            title={t('editing.times.stillHere')}
            subtitle={duration && t('timeline.visit.soFar', { duration })}
            trailing={
              <Button
                variant="secondary"
                label={t('editing.times.endNow')}
                onPress={() => changeDraft({ end: clock.getTime() })}
              />
            }
          />
        ) : (
          renderTimeRow('end', draft.end, duration)
        )}
        <ActivityRow activity={activity} onPress={() => setIsActivityPickerOpen(true)} />
        {canLabelPlace && (
          <ListRow
            tone="primary"
            title={t('editing.labelOnce.title')}
            subtitle={t('editing.labelOnce.message')}
            trailing={
              <Toggle
                label={t('editing.labelOnce.title')}
                isOn={changes.appliesActivityToPlace ?? false}
                onChange={appliesActivityToPlace => changeDraft({ appliesActivityToPlace })}
              />
            }
          />
        )}
        <RatingRow rating={draft.rating} onChange={rating => changeDraft({ rating })} />
      </ListGroup>
      <ActivityPickerSheet
        isOpen={isActivityPickerOpen}
        selectedId={activity.id}
        onSelect={({ id }) => changeDraft({ activityId: id })}
        onClose={() => setIsActivityPickerOpen(false)}
      />
    </>
  );
}
