import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';

interface ScreenIntroProps {
  icon: LucideIcon;
  color: string;
  title: string;
  message: string;
}

/** An emblem, a heading and a sentence above the content of a screen. */
export function ScreenIntro({ icon, color, title, message }: ScreenIntroProps): ReactElement {
  return (
    <View className="items-center gap-1.5 px-2 pb-3 pt-2">
      <Avatar icon={icon} color={color} size={80} />
      <Text role="heading" variant="title" className="mt-2 text-center">
        {title}
      </Text>
      <Text tone="muted" className="text-center">
        {message}
      </Text>
    </View>
  );
}
