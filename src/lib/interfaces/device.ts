import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

export interface Preferences {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface DeviceLocale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  countryCode: string;
  uses24HourClock: boolean;
  distanceUnit: 'km' | 'mi';
  temperatureUnit: 'celsius' | 'fahrenheit';
}

export type HapticKind = 'selection' | 'success' | 'warning';

/** What the `components/ui` primitives need from the phone. */
export interface UiPlatform {
  playHaptic(kind: HapticKind): void;
  /** The system's glass material, or null where there is none. */
  GlassView: ComponentType<ViewProps> | null;
}

export interface AppShell {
  hideSplash(): void;
  /** Opens this app's page in the system settings. */
  openSettings(): void;
  /** Opens the phone-wide location switch, or the nearest page that the system allows. */
  openLocationSettings(): void;
}
