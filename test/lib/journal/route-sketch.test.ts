import { drawRouteSketch, planRoute } from '@/lib/journal/route-sketch';
import { LIGHT_COLORS } from '@/lib/theme/colors';
import { createCoordinate } from '../../support/samples';

function createPlace(name, { eastM = 0, city = 'London' } = {}) {
  return { id: name, name, city, countryCode: 'GB', ...createCoordinate(eastM) };
}

function listMarkerXs(places) {
  const svg = drawRouteSketch(planRoute(places, 'Unnamed'), LIGHT_COLORS);
  return [...svg.matchAll(/<text x="([^"]+)"/g)].map(match => Number(match[1]));
}

const listNames = stops => stops.map(stop => stop.name);

it('has no route for a single place', () => {
  expect(planRoute([createPlace('Hotel'), createPlace('Hotel')], 'Unnamed')).toBeNull();
});

it('stops at places within one city', () => {
  const route = planRoute(
    ['Hotel', 'Café', 'Hotel'].map(name => createPlace(name)),
    'Unnamed',
  );

  expect(listNames(route.itinerary)).toEqual(['Hotel', 'Café', 'Hotel']);
});

it('stops at cities when there are several', () => {
  const places = [
    createPlace('Hotel'),
    createPlace('Café'),
    createPlace('Pier', { city: 'Dover' }),
  ];

  expect(listNames(planRoute(places, 'Unnamed').itinerary)).toEqual(['London', 'Dover']);
});

it('keeps the 12 most visited stops', () => {
  const places = Array.from({ length: 20 }, (_, index) => createPlace(`Stop ${index}`));

  const { stops } = planRoute([...places, places[19]], 'Unnamed');

  expect(listNames(stops)).toEqual([...places.slice(0, 11), places[19]].map(place => place.name));
});

it('draws a stop that lies to the west on the left', () => {
  const [hotelX, cafeX] = listMarkerXs([
    createPlace('Hotel'),
    createPlace('Café', { eastM: -900 }),
  ]);

  expect(cafeX).toBeLessThan(hotelX);
});

it('keeps the markers of neighbouring places apart beside a distant one', () => {
  const places = [0, 20, 2_000_000].map(eastM => createPlace(`At ${eastM}`, { eastM }));

  const [firstX, secondX] = listMarkerXs(places);

  expect(secondX - firstX).toBeGreaterThanOrEqual(20);
});
