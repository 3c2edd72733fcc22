import type { TFunction } from 'i18next';
import BackgroundGeolocation, { type Subscription } from 'react-native-background-geolocation';
import { createEmitter, type Unsubscribe } from '@/lib/async/emitter';
import type { Coordinate } from '@/lib/geo/coordinate';
import type {
  LocationAccess,
  LocationPermission,
  LocationSource,
} from '@/lib/interfaces/location-source';
import { MINUTE_MS } from '@/lib/time/durations';
import { createLocationConfig } from './location-config';
import { parseQueueRecords } from './parse-record';

const OLDEST_FIRST = 1;
const POSITION_TIMEOUT_S = 20;
const MAXIMUM_POSITION_AGE_MS = MINUTE_MS;
const QUEUE_EVENTS = ['location', 'motionchange', 'providerchange', 'boot', 'terminate'];

export function createLocationSource(t: TFunction): LocationSource {
  const permissionAnswers = createEmitter();
  let preparation: Promise<unknown> = Promise.resolve();

  return {
    async prepare() {
      preparation = BackgroundGeolocation.ready(createLocationConfig(t));
      await preparation;
    },
    async start() {
      await preparation;
      if (!(await BackgroundGeolocation.getState()).enabled) await BackgroundGeolocation.start();
    },
    async stop() {
      await preparation;
      await BackgroundGeolocation.stop();
    },
    getAccess,
    async requestPermission() {
      await preparation;
      await requestAlwaysPermission();
      permissionAnswers.emit();
    },
    requestPosition,
    async resumeTracking() {
      await BackgroundGeolocation.changePace(true);
    },
    async readQueue(limit) {
      return parseQueueRecords(
        await BackgroundGeolocation.getLocations({ limit, order: OLDEST_FIRST }),
      );
    },
    async removeFromQueue(uuids) {
      // `destroyLocations` would also erase records that arrived since the read.
      await Promise.allSettled(uuids.map(uuid => BackgroundGeolocation.destroyLocation(uuid)));
    },
    async clearQueue() {
      await BackgroundGeolocation.destroyLocations();
      await BackgroundGeolocation.logger.destroyLog();
    },
    subscribeToSamples: listener =>
      toUnsubscribe([
        // The second callback receives failed fixes, which leave nothing to read.
        BackgroundGeolocation.onLocation(listener, () => undefined),
        BackgroundGeolocation.onMotionChange(listener),
      ]),
    subscribeToAccess: listener =>
      toUnsubscribe([
        BackgroundGeolocation.onProviderChange(listener),
        BackgroundGeolocation.onPowerSaveChange(listener),
        { remove: permissionAnswers.subscribe(listener) },
      ]),
  };
}

/** On Android, runs `task` for location events that arrive while the app has no activity. */
export function registerLocationTask(task: () => Promise<void>): void {
  BackgroundGeolocation.registerHeadlessTask(async ({ name }) => {
    if (QUEUE_EVENTS.includes(name)) await task();
  });
}

async function getAccess(): Promise<LocationAccess> {
  const provider = await BackgroundGeolocation.getProviderState();
  const { AuthorizationStatus, AccuracyAuthorization } = BackgroundGeolocation;
  const permissions: Record<number, LocationPermission> = {
    [AuthorizationStatus.NotDetermined]: 'undetermined',
    [AuthorizationStatus.WhenInUse]: 'whenInUse',
    [AuthorizationStatus.Always]: 'always',
  };
  return {
    permission: permissions[provider.status] ?? 'denied',
    isServiceEnabled: provider.enabled,
    isPrecise: provider.accuracyAuthorization !== AccuracyAuthorization.Reduced,
    isPowerSaving: await BackgroundGeolocation.isPowerSaveMode(),
  };
}

/** Both systems grant "Always" only as an upgrade of "While Using". */
async function requestAlwaysPermission(): Promise<void> {
  const { Location, Motion } = BackgroundGeolocation.Permission;
  await BackgroundGeolocation.setConfig({
    geolocation: { locationAuthorizationRequest: 'WhenInUse' },
  });
  const isGranted = await showPrompt(Location);
  await BackgroundGeolocation.setConfig({
    geolocation: { locationAuthorizationRequest: 'Always' },
  });
  if (!isGranted) return;
  await showPrompt(Location);
  await showPrompt(Motion);
}

/** The library reports a refusal by rejecting with a bare status number. */
async function showPrompt(permission: 'location' | 'motion'): Promise<boolean> {
  try {
    await BackgroundGeolocation.requestPermission(permission);
    return true;
  } catch (error) {
    if (typeof error === 'number') return false;
    throw error;
  }
}

/** The library can resolve with the last known location of any age, whatever `maximumAge` is. */
async function requestPosition(): Promise<Coordinate | null> {
  const { enabled } = await BackgroundGeolocation.getState();
  const location = await BackgroundGeolocation.getCurrentPosition({
    // The first sample is often the system's cached location.
    samples: 3,
    maximumAge: MAXIMUM_POSITION_AGE_MS,
    // While recording is paused, a fix must not reach the history.
    persist: enabled,
    timeout: POSITION_TIMEOUT_S,
  }).catch(() => null);
  if (location === null) return null;
  const ageMs = Date.now() - new Date(location.timestamp).getTime();
  if (ageMs > MAXIMUM_POSITION_AGE_MS) return null;
  return { lat: location.coords.latitude, lon: location.coords.longitude };
}

function toUnsubscribe(subscriptions: Subscription[]): Unsubscribe {
  return () => subscriptions.forEach(subscription => subscription.remove());
}
