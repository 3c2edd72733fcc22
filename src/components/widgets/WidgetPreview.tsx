import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text, type TextProps } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { getBarColor, getBarHeight } from '@/lib/widgets/bars';
import type { WidgetFace } from '@/lib/widgets/snapshot';

export type WidgetSize = 'small' | 'medium';

export const WIDGET_HEIGHT = 158;
const CHART_HEIGHTS: Record<WidgetSize, number> = { small: 38, medium: 108 };

interface WidgetPreviewProps {
  face: WidgetFace;
  size: WidgetSize;
}

/** A widget as the home screen draws it. Its text does not scale, because its size is fixed. */
export function WidgetPreview({ face, size }: WidgetPreviewProps): ReactElement {
  const isMedium = size === 'medium';
  return (
    <View
      accessible
      role="img"
      aria-label={face.accessibilityLabel}
      className="rounded-[22px] border border-border bg-card p-3.5"
      style={{
        height: WIDGET_HEIGHT,
        width: isMedium ? '100%' : WIDGET_HEIGHT,
        flexDirection: isMedium ? 'row' : 'column',
        gap: 6,
      }}
    >
      <Summary face={face} size={size} />
      {face.bars.length > 0 && <Bars face={face} size={size} />}
    </View>
  );
}

function Summary({ face, size }: WidgetPreviewProps): ReactElement {
  return (
    <View className="flex-1">
      <View className="flex-row items-center gap-2">
        <Avatar symbol={face.symbol} color={face.color} size={28} />
        <FixedText variant="label" className="flex-1 text-[14px]">
          {face.title}
        </FixedText>
      </View>
      <View className="flex-1" />
      {face.total !== null && (
        <FixedText isTabular adjustsFontSizeToFit variant="title" className="text-[21px]">
          {face.total}
        </FixedText>
      )}
      <FixedText
        tone="muted"
        numberOfLines={face.total === null ? 4 : 1}
        className="text-[12px] leading-[16px]"
      >
        {face.caption}
      </FixedText>
      {size === 'medium' && face.detail !== '' && (
        <FixedText tone="muted" className="text-[12px] leading-[16px]">
          {face.detail}
        </FixedText>
      )}
    </View>
  );
}

function Bars({ face, size }: WidgetPreviewProps): ReactElement {
  const colors = useThemeColors();
  const chartHeight = CHART_HEIGHTS[size];
  return (
    <View
      className="flex-row items-end"
      style={size === 'medium' ? { flex: 1 } : { height: chartHeight }}
    >
      {face.bars.map((bar, index) => (
        <View key={index} className="flex-1 gap-1">
          <View
            className="mx-0.5 rounded"
            style={{
              height: getBarHeight(bar, chartHeight),
              backgroundColor: getBarColor(face, index, colors),
            }}
          />
          {size === 'medium' && (
            <FixedText variant="caption" tone="muted" className="text-center text-[9px]">
              {bar.label}
            </FixedText>
          )}
        </View>
      ))}
    </View>
  );
}

function FixedText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}
