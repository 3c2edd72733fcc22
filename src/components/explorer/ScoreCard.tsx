import Compass from 'lucide-react-native/icons/compass';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { GlassSurface } from '@/components/ui/GlassSurface';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/contexts';
import type { Coverage } from '@/lib/explorer/score';
import { ScoreDetails } from './ScoreDetails';
import { useScoreSummary } from './use-score';

export const SCORE_CARD_HEIGHT = 92;
const FONT_SCALE_LIMIT = 1.2;

export function ScoreCard({ coverage }: { coverage: Coverage }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const formatter = useFormatter();
  const summary = useScoreSummary(coverage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const score = formatter.formatNumber(summary.score);
  const reach = [
    t('explorer.countryCount', { count: summary.countryCount }),
    summary.cellCount > 0 && summary.area,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <GlassSurface radius={24}>
      <Touchable
        aria-label={`${t('explorer.score')} ${score}, ${summary.rank}, ${reach}`}
        className="flex-row items-center gap-3.5 px-3.5 py-2"
        style={{ minHeight: SCORE_CARD_HEIGHT - 2 }}
        onPress={() => setIsSheetOpen(true)}
      >
        <CircularProgress
          size={62}
          width={7}
          rotation={0}
          lineCap="round"
          fill={summary.percentile ?? 0}
          tintColor={colors.primary}
          backgroundColor={colors.border}
        >
          {() => <Compass size={24} color={colors.primary} />}
        </CircularProgress>
        <View className="flex-1">
          <Text
            variant="secondary"
            tone="muted"
            maxFontSizeMultiplier={FONT_SCALE_LIMIT}
            className="font-semibold"
          >
            {t('explorer.score')}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text
              variant="display"
              isTabular
              maxFontSizeMultiplier={FONT_SCALE_LIMIT}
              className="text-[28px] leading-[32px]"
            >
              {score}
            </Text>
            <Text
              variant="secondary"
              tone={summary.percentile === null ? 'muted' : 'primary'}
              maxFontSizeMultiplier={FONT_SCALE_LIMIT}
              className="font-semibold"
            >
              {summary.rank}
            </Text>
          </View>
          <Text variant="secondary" tone="muted" maxFontSizeMultiplier={FONT_SCALE_LIMIT}>
            {reach}
          </Text>
        </View>
      </Touchable>
      <Sheet
        isTall
        isOpen={isSheetOpen}
        title={t('explorer.score')}
        onClose={() => setIsSheetOpen(false)}
      >
        <ScoreDetails summary={summary} />
      </Sheet>
    </GlassSurface>
  );
}
