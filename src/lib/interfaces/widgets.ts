import type { Unsubscribe } from '@/lib/async/emitter';
import type { ShortcutCommand } from '@/lib/shortcuts/commands';
import type { WidgetSnapshot } from '@/lib/widgets/snapshot';

/** Draws the home-screen widgets. On iOS it also answers "Today's time by activity". */
export interface WidgetHost {
  publish(snapshot: WidgetSnapshot): Promise<void>;
}

/** What Android's launcher gives the screen that asks what a newly placed widget shows. */
export interface WidgetChooserProps {
  loadSnapshot: () => Promise<WidgetSnapshot>;
  /** A null id places the widget before any is configured; it then shows the first. */
  onChoose: (configId: string | null) => Promise<void>;
  onCancel: () => void;
}

/** The commands that system shortcuts have left, also while the app was not running. */
export interface CommandQueue {
  /** In no particular order. */
  readCommands(): Promise<ShortcutCommand[]>;
  removeCommand(id: string): Promise<void>;
  subscribe(listener: () => void): Unsubscribe;
}

/** The `roamleaf://` links that open the app. Anything on the phone can send one. */
export interface LinkSource {
  getInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface WidgetsDependencies {
  /** Whose instructions the Widgets and Shortcuts screens show. */
  homeScreen: 'ios' | 'android';
  widgetHost: WidgetHost;
  commandQueue: CommandQueue;
  /** Null where nothing can send a link. */
  linkSource: LinkSource | null;
}
