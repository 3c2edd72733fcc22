import { getTimeZone } from 'react-native-localize';
import type { Clock } from '@/lib/interfaces/clock';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getTimeZone,
  schedule(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
