import Check from 'lucide-react-native/icons/check';
import Cloud from 'lucide-react-native/icons/cloud';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { mergeClasses, useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { StorageMode } from '@/lib/storage/snapshot-status';
import { PALETTE } from '@/lib/theme/colors';
import { useModeLabel } from './use-mode-label';

const OPTIONS = [
  { mode: 'local', icon: Smartphone, color: PALETTE.green },
  { mode: 'cloud', icon: Cloud, color: PALETTE.teal },
] as const;

interface StorageModePickerProps {
  selected: StorageMode;
  /** Not called for the mode that is selected already. */
  onSelect: (mode: StorageMode) => void;
}

export function StorageModePicker({ selected, onSelect }: StorageModePickerProps): ReactElement {
  const { t } = useTranslation();
  const getModeLabel = useModeLabel();
  return (
    <View role="radiogroup" aria-label={t('storage.mode.label')} className="gap-2.5">
      {OPTIONS.map(({ mode, icon, color }) => (
        <Touchable
          key={mode}
          role="radio"
          aria-checked={mode === selected}
          aria-label={`${getModeLabel(mode)}. ${t(`storage.mode.${mode}Message`)}`}
          haptic="selection"
          className={mergeClasses(
            'flex-row items-center gap-3 rounded-card border-[1.5px] bg-card p-3.5',
            mode === selected ? 'border-primary' : 'border-border',
          )}
          onPress={() => mode !== selected && onSelect(mode)}
        >
          <Avatar icon={icon} color={color} />
          <View className="flex-1 gap-0.5">
            <Text variant="headline">{getModeLabel(mode)}</Text>
            <Text variant="secondary" tone="muted">
              {t(`storage.mode.${mode}Message`)}
            </Text>
          </View>
          <RadioMark isSelected={mode === selected} />
        </Touchable>
      ))}
    </View>
  );
}

function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      className={mergeClasses(
        'h-6 w-6 items-center justify-center rounded-full',
        isSelected ? 'bg-primary' : 'border-[1.5px] border-muted-foreground',
      )}
    >
      {isSelected && <Check size={15} strokeWidth={3} color={colors.primaryForeground} />}
    </View>
  );
}
