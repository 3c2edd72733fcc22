import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { mergeClasses, useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

interface TileProps {
  icon: LucideIcon;
  label: string;
  /** Makes the tile an option of a radio group. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A card-shaped button with its icon above its label. It fills its parent's row. */
export function Tile({
  icon: Icon,
  label,
  isSelected,
  isDestructive,
  ...props
}: TileProps): ReactElement {
  const colors = useThemeColors();
  const restingColor = isDestructive ? colors.destructive : colors.foreground;
  const color = isSelected ? colors.primary : restingColor;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      haptic={isSelected === undefined ? undefined : 'selection'}
      className={mergeClasses(
        'min-h-[68px] flex-1 items-center justify-center gap-1 rounded-card border px-1 py-2',
        isSelected ? 'border-primary bg-accent' : 'border-border bg-card',
      )}
      {...props}
    >
      <Icon size={21} color={color} />
      <Text
        variant="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        className="text-center font-semibold"
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
