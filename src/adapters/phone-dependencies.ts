import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { TFunction } from 'i18next';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { systemClock } from './device/clock';
import { getDeviceLocale } from './device/locale';
import { appShell } from './device/shell';
import { uiPlatform } from './device/ui-platform';
import { createEditingAdapters } from './editing';
import { createExplorerAdapters } from './explorer';
import { createHealthAdapters } from './health';
import { createJournalAdapters } from './journal';
import { createCalendarAdapters } from './calendar';
import { createWidgetsAdapters } from './widgets';
import { createStorageAdapters } from './storage';
import { createLocationSource } from './location/location-source';
import { createConnectivity } from './lookups/connectivity';
import { createGeocoder } from './lookups/geocoder';
import { createWeatherSource } from './lookups/weather-source';
import { GoogleMapView } from './map/GoogleMapView';
import NativeRoamleafGeocoder from './specs/NativeRoamleafGeocoder';
import { openSqlDriver } from './storage/sql-driver';

export function createPhoneDependencies(t: TFunction): Dependencies {
  const mapKey =
    Platform.OS === 'ios' ? Config.GOOGLE_MAPS_KEY_IOS : Config.GOOGLE_MAPS_KEY_ANDROID;
  const { WEATHER_FORECAST_URL: forecastUrl, WEATHER_ARCHIVE_URL: archiveUrl } = Config;
  return {
    openSqlDriver,
    clock: systemClock,
    locationSource: createLocationSource(t),
    geocoder: createGeocoder(NativeRoamleafGeocoder),
    weatherSource: forecastUrl
      ? createWeatherSource({ forecastUrl, archiveUrl }, systemClock)
      : null,
    connectivity: createConnectivity(),
    preferences: createAsyncStorage('preferences'),
    getLocale: getDeviceLocale,
    shell: appShell,
    uiPlatform,
    MapView: mapKey ? GoogleMapView : null,
    ...createEditingAdapters(),
    ...createExplorerAdapters(),
    ...createHealthAdapters(),
    ...createJournalAdapters(),
    ...createCalendarAdapters(),
    ...createWidgetsAdapters(),
    ...createStorageAdapters(),
  };
}
