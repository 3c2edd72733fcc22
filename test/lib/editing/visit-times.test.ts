import { getDefaultRange, resolveWallTime } from '@/lib/editing/visit-times';

const parseUtc = text => Date.parse(`${text}Z`);

it('resolves a wall time in the zone of the place', () => {
  expect(resolveWallTime(parseUtc('2026-06-01T01:00'), 'Asia/Tokyo')).toBe(
    parseUtc('2026-05-31T16:00'),
  );
});

it.each([
  [60, '2026-10-25T00:30'],
  [0, '2026-10-25T01:30'],
])('resolves a repeated wall time with the preferred offset %d', (offsetMin, expectedTime) => {
  expect(resolveWallTime(parseUtc('2026-10-25T01:30'), 'Europe/London', offsetMin)).toBe(
    parseUtc(expectedTime),
  );
});

it('moves a skipped wall time forward', () => {
  expect(resolveWallTime(parseUtc('2026-03-29T01:30'), 'Europe/London', 60)).toBe(
    parseUtc('2026-03-29T01:30'),
  );
});

it('starts a new visit at local noon on a past day', () => {
  expect(getDefaultRange('2026-06-01', 'Asia/Tokyo', parseUtc('2026-07-01T00:00')).start).toBe(
    parseUtc('2026-06-01T03:00'),
  );
});

it('ends a new visit now when noon has not passed', () => {
  const now = parseUtc('2026-01-14T09:30');

  expect(getDefaultRange('2026-01-14', 'Europe/London', now).end).toBe(now);
});
