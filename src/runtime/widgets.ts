import { shortcutCommands, widgetConfigs } from '@/db/schema';
import { SECOND_MS } from '@/lib/time/durations';
import type { WidgetSnapshot } from '@/lib/widgets/snapshot';
import { createWidgetPublisher } from '@/services/widgets/publisher';
import type { FeatureContext, FeatureLifecycle } from './feature';

/** On screen, the queries that a commit invalidates go first, and bursts of commits count once. */
const FOREGROUND_DELAY_MS = SECOND_MS;

export interface WidgetsFeature extends FeatureLifecycle {
  /** Records what is queued, then returns current figures. For Android's widget task. */
  loadSnapshot(): Promise<WidgetSnapshot>;
  /** Erases the widget configurations, the published figures and the shortcut commands. */
  clear(): Promise<void>;
}

export function createWidgetsFeature({
  database,
  recorder,
  dependencies,
  t,
}: FeatureContext): WidgetsFeature {
  const { clock, commandQueue } = dependencies;
  const publisher = createWidgetPublisher(database, dependencies, t);
  let isForeground = false;
  let cancelDelayedRefresh = (): void => {};

  // After a failure the widgets keep their last figures, and the next refresh tries again.
  const refresh = (): Promise<void> => publisher.publishIfChanged().catch(() => undefined);

  function requestRefresh(): void {
    cancelDelayedRefresh();
    // A background process may be suspended before a timer fires.
    if (isForeground) cancelDelayedRefresh = clock.schedule(refresh, FOREGROUND_DELAY_MS);
    else void refresh();
  }

  return {
    startBackgroundWork() {
      const subscriptions = [
        database.subscribe(requestRefresh),
        commandQueue.subscribe(() => void recorder.processQueue()),
      ];
      requestRefresh();
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    startForegroundWork() {
      isForeground = true;
      requestRefresh();
      return () => {
        isForeground = false;
        cancelDelayedRefresh();
        // The user may now see a widget, so a growing total must be exact, not at its last step.
        publisher.publish().catch(() => undefined);
      };
    },
    runHeadlessWork: refresh,
    async loadSnapshot() {
      await recorder.processQueue();
      return publisher.loadSnapshot();
    },
    async clear() {
      for (const { id } of await commandQueue.readCommands()) await commandQueue.removeCommand(id);
      await database.runTransaction(
        async transaction => {
          await transaction.delete(widgetConfigs);
          await transaction.delete(shortcutCommands);
        },
        { isSilent: true },
      );
      await publisher.publishBlank();
    },
  };
}
