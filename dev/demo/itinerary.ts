import type { Sample } from '@/lib/detection/types';
import {
  type Coordinate,
  getDistanceM,
  interpolateCoordinate,
  METERS_PER_DEGREE,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
} from '@/lib/geo/coordinate';
import { addDays, type DayKey, getWallMidnight, getWeekday } from '@/lib/time/days';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import { getUtcOffsetMin, resolveTimeZone } from '@/lib/time/time-zone';
import {
  moveAlong,
  type Movement,
  moveWithoutSignal,
  startMovement,
  stayUntil,
} from '../fakes/movement';
import { createRandom, type Random } from '../random';
import { DEMO_TIME_ZONE, type DemoPlace, PLACES as P } from './places';

export const DEMO_DAY_COUNT = 120;

/** Leave for the place at this local hour. */
type Departure = [hour: number, destination: DemoPlace];

const PORTUGAL: Departure[][] = [
  [
    [12, P.homeAirport],
    [15, P.lisbonAirport],
  ],
  [
    [11, P.lisbonHotel],
    [16, P.lisbonCafe],
    [18, P.lisbonHotel],
  ],
  [
    [9, P.lisbonCafe],
    [10.5, P.belem],
    [16, P.lisbonHotel],
  ],
  [
    [10, P.portoHotel],
    [15, P.portoMarket],
    [17.5, P.portoHotel],
  ],
  [
    [9, P.vineyard],
    [17, P.portoHotel],
  ],
  [
    [7, P.lisbonAirport],
    [13, P.homeAirport],
    [18, P.home],
  ],
];
const JAPAN: Departure[][] = [
  [
    [8, P.homeAirport],
    [11, P.tokyoAirport],
  ],
  [[16, P.tokyoHotel]],
  [
    [8, P.tsukiji],
    [11, P.shrine],
    [16, P.tokyoHotel],
  ],
  [
    [9, P.kyotoInn],
    [17, P.nishiki],
    [19, P.kyotoInn],
  ],
  [
    [8, P.bamboo],
    [13, P.nishiki],
    [15, P.kyotoInn],
  ],
  [
    [9, P.tokyoAirport],
    [17, P.homeAirport],
    [11.5, P.home],
  ],
];

/** The journeys abroad, by how many days before today they start. */
export const JOURNEYS = {
  portugal: { daysAgo: 88, days: PORTUGAL },
  japan: { daysAgo: 33, days: JAPAN },
};

const TODAY: Departure[] = [
  [8.2, P.studio],
  [12.45, P.noodles],
  [13.55, P.studio],
  [17.3, P.climbing],
];

/** The samples of a phone carried through the `DEMO_DAY_COUNT` days that end with `today`. */
export function simulateItinerary(today: DayKey): Sample[] {
  const random = createRandom(7);
  const firstDay = addDays(today, -DEMO_DAY_COUNT);
  const movement = startMovement(P.home, getLocalTime(firstDay, 7, P.home));
  for (let daysAgo = DEMO_DAY_COUNT; daysAgo >= 0; daysAgo -= 1) {
    const day = addDays(today, -daysAgo);
    for (const [hour, destination] of planDay(day, daysAgo, random)) {
      const plannedTime = getLocalTime(day, hour + random.drawNumber(0, 0.15), movement.position);
      stayUntil(movement, Math.max(plannedTime, movement.time + 25 * MINUTE_MS));
      travelTo(movement, destination, random);
    }
  }
  stayUntil(movement, movement.time + 10 * MINUTE_MS);
  return movement.samples;
}

function planDay(day: DayKey, daysAgo: number, random: Random): Departure[] {
  const journeyDay = Object.values(JOURNEYS)
    .map(journey => journey.days[journey.daysAgo - daysAgo])
    .find(Boolean);
  if (journeyDay) return journeyDay;
  if (daysAgo === 0) return TODAY;
  if (getWeekday(day) % 6 === 0) {
    const outing = random.drawItem([P.conservatory, P.buenaVista, P.redwoods, P.books]);
    return [
      [9.3, P.bakery],
      [10.4, outing],
      [14, P.market],
      [15.2, P.home],
      [18.5, random.drawItem([P.friends, P.terrace])],
      [22, P.home],
    ];
  }
  const lunch = random.drawItem([P.noodles, P.noodles, P.taqueria, P.buenaVista]);
  const workday: Departure[] = [
    [8.1, P.studio],
    [12.3, lunch],
    [13.3, P.studio],
  ];
  if (random.drawBoolean(0.3)) return [...workday, [17.6, P.home]];
  const evening = random.drawItem([P.climbing, P.climbing, P.market, P.terrace]);
  return [...workday, [17.3, evening], [evening === P.market ? 18.1 : 19.4, P.home]];
}

function travelTo(movement: Movement, destination: Coordinate, random: Random): void {
  const origin = movement.position;
  const distanceM = getDistanceM(origin, destination);
  if (distanceM > 1_000_000) {
    moveAlong(movement, [interpolateCoordinate(origin, destination, 1500 / distanceM)], 8);
    moveWithoutSignal(movement, interpolateCoordinate(destination, origin, 1500 / distanceM), 240);
    moveAlong(movement, [destination], 8);
  } else if (distanceM > 3000) {
    const bend = offsetCoordinate(
      interpolateCoordinate(origin, destination, 0.5),
      distanceM * 0.04,
      distanceM * 0.1,
    );
    moveAlong(movement, [bend, destination], distanceM > 50_000 ? 35 : 13);
  } else {
    const speedMps = distanceM > 1100 ? random.drawNumber(3.2, 4.2) : random.drawNumber(1.2, 1.5);
    moveAlong(movement, followStreetGrid(origin, destination), speedMps);
  }
}

/** A staircase route along a street grid that is rotated like San Francisco's. */
function followStreetGrid(origin: Coordinate, destination: Coordinate): Coordinate[] {
  const [cosine, sine] = [Math.cos(9 * RADIANS_PER_DEGREE), Math.sin(9 * RADIANS_PER_DEGREE)];
  const eastM =
    (destination.lon - origin.lon) * METERS_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const northM = (destination.lat - origin.lat) * METERS_PER_DEGREE;
  const [alongM, acrossM] = [eastM * cosine + northM * sine, northM * cosine - eastM * sine];
  const getCorner = (along: number, across: number): Coordinate =>
    offsetCoordinate(
      origin,
      along * alongM * cosine - across * acrossM * sine,
      along * alongM * sine + across * acrossM * cosine,
    );
  return [getCorner(0.4, 0), getCorner(0.4, 0.6), getCorner(1, 0.6), destination];
}

export function getLocalTime(day: DayKey, hour: number, position: Coordinate): number {
  const wallTime = getWallMidnight(day) + Math.round(hour * HOUR_MS);
  return (
    wallTime -
    getUtcOffsetMin(resolveTimeZone(position, DEMO_TIME_ZONE, wallTime), wallTime) * MINUTE_MS
  );
}
