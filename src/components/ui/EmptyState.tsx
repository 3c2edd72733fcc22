import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the standard illustration. */
  artwork?: ReactNode;
  /** For use inside a card. */
  isCompact?: boolean;
  /** The action or actions. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  artwork,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className={isCompact ? 'items-center gap-2.5 p-4' : 'items-center gap-5 px-6 py-10'}>
      {artwork ?? <Illustration />}
      <View className={isCompact ? 'items-center' : 'items-center gap-2'}>
        <Text role="heading" variant={isCompact ? 'headline' : 'title'} className="text-center">
          {title}
        </Text>
        <Text tone="muted" className="max-w-[300px] text-center">
          {message}
        </Text>
      </View>
      {children ? <View className="items-center gap-1">{children}</View> : null}
    </View>
  );
}
