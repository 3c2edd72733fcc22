import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityPickerSheet } from '@/components/labels/ActivityPickerSheet';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { type PlaceDetail, useSetDefaultActivity } from '@/hooks/use-place-detail';

export function DefaultActivityRow({ detail }: { detail: PlaceDetail }): ReactElement {
  const { place, activity } = detail;
  const { t } = useTranslation();
  const setDefaultActivity = useSetDefaultActivity(place.id);
  const [isPicking, setIsPicking] = useState(false);
  const hasDefault = place.defaultActivityId !== null;

  function clearDefault(): void {
    setIsPicking(false);
    setDefaultActivity.mutate(null);
  }

  return (
    <>
      <ListRow
        title={t('library.place.defaultActivity')}
        value={hasDefault ? `${activity.symbol} ${activity.name}` : t('library.place.noDefault')}
        onPress={() => setIsPicking(true)}
      />
      <ActivityPickerSheet
        isOpen={isPicking}
        title={t('library.place.defaultActivity')}
        message={t('library.place.defaultActivityMessage')}
        selectedId={place.defaultActivityId}
        onSelect={({ id }) => setDefaultActivity.mutate(id)}
        onClose={() => setIsPicking(false)}
      >
        {hasDefault && (
          <Button variant="plain" label={t('library.place.clearDefault')} onPress={clearDefault} />
        )}
      </ActivityPickerSheet>
    </>
  );
}
