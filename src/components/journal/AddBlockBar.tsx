import ImagePlus from 'lucide-react-native/icons/image-plus';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Type from 'lucide-react-native/icons/type';
import { type ReactElement, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlassSurface } from '@/components/ui/GlassSurface';
import { Text } from '@/components/ui/Text';
import { mergeClasses, useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { Block } from '@/lib/journal/types';

/** The space that the list needs below its last block, in addition to the safe area. */
export const ADD_BAR_CLEARANCE = 96;

const BUTTONS = [
  { type: 'text', icon: Type },
  { type: 'photo', icon: ImagePlus },
  { type: 'visit', icon: MapPinPlus },
] as const;

interface AddBlockBarProps {
  isAddingPhotos: boolean;
  onAdd: (type: Block['type']) => void;
}

/** Floats over the list. Above a keyboard it takes its own space, so that it covers no typing. */
export function AddBlockBar({ isAddingPhotos, onAdd }: AddBlockBarProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  return (
    <GlassSurface
      role="toolbar"
      className={mergeClasses(
        'flex-row self-center px-3',
        isKeyboardVisible ? 'my-1.5' : 'absolute',
      )}
      style={!isKeyboardVisible && { bottom: Math.max(insets.bottom, 14) }}
    >
      {BUTTONS.map(({ type, icon: Icon }) => {
        const isBusy = type === 'photo' && isAddingPhotos;
        return (
          <Touchable
            key={type}
            aria-label={t(`journal.add.${type}`)}
            aria-busy={isBusy}
            disabled={isBusy}
            haptic="selection"
            className="h-[58px] w-[82px] items-center justify-center gap-0.5"
            onPress={() => onAdd(type)}
          >
            {isBusy ? (
              <ActivityIndicator color={colors.primary} />
            ) : (
              <Icon size={21} color={colors.foreground} />
            )}
            <Text variant="caption" maxFontSizeMultiplier={1.3} className="font-semibold">
              {t(`journal.block.${type}`)}
            </Text>
          </Touchable>
        );
      })}
    </GlassSurface>
  );
}

function subscribeToKeyboard(listener: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}
