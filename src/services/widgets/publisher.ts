import { Mutex } from 'async-mutex';
import type { TFunction } from 'i18next';
import type { Database } from '@/db/database';
import { getFirstWeekday } from '@/lib/format/first-weekday';
import { createFormatter } from '@/lib/format/formatter';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { getDayInZone } from '@/lib/time/days';
import { buildSnapshot, type SnapshotSource } from '@/lib/widgets/build-snapshot';
import { createForecast } from '@/lib/widgets/series';
import type { WidgetSnapshot } from '@/lib/widgets/snapshot';
import { loadSnapshotSource } from './load-series';

export interface WidgetPublisher {
  loadSnapshot(): Promise<WidgetSnapshot>;
  publish(): Promise<void>;
  /** iOS allows a few dozen widget reloads a day, so unchanged figures are not published again. */
  publishIfChanged(): Promise<void>;
  /** Publishes a snapshot that contains nothing of the user's. */
  publishBlank(): Promise<void>;
}

export function createWidgetPublisher(
  database: Database,
  dependencies: Pick<Dependencies, 'clock' | 'getLocale' | 'widgetHost'>,
  t: TFunction,
): WidgetPublisher {
  const { clock, widgetHost } = dependencies;
  const mutex = new Mutex();
  let publishedJson: string | null = null;
  let waitingRun: Promise<void> | null = null;

  const getForecast = (): SnapshotSource['forecast'] =>
    createForecast(getDayInZone(clock.getTime(), clock.getTimeZone()), clock.getTimeZone());
  const loadSource = (): Promise<SnapshotSource> =>
    loadSnapshotSource(
      database,
      getForecast(),
      getFirstWeekday(dependencies.getLocale().countryCode),
    );
  const toSnapshot = (source: SnapshotSource): WidgetSnapshot =>
    buildSnapshot(source, clock.getTime(), {
      t,
      formatter: createFormatter(dependencies.getLocale(), t),
    });

  async function publishSource(source: SnapshotSource): Promise<void> {
    await widgetHost.publish(toSnapshot(source));
    publishedJson = JSON.stringify(source);
  }

  return {
    loadSnapshot: async () => toSnapshot(await loadSource()),
    publish: () => mutex.runExclusive(async () => publishSource(await loadSource())),
    publishIfChanged() {
      // A run that has not started yet will see this change too.
      waitingRun ??= mutex.runExclusive(async () => {
        waitingRun = null;
        const source = await loadSource();
        if (JSON.stringify(source) !== publishedJson) await publishSource(source);
      });
      return waitingRun;
    },
    publishBlank: () =>
      mutex.runExclusive(() => publishSource({ forecast: getForecast(), widgets: [], days: [] })),
  };
}
