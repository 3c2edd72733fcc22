import { offsetCoordinate } from '@/lib/geo/coordinate';

/** Central London, which is on UTC in January. */
export const ORIGIN = { lat: 51.5074, lon: -0.1278 };
export const TEST_DAY = '2026-01-14';
export const TEST_TIME_ZONE = 'Europe/London';

/** `HH:MM[:SS]` UTC on `TEST_DAY`; hours from 24 on are on the following days. */
export function parseTime(time) {
  const [hours, minutes, seconds = 0] = time.split(':').map(Number);
  return Date.parse(TEST_DAY) + ((hours * 60 + minutes) * 60 + seconds) * 1000;
}

export function createCoordinate(eastM = 0, northM = 0) {
  return offsetCoordinate(ORIGIN, eastM, northM);
}

export function createSample({ time, eastM = 0, northM = 0, ...fields }) {
  const ts = typeof time === 'string' ? parseTime(time) : time;
  return {
    ts,
    ...createCoordinate(eastM, northM),
    accuracyM: 10,
    speedMps: null,
    event: null,
    ...fields,
  };
}

/** Samples every 50 m eastwards (or westwards), starting with a `moving` event at `fromM`. */
export function createJourney({ time, fromM, toM, speedMps = 1.4 }) {
  const stepCount = Math.ceil(Math.abs(toM - fromM) / 50);
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const offsetM = ((toM - fromM) * index) / stepCount;
    const ts = parseTime(time) + Math.round(Math.abs(offsetM) / speedMps) * 1000;
    return createSample({
      time: ts,
      eastM: fromM + offsetM,
      speedMps,
      event: index === 0 ? 'moving' : null,
    });
  });
}

export function createStop(time, eastM = 0) {
  return createSample({ time, eastM, event: 'stationary' });
}

/** Home from 07:00, an office 1.4 km east from 08:16, and home again from 17:16. */
export function createCommute() {
  return [
    createStop('07:00'),
    ...createJourney({ time: '08:02', fromM: 200, toM: 1400 }),
    createStop('08:22', 1400),
    ...createJourney({ time: '17:02', fromM: 1200, toM: 0 }),
    createStop('17:22'),
  ];
}
