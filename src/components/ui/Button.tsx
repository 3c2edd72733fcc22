import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Text } from './Text';
import { mergeClasses, useThemeColors } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'primaryForeground' },
  secondary: { background: 'bg-accent', color: 'primary' },
  neutral: { background: 'bg-muted', color: 'foreground' },
  plain: { background: '', color: 'mutedForeground' },
  link: { background: '', color: 'primary' },
  destructive: { background: 'bg-destructive', color: 'card' },
  warning: { background: 'bg-warning-foreground', color: 'warning' },
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'large';
  isBusy?: boolean;
}

export function Button({
  label,
  icon: Icon,
  variant = 'primary',
  size = 'regular',
  isBusy = false,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const color = useThemeColors()[VARIANTS[variant].color];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={mergeClasses(
        'flex-row items-center justify-center gap-2 rounded-full py-2',
        size === 'large' ? 'min-h-[52px] px-6' : 'min-h-11 px-[18px]',
        VARIANTS[variant].background,
        className,
      )}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={color} />
      ) : (
        Icon && <Icon size={18} color={color} strokeWidth={2.25} />
      )}
      <Text
        variant={size === 'large' ? 'headline' : 'label'}
        className="shrink text-center"
        style={{ color }}
      >
        {label}
      </Text>
    </Touchable>
  );
}
