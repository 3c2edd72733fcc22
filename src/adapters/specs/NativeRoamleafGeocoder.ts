import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type NativeAddress = {
  latitude: number;
  longitude: number;
  name?: string;
  city?: string;
  region?: string;
  countryCode?: string;
};

export type NativeGeocoderReply = {
  /** `found`, `not_found`, `retryable` or `unavailable`. */
  status: string;
  addresses: NativeAddress[];
};

export interface Spec extends TurboModule {
  reverseGeocode(latitude: number, longitude: number): Promise<NativeGeocoderReply>;
  searchPlaces(query: string, latitude: number, longitude: number): Promise<NativeGeocoderReply>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RoamleafGeocoder');
