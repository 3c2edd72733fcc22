import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useRecordingStatus } from '@/hooks/use-recording';
import { useStatusAppearance } from './use-status-appearance';

/** A dot and one or two words that say whether visits are being recorded. */
export function RecordingIndicator(): ReactElement | null {
  const status = useRecordingStatus();
  const { color, label } = useStatusAppearance(status);
  if (status === 'starting') return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-[7px] w-[7px] rounded-full" style={{ backgroundColor: color }} />
      <Text variant="secondary" tone="muted" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}
