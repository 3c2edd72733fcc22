import type { ReactElement } from 'react';
import { View } from 'react-native';
import { mergeClasses } from './theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** Read by screen readers. */
  label: string;
  className?: string;
}

export function ProgressBar({ fraction, label, className }: ProgressBarProps): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className={mergeClasses('h-2 self-stretch overflow-hidden rounded-full bg-border', className)}
    >
      <View className="h-full rounded-full bg-primary" style={{ width: `${percent}%` }} />
    </View>
  );
}
