import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { mergeClasses, useThemeColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const BACKGROUNDS = { card: 'border border-border bg-card', primary: 'bg-primary', plain: '' };

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof BACKGROUNDS;
  color?: string;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'card',
  color,
  className,
  ...props
}: IconButtonProps): ReactElement {
  const colors = useThemeColors();
  return (
    <Touchable
      aria-label={label}
      className={mergeClasses(
        'h-11 w-11 items-center justify-center rounded-full',
        BACKGROUNDS[variant],
        className,
      )}
      {...props}
    >
      <Icon
        size={20}
        color={color ?? (variant === 'primary' ? colors.primaryForeground : colors.foreground)}
      />
    </Touchable>
  );
}
