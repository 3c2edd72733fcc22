import { mixColors, type ThemeColors } from '@/lib/theme/colors';
import type { WidgetBar, WidgetFace } from './snapshot';

// ios/RoamleafWidgets/WidgetFaceView.swift repeats these two rules.

const BASELINE_HEIGHT = 3;
const PAST_BAR_OPACITY = 0.4;

export function getBarHeight(bar: WidgetBar, chartHeight: number): number {
  return Math.max(BASELINE_HEIGHT, Math.round(bar.height * chartHeight));
}

/** The current period is solid, earlier ones are tinted, and one with no time is a grey baseline. */
export function getBarColor(face: WidgetFace, index: number, colors: ThemeColors): string {
  if (face.bars[index]?.height === 0) return colors.border;
  const isCurrent = index === face.bars.length - 1;
  return isCurrent ? face.color : mixColors(face.color, colors.card, PAST_BAR_OPACITY);
}
