import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useTint } from './theme';

interface ChipProps {
  label: string;
  color: string;
  icon?: LucideIcon;
}

export function Chip({ label, color, icon: Icon }: ChipProps): ReactElement {
  const tint = useTint(color);
  return (
    <View
      className="max-w-full flex-row items-center gap-1 self-start rounded-full px-2.5 py-1"
      style={{ backgroundColor: tint.background }}
    >
      {Icon && <Icon size={12} color={tint.foreground} strokeWidth={2.25} />}
      <Text
        numberOfLines={1}
        className="shrink text-[12px] font-semibold leading-[16px]"
        style={{ color: tint.foreground }}
      >
        {label}
      </Text>
    </View>
  );
}
