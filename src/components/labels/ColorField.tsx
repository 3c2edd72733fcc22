import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import { PALETTE } from '@/lib/theme/colors';
import { OptionGrid } from './OptionGrid';

const COLOR_NAMES = Object.keys(PALETTE) as (keyof typeof PALETTE)[];

interface ColorFieldProps {
  value: string;
  onChange: (color: string) => void;
}

export function ColorField({ value, onChange }: ColorFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionGrid label={t('library.color.label')}>
      {COLOR_NAMES.map(name => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`library.color.${name}`)}
          aria-checked={PALETTE[name] === value}
          haptic="selection"
          className="h-11 w-1/5 items-center justify-center"
          onPress={() => onChange(PALETTE[name])}
        >
          <View
            className="h-[34px] w-[34px] items-center justify-center rounded-full"
            style={{ backgroundColor: PALETTE[name] }}
          >
            {PALETTE[name] === value && <Check size={18} color="white" strokeWidth={3} />}
          </View>
        </Touchable>
      ))}
    </OptionGrid>
  );
}
