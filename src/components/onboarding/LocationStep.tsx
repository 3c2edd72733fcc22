import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordingBanner } from '@/components/recording/RecordingBanner';
import { Button } from '@/components/ui/Button';
import { useAccessStatus, useRequestLocation } from '@/hooks/use-recording';
import type { RecordingStatus } from '@/lib/recording/recording-status';
import {
  OnboardingEmblem,
  OnboardingPage,
  OnboardingPoint,
  type OnboardingStepProps,
} from './OnboardingPage';

export function LocationStep({ onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const status = useAccessStatus();
  const request = useRequestLocation();
  const isUnanswered =
    status === 'starting' || status === 'permissionUndetermined' || request.isPending;
  const hasProblem = !isUnanswered && !isFullAccess(status);
  const requestLocation = (): void =>
    request.mutate(undefined, { onSuccess: answer => isFullAccess(answer) && onContinue() });

  const footer = isUnanswered ? (
    <>
      <Button
        size="large"
        label={t('onboarding.location.allow')}
        isBusy={request.isPending}
        onPress={requestLocation}
      />
      <Button size="large" variant="plain" label={t('common.notNow')} onPress={onContinue} />
    </>
  ) : (
    <Button
      size="large"
      variant={hasProblem ? 'secondary' : 'primary'}
      label={t(hasProblem ? 'onboarding.location.continueAnyway' : 'common.continue')}
      onPress={onContinue}
    />
  );
  return (
    <OnboardingPage
      artwork={<OnboardingEmblem icon={Navigation} />}
      title={t('onboarding.location.title')}
      footer={footer}
    >
      {hasProblem && <RecordingBanner status={status} />}
      <OnboardingPoint
        icon={MapPin}
        title={t('onboarding.location.alwaysTitle')}
        message={t('onboarding.location.alwaysMessage')}
      />
      <OnboardingPoint
        icon={BatteryMedium}
        title={t('onboarding.location.batteryTitle')}
        message={t('onboarding.location.batteryMessage')}
      />
      <OnboardingPoint
        icon={CirclePause}
        title={t('onboarding.location.pauseTitle')}
        message={t('onboarding.location.pauseMessage')}
      />
    </OnboardingPage>
  );
}

function isFullAccess(status: RecordingStatus): boolean {
  return status === 'recording' || status === 'powerSaving';
}
