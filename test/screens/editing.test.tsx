import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@/lib/time/durations';
import { createFakeGeocoder, FAKE_ADDRESS } from '../../dev/fakes/lookups';
import { press, renderApp, runOnPhone } from '../support/app';
import { seedMorning } from '../support/day';
import { pickTime, typeText } from '../support/editing';
import { addPlace, addVisit } from '../support/history';
import { createCoordinate } from '../support/samples';

const findRow = name => screen.findByRole('button', { name });

async function openCafeVisit() {
  const app = await renderApp({ seed: database => seedMorning(database) });
  await press(/^Cafe, 08:15/);
  return app;
}

async function seedThreeNights(database) {
  await addVisit(database, await addPlace(database, { name: '12 Elm Road' }), {
    start: '22:00',
    end: '80:00',
  });
}

it('shows a message beside an end that is before the start', async () => {
  await openCafeVisit();

  await pickTime('Left', '08:00');

  expect(screen.getByText('Choose a time after you arrived.')).toBeOnTheScreen();
});

it('keeps a note that is too long to save', async () => {
  await openCafeVisit();
  await typeText('Note', 'a'.repeat(5003));

  await press('Save');

  expect(screen.getByText('A note can have 5,000 characters. Remove 3 to save.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(5003));
});

it('asks before discarding changes', async () => {
  await openCafeVisit();
  await press('4 stars', 'radio');

  await press('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('restores a deleted visit from the toast', async () => {
  await openCafeVisit();
  await press('Delete');
  await findRow('Walking, 2 km, 08:00–09:15');

  await press('Undo');

  expect(await findRow(/^Cafe, 08:15 to 09:00/)).toBeOnTheScreen();
});

it('moves a visit to a search result', async () => {
  const { phone } = await openCafeVisit();
  const bakery = { ...FAKE_ADDRESS, ...createCoordinate(1100), name: 'Bakery' };
  Object.assign(phone.geocoder, createFakeGeocoder(phone.connectivity, [bakery]));
  await press('Change place');
  await typeText('Search for a place', 'bake');
  await press('Search for “bake”');
  await press(/^Bakery, Springfield/, 'checkbox');

  await press('Save');

  expect(await findRow(/^Bakery, 08:15 to 09:00/)).toBeOnTheScreen();
});

it('keeps the typed note and the detected end when the visit closes while it is edited', async () => {
  const { phone } = await renderApp({ time: '09:00', permission: 'always' });
  await runOnPhone(() => phone.locationSource.stay(30 * MINUTE_MS + 5000));
  await press(/09:00 to Now/);
  await typeText('Note', 'Good coffee');
  await runOnPhone(() => phone.locationSource.moveTo(createCoordinate(900), 1.4));

  await press('Save');

  expect(await findRow(/09:00 to 09:30/)).toHaveTextContent(/Good coffee/);
});

it('adds a visit that fills a gap', async () => {
  await renderApp({
    async seed(database) {
      const { places } = await seedMorning(database);
      await addVisit(database, places.home, { start: '15:00', end: '16:00' });
    },
  });
  await press('No location for 3 h. Add visit');
  await press(/^Cafe, /, 'checkbox');

  await press('Save');

  expect(await findRow(/^Cafe, 12:00 to 15:00/)).toBeOnTheScreen();
});

it('ends the open visit from the menu of the day', async () => {
  await renderApp({
    seed: async database => addVisit(database, await addPlace(database), { start: '18:00' }),
  });
  await press('More for this day');

  await press(/^End current visit/);

  expect(await findRow(/^Home, 18:00 to 20:00/)).toBeOnTheScreen();
});

it('changes the transport of a trip', async () => {
  await renderApp({ seed: database => seedMorning(database) });
  await press('Walking, 1 km, 08:00–08:15');
  await press('Bus', 'radio');

  await press('Save');

  expect(await findRow('Bus, 1 km, 08:00–08:15')).toBeOnTheScreen();
});

it('calls a place Home when the offer is accepted', async () => {
  await renderApp({ time: '84:00', seed: seedThreeNights });

  await press('Call it Home');

  expect(await findRow(/^Home, /)).toHaveTextContent(/🏠/);
});

it('does not repeat a declined offer', async () => {
  await renderApp({ time: '84:00', seed: seedThreeNights });

  await press('No thanks');
  await press(/^Friday 16 January/);

  expect(screen.queryByText('Is this home?')).toBeNull();
});
