import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/ui/Text';

interface HubHeaderProps {
  title: string | ReactElement;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function HubHeader({ title, children }: HubHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2" style={{ paddingTop: insets.top + 8 }}>
      <View className="min-h-11 flex-1 items-start justify-center">
        {typeof title === 'string' ? (
          <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      {children}
    </View>
  );
}
