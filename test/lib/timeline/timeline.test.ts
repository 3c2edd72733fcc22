import { buildTimelineRows } from '@/lib/timeline/build-rows';
import { summarizeDay } from '@/lib/timeline/summarize-day';
import { parseTime, TEST_DAY } from '../../support/samples';

function createSpan(start, end, startOffsetMin = 0, endOffsetMin = startOffsetMin) {
  return { id: start, start: parseTime(start), end: parseTime(end), startOffsetMin, endOffsetMin };
}

function buildRows(day, { visits = [], trips = [] }) {
  return buildTimelineRows(day, { visits, trips, currentTrip: null }, parseTime('99:00'));
}

it('puts a visit on its local day', () => {
  const visits = [createSpan('12:00', '13:00', 13 * 60)];

  expect([
    buildRows(TEST_DAY, { visits }).length,
    buildRows('2026-01-15', { visits }).length,
  ]).toEqual([0, 1]);
});

it('leaves a visit that ends at midnight off the next day', () => {
  expect(buildRows('2026-01-15', { visits: [createSpan('22:00', '24:00')] })).toEqual([]);
});

it('adds a row after a trip that changes the UTC offset', () => {
  const rows = buildRows(TEST_DAY, { trips: [createSpan('08:00', '10:00', 0, 60)] });

  expect(rows).toMatchObject([{ type: 'trip' }, { type: 'offsetChange', changeMin: 60 }]);
});

it('shows a flight across the date line on both of its local days', () => {
  const trips = [createSpan('15:30', '22:30', 9 * 60, -10 * 60)];

  expect([
    buildRows('2026-01-15', { trips })[0].type,
    buildRows(TEST_DAY, { trips })[0].type,
  ]).toEqual(['trip', 'trip']);
});

it('has no rows on a day that lies wholly inside a gap', () => {
  expect(
    buildRows('2026-01-15', {
      visits: [createSpan('08:00', '09:00'), createSpan('60:00', '61:00')],
    }),
  ).toEqual([]);
});

it('divides the distance of a trip across midnight between its days', () => {
  const trips = [{ ...createSpan('23:00', '27:00'), distanceM: 4000 }];

  expect(summarizeDay(TEST_DAY, buildRows(TEST_DAY, { trips })).distanceM).toBeCloseTo(1000);
});
