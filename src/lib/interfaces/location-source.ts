import type { Unsubscribe } from '@/lib/async/emitter';
import type { Sample } from '@/lib/detection/types';
import type { Coordinate } from '@/lib/geo/coordinate';

export type LocationPermission = 'undetermined' | 'denied' | 'whenInUse' | 'always';

export interface LocationAccess {
  permission: LocationPermission;
  /** False when location is switched off for the whole phone. */
  isServiceEnabled: boolean;
  isPrecise: boolean;
  isPowerSaving: boolean;
}

export interface QueuedSample {
  uuid: string;
  /** Null for a malformed record, which must still be removed from the queue. */
  sample: Sample | null;
}

/** Records samples into its own persistent queue, also while the app is not running. */
export interface LocationSource {
  /** Call on every mount of the application root, and never from a headless task. */
  prepare(): Promise<void>;
  /** Starting emits one `stationary` sample. Starting a running source does nothing. */
  start(): Promise<void>;
  stop(): Promise<void>;
  getAccess(): Promise<LocationAccess>;
  /** Shows the system prompts that lead to "Always". `getAccess` then has the answer. */
  requestPermission(): Promise<void>;
  /** Takes one fix, which is also queued while the source runs. Null when none can be had. */
  requestPosition(): Promise<Coordinate | null>;
  /** Switches to the moving state after the motion detector missed a departure. */
  resumeTracking(): Promise<void>;
  /** The oldest `limit` queued samples. */
  readQueue(limit: number): Promise<QueuedSample[]>;
  removeFromQueue(uuids: string[]): Promise<void>;
  /** Erases the queue and the library's log. */
  clearQueue(): Promise<void>;
  subscribeToSamples(listener: () => void): Unsubscribe;
  subscribeToAccess(listener: () => void): Unsubscribe;
}
