import type { Database as SqlJsDatabase } from 'sql.js';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import { createFakeClock, type FakeClock } from './clock';
import { createFakePreferences, createFakeShell, type FakeShell, METRIC_LOCALE } from './device';
import { createFakeLocationSource, type FakeLocationSource } from './location-source';
import {
  createFakeConnectivity,
  createFakeGeocoder,
  createFakeWeatherSource,
  type FakeConnectivity,
} from './lookups';
import { createEditingFakes, type EditingFakes } from './editing';
import { createHealthFakes, type HealthFakes } from './health';
import { createJournalFakes, type JournalFakes } from './journal';
import { createCalendarFakes, type CalendarFakes } from './calendar';
import { createWidgetsFakes, type WidgetsFakes } from './widgets';
import { createStorageFakes, type StorageFakes } from './storage';
import { createSqlJsDriver } from './sql-driver';

/** The dependencies, with the controls of each fake. */
export type FakeDependencies = Dependencies &
  EditingFakes &
  HealthFakes &
  JournalFakes &
  CalendarFakes &
  WidgetsFakes &
  StorageFakes & {
    clock: FakeClock;
    locationSource: FakeLocationSource;
    connectivity: FakeConnectivity;
    shell: FakeShell;
  };

export interface FakeOptions {
  connection: SqlJsDatabase;
  time: number;
  timeZone: string;
  position: Coordinate;
}

/** A phone without a screen or a browser: this runs in Jest, in commands and in the preview. */
export function createFakeDependencies({
  connection,
  time,
  timeZone,
  position,
}: FakeOptions): FakeDependencies {
  const clock = createFakeClock(time, timeZone);
  const connectivity = createFakeConnectivity();
  const context = { connection, clock, connectivity };
  return {
    openSqlDriver: async () => createSqlJsDriver(connection),
    clock,
    locationSource: createFakeLocationSource(clock, position),
    geocoder: createFakeGeocoder(connectivity),
    weatherSource: createFakeWeatherSource(connectivity),
    connectivity,
    preferences: createFakePreferences(),
    getLocale: () => METRIC_LOCALE,
    shell: createFakeShell(),
    uiPlatform: { playHaptic() {}, GlassView: null },
    MapView: null,
    ...createEditingFakes(),
    scoreTableSource: null,
    ...createHealthFakes(),
    ...createJournalFakes(),
    ...createCalendarFakes(),
    ...createWidgetsFakes(context),
    ...createStorageFakes(context),
  };
}
