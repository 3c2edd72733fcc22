import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarNoticeBanner } from '@/components/calendar/CalendarNoticeBanner';
import { RecordingBanner } from '@/components/recording/RecordingBanner';
import { CloudFallbackBanner } from '@/components/storage/CloudFallbackBanner';
import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/use-app-state';
import { useRecordingStatus } from '@/hooks/use-recording';

export function TimelineBanners(): ReactElement {
  const { t } = useTranslation();
  const status = useRecordingStatus();
  const isOnline = useIsOnline();
  return (
    <>
      <RecordingBanner status={status} />
      {!isOnline && (
        <Banner
          icon={WifiOff}
          title={t('timeline.offline.title')}
          message={t('timeline.offline.message')}
        />
      )}
      <CloudFallbackBanner />
      <CalendarNoticeBanner />
    </>
  );
}
