import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useFormatter } from '@/hooks/contexts';
import { useLastPosition } from '@/hooks/use-last-position';
import { useRecordingStatus, useSetRecordingPaused } from '@/hooks/use-recording';
import { isRecording, type RecordingStatus } from '@/lib/recording/recording-status';
import { MINUTE_MS } from '@/lib/time/durations';
import { RecordingBanner } from './RecordingBanner';
import { useStatusAppearance } from './use-status-appearance';

/** After this long at one place, an old position is expected and must not look like a fault. */
const RESTING_AFTER_MS = 30 * MINUTE_MS;

/** The recording status with its switch, and below it what to fix. */
export function RecordingCard({ isPaused }: { isPaused: boolean }): ReactElement {
  const { t } = useTranslation();
  const status = useRecordingStatus();
  const { color, label } = useStatusAppearance(status);
  const details = useStatusDetails(status);
  const setPaused = useSetRecordingPaused();
  const activeIcon = isRecording(status) ? Radio : MapPinOff;
  return (
    <>
      <Card className="flex-row items-center gap-3 p-3.5">
        <Avatar icon={status === 'paused' ? Pause : activeIcon} color={color} />
        <View accessible className="flex-1">
          <Text variant="headline">{label}</Text>
          <Text variant="secondary" tone="muted">
            {details}
          </Text>
        </View>
        <Toggle
          label={t('recording.switchLabel')}
          isOn={!isPaused}
          onChange={isOn => setPaused.mutate(!isOn)}
        />
      </Card>
      {status !== 'paused' && <RecordingBanner status={status} />}
    </>
  );
}

function useStatusDetails(status: RecordingStatus): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lastPosition = useLastPosition();
  if (status === 'paused') return t('recording.details.paused');
  if (lastPosition === undefined) return t('common.loading');
  if (lastPosition === null) return t('recording.details.noPosition');

  const { ageMs, isStationary } = lastPosition;
  if (ageMs < MINUTE_MS) return t('recording.details.justUpdated');
  if (isRecording(status) && isStationary && ageMs >= RESTING_AFTER_MS) {
    return t('recording.details.resting');
  }
  return t('recording.details.updatedAgo', { duration: formatter.formatRoundedDuration(ageMs) });
}
