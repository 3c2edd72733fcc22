import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** Android needs none of this but the first method: the rest do nothing there. */
export interface Spec extends TurboModule {
  /** On iOS, whether an iCloud account is signed in. Always true on Android. */
  isCloudAccountAvailable(): Promise<boolean>;
  /** Asks WidgetKit to read the snapshot again. */
  reloadWidgets(): void;
  /** The link that the scene last received, once; then null. */
  takePendingUrl(): Promise<string | null>;
  readonly onUrlReceived: CodegenTypes.EventEmitter<void>;
  readonly onCommandQueued: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('RoamleafSystem');
