import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { mergeClasses } from './theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, disabled, onChange }: ToggleProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      haptic="selection"
      className="-my-1 h-11 justify-center"
      onPress={() => onChange(!isOn)}
    >
      <View
        className={mergeClasses(
          'w-[50px] items-start rounded-full p-0.5',
          isOn ? 'bg-primary' : 'bg-muted-foreground/50',
        )}
      >
        <Animated.View style={thumbStyle}>
          <View className="h-[26px] w-[26px] rounded-full bg-white" />
        </Animated.View>
      </View>
    </Touchable>
  );
}
