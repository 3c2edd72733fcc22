import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { useRecordingStatus } from '@/hooks/use-recording';
import { isRecording } from '@/lib/recording/recording-status';
import { PALETTE } from '@/lib/theme/colors';

/** A dot and one or two words that say whether visits are being recorded. */
export function RecordingIndicator(): ReactElement | null {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const status = useRecordingStatus();
  if (status === 'starting') return null;

  let appearance = { color: colors.destructive, label: t('recording.off') };
  if (status === 'paused')
    appearance = { color: PALETTE.yellow, label: t('recording.pausedLabel') };
  else if (status === 'whenInUse')
    appearance = { color: PALETTE.yellow, label: t('recording.limited') };
  else if (isRecording(status)) appearance = { color: colors.primary, label: t('recording.on') };
  return (
    <View className="flex-row items-center gap-1.5">
      <View
        className="h-[7px] w-[7px] rounded-full"
        style={{ backgroundColor: appearance.color }}
      />
      <Text variant="secondary" tone="muted" maxFontSizeMultiplier={1.4}>
        {appearance.label}
      </Text>
    </View>
  );
}
