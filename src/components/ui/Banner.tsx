import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { Text } from './Text';
import { useThemeColors } from './theme';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: Action;
}

export function Banner({ icon: Icon, title, message, action }: BannerProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View role="alert" className="flex-row gap-3 rounded-card bg-warning p-3.5">
      <Icon size={20} color={colors.warningForeground} />
      <View className="flex-1 items-start gap-0.5">
        <Text variant="label" tone="warning">
          {title}
        </Text>
        <Text variant="secondary" tone="warning">
          {message}
        </Text>
        {action && <Button variant="warning" className="mt-2" {...action} />}
      </View>
    </View>
  );
}
