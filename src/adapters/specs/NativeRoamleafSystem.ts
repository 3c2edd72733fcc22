import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** On iOS, whether an iCloud account is signed in. Always true on Android. */
  isCloudAccountAvailable(): Promise<boolean>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RoamleafSystem');
