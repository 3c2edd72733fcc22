import type { Unsubscribe } from '@/lib/async/emitter';
import { repeatEvery } from '@/lib/async/timers';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { MINUTE_MS } from '@/lib/time/durations';
import type { Services } from './services';

/** Runs while the application root is mounted, also in the background. */
export function startBackgroundWork(
  { recorder }: Services,
  { locationSource }: Dependencies,
): Unsubscribe {
  void recorder.refresh();
  return combineSubscriptions([
    locationSource.subscribeToSamples(() => void recorder.processQueue()),
    locationSource.subscribeToAccess(() => void recorder.refresh()),
  ]);
}

/** Runs while the app is on screen. */
export function startForegroundWork(
  { recorder, lookups }: Services,
  { clock }: Dependencies,
): Unsubscribe {
  // A failed check is harmless: it is repeated the next time that the app is opened.
  void recorder.refresh().then(() => recorder.checkForMissedDeparture().catch(() => undefined));
  return combineSubscriptions([
    // No sample arrives while the phone is still, so time alone must be able to open a visit.
    repeatEvery(clock, MINUTE_MS / 2, () => void recorder.processQueue()),
    lookups.start(),
  ]);
}

/** Runs for each location event of Android's headless task, which has no component tree. */
export async function runHeadlessWork({ recorder }: Services): Promise<void> {
  await recorder.processQueue();
}

function combineSubscriptions(subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
