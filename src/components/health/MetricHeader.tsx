import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

interface MetricHeaderProps {
  icon: LucideIcon;
  color: string;
  title: string;
  value: string;
  caption?: string;
}

export function MetricHeader({
  icon: Icon,
  color,
  title,
  value,
  caption,
}: MetricHeaderProps): ReactElement {
  return (
    <View accessible aria-live="polite" className="shrink">
      <View className="mb-0.5 flex-row items-center gap-1.5">
        <Icon size={15} color={color} />
        <Text variant="secondary" tone="muted" className="shrink font-semibold">
          {title}
        </Text>
      </View>
      <Text variant="title" isTabular maxFontSizeMultiplier={1.4}>
        {value}
      </Text>
      {caption !== undefined && (
        <Text variant="secondary" tone="muted">
          {caption}
        </Text>
      )}
    </View>
  );
}
