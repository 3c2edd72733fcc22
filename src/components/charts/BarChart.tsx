import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { VictoryBar } from 'victory-native';
import { useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { mixColors } from '@/lib/theme/colors';
import { CategoryAxis, ValueAxis } from './ChartAxes';
import { useMeasuredWidth } from './use-measured-width';

const BAR_WIDTH_RATIO = 0.74;
const MAXIMUM_BAR_WIDTH = 44;
const MINIMUM_BAR_HEIGHT = 3;
const CORNER_RADIUS = 6;
const DIMMED_OPACITY = 0.42;

export interface Bar {
  /** A bar with the value 0 is not drawn. */
  value: number;
  /** Read by screen readers. */
  description: string;
}

interface BarChartProps {
  bars: Bar[];
  color: string;
  height: number;
  /** The value at the top edge. */
  maximum: number;
  /** The other bars are dimmed. Null dims none. */
  highlightedIndex: number | null;
  /** `valueLabels` name evenly spaced grid lines, from the top edge to the baseline. */
  axes?: { categoryLabels: string[]; valueLabels: string[] };
  onPressBar: (index: number) => void;
}

export function BarChart(props: BarChartProps): ReactElement {
  const { bars, height, highlightedIndex, axes, onPressBar } = props;
  const [width, onLayout] = useMeasuredWidth(240);
  return (
    <View className="flex-row gap-1.5">
      <View className="flex-1" onLayout={onLayout}>
        <View className="flex-row" style={{ height }}>
          <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
            <Plot {...props} width={width} />
          </View>
          {bars.map(({ value, description }, index) =>
            value > 0 ? (
              <Touchable
                key={index}
                aria-label={description}
                aria-selected={index === highlightedIndex}
                haptic="selection"
                className="flex-1 rounded-md active:bg-foreground/10"
                onPress={() => onPressBar(index)}
              />
            ) : (
              <View key={index} className="flex-1" />
            ),
          )}
        </View>
        {axes && <CategoryAxis labels={axes.categoryLabels} width={width} />}
      </View>
      {axes && <ValueAxis labels={axes.valueLabels} height={height} />}
    </View>
  );
}

function Plot(props: BarChartProps & { width: number }): ReactElement {
  const { bars, color, width, height, maximum, highlightedIndex, axes } = props;
  const colors = useThemeColors();
  const dimmedColor = mixColors(color, colors.card, DIMMED_OPACITY);
  const barWidth = Math.min(MAXIMUM_BAR_WIDTH, (width / bars.length) * BAR_WIDTH_RATIO);
  const minimumValue = (maximum * MINIMUM_BAR_HEIGHT) / height;
  const data = bars.flatMap(({ value }, index) => {
    const fill = (highlightedIndex ?? index) === index ? color : dimmedColor;
    return value > 0 ? [{ x: index + 0.5, y: Math.max(value, minimumValue), fill }] : [];
  });
  const gridFractions = axes?.valueLabels.map((_, index, { length }) => index / (length - 1));
  return (
    <Svg width={width} height={height}>
      {(gridFractions ?? [1]).map(fraction => {
        const y = 0.5 + fraction * (height - 1);
        return <Line key={fraction} x1={0} x2={width} y1={y} y2={y} stroke={colors.border} />;
      })}
      {data.length > 0 && (
        <VictoryBar
          standalone={false}
          width={width}
          height={height}
          padding={0}
          domain={{ x: [0, bars.length], y: [0, maximum] }}
          data={data}
          barWidth={barWidth}
          cornerRadius={{ top: Math.min(CORNER_RADIUS, barWidth / 3) }}
          style={{ data: { fill: ({ datum }) => datum.fill } }}
        />
      )}
    </Svg>
  );
}
