import type { Clock } from './clock';
import type { AppShell, DeviceLocale, Preferences, UiPlatform } from './device';
import type { EditingDependencies } from './editing';
import type { ExplorerDependencies } from './explorer';
import type { HealthDependencies } from './health';
import type { JournalDependencies } from './journal';
import type { CalendarDependencies } from './calendar';
import type { WidgetsDependencies } from './widgets';
import type { StorageDependencies } from './storage';
import type { LocationSource } from './location-source';
import type { Connectivity, Geocoder, WeatherSource } from './lookups';
import type { MapViewComponent } from './map-view';
import type { SqlDriver } from './sql-driver';

/** Everything that the app needs from the phone. `index.js` supplies the real implementations. */
export interface Dependencies
  extends
    EditingDependencies,
    ExplorerDependencies,
    HealthDependencies,
    JournalDependencies,
    CalendarDependencies,
    WidgetsDependencies,
    StorageDependencies {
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
