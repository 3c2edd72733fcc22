import { getUtcOffsetMin, resolveTimeZone } from '@/lib/time/time-zone';
import { parseTime } from '../../support/samples';

const TIME = parseTime('12:00');

it('uses the zone of the place when the phone still has the one from before a flight', () => {
  expect(resolveTimeZone({ lat: 35.68, lon: 139.77 }, 'Europe/London', TIME)).toBe('Asia/Tokyo');
});

it('trusts the phone beside a border', () => {
  const badajoz = { lat: 38.88, lon: -6.97 };

  expect(resolveTimeZone(badajoz, 'Europe/Lisbon', TIME)).toBe('Europe/Lisbon');
});

it('uses the offset of the phone for a zone that the phone does not know', () => {
  expect(getUtcOffsetMin('Europe/Unknown', TIME)).toBe(-new Date(TIME).getTimezoneOffset());
});
