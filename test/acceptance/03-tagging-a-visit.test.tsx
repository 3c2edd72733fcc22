import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/app';
import { seedMorning } from '../support/day';
import { typeText } from '../support/editing';

it('shows one visit and its duration in Tag Detail after tagging a visit', async () => {
  await renderApp({ seed: database => seedMorning(database) });
  await press(/^Cafe, 08:15 to 09:00/);
  await press('Add tag');
  await typeText('Find or create a tag', 'Sam-sample');
  await press('Add person “Sam-sample”');
  await press('Done');
  await press('Save');

  await press(/^Cafe, 08:15 to 09:00/);
  await press('Sam-sample, Add tag');
  await press('Manage tags');
  await press(/^Sam-sample, 1 visit/);

  expect(await screen.findByLabelText('Visit: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total time: 45 min')).toBeOnTheScreen();
});
