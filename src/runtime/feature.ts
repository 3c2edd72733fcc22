import type { TFunction } from 'i18next';
import type { Database } from '@/db/database';
import type { Unsubscribe } from '@/lib/async/emitter';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import type { Recorder } from '@/location/recorder';

export interface FeatureContext {
  database: Database;
  recorder: Recorder;
  dependencies: Dependencies;
  t: TFunction;
}

/** The work that a feature does by itself. None of it may reject or block the recorder. */
export interface FeatureLifecycle {
  /** Runs while the application root is mounted, also in the background. */
  startBackgroundWork?(): Unsubscribe;
  /** Runs while the app is on screen; the returned function is called when it leaves. */
  startForegroundWork?(): Unsubscribe;
  /** Runs after Android's headless task has recorded new samples. */
  runHeadlessWork?(): Promise<void>;
}
