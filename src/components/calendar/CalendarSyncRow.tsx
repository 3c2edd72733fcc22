import CalendarIcon from 'lucide-react-native/icons/calendar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Toggle } from '@/components/ui/Toggle';
import { useDependencies } from '@/hooks/contexts';
import {
  useCalendarProgress,
  usePrepareCalendarSync,
  useRemoveCalendarEvents,
  useTurnOffCalendarSync,
} from '@/hooks/use-calendar';
import { useSettings } from '@/hooks/use-settings';
import { PALETTE } from '@/lib/theme/colors';
import { CalendarSetupSheet } from './CalendarSetupSheet';
import { ChoiceButtons } from './ChoiceButtons';

/** The switch for calendar sync, with the questions that turning it on or off leads to. */
export function CalendarSyncRow({ description }: { description?: string }): ReactElement {
  const { t } = useTranslation();
  const { shell } = useDependencies();
  const isOn = useSettings().data?.calendarSync ?? false;
  const { eventCount, pendingCount } = useCalendarProgress();
  const prepareSync = usePrepareCalendarSync();
  const turnOffSync = useTurnOffCalendarSync();
  const removeEvents = useRemoveCalendarEvents('calendar.turnOff.removeFailed');
  const [openSheet, setOpenSheet] = useState<'denied' | 'setup' | 'turnOff' | null>(null);

  const closeSheet = (): void => setOpenSheet(null);
  const closeSheetAfter = (action: () => void) => (): void => {
    action();
    closeSheet();
  };

  function changeSync(shouldBeOn: boolean): void {
    if (shouldBeOn) {
      prepareSync.mutate(undefined, {
        onSuccess: ({ isPermitted }) => setOpenSheet(isPermitted ? 'setup' : 'denied'),
      });
    } else if (eventCount > 0) setOpenSheet('turnOff');
    else turnOffSync.mutate();
  }

  let subtitle = description;
  if (removeEvents.isPending) subtitle = t('calendar.removing');
  else if (isOn && pendingCount > 0) subtitle = t('calendar.pending', { count: pendingCount });
  return (
    <>
      <ListRow
        title={t('calendar.sync')}
        subtitle={subtitle}
        leading={<IconTile icon={CalendarIcon} color={PALETTE.red} />}
        trailing={
          <Toggle
            label={t('calendar.sync')}
            isOn={isOn}
            disabled={prepareSync.isPending || removeEvents.isPending}
            onChange={changeSync}
          />
        }
      />
      <ConfirmSheet
        isOpen={openSheet === 'denied'}
        title={t('calendar.denied.title')}
        message={t('calendar.denied.message')}
        confirmLabel={t('common.openSettings')}
        cancelLabel={t('common.notNow')}
        onConfirm={closeSheetAfter(() => shell.openSettings())}
        onCancel={closeSheet}
      />
      <CalendarSetupSheet
        isOpen={openSheet === 'setup'}
        pastVisitCount={prepareSync.data?.pastVisitCount ?? 0}
        onClose={closeSheet}
      />
      <Sheet
        isOpen={openSheet === 'turnOff'}
        onClose={closeSheet}
        title={t('calendar.turnOff.title')}
      >
        <ChoiceButtons
          message={t('calendar.turnOff.message', { count: eventCount })}
          primary={{
            label: t('calendar.turnOff.keep'),
            onPress: closeSheetAfter(turnOffSync.mutate),
          }}
          secondary={{
            label: t('calendar.turnOff.remove'),
            onPress: closeSheetAfter(removeEvents.mutate),
          }}
        />
      </Sheet>
    </>
  );
}
