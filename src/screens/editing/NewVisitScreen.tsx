import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PlaceOptions } from '@/components/editing/PlaceOptions';
import { VisitEditor } from '@/components/editing/VisitEditor';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDependencies } from '@/hooks/contexts';
import { useOpenDay } from '@/hooks/use-open-day';
import { useEstimatedPosition } from '@/hooks/use-place-choices';
import type { PlaceChoice } from '@/lib/editing/types';
import { createNewDraft, type VisitDraft } from '@/lib/editing/visit-draft';
import { getDefaultRange } from '@/lib/editing/visit-times';
import type { RootStackParams } from '@/lib/navigation/routes';
import { getDayInZone } from '@/lib/time/days';

/** Asks for the place first, because the times are entered in that place's time zone. */
export function NewVisitScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<RootStackParams, 'NewVisit'>): ReactElement {
  const { day, range, pickedPlace } = params;
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const openDay = useOpenDay();
  const [openedAt] = useState(() => clock.getTime());
  const getRange = (timeZone: string) => range ?? getDefaultRange(day, timeZone, openedAt);
  const position = useEstimatedPosition(getRange(clock.getTimeZone()).start);
  const [base, setBase] = useState<VisitDraft | null>(null);

  function startDraft(place: PlaceChoice): void {
    const { start, end } = getRange(place.timeZone);
    setBase(createNewDraft(place, start, end));
  }

  function showSavedVisit({ start, end, place }: VisitDraft): void {
    const firstDay = getDayInZone(start, place.timeZone);
    const lastDay = getDayInZone(end ?? start, place.timeZone);
    if (firstDay <= day && day <= lastDay) navigation.goBack();
    else openDay(firstDay);
  }

  if (base === null && pickedPlace !== undefined) startDraft(pickedPlace);
  if (base !== null)
    return (
      <VisitEditor base={base} detail={null} pickedPlace={pickedPlace} onDone={showSavedVisit} />
    );
  return (
    <Screen title={t('editing.place.title')}>
      <QueryState query={position} skeletonHeights={[48, 68, 160]}>
        {near => (
          <PlaceOptions
            near={near}
            selectedId={null}
            onSelect={startDraft}
            onPickOnMap={() => navigation.navigate('PickOnMap', { near, returnTo: 'NewVisit' })}
          />
        )}
      </QueryState>
    </Screen>
  );
}
