import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { VictoryPie } from 'victory-native';
import { useThemeColors } from '@/components/ui/theme';
import { findSliceIndex } from '@/lib/insights/chart-geometry';

const INNER_RADIUS_RATIO = 0.68;

interface DonutChartProps {
  slices: { value: number; color: string }[];
  size: number;
  /** Read by screen readers, which reach the slices through the legend. */
  summary: string;
  onPressSlice: (index: number) => void;
  /** Shown in the centre. */
  children: ReactNode;
}

export function DonutChart({
  slices,
  size,
  summary,
  onPressSlice,
  children,
}: DonutChartProps): ReactElement {
  const colors = useThemeColors();
  const values = slices.map(slice => slice.value);
  const innerRadius = (size / 2) * INNER_RADIUS_RATIO;
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(12)
    .onStart(event => {
      const point = { x: event.x - size / 2, y: event.y - size / 2 };
      if (Math.hypot(point.x, point.y) >= innerRadius) onPressSlice(findSliceIndex(values, point));
    });
  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View accessible collapsable={false} role="img" aria-label={summary}>
        <Svg width={size} height={size}>
          <VictoryPie
            standalone={false}
            width={size}
            height={size}
            padding={0}
            innerRadius={innerRadius}
            cornerRadius={4}
            data={values.map((y, x) => ({ x, y }))}
            labels={() => null}
            colorScale={slices.map(slice => slice.color)}
            style={{ data: { stroke: colors.card, strokeWidth: slices.length > 1 ? 2 : 0 } }}
          />
        </Svg>
        <View className="absolute inset-0 items-center justify-center">{children}</View>
      </View>
    </GestureDetector>
  );
}
