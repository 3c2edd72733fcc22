// The widget library calls these functions directly, outside React, so they must not be compiled.
'use no memo';
import type { ReactElement } from 'react';
import {
  FlexWidget,
  type HexColor,
  TextWidget,
  type TextWidgetStyle,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { DARK_COLORS, LIGHT_COLORS, mixColors, type ThemeColors } from '@/lib/theme/colors';
import { getBarColor, getBarHeight } from '@/lib/widgets/bars';
import type { WidgetFace } from '@/lib/widgets/snapshot';

type WidgetSize = Pick<WidgetInfo, 'width' | 'height'>;

const MEDIUM_WIDTH_DP = 250;
const PADDING_DP = 14;
const LABEL_HEIGHT_DP = 18;
/** The header, the total and the caption of the small size. */
const SUMMARY_HEIGHT_DP = 86;

/** Lays out `face` as `WidgetPreview` does. The library draws it into a bitmap. */
export function renderWidgetFace(face: WidgetFace, size: WidgetSize): WidgetRepresentation {
  return { light: renderCard(face, size, LIGHT_COLORS), dark: renderCard(face, size, DARK_COLORS) };
}

function renderCard(face: WidgetFace, size: WidgetSize, colors: ThemeColors): ReactElement {
  const isMedium = size.width >= MEDIUM_WIDTH_DP;
  const chartHeight =
    size.height - 2 * PADDING_DP - (isMedium ? LABEL_HEIGHT_DP : SUMMARY_HEIGHT_DP);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.url }}
      accessibilityLabel={face.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: isMedium ? 'row' : 'column',
        padding: PADDING_DP,
        borderRadius: 22,
        backgroundColor: colors.card as HexColor,
      }}
    >
      {renderSummary(face, isMedium, colors)}
      {face.bars.length > 0 && chartHeight > 0 && renderBars(face, isMedium, chartHeight, colors)}
    </FlexWidget>
  );
}

function renderSummary(face: WidgetFace, isMedium: boolean, colors: ThemeColors): ReactElement {
  const { foreground, mutedForeground } = colors;
  return (
    <FlexWidget
      style={
        isMedium
          ? { flex: 1, width: 0, height: 'match_parent' }
          : { flex: 1, width: 'match_parent', height: 0 }
      }
    >
      <FlexWidget style={{ flexDirection: 'row', alignItems: 'center' }}>
        <FlexWidget
          style={{
            width: 28,
            height: 28,
            marginRight: 8,
            borderRadius: 14,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: mixColors(face.color, colors.card, 0.2) as HexColor,
          }}
        >
          {renderText(face.symbol, foreground, { fontSize: 13 })}
        </FlexWidget>
        {renderText(face.title, foreground, { fontSize: 14, fontWeight: '600' })}
      </FlexWidget>
      <FlexWidget style={{ flex: 1, height: 0 }} />
      {face.total !== null &&
        renderText(face.total, foreground, { fontSize: isMedium ? 24 : 22, fontWeight: 'bold' })}
      {renderText(face.caption, mutedForeground, { fontSize: 12 }, face.total === null ? 4 : 1)}
      {isMedium && face.detail !== '' && renderText(face.detail, mutedForeground, { fontSize: 12 })}
    </FlexWidget>
  );
}

function renderBars(
  face: WidgetFace,
  isMedium: boolean,
  chartHeight: number,
  colors: ThemeColors,
): ReactElement {
  return (
    <FlexWidget
      style={{
        flexDirection: 'row',
        alignItems: 'flex-end',
        ...(isMedium
          ? { flex: 1, width: 0, height: 'match_parent' }
          : { width: 'match_parent', height: chartHeight, marginTop: 6 }),
      }}
    >
      {face.bars.map((bar, index) => (
        <FlexWidget
          key={index}
          style={{ flex: 1, width: 0, paddingHorizontal: 2, alignItems: 'center' }}
        >
          <FlexWidget
            style={{
              width: 'match_parent',
              height: getBarHeight(bar, chartHeight),
              borderRadius: 4,
              backgroundColor: getBarColor(face, index, colors) as HexColor,
            }}
          />
          {isMedium &&
            renderText(bar.label, colors.mutedForeground, { fontSize: 10, marginTop: 3 })}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

function renderText(
  text: string,
  color: string,
  style: TextWidgetStyle,
  maxLines = 1,
): ReactElement {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ ...style, color: color as HexColor }}
    />
  );
}
