import { createEmitter } from '@/lib/async/emitter';
import type {
  Address,
  Connectivity,
  Geocoder,
  LookupResult,
  WeatherReport,
  WeatherSource,
} from '@/lib/interfaces/lookups';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      changes.emit();
    },
  };
}

export const FAKE_ADDRESS = {
  name: 'Corner Café',
  city: 'Springfield',
  region: 'Central',
  countryCode: null,
};
export const FAKE_WEATHER: WeatherReport = {
  condition: 'clear',
  tempC: 19,
  humidityPct: 54,
  windKph: 11,
};

/** Finds `FAKE_ADDRESS` everywhere, and in a search those of `searchableAddresses` that match. */
export function createFakeGeocoder(
  connectivity: Connectivity,
  searchableAddresses: Address[] = [],
): Geocoder {
  return {
    reverseGeocode: coordinate => replyIfOnline(connectivity, { ...FAKE_ADDRESS, ...coordinate }),
    searchPlaces: query =>
      replyIfOnline(
        connectivity,
        searchableAddresses.filter(({ name }) => name?.toLowerCase().includes(query.toLowerCase())),
      ),
  };
}

export function createFakeWeatherSource(connectivity: Connectivity): WeatherSource {
  return { fetchWeather: () => replyIfOnline(connectivity, FAKE_WEATHER) };
}

export async function replyIfOnline<T>(
  connectivity: Connectivity,
  value: T,
): Promise<LookupResult<T>> {
  return connectivity.isOnline() ? { status: 'found', value } : { status: 'retryable' };
}
