import { findSliceIndex, getDurationAxisStep } from '@/lib/insights/chart-geometry';
import { getPeriod, shiftPeriod } from '@/lib/insights/periods';
import { getRangeInZone } from '@/lib/time/days';
import { HOUR_MS } from '@/lib/time/durations';

it('starts a day whose midnight is skipped at the DST change', () => {
  const day = { firstDay: '2025-09-07', lastDay: '2025-09-07' };

  expect(getRangeInZone(day, 'America/Santiago')).toEqual({
    start: Date.parse('2025-09-07T04:00Z'),
    end: Date.parse('2025-09-08T03:00Z'),
  });
});

it('shifts a 31-day month to the whole of a shorter one', () => {
  expect(shiftPeriod(getPeriod('2026-03-31', 'month', 1), -1)).toMatchObject({
    firstDay: '2026-02-01',
    lastDay: '2026-02-28',
  });
});

it('shifts a custom period by its own length', () => {
  const period = { scale: 'custom', firstDay: '2026-01-11', lastDay: '2026-01-20' };

  expect(shiftPeriod(period, -1)).toMatchObject({ firstDay: '2026-01-01', lastDay: '2026-01-10' });
});

it.each([
  [0.4, 0.25],
  [7.5, 4],
  [43, 25],
  [5270, 3000],
])('gives a maximum of %d h an axis step of %d h', (maximumHours, expectedHours) => {
  expect(getDurationAxisStep(maximumHours * HOUR_MS)).toBe(expectedHours * HOUR_MS);
});

it.each([
  [{ x: 50, y: 0 }, 0],
  [{ x: -30, y: 30 }, 1],
  [{ x: -30, y: -30 }, 2],
])('finds the donut slice at %j', (point, expectedIndex) => {
  expect(findSliceIndex([2, 1, 1], point)).toBe(expectedIndex);
});
