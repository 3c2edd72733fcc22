import {
  createPlaceChoice,
  listMatchingPlaces,
  listNearbyPlaces,
  listUnlistedResults,
} from '@/lib/editing/place-choices';
import { createCoordinate, ORIGIN, parseTime, TEST_TIME_ZONE } from '../../support/samples';

const createResult = (name, eastM) =>
  createPlaceChoice({ ...createCoordinate(eastM), name }, TEST_TIME_ZONE, parseTime('12:00'));
const createSavedPlace = (name, eastM) => ({ ...createResult(name, eastM), id: name });
const listNames = suggestions => suggestions.map(({ place }) => place.name);
const PLACES = [
  createSavedPlace('Park', 800),
  createSavedPlace('Café Été', 30),
  createSavedPlace('Airport', 9000),
];

it('lists the places within 1 km, nearest first', () => {
  expect(listNames(listNearbyPlaces(PLACES, ORIGIN))).toEqual(['Café Été', 'Park']);
});

it('matches saved places ignoring case and accents', () => {
  expect(listNames(listMatchingPlaces(PLACES, ORIGIN, 'CAFE ete'))).toEqual(['Café Été']);
});

it('replaces a search result with the saved place that it duplicates', () => {
  expect(listUnlistedResults([createResult('Park', 820)], PLACES, '1 Green Lane')).toEqual([
    PLACES[0],
  ]);
});

it('omits a search result that is already listed as a saved place', () => {
  expect(listUnlistedResults([createResult('Park', 820)], PLACES, 'park')).toEqual([]);
});

it('keeps a search result with the same name elsewhere', () => {
  expect(listUnlistedResults([createResult('Park', 5000)], PLACES, 'park')).toMatchObject([
    { id: null },
  ]);
});
