import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlassSurface } from '@/components/ui/GlassSurface';
import { Text } from '@/components/ui/Text';
import { mergeClasses, useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { HubSegment } from '@/stores/home-store';

const SWITCHER_HEIGHT = 62;

/** The height at the bottom of a hub screen that its content must be able to scroll clear of. */
export function useHubInset(): number {
  return useSwitcherBottom() + SWITCHER_HEIGHT + 12;
}

function useSwitcherBottom(): number {
  return Math.max(useSafeAreaInsets().bottom, 14);
}

interface HubSwitcherProps {
  segments: { id: HubSegment; icon: LucideIcon }[];
  selectedId: HubSegment;
  onSelect: (segment: HubSegment) => void;
}

export function HubSwitcher({ segments, selectedId, onSelect }: HubSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const bottom = useSwitcherBottom();
  return (
    <GlassSurface
      role="tablist"
      className="absolute inset-x-5 flex-row p-[5px]"
      style={{ bottom, height: SWITCHER_HEIGHT }}
    >
      {segments.map(({ id, icon: Icon }) => {
        const isSelected = id === selectedId;
        return (
          <Touchable
            key={id}
            role="tab"
            aria-label={t(`common.hub.${id}`)}
            aria-selected={isSelected}
            haptic="selection"
            className={mergeClasses(
              'flex-1 items-center justify-center gap-0.5 rounded-full',
              isSelected && 'bg-accent',
            )}
            onPress={() => onSelect(id)}
          >
            <Icon size={21} color={isSelected ? colors.primary : colors.mutedForeground} />
            <Text
              variant="caption"
              tone={isSelected ? 'primary' : 'muted'}
              maxFontSizeMultiplier={1.3}
              className="font-semibold"
            >
              {t(`common.hub.${id}`)}
            </Text>
          </Touchable>
        );
      })}
    </GlassSurface>
  );
}
