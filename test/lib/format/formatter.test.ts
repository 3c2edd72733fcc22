import { createFormatter } from '@/lib/format/formatter';
import { createI18n } from '@/locales/create-i18n';
import { METRIC_LOCALE, US_LOCALE } from '../../../dev/fakes/device';
import { parseTime } from '../../support/samples';

const metric = createFormatter(METRIC_LOCALE, createI18n().t);
const imperial = createFormatter(US_LOCALE, createI18n().t);

it('formats a time at its own offset, on the clock of the locale', () => {
  expect(metric.formatTime(parseTime('12:05'), 60)).toBe('13:05');
  expect(imperial.formatTime(parseTime('12:05'), 60)).toMatch(/^1:05\sPM$/);
});

it.each([
  [648, '650 m', '0.4 mi'],
  [999, '1 km', '0.6 mi'],
  [100, '100 m', '330 ft'],
  [1_452_300, '1,452 km', '902 mi'],
])('formats %d m as %s or %s', (distanceM, expectedMetric, expectedImperial) => {
  expect([metric.formatDistance(distanceM), imperial.formatDistance(distanceM)]).toEqual([
    expectedMetric,
    expectedImperial,
  ]);
});

it.each([
  [58, '58 min'],
  [59.7, '1 h'],
  [102, '1 h 42 min'],
  [8530, '142 h'],
])('formats %d minutes as %s', (minutes, expected) => {
  expect(metric.formatDuration(minutes * 60_000)).toBe(expected);
});

it('converts temperatures', () => {
  expect([metric.formatTemperature(-0.2), imperial.formatTemperature(20)]).toEqual(['0°', '68°']);
});

it('starts the week on the day that is usual in the country', () => {
  expect([metric.firstWeekday, imperial.firstWeekday]).toEqual([1, 0]);
});
