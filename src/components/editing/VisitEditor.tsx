import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { DiscardSheet } from '@/components/app/DiscardSheet';
import { PlaceMap } from '@/components/route-map/PlaceMap';
import { Button } from '@/components/ui/Button';
import { useUiPlatform } from '@/components/ui/theme';
import { useShowToast } from '@/components/ui/Toast';
import { useFormatter } from '@/hooks/contexts';
import { useSaveVisit } from '@/hooks/use-editing';
import { useActivities } from '@/hooks/use-labels';
import { useLeaveScreen } from '@/hooks/use-leave-screen';
import { useVisitDraft } from '@/hooks/use-visit-draft';
import type { EditImpact, PlaceChoice, VisitDetail } from '@/lib/editing/types';
import type { VisitDraft } from '@/lib/editing/visit-draft';
import { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';
import { MapHeaderScreen } from './MapHeaderScreen';
import { NoteCard } from './NoteCard';
import { PlaceHeader } from './PlaceHeader';
import { TrimSheet } from './TrimSheet';
import { VisitActions } from './VisitActions';
import { VisitFields } from './VisitFields';
import { WeatherCard } from './WeatherCard';

const FALLBACK_ACTIVITY = { ...STARTER_ACTIVITIES.other, isDefault: true };

interface VisitEditorProps {
  base: VisitDraft;
  /** Null for a visit that is being added. */
  detail: VisitDetail | null;
  pickedPlace: PlaceChoice | undefined;
  /** Leaves the screen, after a save, merge, split or deletion. */
  onDone: (draft: VisitDraft) => void;
}

export function VisitEditor({ base, detail, pickedPlace, onDone }: VisitEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const showToast = useShowToast();
  const { playHaptic } = useUiPlatform();
  const save = useSaveVisit();
  const state = useVisitDraft(base, detail?.isActivityChosen ?? false, pickedPlace);
  const { draft, changes, changeDraft } = state;
  const { isLeaving, startLeaving } = useLeaveScreen(() => onDone(draft));
  const activity =
    useActivities().data?.find(({ id }) => id === draft.activityId) ??
    detail?.visit.activity ??
    FALLBACK_ACTIVITY;
  const hasChanges = detail === null || Object.keys(changes).length > 0;
  const impact = save.data?.status === 'needsConfirmation' ? save.data.impact : null;
  const near = { lat: base.place.lat, lon: base.place.lon };

  function saveChanges(confirmedImpact?: EditImpact): void {
    Keyboard.dismiss();
    const required = { place: draft.place, start: draft.start, end: draft.end ?? undefined };
    const request = detail
      ? { visitId: detail.visit.id, changes, confirmedImpact }
      : { visitId: null, changes: { ...changes, ...required }, confirmedImpact };
    save.mutate(request, {
      onSuccess({ status }) {
        playHaptic(status === 'saved' ? 'success' : 'warning');
        if (status === 'saved') startLeaving();
        // The field with the message may have scrolled out of sight.
        if (status === 'invalid') showToast({ message: t('editing.errors.notSaved') });
      },
    });
  }

  return (
    <MapHeaderScreen
      title={formatter.formatPlaceName(draft.place)}
      action={
        <Button
          label={t('common.save')}
          isBusy={save.isPending}
          disabled={isLeaving}
          onPress={() => saveChanges()}
        />
      }
      mapHeight={140}
      mapTopMargin={20}
      renderMap={layout => <PlaceMap place={draft.place} activity={activity} {...layout} />}
    >
      <PlaceHeader
        place={draft.place}
        detail={
          detail && !changes.place
            ? t('editing.visitNumber', { count: detail.visitNumber, ordinal: true })
            : null
        }
        near={near}
        onChange={place => changeDraft({ place })}
        onPickOnMap={() =>
          navigation.navigate('PickOnMap', { near, returnTo: detail ? 'VisitDetail' : 'NewVisit' })
        }
      />
      <VisitFields {...state} activity={activity} />
      <NoteCard draft={draft} changeDraft={changeDraft} />
      {detail && !changes.place && <WeatherCard visit={detail.visit} />}
      {detail && <VisitActions detail={detail} hasChanges={hasChanges} onDone={startLeaving} />}
      <TrimSheet
        impact={impact}
        draft={draft}
        onConfirm={() => saveChanges(impact ?? undefined)}
        onCancel={save.reset}
      />
      <DiscardSheet hasUnsavedChanges={hasChanges && !isLeaving} />
    </MapHeaderScreen>
  );
}
