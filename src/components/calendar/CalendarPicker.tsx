import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorState } from '@/components/ui/ErrorState';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useCreateCalendar, useDeviceCalendars } from '@/hooks/use-calendar';
import { PALETTE } from '@/lib/theme/colors';

interface CalendarPickerProps {
  message: string;
  selectedId?: string | null;
  onSelect: (calendarId: string) => void;
}

/** The content of a sheet: the phone's writable calendars, and an offer to create one. */
export function CalendarPicker({
  message,
  selectedId,
  onSelect,
}: CalendarPickerProps): ReactElement {
  const { t } = useTranslation();
  const { data: calendars, isError, refetch } = useDeviceCalendars();
  if (isError) {
    return (
      <ErrorState
        title={t('calendar.picker.loadFailed')}
        message={t('calendar.picker.loadFailedMessage')}
        onRetry={refetch}
      />
    );
  }
  if (calendars === undefined) return <Skeleton heights={[56, 112]} />;

  const hasOwnCalendar = calendars.some(({ title }) => title === t('calendar.picker.ownCalendar'));
  return (
    <>
      <Text tone="muted" className="px-1">
        {message}
      </Text>
      {!hasOwnCalendar && <NewCalendarOption onCreated={onSelect} />}
      {calendars.length > 0 && (
        <ListGroup title={t('calendar.picker.existing')}>
          {calendars.map(({ id, title, accountName, color }) => (
            <ListRow
              key={id}
              title={title}
              subtitle={accountName === title ? undefined : accountName}
              leading={
                <View className="m-2 h-3.5 w-3.5 rounded-full" style={{ backgroundColor: color }} />
              }
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}

function NewCalendarOption({
  onCreated,
}: {
  onCreated: (calendarId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const createCalendar = useCreateCalendar();

  function createOwnCalendar(): void {
    if (createCalendar.isPending) return;
    createCalendar.mutate(undefined, { onSuccess: calendarId => onCreated(calendarId) });
  }

  return (
    <>
      <ListGroup>
        <ListRow
          title={t('calendar.picker.create')}
          subtitle={t('calendar.picker.createHint')}
          leading={<IconTile icon={Plus} color={PALETTE.green} />}
          onPress={createOwnCalendar}
        />
      </ListGroup>
      {createCalendar.isError && (
        <FieldError message={t('calendar.picker.createFailed')} className="px-1" />
      )}
    </>
  );
}
