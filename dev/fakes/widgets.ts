import { createEmitter } from '@/lib/async/emitter';
import { createId } from '@/lib/create-id';
import type { Clock } from '@/lib/interfaces/clock';
import type {
  CommandQueue,
  LinkSource,
  WidgetHost,
  WidgetsDependencies,
} from '@/lib/interfaces/widgets';
import type { CommandAction, ShortcutCommand } from '@/lib/shortcuts/commands';
import {
  findValueAt,
  getWidgetFace,
  type WidgetFace,
  type WidgetSnapshot,
} from '@/lib/widgets/snapshot';
import type { FakeContext } from './context';

/** A home screen that knows only the last snapshot, as the iOS extension does. */
export interface FakeWidgetHost extends WidgetHost {
  publishCount: number;
  snapshot: WidgetSnapshot | null;
  /** What the widget shows at the clock's time. Without `configId`, the first widget. */
  getFace(configId?: string): WidgetFace | null;
  getTodayAnswer(): string | null;
}

export interface FakeCommandQueue extends CommandQueue {
  commands: ShortcutCommand[];
  /** Runs a system shortcut, by default at the clock's time. */
  enqueue(action: CommandAction, timestamp?: number): ShortcutCommand;
}

export interface FakeLinkSource extends LinkSource {
  /** Before the app has started, this sets the link that launches it. */
  open(url: string): void;
}

export interface WidgetsFakes extends WidgetsDependencies {
  widgetHost: FakeWidgetHost;
  commandQueue: FakeCommandQueue;
  linkSource: FakeLinkSource | null;
}

export function createWidgetsFakes({ clock }: FakeContext): WidgetsFakes {
  return {
    homeScreen: 'ios',
    widgetHost: createFakeWidgetHost(clock),
    commandQueue: createFakeCommandQueue(clock),
    linkSource: createFakeLinkSource(),
  };
}

function createFakeWidgetHost(clock: Clock): FakeWidgetHost {
  const host: FakeWidgetHost = {
    publishCount: 0,
    snapshot: null,
    async publish(snapshot) {
      host.publishCount += 1;
      host.snapshot = snapshot;
    },
    getFace: configId =>
      host.snapshot && getWidgetFace(host.snapshot, configId ?? null, clock.getTime()),
    getTodayAnswer: () => findValueAt(host.snapshot?.todayEntries ?? [], clock.getTime()) ?? null,
  };
  return host;
}

function createFakeCommandQueue(clock: Clock): FakeCommandQueue {
  const signals = createEmitter();
  const queue: FakeCommandQueue = {
    commands: [],
    readCommands: async () => [...queue.commands],
    async removeCommand(id) {
      queue.commands = queue.commands.filter(command => command.id !== id);
    },
    subscribe: signals.subscribe,
    enqueue(action, timestamp = clock.getTime()) {
      const command = { id: createId(), action, timestamp };
      queue.commands.push(command);
      signals.emit();
      return command;
    },
  };
  return queue;
}

function createFakeLinkSource(): FakeLinkSource {
  const listeners = new Set<(url: string) => void>();
  let initialUrl: string | null = null;
  return {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    open(url) {
      if (listeners.size === 0) initialUrl = url;
      listeners.forEach(listener => listener(url));
    },
  };
}
