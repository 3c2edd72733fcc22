import type { Unsubscribe } from '@/lib/async/emitter';
import { repeatEvery } from '@/lib/async/timers';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { MINUTE_MS } from '@/lib/time/durations';
import type { FeatureLifecycle } from './feature';
import type { Services } from './services';

/** Runs while the application root is mounted, also in the background. */
export function startBackgroundWork(
  services: Services,
  { locationSource }: Dependencies,
): Unsubscribe {
  const { recorder } = services;
  const featureSubscriptions = listFeatures(services).map(feature =>
    feature.startBackgroundWork?.(),
  );
  void recorder.refresh();
  return combineSubscriptions([
    locationSource.subscribeToSamples(() => void recorder.processQueue()),
    locationSource.subscribeToAccess(() => void recorder.refresh()),
    ...featureSubscriptions,
  ]);
}

/** Runs while the app is on screen. */
export function startForegroundWork(services: Services, { clock }: Dependencies): Unsubscribe {
  const { recorder, lookups } = services;
  // A failed check is harmless: it is repeated the next time that the app is opened.
  void recorder.refresh().then(() => recorder.checkForMissedDeparture().catch(() => undefined));
  return combineSubscriptions([
    // No sample arrives while the phone is still, so time alone must be able to open a visit.
    repeatEvery(clock, MINUTE_MS / 2, () => void recorder.processQueue()),
    lookups.start(),
    ...listFeatures(services).map(feature => feature.startForegroundWork?.()),
  ]);
}

/** Runs for each location event of Android's headless task, which has no component tree. */
export async function runHeadlessWork(services: Services): Promise<void> {
  await services.recorder.processQueue();
  for (const feature of listFeatures(services)) await feature.runHeadlessWork?.();
}

function listFeatures({
  health,
  calendar,
  widgets,
  storage,
  journal,
}: Services): FeatureLifecycle[] {
  return [health, calendar, widgets, storage, journal];
}

function combineSubscriptions(subscriptions: (Unsubscribe | undefined)[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
}
