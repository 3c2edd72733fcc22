import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { mergeClasses } from './theme';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'overflow-hidden rounded-card border border-border bg-card',
        className,
      )}
      {...props}
    />
  );
}
