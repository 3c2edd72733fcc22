import { screen } from '@testing-library/react-native';
import { listVisits } from '@/db/repositories/visits';
import { launchApp, press } from '../support/app';
import { addPlace, addVisit } from '../support/history';
import { createTestPhone, injectSqlFailures, openTestDatabase } from '../support/phone';

it('asks for an update when the database comes from a newer version', async () => {
  const phone = await createTestPhone();
  phone.connection.run('pragma user_version = 99');

  await launchApp(phone);

  expect(await screen.findByText('Update Roamleaf to continue')).toBeOnTheScreen();
});

it('opens the stored history on Retry after the database could not be opened', async () => {
  const phone = await createTestPhone();
  const database = await openTestDatabase(phone);
  await addVisit(database, await addPlace(database), { start: '00:00' });
  let isLocked = true;
  injectSqlFailures(phone, () => isLocked);
  const runtime = await launchApp(phone);

  isLocked = false;
  await press('Retry');

  expect(await screen.findByText('Nothing to log')).toBeOnTheScreen();
  expect(await listVisits((await runtime.getServices()).database)).toHaveLength(1);
});

it('prepares the location source even when the database cannot be opened', async () => {
  const phone = await createTestPhone();
  const prepare = jest.spyOn(phone.locationSource, 'prepare');
  injectSqlFailures(phone, () => true);

  await launchApp(phone);

  expect(prepare).toHaveBeenCalledTimes(1);
});
