import { useEffect, useState } from 'react';
import { repeatEvery } from '@/lib/async/timers';
import type { Clock } from '@/lib/interfaces/clock';
import { type DayKey, getDayInZone } from '@/lib/time/days';
import { SECOND_MS } from '@/lib/time/durations';
import { useDependencies, useServices } from './contexts';
import { useIsForeground } from './use-app-state';

const REFRESH_INTERVAL_MS = 30 * SECOND_MS;

export interface Now {
  now: number;
  timeZone: string;
  today: DayKey;
}

/** The current time, refreshed twice a minute, after each commit and on return to the app. */
export function useNow(): Now {
  const { clock } = useDependencies();
  const { database } = useServices();
  const isForeground = useIsForeground();
  const [now, setNow] = useState(() => readClock(clock));

  useEffect(() => {
    if (!isForeground) return undefined;
    const refresh = (): void => setNow(readClock(clock));
    const stopTimer = repeatEvery(clock, REFRESH_INTERVAL_MS, refresh);
    const unsubscribe = database.subscribe(refresh);
    return () => {
      stopTimer();
      unsubscribe();
    };
  }, [clock, database, isForeground]);

  const [wasForeground, setWasForeground] = useState(isForeground);
  if (wasForeground !== isForeground) {
    setWasForeground(isForeground);
    setNow(readClock(clock));
  }
  return now;
}

function readClock(clock: Clock): Now {
  const [now, timeZone] = [clock.getTime(), clock.getTimeZone()];
  return { now, timeZone, today: getDayInZone(now, timeZone) };
}
