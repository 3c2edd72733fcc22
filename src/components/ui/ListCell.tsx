import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A FlashList cell that drops a layout event which arrives after its row was removed. FlashList
 * throws for such an event, because the row's index no longer exists.
 */
export function ListCell({
  index,
  onLayout,
  ...props
}: ViewProps & { index: number }): ReactElement {
  const currentHandler = useRef(onLayout);
  useLayoutEffect(() => {
    currentHandler.current = onLayout;
    return () => {
      currentHandler.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={event => currentHandler.current?.(event)} />;
}
