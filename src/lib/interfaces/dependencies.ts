import type { Clock } from './clock';
import type { AppShell, DeviceLocale, Preferences, UiPlatform } from './device';
import type { LocationSource } from './location-source';
import type { Connectivity, Geocoder, WeatherSource } from './lookups';
import type { MapViewComponent } from './map-view';
import type { SqlDriver } from './sql-driver';

/** Everything that the app needs from the phone. `index.js` supplies the real implementations. */
export interface Dependencies {
  openSqlDriver(): Promise<SqlDriver>;
  clock: Clock;
  locationSource: LocationSource;
  geocoder: Geocoder;
  /** Null when the build has no weather address. */
  weatherSource: WeatherSource | null;
  connectivity: Connectivity;
  preferences: Preferences;
  getLocale(): DeviceLocale;
  shell: AppShell;
  uiPlatform: UiPlatform;
  /** Null when the build has no map key. */
  MapView: MapViewComponent | null;
}
