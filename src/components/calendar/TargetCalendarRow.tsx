import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useChangeCalendar, useDeviceCalendars } from '@/hooks/use-calendar';
import { PALETTE } from '@/lib/theme/colors';
import { CalendarPicker } from './CalendarPicker';

export function TargetCalendarRow({ calendarId }: { calendarId: string | null }): ReactElement {
  const { t } = useTranslation();
  const { data: calendars } = useDeviceCalendars();
  const changeCalendar = useChangeCalendar();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectCalendar(selectedId: string): void {
    if (selectedId !== calendarId) changeCalendar.mutate(selectedId);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListRow
        title={t('calendar.target')}
        value={calendars?.find(({ id }) => id === calendarId)?.title}
        leading={<IconTile icon={CalendarCheck} color={PALETTE.orange} />}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={t('calendar.picker.title')}
      >
        <CalendarPicker
          message={t('calendar.picker.moveMessage')}
          selectedId={calendarId}
          onSelect={selectCalendar}
        />
      </Sheet>
    </>
  );
}
