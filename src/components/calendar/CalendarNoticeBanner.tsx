import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';

/** Says why calendar sync turned itself off, until it is dismissed or sync is on again. */
export function CalendarNoticeBanner(): ReactElement | null {
  const { t } = useTranslation();
  const notice = useSettings().data?.calendarNotice;
  const updateSettings = useUpdateSettings();
  if (!notice) return null;
  return (
    <Banner
      icon={CalendarOff}
      title={t('calendar.notice.title')}
      message={t(`calendar.notice.${notice}`)}
      action={{
        label: t('calendar.notice.dismiss'),
        onPress: () => updateSettings.mutate({ calendarNotice: null }),
      }}
    />
  );
}
