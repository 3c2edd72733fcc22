import { shortcutCommands, widgetConfigs } from '@/db/schema';
import type { FeatureContext, FeatureLifecycle } from './feature';

export interface WidgetsFeature extends FeatureLifecycle {
  /** Erases the widget configurations and the shortcut commands. */
  clear(): Promise<void>;
}

export function createWidgetsFeature({ database }: FeatureContext): WidgetsFeature {
  return {
    clear: () =>
      database.runTransaction(async transaction => {
        await transaction.delete(widgetConfigs);
        await transaction.delete(shortcutCommands);
      }),
  };
}
