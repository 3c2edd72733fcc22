import type { Database, Queryable } from '@/db/database';
import {
  findPendingPlace,
  findPendingWeather,
  type PendingLookup,
  type PendingWeather,
  savePlaceAddress,
  savePlaceFailure,
  saveVisitWeather,
  saveWeatherFailure,
} from '@/db/repositories/lookups';
import { getSettings } from '@/db/repositories/settings';
import type { Unsubscribe } from '@/lib/async/emitter';
import type { Clock } from '@/lib/interfaces/clock';
import type { Dependencies } from '@/lib/interfaces/dependencies';
import type { Address, Geocoder, WeatherReport, WeatherSource } from '@/lib/interfaces/lookups';
import type { TimeRange } from '@/lib/time/days';
import { HOUR_MS, SECOND_MS } from '@/lib/time/durations';
import { createLookupQueue, type LookupJob } from './lookup-queue';

/** A weather server may lack an hour for a while, so an empty reply is repeated this often. */
const MAXIMUM_EMPTY_WEATHER_ATTEMPTS = 10;

export interface Lookups {
  /** Fills in pending names and weather until the returned function is called. */
  start(): Unsubscribe;
  /** Rows in `range`, which the user is looking at, go before all others. */
  prioritizeRange(range: TimeRange): void;
}

type FindRow<Row> = (database: Queryable, range?: TimeRange) => Promise<Row | undefined>;
type LookupSetting = 'nameLookup' | 'weatherLookup';

export function createLookups(
  database: Database,
  {
    clock,
    connectivity,
    geocoder,
    weatherSource,
  }: Pick<Dependencies, 'clock' | 'connectivity' | 'geocoder' | 'weatherSource'>,
): Lookups {
  let isStarted = false;
  let priorityRange: TimeRange | undefined;

  async function findNextRow<Row extends PendingLookup>(
    setting: LookupSetting,
    findRow: FindRow<Row>,
  ): Promise<Row | undefined> {
    if (!isStarted || !connectivity.isOnline() || !(await getSettings(database))[setting])
      return undefined;
    const priorityRow = priorityRange && (await findRow(database, priorityRange));
    return priorityRow?.attemptCount === 0 ? priorityRow : findRow(database);
  }

  const findPlace = (): Promise<PendingLookup | undefined> =>
    findNextRow('nameLookup', findPendingPlace);
  const findVisit = (): Promise<PendingWeather | undefined> =>
    findNextRow('weatherLookup', findPendingWeather);
  const queues = [createLookupQueue(createNameJob(database, geocoder, findPlace), clock)];
  if (weatherSource !== null) {
    queues.push(
      createLookupQueue(createWeatherJob(database, weatherSource, clock, findVisit), clock),
    );
  }
  const wakeQueues = (): void => queues.forEach(queue => queue.wake());

  return {
    start() {
      isStarted = true;
      const unsubscribeFromCommits = database.subscribe(wakeQueues);
      const unsubscribeFromNetwork = connectivity.subscribe(() =>
        queues.forEach(queue => queue.resetBackoff()),
      );
      wakeQueues();
      return () => {
        isStarted = false;
        unsubscribeFromCommits();
        unsubscribeFromNetwork();
      };
    },
    prioritizeRange(range) {
      priorityRange = range;
    },
  };
}

function createNameJob(
  database: Database,
  geocoder: Geocoder,
  findPending: () => Promise<PendingLookup | undefined>,
): LookupJob<PendingLookup, Address> {
  return {
    intervalMs: 2 * SECOND_MS,
    findPending,
    request: ({ lat, lon }) => geocoder.reverseGeocode({ lat, lon }),
    async save(place, result) {
      const isFinal = result.status !== 'retryable';
      await database.runTransaction(
        transaction =>
          result.status === 'found'
            ? savePlaceAddress(transaction, place.id, result.value)
            : savePlaceFailure(transaction, place, isFinal),
        { isSilent: !isFinal },
      );
      return isFinal;
    },
  };
}

function createWeatherJob(
  database: Database,
  source: WeatherSource,
  clock: Clock,
  findPending: () => Promise<PendingWeather | undefined>,
): LookupJob<PendingWeather, WeatherReport> {
  return {
    intervalMs: SECOND_MS,
    findPending,
    request: ({ lat, lon, start }) => source.fetchWeather({ lat, lon }, start - (start % HOUR_MS)),
    async save(visit, result) {
      const isLastAttempt = visit.attemptCount + 1 >= MAXIMUM_EMPTY_WEATHER_ATTEMPTS;
      const isFinal = result.status === 'not_found' ? isLastAttempt : result.status !== 'retryable';
      await database.runTransaction(
        transaction =>
          result.status === 'found'
            ? saveVisitWeather(transaction, visit, result.value, clock.getTime())
            : saveWeatherFailure(transaction, visit, isFinal),
        { isSilent: !isFinal },
      );
      return isFinal;
    },
  };
}
