import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import { createDemoHistory, getDemoTime } from '../demo/create-demo';
import { findDemoPlace, getDemoWeather } from '../demo/labels';
import { DEMO_TIME_ZONE, PLACES } from '../demo/places';
import { createFakeDependencies, type FakeDependencies } from '../fakes/dependencies';
import { METRIC_LOCALE, US_LOCALE } from '../fakes/device';
import { createFakeGeocoder, FAKE_ADDRESS, replyIfOnline } from '../fakes/lookups';
import { setUpEditing } from './features/editing';
import { setUpExplorer } from './features/explorer';
import { setUpHealth } from './features/health';
import { setUpJournal } from './features/journal';
import { setUpCalendar } from './features/calendar';
import { setUpWidgets } from './features/widgets';
import { setUpStorage } from './features/storage';
import { CanvasMapView } from './map/CanvasMapView';
import { createSavingDriver, loadSavedPhone } from './storage';

const TICK_MS = 250;
const FEATURE_SETUPS = [
  setUpStorage,
  setUpEditing,
  setUpExplorer,
  setUpHealth,
  setUpJournal,
  setUpCalendar,
  setUpWidgets,
];

/** Builds the simulated phone that the address's query parameters describe. */
export async function createPreviewPhone(parameters: URLSearchParams): Promise<FakeDependencies> {
  const isEmpty = parameters.get('scenario') === 'empty';
  const saved = isEmpty ? undefined : await loadSavedPhone();
  const connection = new (await initSqlJs({ locateFile: () => wasmUrl })).Database(saved?.database);
  const phone = createFakeDependencies({
    connection,
    time: saved?.time ?? getDemoTime(Date.parse(parameters.get('now') ?? '') || Date.now()),
    timeZone: saved?.timeZone ?? DEMO_TIME_ZONE,
    position: saved?.position ?? PLACES.climbing,
  });
  addBrowserFakes(phone, parameters);

  if (!isEmpty) {
    if (saved === undefined) await createDemoHistory(phone);
    phone.openSqlDriver = async () => createSavingDriver(connection, phone);
    phone.preferences = {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
      clear: async () => localStorage.clear(),
    };
  }
  const demoScenario = saved === undefined ? 'newDemo' : 'savedDemo';
  for (const setUpFeature of FEATURE_SETUPS) {
    await setUpFeature({ phone, parameters, scenario: isEmpty ? 'empty' : demoScenario });
  }
  if (parameters.has('onboarded'))
    await phone.preferences.setItem('hasCompletedOnboarding', 'true');
  if ((await phone.preferences.getItem('hasCompletedOnboarding')) === 'true') {
    phone.locationSource.setAccess({ permission: 'always' });
  }
  setInterval(() => phone.clock.advance(TICK_MS), TICK_MS);
  return phone;
}

function addBrowserFakes(phone: FakeDependencies, parameters: URLSearchParams): void {
  const { connectivity } = phone;
  phone.MapView = parameters.get('map') === 'off' ? null : CanvasMapView;
  phone.getLocale = () => (parameters.get('locale') === 'us' ? US_LOCALE : METRIC_LOCALE);
  phone.geocoder = {
    ...createFakeGeocoder(connectivity, Object.values(PLACES)),
    reverseGeocode: coordinate =>
      replyIfOnline(connectivity, findDemoPlace(coordinate) ?? { ...FAKE_ADDRESS, ...coordinate }),
  };
  phone.weatherSource = {
    fetchWeather: (coordinate, hour) =>
      replyIfOnline(connectivity, getDemoWeather(coordinate, hour)),
  };
}
