import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/contexts';
import type { DayKey } from '@/lib/time/days';
import type { ClosedSpan } from '@/lib/timeline/types';
import { RailDots, RowLayout } from './RowLayout';

export function GapRow({ span, day }: { span: ClosedSpan; day: DayKey }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useThemeColors();
  const duration = useFormatter().formatDuration(span.end - span.start);
  const description = t('timeline.gap', { duration });
  const range = { start: span.start, end: span.end };
  return (
    <RowLayout rail={<RailDots color={colors.mutedForeground} />}>
      <Touchable
        aria-label={`${description}. ${t('timeline.addVisitShort')}`}
        className="my-2 min-h-11 flex-row items-center gap-2 rounded-2xl border border-dashed border-muted-foreground/40 px-3"
        onPress={() => navigation.navigate('NewVisit', { day, range })}
      >
        <Text variant="secondary" tone="muted" className="flex-1 py-1">
          {description}
        </Text>
        <Text variant="secondary" tone="primary" className="font-semibold">
          {t('timeline.addVisitShort')}
        </Text>
      </Touchable>
    </RowLayout>
  );
}
