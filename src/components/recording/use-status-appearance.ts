import { useTranslation } from 'react-i18next';
import { useThemeColors } from '@/components/ui/theme';
import { isRecording, type RecordingStatus } from '@/lib/recording/recording-status';
import { PALETTE } from '@/lib/theme/colors';

/** The colour and the one or two words that stand for `status`. */
export function useStatusAppearance(status: RecordingStatus): { color: string; label: string } {
  const { t } = useTranslation();
  const colors = useThemeColors();
  if (status === 'starting') return { color: PALETTE.grey, label: t('recording.starting') };
  if (status === 'paused') return { color: PALETTE.yellow, label: t('recording.pausedLabel') };
  if (status === 'whenInUse') return { color: PALETTE.yellow, label: t('recording.limited') };
  if (isRecording(status)) return { color: colors.primary, label: t('recording.on') };
  return { color: colors.destructive, label: t('recording.off') };
}
