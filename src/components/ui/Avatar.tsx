import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Text, View } from 'react-native';
import { useTint } from './theme';

interface AvatarProps {
  color: string;
  /** An emoji or a single character. */
  symbol?: string;
  icon?: LucideIcon;
  size?: number;
}

/** A decorative circle in a tint of `color`. */
export function Avatar({ color, symbol, icon: Icon, size = 44 }: AvatarProps): ReactElement {
  const tint = useTint(color);
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-full"
      style={{ width: size, height: size, backgroundColor: tint.background }}
    >
      {Icon ? (
        <Icon size={size * 0.46} color={color} />
      ) : (
        <Text allowFontScaling={false} style={{ fontSize: size * 0.46, color: tint.foreground }}>
          {symbol}
        </Text>
      )}
    </View>
  );
}
