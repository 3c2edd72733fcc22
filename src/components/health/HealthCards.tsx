import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useHealthSeries } from '@/hooks/use-health';
import type { Period } from '@/lib/insights/periods';
import type { DayKey } from '@/lib/time/days';
import { DailyMetricCard } from './DailyMetricCard';
import { SleepCards } from './SleepCards';

/** Each card is hidden without permission, or without data in `period`. */
export function HealthCards({ period, today }: { period: Period; today: DayKey }): ReactElement {
  const steps = useHealthSeries('steps', period);
  const activeKcal = useHealthSeries('activeKcal', period);
  const sleep = useHealthSeries('sleep', period);
  // A new key clears the selected bar.
  const key = JSON.stringify(period);
  return (
    <>
      {(steps || activeKcal) && (
        <View key={key} className="flex-row gap-2.5">
          {steps && <DailyMetricCard metric="steps" series={steps} period={period} today={today} />}
          {activeKcal && (
            <DailyMetricCard
              metric="activeKcal"
              series={activeKcal}
              period={period}
              today={today}
            />
          )}
        </View>
      )}
      {sleep && <SleepCards key={`sleep${key}`} series={sleep} today={today} />}
    </>
  );
}
