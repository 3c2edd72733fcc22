import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import type { DayBarSegment } from '@/lib/timeline/summarize-day';

const LABELS_24_HOUR = ['00', '06', '12', '18', '24'];
const LABELS_12_HOUR = ['12 AM', '6 AM', '12 PM', '6 PM', '12 AM'];

/** The day from midnight to midnight. Later segments are drawn over earlier ones. */
export function DayBar({ segments }: { segments: DayBarSegment[] }): ReactElement {
  const { t } = useTranslation();
  const labels = useFormatter().locale.uses24HourClock ? LABELS_24_HOUR : LABELS_12_HOUR;
  return (
    <View accessible role="img" aria-label={t('timeline.summary.bar')} className="gap-1">
      <View className="h-2.5 overflow-hidden rounded-full bg-muted">
        {segments.map(({ key, color, start, end }) => (
          <View
            key={key}
            className="absolute inset-y-0 min-w-[3px] border-r border-card"
            style={{
              left: `${start * 100}%`,
              width: `${(end - start) * 100}%`,
              backgroundColor: color,
            }}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        {labels.map((label, index) => (
          <Text
            key={index}
            variant="caption"
            tone="muted"
            isTabular
            maxFontSizeMultiplier={1.3}
            className="font-normal"
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
