import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GlassSurface } from '@/components/ui/GlassSurface';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW, useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';

interface FilterChipProps {
  icon: LucideIcon;
  label: string;
  /** The chosen value; null while the filter is off. */
  value: string | null;
  onOpen: () => void;
  onClear: () => void;
}

export function FilterChip({
  icon: Icon,
  label,
  value,
  onOpen,
  onClear,
}: FilterChipProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  if (value === null) {
    return (
      <GlassSurface>
        <Touchable
          aria-label={label}
          className="h-11 flex-row items-center gap-1.5 px-3"
          onPress={onOpen}
        >
          <Icon size={15} color={colors.foreground} />
          <Text variant="secondary" maxFontSizeMultiplier={1.4} className="font-semibold">
            {label}
          </Text>
          <ChevronDown size={15} color={colors.mutedForeground} />
        </Touchable>
      </GlassSurface>
    );
  }
  return (
    <View className="flex-row rounded-full bg-primary" style={FLOATING_SHADOW}>
      <Touchable
        aria-label={t('explorer.filters.active', { filter: label, value })}
        className="h-[46px] flex-row items-center gap-1.5 pl-3"
        onPress={onOpen}
      >
        <Icon size={15} color={colors.primaryForeground} />
        <Text
          variant="secondary"
          tone="onPrimary"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="max-w-[140px] font-semibold"
        >
          {value}
        </Text>
      </Touchable>
      <Touchable
        aria-label={t('explorer.filters.clearOne', { filter: label })}
        hitSlop={4}
        className="w-9 items-center justify-center"
        onPress={onClear}
      >
        <X size={16} color={colors.primaryForeground} />
      </Touchable>
    </View>
  );
}
