import type { ReactElement, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 20;
const COMMIT_DISTANCE = 56;
/** The content follows the finger by this fraction. */
const DRAG_RESISTANCE = 0.35;

interface SwipeAreaProps {
  /** -1 for a swipe to the right (the previous page), 1 for a swipe to the left. */
  onSwipe: (direction: -1 | 1) => void;
  style?: ViewStyle;
  children: ReactNode;
}

/** Recognizes horizontal swipes without blocking vertical scrolling inside it. */
export function SwipeArea({ onSwipe, style, children }: SwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE / 2, ACTIVATION_DISTANCE / 2])
    .onUpdate(({ translationX }) => offset.set(translationX * DRAG_RESISTANCE))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= COMMIT_DISTANCE) onSwipe(translationX < 0 ? 1 : -1);
    })
    .onFinalize(() => offset.set(withTiming(0, { duration: 180 })));
  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={[style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
