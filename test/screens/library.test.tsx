import { fireEvent, screen } from '@testing-library/react-native';
import { useHomeStore } from '@/stores/home-store';
import { press, renderApp, runOnPhone } from '../support/app';
import { addPlace, addVisit } from '../support/history';
import { addTag } from '../support/labels';

async function seedHistory(database) {
  await addTag(database, 'Sam', { kind: 'person' });
  const place = await addPlace(database, { name: 'Café Aurora', city: 'Lisbon' });
  await addVisit(database, place, { start: '09:00', end: '10:00', note: 'Custard tarts' });
}

/** Renders the app two days after the seeded visit. */
async function openScreen(buttonName, tabName = 'Insights') {
  await renderApp({ time: '60:00', seed: seedHistory });
  await press(tabName, 'tab');
  await press(buttonName);
}

async function typeText(label, text) {
  const field = await screen.findByLabelText(label);
  await runOnPhone(() => fireEvent.changeText(field, text));
}

afterEach(() => useHomeStore.setState(useHomeStore.getInitialState()));

it.each([
  ['an empty', ' ', 'Enter a name.'],
  ['a duplicate', 'sam ', 'You already have one with this name.'],
  ['a too long', 'x'.repeat(41), 'Use 40 characters or fewer.'],
])('explains %s tag name and keeps what was typed', async (_problem, name, message) => {
  await openScreen('Tags');
  await press('New tag');

  await typeText('Name', name);
  await press('Save tag');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name, { normalizer: text => text });
});

it('offers no deletion for a built-in transport tag', async () => {
  await openScreen('Tags');

  await press(/^Walking/);

  await screen.findByRole('button', { name: 'Edit tag' });
  expect(screen.queryByRole('button', { name: 'Delete tag' })).toBeNull();
});

it('offers no deletion for the default activity', async () => {
  await openScreen('Activities');

  await press(/^Other, 1 visit/);

  await screen.findByRole('button', { name: 'Save activity' });
  expect(screen.queryByRole('button', { name: 'Delete activity' })).toBeNull();
});

it('opens the day of a search result', async () => {
  await openScreen('Search', 'Timeline');
  await typeText('Search your history', 'CUSTARD');

  await press(/^Café Aurora.*Custard tarts/);

  expect(await screen.findByText('09:00')).toBeOnTheScreen();
});

it('shows the new name of a renamed place', async () => {
  await openScreen('Search', 'Timeline');
  await typeText('Search your history', 'cafe');
  await press('Café Aurora, Lisbon');
  await press('Edit place');

  await typeText('Name', 'Pastelaria');
  await press('Save place');

  expect(await screen.findByRole('heading', { name: 'Pastelaria' })).toBeOnTheScreen();
});
