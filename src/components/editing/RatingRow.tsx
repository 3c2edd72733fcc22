import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { PALETTE } from '@/lib/theme/colors';

const RATINGS = [1, 2, 3, 4, 5];

interface RatingRowProps {
  rating: number | null;
  onChange: (rating: number | null) => void;
}

/** Pressing the current rating removes it. */
export function RatingRow({ rating, onChange }: RatingRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <View className="min-h-[52px] flex-row items-center justify-between pl-3.5 pr-1">
      <Text>{t('editing.rating.label')}</Text>
      <View role="radiogroup" className="shrink flex-row">
        {RATINGS.map(value => {
          const isFilled = rating !== null && value <= rating;
          return (
            <Touchable
              key={value}
              role="radio"
              aria-label={t('editing.rating.stars', { count: value })}
              aria-checked={value === rating}
              haptic="selection"
              className="h-11 w-11 shrink items-center justify-center"
              onPress={() => onChange(value === rating ? null : value)}
            >
              <Star
                size={25}
                strokeWidth={1.5}
                color={isFilled ? PALETTE.yellow : colors.mutedForeground}
                fill={isFilled ? PALETTE.yellow : 'none'}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
