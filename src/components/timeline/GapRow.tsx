import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { useFormatter } from '@/hooks/contexts';
import type { ClosedSpan } from '@/lib/timeline/types';
import { RailDots, RowLayout } from './RowLayout';

export function GapRow({ span }: { span: ClosedSpan }): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const duration = useFormatter().formatDuration(span.end - span.start);
  return (
    <RowLayout rail={<RailDots color={colors.mutedForeground} />}>
      <View className="my-2 min-h-11 flex-row items-center rounded-2xl border border-dashed border-muted-foreground/40 pl-3">
        <Text variant="secondary" tone="muted" className="flex-1 py-1">
          {t('timeline.gap', { duration })}
        </Text>
      </View>
    </RowLayout>
  );
}
