import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, View } from 'react-native';
import { useFormatter } from '@/hooks/contexts';

export const TIME_FONT_SCALE_LIMIT = 1.3;

interface RowLayoutProps {
  times?: ReactNode;
  /** What is drawn on the vertical line that joins the rows. */
  rail: ReactNode;
  children: ReactNode;
}

/** The three columns that every timeline row shares. */
export function RowLayout({ times, rail, children }: RowLayoutProps): ReactElement {
  const { uses24HourClock } = useFormatter().locale;
  const timesWidth =
    (uses24HourClock ? 46 : 66) * Math.min(PixelRatio.getFontScale(), TIME_FONT_SCALE_LIMIT);
  return (
    <View className="flex-row gap-2 pl-3 pr-4">
      <View className="items-end pt-1" style={{ width: timesWidth }}>
        {times}
      </View>
      <View className="w-11 items-center">{rail}</View>
      <View className="flex-1 pl-0.5">{children}</View>
    </View>
  );
}

export function RailLine(): ReactElement {
  return <View className="w-0.5 flex-1 rounded-full bg-border" />;
}

export function RailDots({ color }: { color: string }): ReactElement {
  return (
    <View className="flex-1 justify-evenly">
      <View className="h-[3px] w-[3px] rounded-full" style={{ backgroundColor: color }} />
      <View className="h-[3px] w-[3px] rounded-full" style={{ backgroundColor: color }} />
    </View>
  );
}
