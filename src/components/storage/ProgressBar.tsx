import type { ReactElement } from 'react';
import { View } from 'react-native';

/** `fraction` is from 0 to 1. `label` is read by screen readers. */
export function ProgressBar({
  fraction,
  label,
}: {
  fraction: number;
  label: string;
}): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 self-stretch overflow-hidden rounded-full bg-border"
    >
      <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
