import { type ReactElement, useSyncExternalStore } from 'react';
import { offsetCoordinate } from '@/lib/geo/coordinate';
import type { LocationAccess } from '@/lib/interfaces/location-source';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import type { Runtime } from '@/runtime/runtime';
import type { FakeDependencies } from '../fakes/dependencies';
import { loadTrace } from './load-trace';
import { deleteSavedPhone } from './storage';

const FULL_ACCESS: LocationAccess = {
  permission: 'always',
  isServiceEnabled: true,
  isPrecise: true,
  isPowerSaving: false,
};
const ACCESS_OPTIONS: Record<string, Partial<LocationAccess>> = {
  Always: {},
  'While Using': { permission: 'whenInUse' },
  Denied: { permission: 'denied' },
  Approximate: { isPrecise: false },
  'Switched off': { isServiceEnabled: false },
  'Battery saver': { isPowerSaving: true },
};

export function ControlPanel({
  phone,
  runtime,
}: {
  phone: FakeDependencies;
  runtime: Runtime;
}): ReactElement {
  const { locationSource, connectivity } = phone;
  const isOnline = useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
  const moveBy = (eastM: number, northM: number, speedMps: number): void =>
    locationSource.moveTo(offsetCoordinate(locationSource.getPosition(), eastM, northM), speedMps);

  async function loadFile(file: File | undefined): Promise<void> {
    if (file) await loadTrace(phone, await runtime.getServices(), await file.text());
  }

  return (
    <>
      <h2>Simulated phone</h2>
      <button onClick={() => locationSource.stay(10 * MINUTE_MS)}>Stay 10 minutes</button>
      <button onClick={() => locationSource.stay(6 * HOUR_MS)}>Advance the clock 6 hours</button>
      <button onClick={() => moveBy(400, -300, 1.4)}>Walk 500 m</button>
      <button onClick={() => moveBy(-3000, -4000, 14)}>Drive 5 km</button>
      <button onClick={() => connectivity.setOnline(!isOnline)}>
        {isOnline ? 'Go offline' : 'Go online'}
      </button>
      <h2>Location access</h2>
      <select
        aria-label="Location access"
        onChange={event =>
          locationSource.setAccess({ ...FULL_ACCESS, ...ACCESS_OPTIONS[event.target.value] })
        }
      >
        {Object.keys(ACCESS_OPTIONS).map(name => (
          <option key={name}>{name}</option>
        ))}
      </select>
      <h2>Load a CSV trace</h2>
      <input
        aria-label="Load a CSV trace"
        type="file"
        accept=".csv"
        onChange={event => void loadFile(event.target.files?.[0])}
      />
      <h2>Start again</h2>
      <button onClick={() => void deleteSavedPhone().then(() => location.assign('/'))}>
        With the demo history
      </button>
      <button onClick={() => location.assign('/?scenario=empty')}>As a fresh install</button>
    </>
  );
}
