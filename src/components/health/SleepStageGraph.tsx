import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AxisLabel } from '@/components/charts/ChartAxes';
import { useFormatter } from '@/hooks/contexts';
import { type LocalSleepSession, sumStages } from '@/lib/health/sleep';
import { SLEEP_COLOR } from '@/lib/theme/colors';

/** From the top row down. A stage that the night lacks gets no row. */
const STAGE_ROWS = [
  { stage: 'awake', color: '#F08A6B' },
  { stage: 'rem', color: '#4FB0E6' },
  { stage: 'core', color: '#3F7FE0' },
  { stage: 'asleep', color: SLEEP_COLOR },
  { stage: 'deep', color: '#6A55D8' },
] as const;

export function SleepStageGraph({ session }: { session: LocalSleepSession }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const start = formatter.formatTime(session.start, session.startOffsetMin);
  const end = formatter.formatTime(session.end, session.endOffsetMin);
  const toPercent = (durationMs: number): `${number}%` =>
    `${(100 * durationMs) / (session.end - session.start)}%`;
  const rows = STAGE_ROWS.map(({ stage, color }) => ({
    color,
    name: t(`health.stage.${stage}`),
    duration: formatter.formatDuration(sumStages(session.intervals, [stage])),
    intervals: session.intervals.filter(interval => interval.stage === stage),
  })).filter(row => row.intervals.length > 0);
  const stages = rows.map(row => `${row.name} ${row.duration}`).join(', ');

  return (
    <View accessible role="img" aria-label={t('health.sleep.graph', { start, end, stages })}>
      {rows.map(({ name, color, duration, intervals }) => (
        <View key={name} className="h-9 flex-row items-center border-b border-border">
          <View className="w-[70px]">
            <AxisLabel tone="default" className="font-semibold">
              {name}
            </AxisLabel>
            <AxisLabel className="font-normal">{duration}</AxisLabel>
          </View>
          <View className="h-[22px] flex-1">
            {intervals.map(interval => (
              <View
                key={interval.start}
                className="absolute inset-y-0 min-w-[2px] rounded-[5px]"
                style={{
                  left: toPercent(interval.start - session.start),
                  width: toPercent(interval.end - interval.start),
                  backgroundColor: color,
                }}
              />
            ))}
          </View>
        </View>
      ))}
      <View className="ml-[70px] mt-1.5 flex-row justify-between">
        <AxisLabel>{start}</AxisLabel>
        <AxisLabel>{end}</AxisLabel>
      </View>
    </View>
  );
}
