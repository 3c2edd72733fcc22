import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

export function ClusterMarker({ label }: { label: string }): ReactElement {
  const size = Math.min(52, 30 + 5 * label.length);
  return (
    <View
      className="items-center justify-center rounded-full border-[3px] border-card bg-primary"
      style={{ width: size, height: size }}
    >
      <Text variant="secondary" tone="onPrimary" allowFontScaling={false} className="font-bold">
        {label}
      </Text>
    </View>
  );
}

export function PositionMarker(): ReactElement {
  return (
    <View className="h-9 w-9 items-center justify-center rounded-full bg-[#3F7FE0]/20">
      <View className="h-[18px] w-[18px] rounded-full border-[3px] border-white bg-[#3F7FE0]" />
    </View>
  );
}
