import { buildHealthSeries } from '@/lib/health/daily-series';
import { resolveSleepSessions } from '@/lib/health/resolve-sleep';
import { sumStages } from '@/lib/health/sleep';
import { getPeriod } from '@/lib/insights/periods';
import { HOUR_MS } from '@/lib/time/durations';
import { createSleepSample } from '../../support/health';

const listSleepHours = samples =>
  resolveSleepSessions(samples).map(session => sumStages(session.intervals) / HOUR_MS);

it('prefers a source with stages to a longer one without', () => {
  const samples = [
    createSleepSample('22:00', '31:00', 'asleep', 'phone'),
    createSleepSample('23:00', '27:00', 'core'),
    createSleepSample('27:00', '30:00', 'rem'),
  ];

  expect(listSleepHours(samples)).toEqual([7]);
});

it('prefers a whole night to a source with stages that stopped early', () => {
  const samples = [
    createSleepSample('23:00', '31:00', 'asleep', 'phone'),
    createSleepSample('23:00', '24:00', 'core'),
  ];

  expect(listSleepHours(samples)).toEqual([8]);
});

it('uses only the longer of two sources with stages', () => {
  const samples = [
    createSleepSample('22:00', '28:00', 'core', 'ring'),
    createSleepSample('23:00', '31:00', 'core'),
  ];

  expect(listSleepHours(samples)).toEqual([8]);
});

it('counts overlapping samples of one source once', () => {
  const samples = [createSleepSample('23:00', '28:00'), createSleepSample('26:00', '30:00')];

  expect(listSleepHours(samples)).toEqual([7]);
});

it('subtracts time awake from the sleep that it overlaps', () => {
  const samples = [
    createSleepSample('23:00', '31:00', 'asleep'),
    createSleepSample('26:00', '26:30', 'awake'),
  ];

  expect(listSleepHours(samples)).toEqual([7.5]);
});

it('does not count time in bed as sleep', () => {
  expect(listSleepHours([createSleepSample('22:00', '31:00', 'inBed')])).toEqual([]);
});

it('keeps a nap separate from the night', () => {
  const samples = [createSleepSample('00:00', '07:00'), createSleepSample('14:00', '15:00')];

  expect(listSleepHours(samples)).toEqual([7, 1]);
});

it('averages over only the days that have data', () => {
  const totals = [
    { date: '2026-01-12', value: 4000 },
    { date: '2026-01-14', value: 8000 },
  ];

  expect(buildHealthSeries(totals, getPeriod('2026-01-14', 'week', 1), 1).average).toBe(6000);
});
