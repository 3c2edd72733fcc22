import type { AppShell, DeviceLocale, Preferences } from '@/lib/interfaces/device';

export const METRIC_LOCALE: DeviceLocale = {
  languageTag: 'en-GB',
  countryCode: 'GB',
  uses24HourClock: true,
  distanceUnit: 'km',
  temperatureUnit: 'celsius',
};

export const US_LOCALE: DeviceLocale = {
  languageTag: 'en-US',
  countryCode: 'US',
  uses24HourClock: false,
  distanceUnit: 'mi',
  temperatureUnit: 'fahrenheit',
};

export function createFakePreferences(): Preferences {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async key => void values.delete(key),
    clear: async () => values.clear(),
  };
}

export interface FakeShell extends AppShell {
  openedPages: ('app' | 'location')[];
}

export function createFakeShell(): FakeShell {
  const openedPages: FakeShell['openedPages'] = [];
  return {
    openedPages,
    hideSplash() {},
    openSettings: () => void openedPages.push('app'),
    openLocationSettings: () => void openedPages.push('location'),
  };
}
