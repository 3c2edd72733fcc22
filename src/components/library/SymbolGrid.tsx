import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { OptionGrid } from '@/components/labels/OptionGrid';
import { mergeClasses } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { SUGGESTED_SYMBOLS } from '@/lib/labels/symbols';

interface SymbolGridProps {
  value: string;
  onChange: (symbol: string) => void;
}

export function SymbolGrid({ value, onChange }: SymbolGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OptionGrid isLabelHidden label={t('library.activities.suggestedSymbols')}>
      {SUGGESTED_SYMBOLS.map(symbol => (
        <Touchable
          key={symbol}
          role="radio"
          aria-label={symbol}
          aria-checked={symbol === value}
          haptic="selection"
          className="w-[16.66%] items-center"
          onPress={() => onChange(symbol)}
        >
          <View
            className={mergeClasses(
              'h-11 w-11 items-center justify-center rounded-full border',
              symbol === value ? 'border-primary bg-accent' : 'border-transparent',
            )}
          >
            <Text allowFontScaling={false} className="text-[22px] text-foreground">
              {symbol}
            </Text>
          </View>
        </Touchable>
      ))}
    </OptionGrid>
  );
}
