import type { Unsubscribe } from '@/lib/async/emitter';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { WeatherCondition } from '@/lib/weather/conditions';

export type LookupResult<T> =
  | { status: 'found'; value: T }
  /** The service answered but has no data, at least for now. */
  | { status: 'not_found' }
  /** Slow, unreachable or refused. */
  | { status: 'retryable'; retryAfterMs?: number }
  /** Repeating the request cannot succeed. */
  | { status: 'unavailable' };

export interface Address extends Coordinate {
  name: string | null;
  city: string | null;
  region: string | null;
  countryCode: string | null;
}

export interface Geocoder {
  reverseGeocode(coordinate: Coordinate): Promise<LookupResult<Address>>;
  searchPlaces(query: string, near: Coordinate): Promise<LookupResult<Address[]>>;
}

export interface WeatherReport {
  condition: WeatherCondition;
  tempC: number;
  humidityPct: number;
  windKph: number;
}

export interface WeatherSource {
  /** `hour` is the start of a UTC hour, in milliseconds. */
  fetchWeather(coordinate: Coordinate, hour: number): Promise<LookupResult<WeatherReport>>;
}

export interface Connectivity {
  isOnline: () => boolean;
  subscribe: (listener: () => void) => Unsubscribe;
}
