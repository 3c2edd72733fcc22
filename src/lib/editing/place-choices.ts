import { type Coordinate, getDistanceM } from '@/lib/geo/coordinate';
import type { Address } from '@/lib/interfaces/lookups';
import { DEFAULT_PLACE_RADIUS_M } from '@/lib/labels/limits';
import { foldText } from '@/lib/text/fold-text';
import { resolveTimeZone } from '@/lib/time/time-zone';
import type { PlaceChoice, PlaceSuggestion } from './types';

const NEARBY_RADIUS_M = 1000;
const NEARBY_COUNT = 6;
const RECENT_COUNT = 8;
const MATCH_COUNT = 20;

export type NewPlaceFields = Coordinate & Pick<Address, 'name'> & Partial<Address>;

export function createPlaceChoice(
  { lat, lon, name, city = null, region = null, countryCode = null }: NewPlaceFields,
  deviceTimeZone: string,
  now: number,
): PlaceChoice {
  return {
    id: null,
    lat,
    lon,
    name,
    city,
    region,
    countryCode,
    timeZone: resolveTimeZone({ lat, lon }, deviceTimeZone, now),
    radiusM: DEFAULT_PLACE_RADIUS_M,
    defaultActivityId: null,
  };
}

/**
 * Replaces each search result that is already saved with the saved place, so that choosing it
 * makes no duplicate, and leaves out those that `listMatchingPlaces` finds for `text`.
 */
export function listUnlistedResults(
  results: PlaceChoice[],
  places: PlaceChoice[],
  text: string,
): PlaceChoice[] {
  const choices = results.map(result => places.find(place => isSamePlace(place, result)) ?? result);
  return [...new Set(choices)].filter(
    place => place.id === null || !matchesText(place, foldText(text)),
  );
}

/** The nearest place whose radius contains `coordinate`. */
export function findPlaceUnder(
  places: PlaceChoice[],
  coordinate: Coordinate,
): PlaceChoice | undefined {
  const containing = places.filter(place => getDistanceM(place, coordinate) <= place.radiusM);
  return sortByDistance(containing, coordinate)[0]?.place;
}

export function toSuggestion(place: PlaceChoice, near: Coordinate | null): PlaceSuggestion {
  return { place, distanceM: near && getDistanceM(place, near) };
}

/** The places within walking distance of `near`, nearest first. */
export function listNearbyPlaces(
  places: PlaceChoice[],
  near: Coordinate | null,
): PlaceSuggestion[] {
  return sortByDistance(places, near)
    .filter(({ distanceM }) => distanceM !== null && distanceM <= NEARBY_RADIUS_M)
    .slice(0, NEARBY_COUNT);
}

/** The first named places that are not listed as nearby. `places` has the latest visited first. */
export function listRecentPlaces(
  places: PlaceChoice[],
  near: Coordinate | null,
): PlaceSuggestion[] {
  const nearby = listNearbyPlaces(places, near).map(({ place }) => place);
  return places
    .filter(place => place.name !== null && !nearby.includes(place))
    .slice(0, RECENT_COUNT)
    .map(place => toSuggestion(place, near));
}

/** The places whose name or city contains `text`, ignoring case and accents, nearest first. */
export function listMatchingPlaces(
  places: PlaceChoice[],
  near: Coordinate | null,
  text: string,
): PlaceSuggestion[] {
  const foldedText = foldText(text);
  const matches = places.filter(place => matchesText(place, foldedText));
  return sortByDistance(matches, near).slice(0, MATCH_COUNT);
}

function sortByDistance(places: PlaceChoice[], near: Coordinate | null): PlaceSuggestion[] {
  return places
    .map(place => toSuggestion(place, near))
    .sort((left, right) => (left.distanceM ?? 0) - (right.distanceM ?? 0));
}

function matchesText({ name, city }: PlaceChoice, foldedText: string): boolean {
  return foldText(`${name ?? ''}\n${city ?? ''}`).includes(foldedText);
}

function isSamePlace(place: PlaceChoice, result: PlaceChoice): boolean {
  return (
    getDistanceM(place, result) <= place.radiusM &&
    foldText(place.name ?? '') === foldText(result.name ?? '')
  );
}
