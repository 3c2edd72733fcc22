import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/app';
import { seedMorning } from '../support/day';
import { pickTime } from '../support/editing';

it('prompts to trim an overlapped visit, and leaves no overlap after confirming', async () => {
  await renderApp({ seed: database => seedMorning(database) });
  await press(/^Cafe, 08:15 to 09:00/);
  await pickTime('Left', '09:30');

  await press('Save');
  expect(await screen.findByText('Trim the next visit?')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Office. Before: 09:15–12:00. After: 09:30–12:00'),
  ).toBeOnTheScreen();
  await press('Trim and save');

  expect(await screen.findByRole('button', { name: /^Cafe, 08:15 to 09:30/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Office, 09:30 to 12:00/ })).toBeOnTheScreen();
});
