import { useState } from 'react';
import { countDays, type DayKey, type DayRange } from '@/lib/time/days';

interface RangeSelection {
  range: DayRange;
  /** `tooLong` is `chooseLast` after a day beyond `maximumDayCount` was refused. */
  step: 'chooseFirst' | 'chooseLast' | 'tooLong';
  selectDay: (day: DayKey) => void;
}

/** The first `selectDay` selects one day, and the next extends the range in either direction. */
export function useRangeSelection(
  initialRange: DayRange,
  maximumDayCount = Infinity,
): RangeSelection {
  const [range, setRange] = useState(initialRange);
  const [step, setStep] = useState<RangeSelection['step']>('chooseFirst');

  function selectDay(day: DayKey): void {
    const extended =
      day < range.firstDay ? { ...range, firstDay: day } : { ...range, lastDay: day };
    if (step === 'chooseFirst') {
      setRange({ firstDay: day, lastDay: day });
      setStep('chooseLast');
    } else if (countDays(extended) > maximumDayCount) {
      setStep('tooLong');
    } else {
      setRange(extended);
      setStep('chooseFirst');
    }
  }

  return { range, step, selectDay };
}
