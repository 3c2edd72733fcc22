import type { LucideIcon } from 'lucide-react-native';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, Banner } from '@/components/ui/Banner';
import { useDependencies } from '@/hooks/contexts';
import {
  useRequestLocation,
  useRetryRecording,
  useSetRecordingPaused,
} from '@/hooks/use-recording';
import type { RecordingStatus } from '@/lib/recording/recording-status';
import { ClockBanner } from './ClockBanner';

type Problem = Exclude<RecordingStatus, 'starting' | 'recording' | 'clockBehind'>;

const ICONS: Record<Problem, LucideIcon> = {
  paused: CirclePause,
  permissionUndetermined: MapPinOff,
  permissionDenied: MapPinOff,
  serviceDisabled: MapPinOff,
  approximate: LocateOff,
  whenInUse: LocateOff,
  powerSaving: BatteryLow,
  saveFailed: HardDrive,
};

/** Says why recording is stopped or limited, and offers the way to fix it. */
export function RecordingBanner({ status }: { status: RecordingStatus }): ReactElement | null {
  const { t } = useTranslation();
  const { shell } = useDependencies();
  const setPaused = useSetRecordingPaused();
  const requestLocation = useRequestLocation();
  const retryRecording = useRetryRecording();
  if (status === 'starting' || status === 'recording') return null;
  if (status === 'clockBehind') return <ClockBanner />;

  const openSettings = { label: t('common.openSettings'), onPress: () => shell.openSettings() };
  const actions: Record<Problem, Action | undefined> = {
    paused: { label: t('recording.resume'), onPress: () => setPaused.mutate(false) },
    permissionUndetermined: {
      label: t('onboarding.location.allow'),
      onPress: () => requestLocation.mutate(),
    },
    permissionDenied: openSettings,
    serviceDisabled: { ...openSettings, onPress: () => shell.openLocationSettings() },
    approximate: openSettings,
    whenInUse: openSettings,
    powerSaving: undefined,
    saveFailed: { label: t('common.retry'), onPress: retryRecording },
  };
  return (
    <Banner
      icon={ICONS[status]}
      title={t(`recording.problems.${status}.title`)}
      message={t(`recording.problems.${status}.message`)}
      action={actions[status]}
    />
  );
}
