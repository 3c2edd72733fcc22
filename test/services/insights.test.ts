import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { visits } from '@/db/schema';
import { getPeriod, splitRange } from '@/lib/insights/periods';
import { sumDurations } from '@/lib/insights/totals';
import { TREND_SCALES } from '@/lib/insights/trend-target';
import {
  DEFAULT_ACTIVITY_ID,
  STARTER_ACTIVITIES,
  TRANSPORT_TAGS,
} from '@/lib/labels/starter-labels';
import { addDays, getRangeInZone } from '@/lib/time/days';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import { loadTimeAllocation } from '@/services/insights/load-allocation';
import { loadOverview } from '@/services/insights/load-overview';
import { loadTargetLabel } from '@/services/insights/load-target';
import { loadBuckets, loadPeriodTrend, loadTrend } from '@/services/insights/load-trend';
import { addPlace, addVisit } from '../support/history';
import { openTestDatabase } from '../support/phone';
import { parseTime } from '../support/samples';
import { addTag, addTrip, tagVisit } from '../support/labels';

const CONTEXT = {
  target: { metric: 'activity', id: DEFAULT_ACTIVITY_ID },
  timeZone: 'UTC',
  firstWeekday: 1,
};

let database;
let place;

beforeEach(async () => {
  database = await openTestDatabase();
  place = await addPlace(database);
});

const parseUtc = text => Date.parse(`${text}Z`);

function addUtcVisit(start, end, fields) {
  return addVisit(database, place, {
    start: parseUtc(start),
    end: end && parseUtc(end),
    ...fields,
  });
}

/** The hours of each non-empty bucket, by its first day. */
async function loadHours({ now, scale = 'day', ...options }) {
  const buckets = await loadTrend(database, { ...CONTEXT, ...options, scale, now: parseUtc(now) });
  return Object.fromEntries(
    buckets
      .filter(bucket => bucket.durationMs > 0)
      .map(bucket => [bucket.firstDay, bucket.durationMs / HOUR_MS]),
  );
}

async function addTagToVisit(visit, name, kind) {
  const tag = await addTag(database, name, { kind });
  await tagVisit(database, visit, tag);
  return tag;
}

describe('loadTrend', () => {
  it('divides a visit at midnight', async () => {
    await addUtcVisit('2026-01-12T22:00', '2026-01-13T07:30');

    expect(await loadHours({ now: '2026-01-14T12:00' })).toEqual({
      '2026-01-12': 2,
      '2026-01-13': 7.5,
    });
  });

  it('counts a visit across midnight once in its week', async () => {
    await addUtcVisit('2026-01-12T22:00', '2026-01-13T07:30');

    const buckets = await loadTrend(database, {
      ...CONTEXT,
      scale: 'week',
      now: parseTime('12:00'),
    });

    expect(buckets.at(-1)).toMatchObject({ count: 1, durationMs: 9.5 * HOUR_MS });
  });

  it('does not count a visit in the day that starts when it ends', async () => {
    await addUtcVisit('2026-01-13T22:00', '2026-01-14T00:00');

    const buckets = await loadTrend(database, {
      ...CONTEXT,
      scale: 'day',
      now: parseTime('12:00'),
    });

    expect(buckets.at(-1).count).toBe(0);
  });

  it('divides a visit at the end of a leap February', async () => {
    await addUtcVisit('2024-02-28T23:00', '2024-03-01T03:00');

    expect(await loadHours({ scale: 'month', now: '2024-03-31T12:00' })).toEqual({
      '2024-02-01': 25,
      '2024-03-01': 3,
    });
  });

  it.each([
    ['Europe/London', '2026-03-29', 23],
    ['Europe/London', '2026-10-25', 25],
    ['America/Santiago', '2025-09-07', 23],
    ['America/Santiago', '2026-04-04', 25],
    ['Australia/Lord_Howe', '2026-10-04', 23.5],
  ])('in %s gives %s a length of %d hours', async (timeZone, day, expectedHours) => {
    await addUtcVisit(`${addDays(day, -2)}T00:00`, `${addDays(day, 3)}T00:00`);

    const hours = await loadHours({ timeZone, now: `${addDays(day, 3)}T00:00` });

    expect(hours).toMatchObject({
      [addDays(day, -1)]: 24,
      [day]: expectedHours,
      [addDays(day, 1)]: 24,
    });
  });

  it('counts the open visit up to now', async () => {
    await addUtcVisit('2026-01-13T20:00', null);

    expect(await loadHours({ now: '2026-01-14T06:00' })).toEqual({
      '2026-01-13': 4,
      '2026-01-14': 6,
    });
  });

  it('counts no time for an open visit that starts after now', async () => {
    await addUtcVisit('2026-01-14T08:00', null);

    const buckets = await loadTrend(database, {
      ...CONTEXT,
      scale: 'day',
      now: parseTime('06:00'),
    });

    expect(sumDurations(buckets)).toBe(0);
  });

  it.each([
    [1, '2026-01-05'],
    [0, '2026-01-11'],
  ])('with first weekday %d puts a Sunday in the week of %s', async (firstWeekday, weekStart) => {
    await addUtcVisit('2026-01-11T10:00', '2026-01-11T11:00');

    expect(await loadHours({ scale: 'week', firstWeekday, now: '2026-01-14T12:00' })).toEqual({
      [weekStart]: 1,
    });
  });

  it('moves a visit to another day when the device time zone changes', async () => {
    await addUtcVisit('2026-01-12T20:00', '2026-01-12T22:00');
    const now = '2026-01-14T12:00';

    expect(await loadHours({ now, timeZone: 'Europe/London' })).toEqual({ '2026-01-12': 2 });
    expect(await loadHours({ now, timeZone: 'Asia/Tokyo' })).toEqual({ '2026-01-13': 2 });
  });

  it('ignores a deleted visit', async () => {
    await addUtcVisit('2026-01-12T20:00', '2026-01-12T22:00', { deleted: true });

    expect(await loadHours({ now: '2026-01-14T12:00' })).toEqual({});
  });

  it('counts only the visits that have the tag', async () => {
    const visit = await addUtcVisit('2026-01-12T10:00', '2026-01-12T12:00');
    const tag = await addTagToVisit(visit, 'Sam', 'person');
    await addUtcVisit('2026-01-13T10:00', '2026-01-13T12:00');

    const hours = await loadHours({
      target: { metric: 'tag', id: tag.id },
      now: '2026-01-14T12:00',
    });

    expect(hours).toEqual({ '2026-01-12': 2 });
  });

  it('counts trips for a transport tag', async () => {
    await addTrip(database, { start: '09:00', end: '09:30' });
    const target = { metric: 'tag', id: TRANSPORT_TAGS.cycling.id };

    expect(await loadHours({ target, now: '2026-01-14T12:00' })).toEqual({ '2026-01-14': 0.5 });
  });
});

describe('loadPeriodTrend', () => {
  const loadPreviousHours = async now => {
    const period = getPeriod('2026-01-14', 'week', 1);
    const trend = await loadPeriodTrend(database, period, { ...CONTEXT, now: parseUtc(now) });
    return trend.previousDurationMs / HOUR_MS;
  };

  beforeEach(async () => {
    await addUtcVisit('2026-01-05T09:00', '2026-01-05T11:00');
    await addUtcVisit('2026-01-09T09:00', '2026-01-09T14:00');
  });

  it('compares a week in progress with the same part of the week before', async () => {
    expect(await loadPreviousHours('2026-01-14T12:00')).toBe(2);
  });

  it('compares a finished week with the whole week before', async () => {
    expect(await loadPreviousHours('2026-02-01T12:00')).toBe(7);
  });
});

describe('loadOverview', () => {
  const day = { start: parseTime('00:00'), end: parseTime('24:00') };
  const decade = { start: day.end - 3652 * DAY_MS, end: day.end };
  const now = parseTime('48:00');

  it('lists activities longest first, clipped to the range', async () => {
    await addVisit(database, place, {
      start: '09:00',
      end: '12:00',
      activityId: STARTER_ACTIVITIES.work.id,
    });
    await addVisit(database, place, { start: '22:00', end: '32:00' });

    expect((await loadOverview(database, day, now)).activities).toMatchObject([
      { name: 'Work', durationMs: 3 * HOUR_MS },
      { name: 'Other', durationMs: 2 * HOUR_MS },
    ]);
  });

  it.each([
    ['a day', day],
    ['a decade', decade],
  ])('ranks places by time over %s', async (_name, range) => {
    const office = await addPlace(database, { name: 'Office', eastM: 900 });
    await addVisit(database, place, { start: '07:00', end: '08:00' });
    await addVisit(database, office, { start: '09:00', end: '17:00' });
    await addVisit(database, place, { start: '18:00', end: '19:00' });

    expect((await loadOverview(database, range, now)).places).toMatchObject([
      { name: 'Office', count: 1, durationMs: 8 * HOUR_MS },
      { name: 'Home', count: 2, durationMs: 2 * HOUR_MS },
    ]);
  });

  it.each([
    ['a day', day],
    ['a decade', decade],
  ])('lists only person tags as people over %s', async (_name, range) => {
    const visit = await addVisit(database, place, { start: '12:00', end: '13:00' });
    await addTagToVisit(visit, 'Sam', 'person');
    await addTagToVisit(visit, 'lunch', 'general');

    expect((await loadOverview(database, range, now)).people).toMatchObject([
      { name: 'Sam', durationMs: HOUR_MS },
    ]);
  });

  it('counts the distance of a trip in proportion to its time in the range', async () => {
    await addTrip(database, { start: '23:45', end: '24:45', distanceM: 4000 });

    expect((await loadOverview(database, day, now)).transports).toMatchObject([
      { name: 'Cycling', distanceM: 1000, durationMs: 15 * MINUTE_MS },
    ]);
  });
});

it('has no label for a place whose only visit was deleted', async () => {
  await addVisit(database, place, { start: '09:00', end: '10:00', deleted: true });

  expect(await loadTargetLabel(database, { metric: 'place', id: place.id })).toBeNull();
});

it('has buckets that sum to the total of the range at every scale', async () => {
  const minutes = fc.integer({ min: 1, max: 20 * 24 * 60 });
  const scenario = fc.record({
    steps: fc.array(fc.record({ gapMin: minutes, durationMin: minutes }), {
      minLength: 5,
      maxLength: 20,
    }),
    dayOffset: fc.nat(60),
    dayCount: fc.integer({ min: 1, max: 200 }),
    timeZone: fc.constantFrom(
      'Europe/London',
      'America/Santiago',
      'America/Havana',
      'Asia/Kathmandu',
    ),
    firstWeekday: fc.constantFrom(0, 1, 6),
  });

  const property = fc.asyncProperty(
    scenario,
    async ({ steps, dayOffset, dayCount, ...options }) => {
      await database.delete(visits).where(eq(visits.placeId, place.id));
      const firstDay = addDays('2025-08-25', dayOffset);
      const days = { firstDay, lastDay: addDays(firstDay, dayCount - 1) };
      const range = getRangeInZone(days, options.timeZone);
      let now = Date.parse('2025-08-01');
      let expectedMs = 0;
      for (const { gapMin, durationMin } of steps) {
        const start = now + gapMin * MINUTE_MS;
        now = start + durationMin * MINUTE_MS;
        await addVisit(database, place, { start, end: now });
        expectedMs += Math.max(0, Math.min(now, range.end) - Math.max(start, range.start));
      }

      expect(sumDurations(await loadTimeAllocation(database, range, now))).toBe(expectedMs);
      for (const scale of TREND_SCALES) {
        const ranges = splitRange(days, scale, options.firstWeekday);
        const buckets = await loadBuckets(database, ranges, { ...CONTEXT, ...options, now });
        expect(sumDurations(buckets)).toBe(expectedMs);
      }
    },
  );
  await fc.assert(property, { seed: 20260114, numRuns: 30 });
});
