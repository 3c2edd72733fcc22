import { isLiquidGlassSupported, LiquidGlassView } from '@callstack/liquid-glass';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { UiPlatform } from '@/lib/interfaces/device';

const HAPTIC_TYPES = {
  selection: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

function GlassView(props: ViewProps): ReactElement {
  return <LiquidGlassView effect="regular" {...props} />;
}

export const uiPlatform: UiPlatform = {
  playHaptic: kind => trigger(HAPTIC_TYPES[kind]),
  GlassView: isLiquidGlassSupported ? GlassView : null,
};
