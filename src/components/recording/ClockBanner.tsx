import ClockAlert from 'lucide-react-native/icons/clock-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useAcceptClock } from '@/hooks/use-recording';

/** Only the user can tell whether the clock is behind now or was ahead before. */
export function ClockBanner(): ReactElement {
  const { t } = useTranslation();
  const acceptClock = useAcceptClock();
  const [isConfirming, setIsConfirming] = useState(false);
  const close = (): void => setIsConfirming(false);
  return (
    <>
      <Banner
        icon={ClockAlert}
        title={t('recording.problems.clockBehind.title')}
        message={t('recording.problems.clockBehind.message')}
        action={{ label: t('recording.acceptClock.action'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        isBusy={acceptClock.isPending}
        title={t('recording.acceptClock.title')}
        message={t('recording.acceptClock.message')}
        confirmLabel={t('recording.acceptClock.confirm')}
        onConfirm={() => acceptClock.mutate(undefined, { onSuccess: close })}
        onCancel={close}
      />
    </>
  );
}
