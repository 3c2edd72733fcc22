import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that gets the returned `onLayout`; `initialWidth` until its first layout. */
export function useMeasuredWidth(
  initialWidth: number,
): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);
  // A screen beneath another one can report a width of 0.
  return [width, ({ nativeEvent }) => setWidth(current => nativeEvent.layout.width || current)];
}
