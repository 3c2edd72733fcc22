import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  /** Replaces the standard illustration. */
  artwork?: ReactNode;
  /** The action or actions. */
  children?: ReactNode;
}

export function EmptyState({ title, message, artwork, children }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center px-6 py-10">
      {artwork ?? <Illustration />}
      <Text role="heading" variant="title" className="mt-5 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-2 max-w-[300px] text-center">
        {message}
      </Text>
      <View className="mt-5 items-center gap-1">{children}</View>
    </View>
  );
}
