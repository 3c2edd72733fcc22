import { createEmitter } from '@/lib/async/emitter';
import { createId } from '@/lib/create-id';
import type { Sample } from '@/lib/detection/types';
import type { Coordinate } from '@/lib/geo/coordinate';
import type {
  LocationAccess,
  LocationPermission,
  LocationSource,
  QueuedSample,
} from '@/lib/interfaces/location-source';
import type { FakeClock } from './clock';
import { moveAlong, type Movement, startMovement, stayUntil } from './movement';

export interface FakeLocationSource extends LocationSource {
  /** What the user answers to the next permission prompt. */
  permissionAnswer: LocationPermission;
  isRunning(): boolean;
  getPosition(): Coordinate;
  /** Moves the phone without the motion detector noticing. */
  setPosition(position: Coordinate): void;
  setAccess(changes: Partial<LocationAccess>): void;
  /** Queues `samples` as they are. */
  deliver(samples: Sample[]): void;
  /** These two advance the clock and queue what the library would record meanwhile. */
  stay(durationMs: number): void;
  moveTo(destination: Coordinate, speedMps: number): void;
}

export function createFakeLocationSource(
  clock: FakeClock,
  position: Coordinate,
): FakeLocationSource {
  const [sampleEvents, accessEvents] = [createEmitter(), createEmitter()];
  let access: LocationAccess = {
    permission: 'undetermined',
    isServiceEnabled: true,
    isPrecise: true,
    isPowerSaving: false,
  };
  let queue: QueuedSample[] = [];
  let isRunning = false;
  let movement = startMovement(position, clock.getTime());

  const hasAccess = (): boolean =>
    access.isServiceEnabled && ['always', 'whenInUse'].includes(access.permission);

  function deliver(samples: Sample[]): void {
    queue = queue.concat(samples.map(sample => ({ uuid: createId(), sample })));
    if (samples.length > 0) sampleEvents.emit();
  }

  function simulate(step: (movement: Movement) => void): void {
    movement = { ...movement, time: clock.getTime(), samples: [] };
    step(movement);
    if (isRunning && hasAccess()) deliver(movement.samples);
    clock.setTime(movement.time);
  }

  function reportPosition(event: Sample['event']): void {
    const { samples } = startMovement(movement.position, clock.getTime());
    deliver(samples.map(sample => ({ ...sample, event })));
  }

  const source: FakeLocationSource = {
    permissionAnswer: 'always',
    async prepare() {},
    async start() {
      if (isRunning) return;
      isRunning = true;
      movement = startMovement(movement.position, clock.getTime());
      deliver(movement.samples);
    },
    async stop() {
      isRunning = false;
    },
    getAccess: async () => access,
    requestPermission: async () => source.setAccess({ permission: source.permissionAnswer }),
    async requestPosition() {
      if (!hasAccess()) return null;
      if (isRunning) reportPosition(null);
      return movement.position;
    },
    async resumeTracking() {
      movement = { ...movement, stationaryAt: null, stoppedSince: clock.getTime() };
      reportPosition('moving');
    },
    readQueue: async limit => queue.slice(0, limit),
    async removeFromQueue(uuids) {
      const removedUuids = new Set(uuids);
      queue = queue.filter(({ uuid }) => !removedUuids.has(uuid));
    },
    async clearQueue() {
      queue = [];
    },
    subscribeToSamples: sampleEvents.subscribe,
    subscribeToAccess: accessEvents.subscribe,
    isRunning: () => isRunning,
    getPosition: () => movement.position,
    setPosition(nextPosition) {
      movement.position = nextPosition;
    },
    setAccess(changes) {
      access = { ...access, ...changes };
      accessEvents.emit();
    },
    deliver,
    stay: durationMs => simulate(current => stayUntil(current, current.time + durationMs)),
    moveTo: (destination, speedMps) =>
      simulate(current => moveAlong(current, [destination], speedMps)),
  };
  return source;
}
