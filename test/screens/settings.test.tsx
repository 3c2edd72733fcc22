import { screen } from '@testing-library/react-native';
import { getSettings } from '@/db/repositories/settings';
import { launchApp, press, renderApp, runOnPhone } from '../support/app';
import { addPlace, addVisit } from '../support/history';
import { createTestPhone } from '../support/phone';

async function addPastVisit(database) {
  await addVisit(database, await addPlace(database), { start: '09:00', end: '10:00' });
}

async function openSettings(options) {
  const app = await renderApp(options);
  await press('Settings');
  return app;
}

async function openSettingsWithEvent() {
  const app = await openSettings({ seed: addPastVisit });
  await press('Calendar sync', 'switch');
  await press(/^Personal/, 'checkbox');
  await press('Add past visits');
  return app;
}

describe('recording', () => {
  it('pauses with the switch', async () => {
    const { recorder } = await openSettings({ permission: 'always' });

    await press('Record visits', 'switch');

    expect(recorder.getStatus()).toBe('paused');
  });

  it('says what to fix', async () => {
    await openSettings({ permission: 'whenInUse' });

    expect(await screen.findByText('Only recording while open')).toBeOnTheScreen();
  });
});

describe('calendar sync', () => {
  it('adds past visits when the user asks for them', async () => {
    const { phone } = await openSettingsWithEvent();

    expect(phone.calendarSink.events).toMatchObject([{ title: '📍 Home' }]);
  });

  it('adds no past visit when the user chooses only new ones', async () => {
    const { phone } = await openSettings({ seed: addPastVisit });
    await press('Calendar sync', 'switch');
    await press(/^Personal/, 'checkbox');

    await press('Only new visits');

    await screen.findByRole('button', { name: 'Calendar, Personal' });
    expect(phone.calendarSink.events).toEqual([]);
  });

  it('offers the system settings when the permission is denied', async () => {
    const { phone } = await openSettings({ permission: 'always' });
    phone.calendarSink.permissionAnswer = false;
    await press('Calendar sync', 'switch');

    await press('Open Settings');

    expect(phone.shell.openedPages).toEqual(['app']);
  });

  it('removes the events on request when it is turned off', async () => {
    const { phone } = await openSettingsWithEvent();
    await press('Calendar sync', 'switch');

    await press('Turn off and remove events');

    expect(phone.calendarSink.events).toEqual([]);
  });

  it('shows a notice after the permission is revoked', async () => {
    const { phone, calendar } = await openSettingsWithEvent();
    phone.calendarSink.isPermitted = false;

    await runOnPhone(calendar.verifyAccess);

    expect(await screen.findByText('Calendar sync was turned off')).toBeOnTheScreen();
  });

  it('can be turned on during onboarding, into a calendar of its own', async () => {
    const phone = await createTestPhone();
    const { database } = await (await launchApp(phone)).getServices();
    await press('Continue');
    await press('Allow location');
    await press('Calendar sync', 'switch');

    await press(/^New “Roamleaf” calendar/);

    const ownCalendar = phone.calendarSink.calendars.find(({ title }) => title === 'Roamleaf');
    expect(await getSettings(database)).toMatchObject({
      calendarSync: true,
      calendarId: ownCalendar.id,
    });
  });
});

it('stores the chosen distance unit', async () => {
  await openSettings();
  await press('Distance, Kilometres');

  await press('Miles', 'checkbox');

  expect(await screen.findByRole('button', { name: 'Distance, Miles' })).toBeOnTheScreen();
});

it.each([
  ['Place names', { nameLookup: false, weatherLookup: true }],
  ['Weather', { nameLookup: true, weatherLookup: false }],
])('turns off only the "%s" look-up with its privacy switch', async (label, expected) => {
  const { database } = await openSettings();
  await press('Privacy');

  await press(label, 'switch');

  expect(await getSettings(database)).toMatchObject(expected);
});
