import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentsStats } from '@/components/storage/ContentsSummary';
import { DeleteConfirmationSheet } from '@/components/storage/DeleteConfirmationSheet';
import { ScreenIntro } from '@/components/storage/ScreenIntro';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Toggle } from '@/components/ui/Toggle';
import { useCalendarProgress, useRemoveCalendarEvents } from '@/hooks/use-calendar';
import { useDeleteAllData, useStoredContents } from '@/hooks/use-storage';
import { PALETTE } from '@/lib/theme/colors';

export function DeleteAllDataScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Deleting must stay possible when these two cannot be read, so neither has an error state.
  const contents = useStoredContents().data;
  const { eventCount } = useCalendarProgress();
  const removeEvents = useRemoveCalendarEvents(null);
  const deleteAll = useDeleteAllData();
  const [shouldRemoveEvents, setShouldRemoveEvents] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteEverything(): void {
    const onError = (): void => setIsConfirming(false);
    const deleteData = (): void => deleteAll.mutate(undefined, { onError });
    removeEvents.reset();
    if (shouldRemoveEvents && eventCount > 0)
      removeEvents.mutate(undefined, { onSuccess: deleteData, onError });
    else deleteData();
  }

  const failure = removeEvents.isError ? 'eventsFailed' : 'failed';
  return (
    <Screen title={t('storage.deleteAll.title')}>
      <ScreenIntro
        icon={Trash}
        color={PALETTE.red}
        title={t('storage.deleteAll.heading')}
        message={t('storage.deleteAll.message')}
      />
      {contents && <ContentsStats contents={contents} />}
      <ListGroup footer={t('storage.deleteAll.footer')}>
        <ListRow
          title={t('storage.deleteAll.exportFirst')}
          leading={<IconTile icon={Upload} color={PALETTE.green} />}
          onPress={() => navigation.navigate('Export')}
        />
        {eventCount > 0 && (
          <ListRow
            title={t('storage.deleteAll.removeEvents')}
            subtitle={t('storage.deleteAll.eventCount', { count: eventCount })}
            leading={<IconTile icon={CalendarX} color={PALETTE.red} />}
            trailing={
              <Toggle
                label={t('storage.deleteAll.removeEvents')}
                isOn={shouldRemoveEvents}
                onChange={setShouldRemoveEvents}
              />
            }
          />
        )}
      </ListGroup>
      {(removeEvents.isError || deleteAll.isError) && (
        <Banner
          icon={TriangleAlert}
          title={t(`storage.deleteAll.${failure}Title`)}
          message={t(`storage.deleteAll.${failure}Message`)}
        />
      )}
      <Button
        size="large"
        variant="destructive"
        className="mt-2"
        label={t('storage.deleteAll.start')}
        onPress={() => setIsConfirming(true)}
      />
      <DeleteConfirmationSheet
        isOpen={isConfirming}
        isBusy={removeEvents.isPending || deleteAll.isPending}
        onConfirm={deleteEverything}
        onCancel={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
