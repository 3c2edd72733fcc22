import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createI18n } from '@/locales/create-i18n';
import { createRuntime } from '@/runtime/runtime';
import { App } from '../../App';
import { createTestPhone, flushPromises } from './phone';

/** Renders the app on `phone` as it is, which for a new phone is a fresh install. */
export async function launchApp(phone) {
  const runtime = createRuntime(phone, createI18n());
  render(<App runtime={runtime} />);
  await runOnPhone(() => {});
  return runtime;
}

/**
 * Renders the app past onboarding. `seed(database, phone)` stores history first. Location is
 * denied unless `permission` says otherwise, so the recorder adds nothing to seeded history.
 */
export async function renderApp({
  time = '20:00',
  permission = 'denied',
  seed = async (_database, _phone) => {},
} = {}) {
  const phone = await createTestPhone({ time });
  phone.locationSource.setAccess({ permission });
  await phone.preferences.setItem('hasCompletedOnboarding', 'true');
  const runtime = createRuntime(phone, createI18n());
  const services = await runtime.getServices();
  await seed(services.database, phone);
  render(<App runtime={runtime} />);
  await screen.findByRole('tab', { name: 'Timeline' });
  await runOnPhone(() => {});
  return { phone, ...services };
}

/** Runs `action` on the fake phone, and lets the app react to it. */
export async function runOnPhone(action) {
  await act(async () => {
    await action();
    await flushPromises();
    await flushPromises();
  });
}

/** Presses the control with this accessible name, once it has appeared. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await runOnPhone(() => fireEvent.press(control));
}

/** Goes through onboarding, allowing location and keeping every later default. */
export async function completeOnboarding() {
  await press('Continue');
  await press('Allow location');
  while (screen.queryByRole('tab', { name: 'Timeline' }) === null) await press(/^Continue/);
}
