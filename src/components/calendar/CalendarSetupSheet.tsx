import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/Sheet';
import { useTurnOnCalendarSync } from '@/hooks/use-calendar';
import { CalendarPicker } from './CalendarPicker';
import { ChoiceButtons } from './ChoiceButtons';

interface CalendarSetupSheetProps {
  isOpen: boolean;
  pastVisitCount: number;
  onClose: () => void;
}

/** Asks for the calendar, then whether to add past visits if there are any, and turns sync on. */
export function CalendarSetupSheet({
  isOpen,
  pastVisitCount,
  onClose,
}: CalendarSetupSheetProps): ReactElement {
  const { t } = useTranslation();
  const turnOnSync = useTurnOnCalendarSync();
  const [chosenId, setChosenId] = useState<string | null>(null);

  function closeSheet(): void {
    setChosenId(null);
    onClose();
  }

  function finishSetup(calendarId: string, includesPastVisits: boolean): void {
    turnOnSync.mutate({ calendarId, includesPastVisits });
    closeSheet();
  }

  function selectCalendar(calendarId: string): void {
    if (pastVisitCount > 0) setChosenId(calendarId);
    else finishSetup(calendarId, false);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t(chosenId === null ? 'calendar.picker.title' : 'calendar.past.title')}
    >
      {chosenId === null ? (
        <CalendarPicker message={t('calendar.picker.message')} onSelect={selectCalendar} />
      ) : (
        <ChoiceButtons
          message={t('calendar.past.message', { count: pastVisitCount })}
          primary={{
            label: t('calendar.past.exclude'),
            onPress: () => finishSetup(chosenId, false),
          }}
          secondary={{
            label: t('calendar.past.include'),
            onPress: () => finishSetup(chosenId, true),
          }}
        />
      )}
    </Sheet>
  );
}
