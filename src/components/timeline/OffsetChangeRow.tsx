import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { useFormatter } from '@/hooks/contexts';
import { PALETTE } from '@/lib/theme/colors';
import { MINUTE_MS } from '@/lib/time/durations';
import { RailLine, RowLayout } from './RowLayout';

export function OffsetChangeRow({ changeMin }: { changeMin: number }): ReactElement {
  const { t } = useTranslation();
  const duration = useFormatter().formatDuration(Math.abs(changeMin) * MINUTE_MS);
  return (
    <RowLayout rail={<RailLine />}>
      <View className="pb-2 pt-1">
        <Chip
          icon={Clock}
          color={PALETTE.grey}
          label={t(changeMin > 0 ? 'timeline.clocksForward' : 'timeline.clocksBack', { duration })}
        />
      </View>
    </RowLayout>
  );
}
