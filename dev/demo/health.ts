import type { SleepStage } from '@/lib/health/sleep';
import type { SleepSample } from '@/lib/interfaces/health';
import { type DayKey, getWeekday } from '@/lib/time/days';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import type { FakeHealthSource } from '../fakes/health';
import type { Random } from '../random';

const CYCLE_COUNT = 5;

/** Adds the steps, energy and previous night of `day`, which starts at the instant `midnight`. */
export function addHealthDay(
  source: FakeHealthSource,
  day: DayKey,
  midnight: number,
  random: Random,
): void {
  const isWeekend = getWeekday(day) % 6 === 0;
  const steps = random.drawNumber(5200, 11_000) * (isWeekend ? 1.35 : 1);
  source.dailyTotals.steps.push({ date: day, value: steps });
  source.dailyTotals.activeKcal.push({
    date: day,
    value: steps * 0.04 + random.drawNumber(90, 290),
  });
  const bedtime = midnight + Math.round(random.drawNumber(-1.2, isWeekend ? 0.6 : 0) * HOUR_MS);
  source.sleepSamples.push(...simulateNight(bedtime, random));
}

/** Cycles of about 90 minutes, with deep sleep early in the night and REM late. */
function simulateNight(bedtime: number, random: Random): SleepSample[] {
  const samples: SleepSample[] = [];
  const lengthFactor = random.drawNumber(0.84, 1.06);
  let time = bedtime;
  function addStage(stage: SleepStage, typicalMinutes: number): void {
    const minutes = Math.round(typicalMinutes * lengthFactor * random.drawNumber(0.75, 1.25));
    samples.push({ sourceId: 'watch', stage, start: time, end: time + minutes * MINUTE_MS });
    time += minutes * MINUTE_MS;
  }

  addStage('awake', 7);
  for (let cycle = 0; cycle < CYCLE_COUNT; cycle += 1) {
    addStage('core', cycle < 3 ? 30 : 56);
    if (cycle < 3) {
      addStage('deep', 44 - 14 * cycle);
      addStage('core', 22);
    }
    addStage('rem', 11 + 6 * cycle);
    if (cycle === CYCLE_COUNT - 1 || random.drawBoolean(0.35)) addStage('awake', 4);
  }
  return samples;
}
