import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { mergeClasses, useThemeColors } from './theme';
import { Touchable } from './Touchable';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-3.5 py-2';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Makes the row an option of a picker, with a check mark when true. */
  isSelected?: boolean;
  tone?: 'default' | 'primary' | 'destructive';
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailing,
  isSelected,
  tone,
  onPress,
}: ListRowProps): ReactElement {
  const colors = useThemeColors();
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <Text tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text
          variant="secondary"
          tone="muted"
          isTabular
          numberOfLines={2}
          className="max-w-[50%] text-right"
        >
          {value}
        </Text>
      )}
      {isSelected && <Check size={20} color={colors.primary} strokeWidth={2.5} />}
      {trailing === undefined && onPress && !isOption ? (
        <ChevronRight size={18} color={colors.mutedForeground} />
      ) : (
        trailing
      )}
    </>
  );
  if (onPress === undefined) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable
      role={isOption ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      haptic={isOption ? 'selection' : undefined}
      className={mergeClasses(ROW_CLASSES, 'active:bg-muted active:opacity-100')}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  color: string;
  shape?: 'square' | 'circle';
}

/** A white icon on a solid colour, for the `leading` of a row. */
export function IconTile({ icon: Icon, color, shape = 'square' }: IconTileProps): ReactElement {
  return (
    <View
      className={mergeClasses(
        'h-[30px] w-[30px] items-center justify-center',
        shape === 'square' ? 'rounded-[9px]' : 'rounded-full',
      )}
      style={{ backgroundColor: color }}
    >
      <Icon size={17} color="white" />
    </View>
  );
}
