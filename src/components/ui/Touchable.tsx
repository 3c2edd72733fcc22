import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import type { HapticKind } from '@/lib/interfaces/device';
import { mergeClasses, useUiPlatform } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress?: () => void;
  haptic?: HapticKind;
}

/** A button with a pressed state, and optionally a haptic. */
export function Touchable({ onPress, haptic, className, ...props }: TouchableProps): ReactElement {
  const { playHaptic } = useUiPlatform();
  return (
    <Pressable
      role="button"
      className={mergeClasses('active:opacity-60', props.disabled && 'opacity-40', className)}
      onPress={() => {
        if (haptic) playHaptic(haptic);
        onPress?.();
      }}
      {...props}
    />
  );
}
