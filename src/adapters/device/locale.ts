import {
  getCountry,
  getLocales,
  getTemperatureUnit,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';
import type { DeviceLocale } from '@/lib/interfaces/device';

export function getDeviceLocale(): DeviceLocale {
  const countryCode = getCountry();
  return {
    languageTag: getLocales()[0]?.languageTag ?? 'en',
    countryCode,
    uses24HourClock: uses24HourClock(),
    // The United Kingdom is metric except for road distances.
    distanceUnit: usesMetricSystem() && countryCode !== 'GB' ? 'km' : 'mi',
    temperatureUnit: getTemperatureUnit(),
  };
}
