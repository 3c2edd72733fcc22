import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface ImportHeadingProps {
  artwork: ReactNode;
  title: string;
  message: string;
}

/** The top of each state of the Import screen. */
export function ImportHeading({ artwork, title, message }: ImportHeadingProps): ReactElement {
  return (
    <View className="items-center px-3 pb-2 pt-3">
      {artwork}
      <Text role="heading" aria-live="polite" variant="title" className="mt-4 text-center">
        {title}
      </Text>
      <Text tone="muted" className="mt-1.5 text-center">
        {message}
      </Text>
    </View>
  );
}
