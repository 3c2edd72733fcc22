// ios/Shared/WidgetSnapshot.swift decodes these types. Raise the version in both when they change.
export const SNAPSHOT_VERSION = 1;

export interface WidgetBar {
  /** From 0 to 1, relative to the tallest bar. */
  height: number;
  label: string;
}

/** Everything that a widget draws, already translated and formatted. */
export interface WidgetFace {
  symbol: string;
  /** `#RRGGBB`. */
  color: string;
  title: string;
  /** Null makes the face a notice, whose message is the caption. */
  total: string | null;
  caption: string;
  /** One line of context, for the medium size. */
  detail: string;
  /** Oldest first; the last is the current period. */
  bars: WidgetBar[];
  url: string;
  accessibilityLabel: string;
}

/** A value that holds from `time` until the time of the next entry. */
export interface TimelineEntry<Value> {
  time: number;
  value: Value;
}

export interface WidgetTimeline {
  /** The id of the `WidgetConfig`. */
  id: string;
  /** What the system's picker shows. */
  name: string;
  entries: TimelineEntry<WidgetFace>[];
}

export interface WidgetSnapshot {
  version: typeof SNAPSHOT_VERSION;
  createdAt: number;
  widgets: WidgetTimeline[];
  /** For a widget whose configuration was removed, or when there is none. */
  unconfiguredFace: WidgetFace;
  /** The answer to "Today's time by activity". */
  todayEntries: TimelineEntry<string>[];
}

export function findValueAt<Value>(
  entries: TimelineEntry<Value>[],
  time: number,
): Value | undefined {
  return (entries.filter(entry => entry.time <= time).at(-1) ?? entries[0])?.value;
}

/** The face of the widget with `configId` at `time`. A null id stands for the first widget. */
export function getWidgetFace(
  { widgets, unconfiguredFace }: WidgetSnapshot,
  configId: string | null,
  time: number,
): WidgetFace {
  const widget = configId === null ? widgets[0] : widgets.find(({ id }) => id === configId);
  return findValueAt(widget?.entries ?? [], time) ?? unconfiguredFace;
}
